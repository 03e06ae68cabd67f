import { firstBy } from 'remeda';
import type { Ranges } from '../seats/address';
import { cached } from '../seats/cached';
import { rowLabelsOf } from '../seats/codes';
import { writeRanges } from '../seats/label';
import type { SeatRun, Span } from '../seats/types';
import type { Block, Words } from '../venue/model';
import { joinSpans } from './clue';
import type { Candidate } from './narrow';

const RANGES_SHOWN = 3;

export const gapTo = ([min, max]: Span, value: number) => Math.max(min - value, value - max, 0);

const everyRowIn = cached((blocks: Block[]) => [...new Set(blocks.flatMap(rowLabelsOf))]);

export const rowsOf = (candidates: Candidate[]) => [
  ...new Set(
    candidates.flatMap(({ query, blocks }) =>
      query.blocks ? blocks.flatMap((block) => block.rowLabels) : everyRowIn(blocks),
    ),
  ),
];

const numberRangesOf = (runs: SeatRun[]) =>
  joinSpans(runs.map(({ number, count }) => [number, number + count - 1]));

/** A few of the ranges round the one at `middle`, with an ellipsis for the others. */
export function inShort(ranges: Ranges, middle = 0): Words {
  const start = Math.max(0, Math.min(middle - 1, ranges.length - RANGES_SHOWN));
  const shown = ranges.slice(start, start + RANGES_SHOWN);
  const [before, after] = [start > 0, start + RANGES_SHOWN < ranges.length].map((more) => (more ? '…' : ''));
  return {
    ja: before + writeRanges(shown, '〜', '、') + after,
    en: before + writeRanges(shown, '–', ', ') + after,
  };
}

/** A ring's numbers come in dozens of bands, so only those next to the wanted number are given. */
export function numbersNear(runs: SeatRun[], wanted: number): Words {
  const spans = numberRangesOf(runs);
  return inShort(spans, spans.indexOf(firstBy(spans, (span) => gapTo(span, wanted))!));
}
