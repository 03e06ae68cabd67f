import { firstBy, sortBy } from 'remeda';
import { codeOf, codeRangesOf, stepsBetween } from '../seats/codes';
import { blocksWithSeats } from '../seats/select';
import type { SeatQuery, SeatRun, Span } from '../seats/types';
import type { Layout, Venue, Words } from '../venue/model';
import type { Clue } from './clue';
import { blockElsewhere, ERRORS, FIELD_ERRORS, noSuchNumber, noSuchRow } from './messages';
import type { DeadEnd } from './narrow';
import { acrossLayouts, placesFor } from './places';
import type { FieldName } from './types';
import { gapTo, inShort, numbersNear, rowsOf } from './valid-values';

interface Fault {
  field: FieldName | 'text';
  message: Words;
  nearest: SeatQuery | null;
}

const ANY_NUMBER: Span[] = [[0, Infinity]];

const spanOf = ({ number, count }: SeatRun): Span => [number, number + count - 1];

/** Names the field that left no seats, with the values that would have done and the closest seat. */
export function explain(venue: Venue, { clue, before }: DeadEnd, clues: Clue[], preferred?: Layout): Fault {
  const field = clue.field === 'zone' ? 'level' : clue.field;
  if (field !== 'row' && field !== 'number') {
    const isElsewhere = field === 'block' && clue.meanings.length > 0 && !clue.meanings[0][0].rows;
    return { field, message: isElsewhere ? blockElsewhere(clue.text) : FIELD_ERRORS[field], nearest: null };
  }

  if (
    !before.query.blocks &&
    before.blocks.every(({ floorPlace, label }) => label && floorPlace?.numberedThrough === false)
  ) {
    return { field: 'block', message: ERRORS.blockNeeded, nearest: null };
  }

  const placesOf = (query: SeatQuery) => placesFor(venue, [{ ...before, query }], preferred);
  const runsOf = (query: SeatQuery) =>
    acrossLayouts(venue, { ...before, query }, preferred).flatMap(({ seats }) => seats.runs);
  const numberClue = field === 'number' ? clue : clues.find((other) => other.field === 'number');
  const wanted = numberClue?.meanings[0]?.[0].numbers;

  function nearestIn(query: SeatQuery): SeatQuery | null {
    let nearest = wanted ? { ...query, numbers: wanted } : query;
    if (wanted && (field === 'number' || runsOf(nearest).length === 0)) {
      const spans = runsOf({ ...query, numbers: ANY_NUMBER }).map(spanOf);
      const span = firstBy(spans, (run) => Math.min(gapTo(run, wanted[0][0]), gapTo(run, wanted[0][1])));
      if (!span) return null;
      const number = Math.max(span[0], Math.min(span[1], wanted[0][0]));
      nearest = { ...query, numbers: [[number, number]] };
    }
    return placesOf(nearest).length === 1 ? nearest : null;
  }

  if (field === 'number') {
    const runs = runsOf({ numbers: ANY_NUMBER, ...before.query });
    if (!wanted || runs.length === 0) return { field, message: FIELD_ERRORS.number, nearest: null };
    const message = noSuchNumber(clue.text, numbersNear(runs, wanted[0][0]));
    return { field, message, nearest: nearestIn(before.query) };
  }
  const { sides } = clue.meanings.at(-1)?.[0] ?? {};
  const area = sides && !before.query.sides ? { ...before.query, sides } : before.query;
  const rows = rowsOf([{ query: area, blocks: before.blocks }]);
  const asked = codeOf(clue.text.split(/[〜・]/)[0]);
  const byCloseness = sortBy(rows.map(codeOf), (code) => stepsBetween(code, asked)).map(({ label }) => label);
  const numbered = blocksWithSeats(venue, before.blocks, { ...area, rows, numbers: wanted });
  const hasSeats = (query: SeatQuery) => blocksWithSeats(venue, numbered, query).length > 0;
  const row =
    byCloseness.find((near) => hasSeats({ ...area, rows: [near], numbers: wanted })) ?? byCloseness[0];
  const message = noSuchRow(clue.text, inShort(codeRangesOf(venue, 'rows', rows)), venue.ticket.rowWord);
  return { field, message, nearest: nearestIn({ ...area, rows: [row] }) };
}
