import { createContext, use, type ReactNode } from 'react';
import type { View } from 'react-native';
import type { SceneClient } from './scene-client';

export interface SceneDock {
  client: SceneClient;
  /** Moves the page over this view. */
  cover(surface: View): void;
  /** Shows the page with these controls over it; null hides it. */
  present(overlay: { controls: ReactNode } | null): void;
}

export const SceneContext = createContext<SceneDock | null>(null);

export function useSceneDock(): SceneDock {
  const dock = use(SceneContext);
  if (!dock) throw new Error('The scene needs a SceneProvider above it');
  return dock;
}
