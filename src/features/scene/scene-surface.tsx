import type { ZoomStep } from '@/scene/messages';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSceneDock } from './scene-context';

interface SceneSurfaceProps {
  style?: StyleProp<ViewStyle>;
  /** A pinch, the wheel or a key asked for the next magnification up (1) or down (−1). */
  onZoom(step: ZoomStep): void;
  /** What floats over the picture. It is mounted by the provider, so it sees only the contexts above that. */
  children?: ReactNode;
}

/** Marks where the picture goes. While its screen has the focus, the provider lays the page over it. */
export function SceneSurface({ style, onZoom, children }: SceneSurfaceProps) {
  const { client, cover, present } = useSceneDock();
  const surface = useRef<View>(null);
  const isFocused = useIsFocused();

  const place = useCallback(() => {
    if (isFocused && surface.current) cover(surface.current);
  }, [cover, isFocused]);
  useLayoutEffect(place, [place]);

  useLayoutEffect(() => {
    if (!isFocused) return;
    present({ controls: children });
    return () => present(null);
  }, [children, isFocused, present]);

  useEffect(() => (isFocused ? client.onZoom(onZoom) : undefined), [client, isFocused, onZoom]);

  return <View ref={surface} style={style} onLayout={place} collapsable={false} />;
}
