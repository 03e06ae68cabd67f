import { unique, uniqueBy } from 'remeda';
import { codesOf } from '../seats/codes';
import type { SeatQuery } from '../seats/types';
import type { Venue } from '../venue/model';
import type { Clue } from './clue';
import { lexiconOf } from './lexicon';
import { MAX_CLUES, MAX_LIST_LENGTH } from './limits';
import { tagsIn } from './listings';
import type { Mention, Values } from './mentions';
import { clueOf } from './values';
import { levelsOf } from './venue-words';

type ValuesMention = Mention & Values;

const names = (clue: Clue, key: keyof SeatQuery) =>
  clue.meanings[0]?.some((meaning) => key in meaning) ?? false;

/** 1階・2階 is either level. */
function eitherWord(a: Clue, b: Clue): Clue {
  const merged: Record<string, unknown[]> = {};
  for (const [key, ids] of [...a.meanings[0], ...b.meanings[0]].flatMap(Object.entries)) {
    merged[key] = unique([...(merged[key] ?? []), ...ids]);
  }
  const meanings = [Object.entries(merged).map(([key, ids]) => ({ [key]: ids }))];
  return { ...a, text: `${a.text}・${b.text}`, meanings };
}

/** Joins neighbours that list alternatives: 34番 35番, 1階・2階. */
function joinLists(mentions: Mention[]): Mention[] {
  const joined: Mention[] = [];
  for (const next of mentions) {
    const last = joined[joined.length - 1];
    const isNeighbour = next.adjoins && last?.bracket === next.bracket;
    if (isNeighbour && last.kind === 'values' && next.kind === 'values') {
      if (last.unit && last.unit === next.unit && last.quantity === next.quantity) {
        joined[joined.length - 1] = { ...last, ranges: [...last.ranges, ...next.ranges] };
        continue;
      }
    } else if (isNeighbour && last.kind === 'word' && next.kind === 'word' && next.listed) {
      const [[a], [b]] = [last.clues, next.clues];
      if (a.field === b.field && !names(a, 'ground') && !names(b, 'ground')) {
        joined[joined.length - 1] = { ...last, clues: [eitherWord(a, b)] };
        continue;
      }
    }
    joined.push(next);
  }
  return joined;
}

/** A code with no unit: a block, an entrance such as W25, or a lettered row. */
function bareCodeClue(venue: Venue, values: Values, lacksRow: boolean, leadsRow: boolean): Clue | null {
  const [first] = values.ranges[0];
  const block = clueOf(venue, values, 'block');
  if (/^[A-Z]+$/.test(first)) {
    const row = clueOf(venue, values, 'row');
    if (!lacksRow || row.meanings.length === 0) return block.meanings.length > 0 ? block : null;
    const isBlock = codesOf(venue).blocks.some(({ label }) => label === first);
    return isBlock ? { ...block, meanings: [[...block.meanings[0], ...row.meanings[0]]] } : row;
  }
  const gate = /^[A-Z]/.test(first) ? clueOf(venue, values, 'gate') : null;
  if (gate && names(gate, 'gates')) {
    if (block.meanings.length === 0) return gate;
    return { ...block, meanings: [[...block.meanings[0], ...gate.meanings[0]], gate.meanings[1]] };
  }
  // Straight before a row it is meant as a block even if there is none such, and the user must hear that.
  const looksLikeBlock = leadsRow && /^[A-Z]-?\d\d?$/.test(first) && codesOf(venue).blocks.length > 0;
  return block.meanings.length > 0 || looksLikeBlock ? block : null;
}

/** Values with no unit fill what the address still lacks, in the order block, row, number. */
function bareClues(venue: Venue, all: ValuesMention[]): Clue[] {
  const has = (quantity: Values['quantity']) => all.some((values) => values.quantity === quantity);
  const leads = (values: ValuesMention, quantity: Values['quantity']) => {
    const next = all[all.indexOf(values) + 1];
    return next?.adjoins === true && next.quantity === quantity;
  };
  const addressLines = all.filter(({ quantity }) => quantity === 'row').map(({ line }) => line);
  const isWhole = has('row') && has('number');
  let bare = all.filter(
    ({ quantity, line }) =>
      quantity === null && (!isWhole || addressLines.includes(line) || addressLines.includes(line + 1)),
  );

  const clues: Clue[] = [];
  for (const values of has('block') ? [] : bare) {
    const rest = bare.slice(bare.indexOf(values) + 1);
    const clue = bareCodeClue(venue, values, !has('row') && rest.length < 2, leads(values, 'row'));
    if (!clue) continue;
    clues.push(clue);
    bare = rest;
    break;
  }

  const digits = bare.filter(({ ranges }) => /^\d+$/.test(ranges[0][0]));
  const [first, second] = digits;
  const hasRow = has('row') || clues[0]?.field === 'row';
  if (!first || digits.length > 2) return clues;
  if (has('number')) {
    const row = !hasRow && digits.find((values) => leads(values, 'number'));
    return row ? [...clues, clueOf(venue, row, 'row')] : clues;
  }
  if (second)
    return hasRow ? clues : [...clues, clueOf(venue, first, 'row'), clueOf(venue, second, 'number')];
  const isRange = first.ranges[0][0] !== first.ranges[0][1];
  const followsBlock =
    first.adjoins && (clues.length > 0 || all[all.indexOf(first) - 1]?.quantity === 'block');
  return isRange || followsBlock ? [...clues, clueOf(venue, first, 'number')] : clues;
}

/** 3列目 is the printed row if the text has no other, and otherwise at most a count from the front. */
function ordinalClues(venue: Venue, ordinal: ValuesMention, all: ValuesMention[]): Clue[] {
  const rows = all.filter(({ quantity }) => quantity === 'row');
  const printed = rows.filter(({ doubtful }) => !doubtful);
  if (printed.some(({ bracket }) => !bracket) || rows.find(({ doubtful }) => doubtful) !== ordinal) return [];
  const row = clueOf(venue, ordinal, 'row');
  const meanings = [...row.meanings, ...clueOf(venue, ordinal, 'fromFront').meanings];
  return [{ ...row, meanings, force: printed.length > 0 ? 'hint' : 'firm' }];
}

function valuesClues(venue: Venue, values: ValuesMention, all: ValuesMention[], onFloor: boolean): Clue[] {
  const { quantity, doubtful, ranges } = values;
  if (quantity === null || (quantity === 'level' && !lexiconOf(venue).hasNumberedLevels)) return [];
  if (quantity === 'row' && doubtful) return ordinalClues(venue, values, all);
  // The printed row wins over a count from the front.
  if (
    quantity.startsWith('from') &&
    all.some((row) => row.quantity === 'row' && !row.doubtful && !row.bracket)
  ) {
    return [];
  }
  // A floor ticket may print its block's letter as a row.
  if (quantity === 'row' && onFloor && /^[A-Z]\d*$/.test(ranges[0][0])) {
    const block = clueOf(venue, values, 'block');
    if (block.meanings.length > 0 && !all.some((other) => other.quantity === 'block')) return [block];
  }
  const clue = clueOf(venue, values, quantity);
  return doubtful && clue.meanings.length === 0 && !/^[A-Z]\d\d?$/.test(clue.text) ? [] : [clue];
}

const repeatKeyOf = (mention: Mention) =>
  mention.kind === 'values'
    ? mention.quantity &&
      `${mention.quantity} ${mention.ranges} ${mention.shapes} ${mention.doubtful} ${mention.bracket > 0}`
    : mention.kind === 'word'
      ? `${mention.clues[0].text} ${mention.clues[0].force} ${mention.bracket > 0}`
      : mention.kind;

/** What one listing says of its seat; null where it says too much to be one. */
export function cluesOf(venue: Venue, listing: Mention[]): Clue[] | null {
  // A long mail repeats itself, and its stray numbers are not part of the seat.
  const said = listing.length > MAX_CLUES ? uniqueBy(listing.filter(repeatKeyOf), repeatKeyOf) : listing;
  if (said.length > MAX_CLUES) return null;
  const mentions = joinLists(said);
  const values = mentions.filter((mention) => mention.kind === 'values');
  if (values.some(({ ranges }) => ranges.length > MAX_LIST_LENGTH)) return null;

  const tags = tagsIn(mentions);
  const onFloor = mentions.some(
    (mention) =>
      mention.kind === 'word' &&
      mention.clues[0].meanings[0][0].levels?.every((id) => levelsOf(venue).floor.includes(id)),
  );
  const clues = mentions.flatMap((mention) => {
    const own =
      mention.kind === 'word'
        ? mention.clues
        : mention.kind === 'values'
          ? valuesClues(venue, mention, values, onFloor)
          : [];
    return tags.has(mention.bracket) ? own.map((clue) => ({ ...clue, tagged: true })) : own;
  });
  return unique(clues).concat(values.some(({ quantity }) => !quantity) ? bareClues(venue, values) : []);
}
