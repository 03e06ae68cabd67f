import { cached } from '../seats/cached';
import type { Venue } from '../venue/model';

const VALUES = '\\d{1,3}(?:[~-]\\d{1,3})?';

const rulesOf = cached(({ sides }: Venue): [RegExp, string][] => {
  const letters = sides.flatMap(({ rowSuffix, numberPrefix }) =>
    [rowSuffix ?? [], numberPrefix ?? []].flat(),
  );
  if (letters.length === 0) return [];
  // Not the start of a word or of a code, and no shirt's size or door's name.
  const letter = `(?<![A-Z])(${letters.join('|')})(?![A-Z\\dァ-ー判]| ?(?:サイズ|SIZE|ゲート|GATE))`;
  const gap = '[ \\n(/・-]{0,2}';
  const rules = [
    // 55 R列, and 55 R 103 or 55R-103 with no units.
    [`(?<![A-Z\\d])(\\d\\d?)[ -]?${letter}(?: ?[列段]|[ -](?=\\d{1,3}(?![\\d列段階塁通ゲ])))`, '$1$2列 '],
    [`((?:ROWS?[ :]{1,2}|[列段]: ?)${VALUES}) ${letter}`, '$1$2'],
    [`(\\d)([列段]目?)${gap}${letter}\\)?`, '$1$3$2 '],
    [`(?<!\\d)${letter}\\)?${gap}(?=${VALUES} ?[列段番])`, '$1'],
    [`(?<![A-Z\\d~-])(${VALUES})(?:番[ (]{0,2}${letter}\\)?| ?${letter}番)`, '$2$3$1番 '],
  ];
  return rules.map(([source, replacement]) => [new RegExp(source, 'g'), replacement]);
});

/** Where a letter gives the side, joins one that stands apart to its row or number: 55列 R is 55R列. */
export const joinSideLetters = (venue: Venue, text: string) =>
  rulesOf(venue).reduce((joined, [rule, replacement]) => joined.replace(rule, replacement), text);
