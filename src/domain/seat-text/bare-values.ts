import { codesOf } from '../seats/codes';
import type { SeatQuery } from '../seats/types';
import type { Venue } from '../venue/model';
import { constrains, type Clue } from './clue';
import { isBareCode } from './listings';
import { isOneValue, type Values, type ValuesMention } from './mentions';
import { clueOf } from './values';

const only = (values: Values, value: string): Values => ({ ...values, ranges: [[value, value]] });

/** The seat that a row and a number give, if the venue has such a row. */
const seatOf = (venue: Venue, values: Values, [row, number]: string[]) =>
  (clueOf(venue, only(values, row), 'row').meanings[0] ?? []).map((query): SeatQuery => ({
    ...query,
    ...clueOf(venue, only(values, number), 'number').meanings[0]?.[0],
  }));

/** A block, an entrance such as W25, or a lettered row with or without its seat: C-20. */
function codeClue(venue: Venue, values: ValuesMention, lacksRow: boolean, leadsRow: boolean): Clue | null {
  const [first] = values.ranges[0];
  const block = clueOf(venue, values, 'block');
  if (/^[A-Z]+$/.test(first)) {
    const row = clueOf(venue, values, 'row');
    if (!lacksRow || row.meanings.length === 0) return block.meanings.length > 0 ? block : null;
    const isBlock = codesOf(venue).blocks.some(({ label }) => label === first);
    if (isBlock) return { ...block, meanings: [[...block.meanings[0], ...row.meanings[0]]] };
    return { ...row, meanings: [...row.meanings, ...block.meanings] };
  }
  const gate = /^[A-Z]/.test(first) ? clueOf(venue, values, 'gate') : null;
  if (gate && constrains(gate, 'gates')) {
    if (block.meanings.length === 0) return gate;
    return { ...block, meanings: [[...block.meanings[0], ...gate.meanings[0]], gate.meanings[1]] };
  }
  const seat =
    lacksRow && values.adjoins && isOneValue(values) && /^[A-Z]-?\d+$/.test(first)
      ? seatOf(venue, values, [first[0], first.replace(/^\D+/, '')])
      : [];
  if (seat.length > 0) return { ...block, meanings: [...block.meanings, seat] };
  // Straight before a row it is meant as a block even if there is none such, and the user must hear that.
  const looksLikeBlock = leadsRow && /^[A-Z]-?\d\d?$/.test(first) && codesOf(venue).blocks.length > 0;
  return block.meanings.length > 0 || looksLikeBlock ? block : null;
}

/** 12-34 may be seats, rows, or a row and a seat. The venue's seats usually allow only one of them. */
function rangeClue(venue: Venue, values: Values, lacksRow: boolean): Clue {
  const numbers = clueOf(venue, values, 'number');
  if (!lacksRow) return numbers;
  const [rows = [], lastRow] = [values, only(values, values.ranges[0][1])].map(
    (some) => clueOf(venue, some, 'row').meanings[0],
  );
  const seat = seatOf(venue, values, values.ranges[0]);
  return {
    ...numbers,
    meanings: [[...numbers.meanings.flat(), ...(lastRow ? rows : []), ...seat]].filter(
      (group) => group.length > 0,
    ),
  };
}

/** Three digits before a seat number are a room's or a door's. */
const mayBeRow = ({ ranges }: Values) => Number(ranges[0][0]) < 100;

/** It means nothing, so the user is told that it was left out. */
const leftOut = (digits: Values[]): Clue => ({
  field: 'zone',
  text: digits.map(({ ranges }) => ranges[0][0]).join(' '),
  force: 'hint',
  meanings: [],
});

/** Values with no unit fill what the address still lacks, in the order block, row, number. */
export function bareClues(venue: Venue, all: ValuesMention[]): Clue[] {
  const has = (quantity: Values['quantity']) => all.some((values) => values.quantity === quantity);
  const leads = (values: ValuesMention, quantity: Values['quantity']) => {
    const next = all[all.indexOf(values) + 1];
    return next?.adjoins === true && next.quantity === quantity;
  };
  const isByRow = ({ line }: ValuesMention) =>
    all.some((row) => row.quantity === 'row' && (row.line === line || row.line === line + 1));
  const bare = all.filter(
    (values) => values.quantity === null && (!has('row') || !has('number') || isByRow(values)),
  );

  const clues: Clue[] = [];
  let rest = bare;
  // Of several codes, the one straight before the row is the block: D2 アリーナ C5 12列 is on day 2.
  const byRow = bare.findIndex(
    (values) =>
      leads(values, 'row') && isBareCode(values) && clueOf(venue, values, 'block').meanings.length > 0,
  );
  for (const [index, values] of has('block') ? [] : bare.entries()) {
    if (index < byRow && isBareCode(values)) continue;
    // A letter with nothing of a seat beside it is a bullet or an initial.
    if (
      values.ranges[0][0].length === 1 &&
      !values.adjoins &&
      !all[all.indexOf(values) + 1]?.adjoins &&
      !isByRow(values)
    )
      continue;
    const clue = codeClue(venue, values, !has('row') && bare.length - index < 3, leads(values, 'row'));
    if (!clue) continue;
    clues.push(clue);
    rest = bare.slice(index + 1);
    break;
  }

  const digits = rest.filter(({ ranges }) => /^\d+$/.test(ranges[0][0]));
  const [first, second] = digits;
  const lacksRow = !has('row') && clues[0]?.field !== 'row';
  if (!first) return clues;
  if (has('number')) {
    const row = lacksRow && digits.find((values) => mayBeRow(values) && leads(values, 'number'));
    if (row) return [...clues, clueOf(venue, row, 'row')];
    // 1 2列 may be row 12.
    const split = digits.filter((values) => values.ranges[0][1].length === 1 && leads(values, 'row'));
    return split.length > 0 ? [...clues, leftOut(split)] : clues;
  }
  if (digits.length === 2 && lacksRow && mayBeRow(first))
    return [...clues, clueOf(venue, first, 'row'), clueOf(venue, second, 'number')];
  if (!second && first.ranges[0][0] !== first.ranges[0][1])
    return [...clues, rangeClue(venue, first, lacksRow)];
  const followsBlock =
    first.adjoins && (clues.length > 0 || all[all.indexOf(first) - 1]?.quantity === 'block');
  if (!second && followsBlock) return [...clues, clueOf(venue, first, 'number')];
  return [...clues, leftOut(digits)];
}
