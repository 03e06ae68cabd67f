import { firstBy, fromKeys, isDeepEqual, sum, uniqueWith } from 'remeda';
import type { Viewer } from '../sight/viewer';
import type { LayoutType } from '../venue/model';
import { spanOf } from './arrange';
import { FIGURE_NAMES, type FigureName, type Figures, type SeatDraft } from './types';

export const COMPARED = { min: 2, max: 4 };

/** A value as printed, and its cost, where lower is better. */
interface Ranked {
  text: string;
  cost: number;
}

/**
 * Which of a row's values to mark. Values that print alike share the mark, and a row in which nothing is
 * worse has none.
 */
export function bestOf(row: (Ranked | null)[]): boolean[] {
  const present = row.filter((value) => value !== null);
  const best = firstBy(present, ({ cost }) => cost);
  const hasWorse = present.some(({ text, cost }) => best && text !== best.text && cost > best.cost);
  return row.map((value) => hasWorse && (value?.text === best?.text || value?.cost === best?.cost));
}

/** The middle of each printed span, so that a range's mark can be checked against the table. */
export const middlesOf = (readouts: Figures[]): Record<FigureName, number> =>
  fromKeys(FIGURE_NAMES, (name) => sum(spanOf({ readouts }, name)) / 2);

/**
 * The one viewer for every column: the one that the seats were all saved with, so that the table agrees with
 * the list, or else the default. A concert among them decides the posture.
 */
export function commonViewerOf(seats: SeatDraft[], defaultFor: (layoutType: LayoutType) => Viewer): Viewer {
  const viewers = uniqueWith(
    seats.map(({ viewer }) => viewer),
    isDeepEqual,
  );
  const types = seats.map(({ house }) => house.layout.type);
  return viewers.length === 1
    ? viewers[0]
    : defaultFor(types.find((type) => type !== 'baseball') ?? 'baseball');
}
