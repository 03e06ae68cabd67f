import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../services/stores';
import { useWatched } from '../services/use-watched';

/** Start-up does not read the list; the first screen to ask for it does. `seats` is null until then. */
export function useSavedList() {
  const stores = useStores();
  const { t } = useTranslation('services');
  const seats = useWatched(stores?.savedSeats, null);
  const [failed, setFailed] = useState(false);

  const load = useCallback(() => void stores?.savedSeats.load().catch(() => setFailed(true)), [stores]);
  useEffect(load, [load]);

  const failure = failed && !seats ? t(`fault.${stores?.fault ?? 'unwritable'}`) : null;
  return { seats, failure };
}
