import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { ForceDark } from '@/ui/theme';
import { useSeatNotes } from '../seat-flow/seat-notes';
import { useSeatFlow } from '../seat-flow/use-seat-flow';
import { DeadEnd } from '../shell/dead-end';
import { SeatView } from './seat-view';

export function ViewScreen() {
  const { t } = useTranslation('view');
  const { seats, seat, label, readouts, openMap } = useSeatFlow();
  const [note = t('noSeat.message')] = useSeatNotes();
  const isFocused = useIsFocused();

  if (!seats || !seat || !readouts || label === null) {
    return (
      <DeadEnd title={t('noSeat.title')} message={note}>
        <Button variant="primary" label={t('map')} onPress={openMap} />
      </DeadEnd>
    );
  }
  return (
    <ForceDark>
      {isFocused && <StatusBar style="light" />}
      <SeatView seats={seats} seat={seat} label={label} distanceM={readouts.distanceM} />
    </ForceDark>
  );
}
