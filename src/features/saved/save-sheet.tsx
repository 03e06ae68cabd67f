import { identityOf, isSameSeat, namesOf } from '@/domain/saved/describe';
import { MAX_SAVED_SEATS, type Notes, type SeatDraft } from '@/domain/saved/types';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NotesSheet } from './notes-sheet';
import { SeatHeading } from './seat-heading';
import { useSavedList } from './use-saved-list';
import { useSavedSeats } from './use-saved-seats';

interface Props extends Omit<SeatDraft, 'memo'> {
  onClose: () => void;
}

export function SaveSheet({ house, seats, viewer, priceYen, onClose }: Props) {
  const { t } = useTranslation('saved');
  const toast = useToast();
  const { save } = useSavedSeats();
  const { seats: list, failure } = useSavedList();
  const names = useMemo(() => namesOf(house, seats), [house, seats]);
  const earlier = useMemo(() => list?.find(isSameSeat(identityOf(house, seats))), [list, house, seats]);

  // The form starts from the earlier memo, so it waits for the list.
  if (!list && !failure) return null;
  const isFull = list && !earlier && list.length >= MAX_SAVED_SEATS;

  async function submit(notes: Notes) {
    const { refusal } = await save({ house, seats, viewer, ...notes });
    const action = { label: t('openList'), onPress: () => router.dismissTo('/my-seats') };
    if (!refusal) toast({ message: t(earlier ? 'updatedToast' : 'savedToast'), action });
    return refusal;
  }

  return (
    <NotesSheet
      title={t('saveTitle')}
      initial={{ memo: earlier?.memo ?? '', priceYen: priceYen ?? earlier?.priceYen ?? null }}
      warning={isFull ? t('full', { max: MAX_SAVED_SEATS }) : failure}
      onSubmit={submit}
      onClose={onClose}
    >
      <SeatHeading names={names} />
      {earlier && <Notice message={t('alreadySaved')} />}
    </NotesSheet>
  );
}
