import { cached } from '../seats/cached';
import { numberSpanOf } from '../seats/row-depth';
import { blocksWithSeats, guessesOf } from '../seats/select';
import type { Block, Layout, Venue } from '../venue/model';
import { standsOf, withLoose, type Clue } from './clue';
import { applyHints, meetAll, narrowAll, type Candidate, type DeadEnd } from './narrow';
import { placesFor } from './places';
import { isBaseWord } from './spellings';
import type { Found } from './types';

interface Match {
  candidates: Candidate[];
  /** Hints that contradict the address. */
  setAside: Clue[];
}

const blocksOf = ({ candidates }: Match) => candidates.flatMap(({ blocks }) => blocks);

const ADDRESS_ORDER: Clue['field'][] = ['level', 'side', 'block', 'row', 'number'];

export const firmOf = (clues: Clue[]) =>
  clues
    .filter(({ force }) => force === 'firm')
    .sort((a, b) => ADDRESS_ORDER.indexOf(a.field) - ADDRESS_ORDER.indexOf(b.field));

function hintsOf(clues: Clue[]): Clue[] {
  const namesArea = clues.some(
    ({ field, force }) => force !== 'implied' && (field === 'level' || field === 'zone'),
  );
  return clues.filter(({ force }) => force === 'hint' || (force === 'implied' && !namesArea));
}

/** A seat found on one level does not rule out the sideless centre block of another. */
function withCentreLine(venue: Venue, candidates: Candidate[], start?: Candidate): Candidate[] {
  const [{ query, blocks }] = candidates;
  if (!query.sides?.[0] || !query.numbers || query.blocks || query.levels?.length === 1) return candidates;
  const sided = (start ?? venue).blocks.filter(({ side }) => query.sides!.includes(side));
  const levels = standsOf(sided).levels.filter((id) => !blocks.some((block) => block.floor === id));
  const centre = { query: { ...query, sides: [null] }, blocks: (start ?? venue).blocks };
  return [...candidates, ...narrowAll(venue, [centre], [{ levels }])];
}

function match(venue: Venue, clues: Clue[], start?: Candidate): Match | DeadEnd {
  const addressed = meetAll(venue, firmOf(clues), start);
  if (Array.isArray(addressed))
    return applyHints(venue, withCentreLine(venue, addressed, start), hintsOf(clues));
  // A gate still tells in which stand to look for the nearest seat.
  const stands = clues.flatMap((clue) =>
    clue.field === 'gate' ? [{ ...clue, meanings: clue.meanings.slice(1) }] : [],
  );
  return { ...addressed, before: applyHints(venue, [addressed.before], stands).candidates[0] };
}

/** Where アリーナ names a stand, a ticket with a floor block still means the floor. */
function matchOnFloor(venue: Venue, clues: Clue[]): Match | null {
  const level = clues.find(({ loosely, field }) => loosely && field === 'level');
  const namesFloorBlock = clues.some(({ field, text }) => field === 'block' && /^[A-Z]-?\d/.test(text));
  if (!level || !namesFloorBlock || !clues.some(({ field }) => field === 'row')) return null;
  const found = match(venue, withLoose(clues, level));
  const isOnFloor = 'candidates' in found && found.candidates[0].blocks[0].floorPlace;
  return isOnFloor ? { ...found, setAside: [level, ...found.setAside] } : null;
}

function isAmongNumbersOf(blocks: Block[], { meanings }: Clue): boolean {
  const spans = blocks.map(numberSpanOf);
  const [min, max] = meanings[0]?.[0].numbers?.[0] ?? [0, 0];
  return spans.some((span) => span[0] <= max) && spans.some((span) => span[1] >= min);
}

/** Where left field's numbers run on from the third-base side's, 3塁側 with such a number is in left field. */
function matchFurtherOut(venue: Venue, clues: Clue[]): Match | null {
  const side = clues.find(({ field, text }) => field === 'side' && isBaseWord(text));
  const number = clues.find(({ field }) => field === 'number');
  if (!side?.loosely || !number) return null;
  if (isAmongNumbersOf(blocksWithSeats(venue, venue.blocks, side.meanings[0][0]), number)) return null;
  const found = matchSurely(venue, withLoose(clues, side));
  return 'candidates' in found ? found : null;
}

/**
 * An area whose numbering is unknown fits any ticket. Unless the text points to it, a row or number that
 * the known stands should have had is an error there, and not a seat in that area.
 */
function matchKnown(venue: Venue, clues: Clue[], guess: Match): Match | DeadEnd | null {
  const [{ query }] = guess.candidates;
  const guessed = blocksOf(guess);
  const fewest = Math.min(...guessed.map((block) => guessesOf(block, query)));
  const known = fewest > 0 ? venue.blocks.filter((block) => guessesOf(block, query) < fewest) : [];
  if (known.length === 0) return null;
  const matchIn = (blocks: Block[], some: Clue[]) => match(venue, some, { query: {}, blocks });
  const fitsAsWell = (found: Match | DeadEnd): found is Match =>
    'candidates' in found && found.setAside.every((hint) => guess.setAside.includes(hint));

  const area = matchIn(
    known,
    clues.filter(({ field }) => field !== 'row' && field !== 'number'),
  );
  if (!fitsAsWell(area)) return null;
  const anywhere = matchIn(known, clues);
  if (fitsAsWell(anywhere)) return anywhere;

  const found = matchIn(blocksOf(area), clues);
  // The tickets of an area with printed blocks would have named one.
  if ('candidates' in found || (!query.blocks && guessed.every(({ label }) => label))) return found;
  const isRowGuessed = guessed.every(({ knownTo }) => knownTo === 'block');
  return (found.clue.field === 'row' ? isRowGuessed : isAmongNumbersOf(blocksOf(area), found.clue))
    ? found
    : null;
}

function matchSurely(venue: Venue, clues: Clue[]): Match | DeadEnd {
  const found = match(venue, clues);
  return ('candidates' in found && matchKnown(venue, clues, found)) || found;
}

/** 5列目 counts from the front where the text's seat class has no row 5. */
function matchCounted(venue: Venue, clues: Clue[], printed: Match): Match | null {
  const row = clues.find(({ force, meanings }) => force === 'firm' && meanings[1]?.[0].fromFront);
  if (!row || printed.setAside.length === 0) return null;
  const found = matchSurely(
    venue,
    clues.map((clue) => (clue === row ? { ...row, meanings: row.meanings.slice(1) } : clue)),
  );
  return 'candidates' in found && found.setAside.length < printed.setAside.length ? found : null;
}

/** The levels of a ballpark, less the small stands that are put out on the field for games only. */
const mainLevelsOf = cached(({ levels, blocks, layouts }: Venue) => {
  const isForGames = ({ layoutIds }: Block) =>
    layoutIds?.every((id) => layouts.some((layout) => layout.id === id && layout.type === 'baseball'));
  return {
    levels: levels
      .map(({ id }) => id)
      .filter((id) => blocks.some((block) => block.floor === id && !isForGames(block))),
  };
});

/** Those small stands repeat the main stand's rows and numbers, and their tickets always name them. */
function inMainStands(venue: Venue, candidates: Candidate[]): Candidate[] {
  const main = mainLevelsOf(venue);
  const isMain = (block: Block) => main.levels.includes(block.floor);
  const hasMainSeat = ({ query, blocks }: Candidate) =>
    !query.blocks &&
    (query.rows || query.numbers) &&
    blocks.some((block) => isMain(block) && !block.floorPlace && guessesOf(block, query) === 0);
  if (!candidates.some(hasMainSeat)) return candidates;
  return candidates.flatMap((candidate) =>
    candidate.blocks.every(isMain) ? [candidate] : narrowAll(venue, [candidate], [main]),
  );
}

/** The separate places that the clues leave; or the clue at which there were no seats left. */
export function search(
  venue: Venue,
  clues: Clue[],
  preferred?: Layout,
): { places: Found[]; setAside: Clue[] } | DeadEnd {
  const first = matchSurely(venue, clues);
  const found =
    'clue' in first
      ? (matchOnFloor(venue, clues) ?? matchFurtherOut(venue, clues) ?? first)
      : (matchCounted(venue, clues, first) ?? first);
  if ('clue' in found) return found;
  const placed = found.candidates.filter(({ query }) => Object.keys(query).length > 0);
  return { places: placesFor(venue, inMainStands(venue, placed), preferred), setAside: found.setAside };
}
