import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { bodyInViewOf } from '@/domain/sight/body-in-view';
import { Text } from '@/ui/text';
import { useSeatNotes } from '../seat-flow/seat-notes';
import { useSeatFlow } from '../seat-flow/use-seat-flow';

/** Blocked counts only people, so behind a tower its 0% would mislead. The view's summary says so there. */
function useObstructionNotes(): string[] {
  const { t } = useTranslation(['map', 'answers']);
  // Its rays are cast after the tap that moved the pin has been answered.
  const flow = useDeferredValue<ReturnType<typeof useSeatFlow> | null>(useSeatFlow(), null);
  return useMemo(() => {
    const kind = flow?.seat && bodyInViewOf(flow.house, flow.seat, flow.viewer).targetHiddenBy;
    if (!kind) return [];
    return [
      t(flow.house.layout.stage ? 'obstructed.concert' : 'obstructed.baseball', {
        obstacle: t(`answers:obstacle.${kind}`),
      }),
    ];
  }, [flow, t]);
}

export function MapNotes() {
  return [...useSeatNotes(), ...useObstructionNotes()].map((note) => (
    <Text key={note} variant="caption" tone="caution" aria-live="polite">
      {note}
    </Text>
  ));
}
