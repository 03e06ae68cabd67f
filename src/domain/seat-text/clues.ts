import { unique, uniqueBy } from 'remeda';
import type { Venue } from '../venue/model';
import { bareClues } from './bare-values';
import { constrains, type Clue } from './clue';
import { lexiconOf } from './lexicon';
import { MAX_CLUES, MAX_LIST_LENGTH } from './limits';
import { isAddress, isBareCode, tagsIn, topicOf } from './listings';
import { isOneValue, type Mention, type Values, type ValuesMention } from './mentions';
import { clueOf } from './values';
import { levelsOf } from './venue-words';

/** 1階・2階 is either level. */
function eitherWord(a: Clue, b: Clue): Clue {
  const merged: Record<string, unknown[]> = {};
  for (const [key, ids] of [...a.meanings[0], ...b.meanings[0]].flatMap(Object.entries)) {
    merged[key] = unique([...(merged[key] ?? []), ...ids]);
  }
  const meanings = [Object.entries(merged).map(([key, ids]) => ({ [key]: ids }))];
  return { ...a, text: `${a.text}・${b.text}`, meanings };
}

/** 34番 大人 35番 子供. */
const isNextNumber = (last: Mention, next: Mention) =>
  last.kind === 'values' &&
  next.kind === 'values' &&
  last.quantity === 'number' &&
  next.quantity === 'number' &&
  Number(next.ranges[0][0]) === Number(last.ranges.at(-1)![1]) + 1;

/** Joins neighbours that list alternatives: 34番 35番, 1階・2階. */
function joinLists(mentions: Mention[]): Mention[] {
  const joined: Mention[] = [];
  for (const next of mentions) {
    const last = joined[joined.length - 1];
    const isNeighbour = last?.bracket === next.bracket && (next.adjoins || isNextNumber(last, next));
    if (isNeighbour && last.kind === 'values' && next.kind === 'values') {
      const isNextSeat =
        last.quantity === 'number' &&
        !next.quantity &&
        Number(next.ranges[0][0]) === Number(last.ranges.at(-1)![1]) + 1;
      if (
        isNextSeat ||
        (isBareCode(last) && isBareCode(next)) ||
        (last.quantity &&
          last.quantity === next.quantity &&
          (last.unit === next.unit || last.quantity === 'number'))
      ) {
        joined[joined.length - 1] = { ...last, ranges: [...last.ranges, ...next.ranges] };
        continue;
      }
    } else if (isNeighbour && last.kind === 'word' && next.kind === 'word' && next.listed) {
      const [[a], [b]] = [last.clues, next.clues];
      if (a.field === b.field && !constrains(a, 'ground') && !constrains(b, 'ground')) {
        joined[joined.length - 1] = { ...last, clues: [eitherWord(a, b)] };
        continue;
      }
    }
    joined.push(next);
  }
  return joined;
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

/** Its tickets may print blocks that the model could not place. */
const hasUnchartedBlocks = ({ blocks }: Venue) =>
  blocks.every(({ floorPlace, label, knownTo }) => floorPlace || (label === '' && knownTo !== 'seat'));

function valuesClues(venue: Venue, values: ValuesMention, all: ValuesMention[], onFloor: boolean): Clue[] {
  const { quantity, doubtful, ranges, shapes } = values;
  const { numberedLevels } = lexiconOf(venue);
  if (quantity === null || (quantity === 'level' && numberedLevels.size === 0)) return [];
  // A level whose number stands apart from its heading: 階:2.
  const level = quantity === 'level' && isOneValue(values) && numberedLevels.get(ranges[0][0] + values.unit);
  if (level) return level;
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
  if (quantity === 'block' && !onFloor && hasUnchartedBlocks(venue)) return [{ ...clue, force: 'hint' }];
  if (quantity === 'row' && constrains(clue, 'blocks')) {
    // A12列 is two clues, so that an error can name the row alone.
    const without = (part: RegExp): Values => ({
      ...values,
      ranges: ranges.map(([first, last]) => [
        first.replace(part, ''),
        last.replace(part, '') || first.replace(part, ''),
      ]),
    });
    return [clueOf(venue, without(/-?\d+/), 'block'), clueOf(venue, without(/^\D+/), 'row')];
  }
  // 10列以内, in a block that starts at row 27, counts from the front.
  if (quantity === 'row' && shapes.includes('upTo'))
    clue.meanings.push(...clueOf(venue, values, 'fromFront').meanings);
  if (quantity === 'block' && shapes.includes('about')) clue.force = 'hint';
  return doubtful && clue.meanings.length === 0 && !/^[A-Z]\d\d?$/.test(clue.text) ? [] : [clue];
}

function repeatKeyOf(mention: Mention): string {
  const isBracketed = mention.bracket > 0;
  if (mention.kind === 'word') return [mention.clues[0].text, mention.clues[0].force, isBracketed].join();
  if (mention.kind !== 'values') return mention.kind;
  return [mention.quantity, mention.ranges, mention.shapes, mention.doubtful, isBracketed].join();
}

/** A long mail repeats itself, and the stray numbers on its other lines are not part of the seat. */
function abridged(listing: Mention[]): Mention[] {
  const seatLines = new Set(listing.filter(isAddress).map(({ line }) => line));
  return uniqueBy(
    listing.filter((mention) => topicOf(mention) !== 'bare' || seatLines.has(mention.line)),
    repeatKeyOf,
  );
}

/**
 * A site's tag is exact where the seller's words are loose. Beside it, a block or level that the venue lacks
 * is only another name for the place. One with a side and numbers needs no level from the seller, and our
 * estimate of what its gate serves must not cut those numbers.
 */
function trustingTag(clues: Clue[]): Clue[] {
  const told = clues
    .filter(({ tagged, meanings }) => tagged && meanings.length > 0)
    .map(({ field }) => field);
  if (!told.includes('block') && !told.includes('row')) return clues;
  const isWhole = told.includes('side') && told.includes('number');
  return clues.flatMap((clue): Clue[] => {
    const { field, meanings, tagged } = clue;
    if (field === 'gate' && isWhole) return [];
    const isOtherName = (field === 'block' || field === 'level') && meanings.length === 0;
    return [isOtherName || (field === 'level' && isWhole && !tagged) ? { ...clue, force: 'hint' } : clue];
  });
}

/** Stands that need no block may still print a sector, such as S118. No floor block has three digits. */
function allowingSector({ blocks }: Venue, clues: Clue[]): Clue[] {
  const sector = clues.find(
    ({ field, text, meanings }) => field === 'block' && meanings.length === 0 && /\d{3}/.test(text),
  );
  if (!sector || !clues.some(({ field }) => field === 'side')) return clues;
  if (blocks.some(({ floorPlace, label }) => label && !floorPlace)) return clues;
  return clues.map((clue) => (clue === sector ? { ...clue, force: 'hint' } : clue));
}

/** What one listing says of its seat; null where it says too much to be one. */
export function cluesOf(venue: Venue, listing: Mention[]): Clue[] | null {
  const said = listing.length > MAX_CLUES ? abridged(listing) : listing;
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
    if (mention.kind !== 'word' && mention.kind !== 'values') return [];
    const own = mention.kind === 'word' ? mention.clues : valuesClues(venue, mention, values, onFloor);
    return tags.has(mention.bracket) ? own.map((clue) => ({ ...clue, tagged: true })) : own;
  });
  return [...allowingSector(venue, trustingTag([...new Set(clues)])), ...bareClues(venue, values)];
}
