import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { SceneProvider } from '../scene/scene-provider';
import { Flow } from './flow-provider';
import { SeatRoute } from './seat-route';

/** The map and the view share one 3D page, which gets ready while the user is still on the map. */
export function SeatLayout() {
  const { send } = Flow.useActorRef();
  useEffect(() => () => send({ type: 'visit.left' }), [send]);
  return (
    <SceneProvider>
      <Stack
        // The page lies over the navigator, so it would not slide with a screen.
        screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false }}
        screenLayout={({ route, navigation, children }) => (
          <SeatRoute
            screen={route.name === 'view' ? 'view' : 'map'}
            params={{ ...route.params }}
            setParams={navigation.setParams}
          >
            {children}
          </SeatRoute>
        )}
      />
    </SceneProvider>
  );
}
