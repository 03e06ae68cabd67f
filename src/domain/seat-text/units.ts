import type { Piece } from './groups';
import type { Unit } from './keywords';

const LABEL_GAP = ['colon', 'close', 'line'];

function unitAt(pieces: Piece[], index: number, stands: 'before' | 'after'): Unit | null {
  const sense = pieces[index]?.sense;
  return sense?.kind === 'unit' && (sense.stands === stands || sense.stands === 'either') ? sense : null;
}

/** The next piece in that direction, past what may stand between a label and its value. */
function across(pieces: Piece[], index: number, step: 1 | -1): number {
  let at = index + step;
  while (Math.abs(at - index) <= LABEL_GAP.length && LABEL_GAP.includes(pieces[at]?.sense.kind)) at += step;
  return at;
}

/** Above any count or day of the month. */
const MAX_COUNT = 31;

/** The 日 of Seat 12 日本 and of 15列 102 日本 counts nothing. */
function startsWord(pieces: Piece[], index: number, isLabelled: boolean): boolean {
  const [{ text }, { sense, glued }, next] = [pieces[index - 1], pieces[index], pieces.at(index + 1)];
  if (glued || sense.kind !== 'unit' || sense.quantity !== 'other') return false;
  const runsOn = next?.glued && (next.sense.kind === 'text' || next.sense.kind === 'unit');
  return Boolean(runsOn) && (isLabelled || Number(text) > MAX_COUNT);
}

/**
 * For each list of values, the index of its unit. A unit between two values can belong to either, as in
 * 14列369 and 列12 番34, so the ends of the whole chain and its spaces decide.
 */
export function unitIndexesOf(pieces: Piece[]): Map<number, number> {
  const canLead: boolean[] = new Array(pieces.length).fill(false);
  for (let index = pieces.length - 1; index >= 0; index--) {
    if (!unitAt(pieces, index, 'before')) continue;
    const value = across(pieces, index, 1);
    if (!pieces[value]?.ranges) continue;
    canLead[index] =
      !unitAt(pieces, value + 1, 'after') || canLead[value + 1] || startsWord(pieces, value + 1, true);
  }

  const units = new Map<number, number>();
  let taken = -1;
  pieces.forEach((piece, index) => {
    if (!piece.ranges) return;
    const label = across(pieces, index, -1);
    const before = label > taken ? unitAt(pieces, label, 'before') : null;
    const [after, next] = [pieces[index + 1], pieces[index + 2]];
    const leadsNext = () => {
      if (!canLead[index + 1]) return false;
      if (next.sense.kind === 'colon') return !after.glued || before !== null;
      if (next.sense.kind !== 'value') return false;
      if (after.glued) return before !== null && before.quantity !== 'number' && piece.glued && next.glued;
      return before !== null || next.glued || after.text < 'ぁ';
    };
    if (unitAt(pieces, index + 1, 'after') && !leadsNext() && !startsWord(pieces, index + 1, before !== null))
      units.set(index, (taken = index + 1));
    else if (before) units.set(index, (taken = label));
  });
  return units;
}
