import { DEFAULT_SETTINGS, type Settings } from '@/domain/saved/settings';
import { postureFor, type Viewer } from '@/domain/sight/viewer';
import type { LayoutType } from '@/domain/venue/model';
import { i18n } from '@/i18n/i18n';
import { useToast } from '@/ui/toast';
import { useCallback } from 'react';
import { useStores } from '../services/stores';
import { useWatched } from '../services/use-watched';

/** Gives the defaults until `loaded`. */
export function useSettings() {
  const stores = useStores();
  const toast = useToast();
  const settings = useWatched(stores?.settings, DEFAULT_SETTINGS);
  const { selfHeightCm, frontHeightCm, posture } = settings;

  const update = useCallback(
    (change: Partial<Settings>) => {
      stores?.settings.update(change).catch(() => {
        // A standing fault has its own notice on the screens that it affects.
        if (!stores.fault) toast({ message: i18n.t('services:settingNotSaved') });
      });
    },
    [stores, toast],
  );

  const viewerFor = useCallback(
    (layoutType: LayoutType): Viewer => ({
      selfHeightCm,
      frontHeightCm,
      posture: postureFor(posture, layoutType),
      soleCm: 0,
    }),
    [selfHeightCm, frontHeightCm, posture],
  );

  return { settings, loaded: stores !== null, update, viewerFor };
}
