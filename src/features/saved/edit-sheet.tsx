import type { SavedSeat } from '@/domain/saved/types';
import { useTranslation } from 'react-i18next';
import { NotesSheet } from './notes-sheet';
import { SeatHeading } from './seat-heading';
import { useSavedSeats } from './use-saved-seats';

export function EditSheet({ seat, onClose }: { seat: SavedSeat; onClose: () => void }) {
  const { t } = useTranslation('saved');
  const { annotate, remove } = useSavedSeats();
  return (
    <NotesSheet
      title={t('editTitle')}
      initial={seat}
      onSubmit={async (notes) => (await annotate(seat.id, notes)).refusal}
      onDelete={() => {
        onClose();
        void remove(seat);
      }}
      onClose={onClose}
    >
      <SeatHeading names={seat.names} />
    </NotesSheet>
  );
}
