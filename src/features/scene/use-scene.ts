import type { House } from '@/domain/venue/house';
import type { SceneView } from '@/scene/messages';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSceneDock } from './scene-context';

/**
 * Gives the page this house's model, whether or not a surface is on screen. The functions keep their
 * identity, `show` for as long as the house does. Captures name their own house, so they need none here.
 */
export function useScene(house: House | null = null) {
  const { client } = useSceneDock();
  const { status } = useSyncExternalStore(client.subscribe, client.getState);

  useEffect(() => {
    if (house) client.prepare(house);
  }, [client, house]);

  const show = useCallback(
    (view: SceneView) => {
      if (house) client.show(house, view);
    },
    [client, house],
  );

  return { status, show, preload: client.preload, recentre: client.recentre, capture: client.capture };
}
