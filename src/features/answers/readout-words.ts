import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAngleSpan, formatMetresSpan, formatPercentSpan, isLookingUp } from '@/domain/format';
import type { Span } from '@/domain/seats/types';
import type { Readouts } from '@/domain/sight/types';

type Figures = Omit<Readouts, 'eye'>;

interface ReadoutWords {
  caption: string;
  figure: string;
  /** Says what the figure assumes, where the note would seem to contradict it. */
  aside?: string;
  note?: string;
}

function spanOf(seats: Figures[], figureOf: (seat: Figures) => number): Span {
  const values = seats.map(figureOf);
  return [Math.min(...values), Math.max(...values)];
}

/** Gives a function that words the three readouts: of one seat, or as spans over several. */
export function useReadoutWords() {
  const { t } = useTranslation('answers');
  return useCallback(
    (seats: Figures[]): Record<'distance' | 'angle' | 'blocked', ReadoutWords> => {
      const signed = formatAngleSpan(spanOf(seats, ({ angleDeg }) => angleDeg));
      const allLookUp = seats.every(({ angleDeg }) => isLookingUp(angleDeg));
      const direction = allLookUp ? 'up' : signed.startsWith('-') ? 'both' : 'down';
      const leaningHelps = seats.some((seat) => Math.round(seat.hiddenPct) < Math.round(seat.blockedPct));
      const sign = direction === 'up' ? -1 : 1;
      const straightAhead = formatPercentSpan(spanOf(seats, ({ blockedPct }) => blockedPct));
      return {
        distance: {
          caption: t('distance'),
          figure: formatMetresSpan(spanOf(seats, ({ distanceM }) => distanceM)),
        },
        angle: {
          caption: t('angle'),
          figure: formatAngleSpan(spanOf(seats, ({ angleDeg }) => sign * angleDeg)),
          note: t(`looking.${direction}`),
        },
        blocked: {
          caption: t('blocked'),
          figure: formatPercentSpan(spanOf(seats, ({ hiddenPct }) => hiddenPct)),
          aside: leaningHelps ? t('betweenHeads') : undefined,
          note: seats.every(({ nobodyAhead }) => nobodyAhead)
            ? t('nobodyAhead')
            : t('straightAhead', { percent: straightAhead }),
        },
      };
    },
    [t],
  );
}
