import { cached } from '../seats/cached';
import { codesOf } from '../seats/codes';
import type { Venue } from '../venue/model';
import type { Clue } from './clue';
import { KEYWORDS, type Sense } from './keywords';
import { INFIELD, isCode, isNumberedLevel, OUTFIELD, spellingKeyOf } from './spellings';
import { venueWordsOf } from './venue-words';

/** A trie of spellings. */
export interface Branch {
  next: Map<string, Branch>;
  sense: Sense | null;
  /** Whether it may be written with spaces inside. 番ゲート may not: 130番 ゲート22. */
  spaced: boolean;
}

export interface Lexicon {
  root: Branch;
  /** Codes of several letters and no digit, which would otherwise pass for English words. */
  letterCodes: Set<string>;
  /** Codes, less their leading zeros, that name a block and no row. */
  blockCodes: Set<string>;
  /** By spelling: 2階, 7LEVEL. */
  numberedLevels: Map<string, Clue[]>;
  /** Letters that make a code a seat number: the R of R239. */
  numberPrefixes: string[];
}

function add(root: Branch, key: string, sense: Sense, spaced: boolean) {
  if (!key) return;
  let branch = root;
  for (let index = 0; index < key.length; index++) {
    let next = branch.next.get(key[index]);
    if (!next) branch.next.set(key[index], (next = { next: new Map(), sense: null, spaced }));
    branch = next;
  }
  branch.sense = sense;
  branch.spaced = spaced;
}

/** Later entries replace earlier ones, so a venue's own word wins over a keyword. */
export const lexiconOf = cached((venue: Venue): Lexicon => {
  const root: Branch = { next: new Map(), sense: null, spaced: false };
  // The venue's name may hold a word of its tickets, as 〇〇アリーナ and ホールA do.
  for (const name of [venue.name, venue.nameEn, ...venue.aliases]) {
    add(root, spellingKeyOf(name), { kind: 'mark' }, true);
  }
  for (const quantity of ['block', 'gate'] as const) {
    for (const format of Object.values(venue.ticket[`${quantity}Format`])) {
      const [before, after] = format.split('{}').map(spellingKeyOf);
      add(root, before, { kind: 'unit', quantity, stands: 'before' }, false);
      add(root, after, { kind: 'unit', quantity, stands: 'after' }, false);
    }
  }
  for (const [spellings, sense] of KEYWORDS) {
    for (const spelling of spellings.split('|'))
      add(root, spellingKeyOf(spelling), sense, spelling.includes(' '));
  }

  for (const { label } of [...codesOf(venue).blocks, ...codesOf(venue).rows]) {
    if (!isCode(label)) add(root, spellingKeyOf(label), { kind: 'value', label }, true);
  }

  const numberedLevels = new Map<string, Clue[]>();
  for (const [key, clues] of venueWordsOf(venue)) {
    const takesClass = clues[0].field === 'zone' || [INFIELD, OUTFIELD].some(([word]) => key.includes(word));
    add(root, key, { kind: 'word', clues, takesClass }, !/^\d+[A-Z]$|^[A-Z]{2}$/.test(key));
    if (clues[0].field === 'level' && isNumberedLevel(key)) numberedLevels.set(key, clues);
  }
  const codes = Object.values(codesOf(venue)).flat();
  const letterCodes = new Set(codes.filter(({ number }) => number === null).map(({ prefix }) => prefix));
  const [blocks, rows] = [codesOf(venue).blocks, codesOf(venue).rows].map((some) =>
    some.map(({ prefix, number }) => prefix + number),
  );
  const blockCodes = new Set(blocks.filter((code) => !rows.includes(code)));
  const numberPrefixes = venue.sides.flatMap(({ numberPrefix }) => numberPrefix ?? []);
  return { root, letterCodes, blockCodes, numberedLevels, numberPrefixes };
});
