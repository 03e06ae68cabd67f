import { formatYen } from '@/domain/format';
import { bestOf, middlesOf } from '@/domain/saved/comparison';
import { figuresOf } from '@/domain/saved/describe';
import type { FigureName } from '@/domain/saved/types';
import { pickSeats } from '@/domain/seats/pick';
import { answersOf } from '@/domain/sight/answers';
import type { Answers, BodyInView } from '@/domain/sight/types';
import type { Viewer } from '@/domain/sight/viewer';
import type { compare } from '@/i18n/strings/compare';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { entries, sumBy } from 'remeda';
import { answerRowsOf, type AnswerRow } from '../answers/answer-rows';
import { obstructionIn, obstructionWords } from '../answers/obstruction';
import { notesUnder, useReadoutWords } from '../answers/readout-words';
import type { Column } from './use-columns';

type RowId = AnswerRow['id'] | 'obstruction' | 'distance' | 'angle' | 'blocked' | 'price' | 'memo';

/** What a column is judged by. */
type Facts = Record<FigureName, number> & Answers & { priceYen: number | null };

interface RowRule {
  figures?: boolean;
  /** A warning, which only some columns have. */
  caution?: boolean;
  /** The word for the best value, and each value's cost. Rows without it are a matter of taste. */
  best?: [word: keyof (typeof compare)['en']['best'], costOf: (facts: Facts) => number];
}

const MOST_SEEN_FIRST: BodyInView[] = [
  'whole',
  'waistUp',
  'chestUp',
  'headOnly',
  'glimpses',
  'none',
  'obstructed',
];

/** In the table's order. */
const ROWS: Record<RowId, RowRule> = {
  restricted: { caution: true },
  obstruction: { caution: true },
  distance: { figures: true, best: ['nearest', ({ distanceM }) => distanceM] },
  angle: { figures: true, best: ['level', ({ angleDeg }) => Math.abs(angleDeg)] },
  // The share straight ahead only breaks ties.
  blocked: {
    figures: true,
    best: ['least', (seat) => Math.round(seat.hiddenPct) + seat.blockedPct / 1000],
  },
  price: { figures: true, best: ['cheapest', ({ priceYen }) => priceYen ?? Infinity] },
  height: { figures: true, best: ['lowest', ({ floorHeightM }) => floorHeightM] },
  aisle: { best: ['nearest', ({ seatsToAisle }) => seatsToAisle] },
  binoculars: { best: ['weakest', ({ recommendedPower }) => recommendedPower] },
  nakedEye: { best: ['clearest', ({ distanceM }) => distanceM] },
  closest: { best: ['nearest', ({ approaches }) => approaches[0].distanceM] },
  body: { best: ['clearest', ({ bodyInView }) => MOST_SEEN_FIRST.indexOf(bodyInView)] },
  obstacles: {
    best: [
      'clearest',
      (seat) => sumBy(seat.obstacles, ({ hiddenPct }) => hiddenPct) + (seat.screenFacesAway ? 100 : 0),
    ],
  },
  net: { best: ['clearest', ({ throughNet }) => Number(throughNet)] },
  offAxis: { best: ['central', ({ offAxisDeg }) => offAxisDeg ?? Infinity] },
  row: { best: ['foremost', ({ rowFromFront }) => rowFromFront] },
  side: {},
  cover: { best: ['dry', ({ covered }) => Number(!covered)] },
  memo: {},
};

export interface Cell {
  value: string;
  note?: string;
  best: boolean;
}

export interface TableRow {
  id: string;
  label: string;
  figures: boolean;
  caution?: boolean;
  /** What the marked cells are best at; null where none is marked. */
  bestWord: string | null;
  /** Null where the row does not apply to a column. */
  cells: (Cell | null)[];
}

/** The rows that apply to any column, all worked out for the one viewer. */
export function useTableRows(columns: Column[], viewer: Viewer): TableRow[] {
  const { t } = useTranslation('compare');
  const { t: answerWords } = useTranslation('answers');
  const readoutWordsOf = useReadoutWords();

  return useMemo(() => {
    const described = columns.map(({ house, seats, saved: { priceYen, memo } }) => {
      const readouts = figuresOf({ house, seats, viewer });
      const answers = answersOf(house, pickSeats(house, seats).typical, viewer);
      const lines: { id: RowId; label: string; value: string; note?: string }[] = [
        ...entries(readoutWordsOf(readouts)).map(([id, words]) => ({
          id,
          label: words.caption,
          value: words.figure,
          note: notesUnder(words),
        })),
        ...answerRowsOf(answerWords, house, answers, readouts[0].distanceM),
      ];
      const obstruction = obstructionIn(house, answers);
      if (obstruction) {
        const value = obstructionWords(answerWords, obstruction, seats.count);
        lines.push({ id: 'obstruction', label: t('obstruction'), value });
      }
      if (priceYen !== null) lines.push({ id: 'price', label: t('price'), value: formatYen(priceYen) });
      if (memo) lines.push({ id: 'memo', label: t('memo'), value: memo });
      return { lines, facts: { ...middlesOf(readouts), ...answers, priceYen } };
    });

    return entries(ROWS).flatMap(([id, { figures = false, caution, best }]) => {
      const lines = described.map((column) => column.lines.find((line) => line.id === id) ?? null);
      const label = lines.find(Boolean)?.label;
      if (!label) return [];
      const [word, costOf] = best ?? [];
      const marks = bestOf(
        lines.map((line, index) =>
          line && costOf
            ? { text: [line.value, line.note].join(), cost: costOf(described[index].facts) }
            : null,
        ),
      );
      const cells = lines.map((line, index) => line && { ...line, best: marks[index] });
      const bestWord = word && marks.includes(true) ? t(`best.${word}`) : null;
      return { id, label, figures, caution, cells, bestWord };
    });
  }, [columns, viewer, t, answerWords, readoutWordsOf]);
}
