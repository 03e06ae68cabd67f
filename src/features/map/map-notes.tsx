import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/ui/text';
import { obstructionAt, obstructionWords, type Obstruction } from '../answers/obstruction';
import { useSeatNotes } from '../seat-flow/seat-notes';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

const SHOW_EQUIPMENT: Obstruction['kind'][] = ['tower', 'speaker', 'truss', 'wing', 'backdrop', 'platform'];

function useObstructionNotes(): string[] {
  const { t } = useTranslation('map');
  const { t: answerWords } = useTranslation('answers');
  // Its rays are cast after the tap that moved the pin has been answered.
  const flow = useDeferredValue<ReturnType<typeof useSeatFlow> | null>(useSeatFlow(), null);
  return useMemo(() => {
    const obstruction = flow?.seat && obstructionAt(flow.house, flow.seat, flow.viewer);
    if (!obstruction) return [];
    const words = obstructionWords(answerWords, obstruction);
    const isEquipment = obstruction.subject === 'stage' && SHOW_EQUIPMENT.includes(obstruction.kind);
    return [isEquipment ? t('equipmentDiffers', { words }) : words];
  }, [flow, t, answerWords]);
}

export function MapNotes() {
  return [...useSeatNotes(), ...useObstructionNotes()].map((note) => (
    <Text key={note} variant="caption" tone="caution" aria-live="polite">
      {note}
    </Text>
  ));
}
