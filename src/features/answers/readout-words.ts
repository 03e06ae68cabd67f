import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAngleSpan, formatMetresSpan, formatPercentSpan, isLookingUp } from '@/domain/format';
import { spanOf } from '@/domain/saved/arrange';
import type { FigureName, Figures } from '@/domain/saved/types';

interface ReadoutWords {
  caption: string;
  figure: string;
  /** Says what the figure assumes, where the note would seem to contradict it. */
  aside?: string;
  note?: string;
}

/** Gives a function that words the three readouts: of one seat, or as spans over several. */
export function useReadoutWords() {
  const { t } = useTranslation('answers');
  return useCallback(
    (readouts: Figures[]): Record<'distance' | 'angle' | 'blocked', ReadoutWords> => {
      const span = (name: FigureName) => spanOf({ readouts }, name);
      const [minDeg, maxDeg] = span('angleDeg');
      const signed = formatAngleSpan([minDeg, maxDeg]);
      const angle = isLookingUp(maxDeg)
        ? { figure: formatAngleSpan([-maxDeg, -minDeg]), note: t('looking.up') }
        : { figure: signed, note: t(signed.startsWith('-') ? 'looking.both' : 'looking.down') };
      const leaningHelps = readouts.some((seat) => Math.round(seat.hiddenPct) < Math.round(seat.blockedPct));
      return {
        distance: { caption: t('distance'), figure: formatMetresSpan(span('distanceM')) },
        angle: { caption: t('angle'), ...angle },
        blocked: {
          caption: t('blocked'),
          figure: formatPercentSpan(span('hiddenPct')),
          aside: leaningHelps ? t('betweenHeads') : undefined,
          note: readouts.every(({ nobodyAhead }) => nobodyAhead)
            ? t('nobodyAhead')
            : t('straightAhead', { percent: formatPercentSpan(span('blockedPct')) }),
        },
      };
    },
    [t],
  );
}

/** For a cell with no room beside its figure. */
export const notesUnder = ({ aside, note }: ReadoutWords) => (aside ? `(${aside})\n${note}` : note);
