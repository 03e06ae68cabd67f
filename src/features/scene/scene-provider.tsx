import { readAssetBase64 } from '@/platform/asset-bytes';
import { SceneHost } from '@/platform/scene-host';
import { PARKED_PX } from '@/scene/messages';
import { BarlowSemiCondensed_600SemiBold } from '@expo-google-fonts/barlow-semi-condensed/600SemiBold';
import { MODELS } from '@generated/assets';
import { SCENE_PAGE } from '@generated/scene-page';
import { useDeferredValue, useMemo, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { createSceneClient, type ScenePorts } from './scene-client';
import { SceneContext, type SceneDock } from './scene-context';

const PORTS: ScenePorts = {
  readModel: (modelAsset) => readAssetBase64(MODELS[modelAsset]),
  readFont: () => readAssetBase64(BarlowSemiCondensed_600SemiBold),
};

const PARKED: ViewStyle = { left: 0, top: 0, width: PARKED_PX, height: PARKED_PX };

/**
 * Keeps one page alive for all the screens inside it. Neither a WebView nor an iframe survives a change of
 * parent, so the page stays here, unseen until a `SceneSurface` says where to lay it.
 */
export function SceneProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation('scene');
  const [client] = useState(() => createSceneClient(PORTS));
  const { connect, receive, died } = client;
  const { status, generation } = useSyncExternalStore(client.subscribe, client.getState);
  const root = useRef<View>(null);
  const [frame, setFrame] = useState(PARKED);
  const [overlay, present] = useState<{ controls: ReactNode } | null>(null);

  const dock = useMemo<SceneDock>(
    () => ({
      client,
      present,
      cover: (surface) =>
        root.current?.measureInWindow((rootX, rootY) =>
          surface.measureInWindow((x, y, width, height) => {
            if (width > 0 && height > 0) setFrame({ left: x - rootX, top: y - rootY, width, height });
          }),
        ),
    }),
    [client],
  );

  // Creating the page is slow, so the tap that brought the screen is answered first.
  const isStarted = useDeferredValue(true, false);
  const isShown = overlay !== null;
  return (
    <SceneContext value={dock}>
      <View ref={root} style={styles.fill} collapsable={false}>
        {children}
        <View
          style={[styles.frame, frame, !isShown && styles.unseen]}
          role="region"
          aria-label={t('region')}
          aria-hidden={!isShown}
          collapsable={false}
        >
          {isStarted && status !== 'failed' && (
            <View style={StyleSheet.absoluteFill} testID={isShown ? 'scene' : undefined} collapsable={false}>
              <SceneHost
                key={generation}
                ref={connect}
                html={SCENE_PAGE}
                label={t('label')}
                reachable={isShown}
                onMessage={receive}
                onDied={died}
              />
              {isShown && status === 'ready' && <View testID="scene-ready" style={styles.marker} />}
            </View>
          )}
          {overlay?.controls}
        </View>
      </View>
    </SceneContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { position: 'absolute', overflow: 'hidden' },
  unseen: { opacity: 0, pointerEvents: 'none' },
  marker: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
