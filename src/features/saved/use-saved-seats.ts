import { MAX_SAVED_SEATS, type Notes, type SavedSeat, type SeatDraft } from '@/domain/saved/types';
import { protectStorage } from '@/platform/web-release';
import { ListFullError, type SavedSeatStore } from '@/storage/saved-seat-store';
import { useToast } from '@/ui/toast';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../services/stores';

/** `refusal` is a sentence for the user. Nothing has changed then. */
type Attempt<Result> = { refusal: null; result: Result } | { refusal: string };

/** The ways to change My Seats. Those that a sheet calls hand back their refusal, as it would cover a toast. */
export function useSavedSeats() {
  const stores = useStores();
  const toast = useToast();
  const { t } = useTranslation(['saved', 'services', 'common']);

  return useMemo(() => {
    async function attempt<Result>(
      task: (store: SavedSeatStore) => Promise<Result>,
    ): Promise<Attempt<Result>> {
      if (!stores) return { refusal: t('failed') };
      if (stores.fault) return { refusal: t(`services:fault.${stores.fault}`) };
      try {
        return { refusal: null, result: await task(stores.savedSeats) };
      } catch (error) {
        return {
          refusal: error instanceof ListFullError ? t('full', { max: MAX_SAVED_SEATS }) : t('failed'),
        };
      }
    }

    const save = (drafts: SeatDraft[]) =>
      attempt((store) => {
        protectStorage();
        return store.saveAll(drafts);
      });

    async function restore(seat: SavedSeat) {
      const { refusal } = await attempt((store) => store.restore(seat));
      if (refusal) toast({ message: refusal });
    }

    return {
      save: (draft: SeatDraft) => save([draft]),
      annotate: (id: string, notes: Notes) => attempt((store) => store.annotate(id, notes)),

      /** Gives the entries' ids, or none if it was refused. A listing with no price keeps a saved one. */
      async saveAll(drafts: SeatDraft[]): Promise<string[]> {
        const saved = await save(
          drafts.map((draft) => ({ ...draft, priceYen: draft.priceYen ?? undefined })),
        );
        if (saved.refusal === null) return saved.result;
        toast({ message: saved.refusal });
        return [];
      },

      async remove(seat: SavedSeat) {
        const { refusal } = await attempt((store) => store.remove(seat.id));
        const action = { label: t('common:undo'), onPress: () => void restore(seat) };
        toast(refusal ? { message: refusal } : { message: t('deleted'), action });
      },
    };
  }, [stores, toast, t]);
}
