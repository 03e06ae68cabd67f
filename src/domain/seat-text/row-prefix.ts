import { groupBy, unique } from 'remeda';
import { cached } from '../seats/cached';
import { codeOf } from '../seats/codes';
import type { Venue } from '../venue/model';
import type { Clue } from './clue';

/** By level, the letter that begins every one of its rows: the F of F1 to F13. */
const prefixesOf = cached(({ blocks }: Venue) => {
  const prefixes = new Map<string, string>();
  for (const [level, own] of Object.entries(groupBy(blocks, ({ floor }) => floor))) {
    const first = codeOf(own[0].rowLabels[0]);
    if (!first.prefix || first.number === null) continue;
    if (own.every(({ rowLabels }) => rowLabels.every((row) => row.startsWith(first.prefix))))
      prefixes.set(level, first.prefix);
  }
  return prefixes;
});

/** On a level so numbered, 2列, F 2列 and a bare F2 are all row F2. The level must be named: others have a row 2. */
export function withRowPrefix(venue: Venue, clues: Clue[]): Clue[] {
  const levels = clues.find(({ field, force }) => field === 'level' && force === 'firm')?.meanings[0]?.[0]
    .levels;
  const [prefix, ...others] = unique((levels ?? []).map((id) => prefixesOf(venue).get(id)));
  if (!prefix || others.length > 0) return clues;

  const hasRow = clues.some(({ field }) => field === 'row');
  return clues.flatMap((clue): Clue | Clue[] => {
    if (clue.field === 'block' && codeOf(clue.text).prefix === prefix) {
      if (clue.text === prefix) return [];
      if (!hasRow && /^\D+\d+$/.test(clue.text))
        return { ...clue, field: 'row', meanings: [[{ rows: [clue.text] }]] };
    }
    const rows = clue.field === 'row' && clue.meanings[0]?.[0].rows;
    if (!rows) return clue;
    const prefixed = rows.map((row) => (/^\d/.test(row) ? prefix + row : row));
    return { ...clue, meanings: [[{ rows: prefixed }], ...clue.meanings.slice(1)] };
  });
}
