import { codeOf } from '../seats/codes';
import type { Quantity } from './keywords';
import type { Lexicon } from './lexicon';
import type { Token } from './tokenise';

export type ValueRange = [first: string, last: string];

/** A token, or for values a whole list of them: `10~15`, `26,27`. */
export interface Piece extends Token {
  ranges?: ValueRange[];
}

/** After a comma, a number this much larger is something else: "Sec. 127, 11列". */
const LIST_STEP = 10;

function continuesList(joint: string, previous: string, next: string): boolean {
  const [a, b] = [codeOf(previous), codeOf(next)];
  if (a.number === null || b.number === null)
    return a.number === b.number || (joint === 'and' && a.number === null && b.prefix !== '');
  if (a.prefix || b.prefix) return Boolean(b.prefix && (a.prefix || joint === 'and'));
  return b.number > a.number && (joint === 'and' || b.number - a.number <= LIST_STEP);
}

/** A hyphen also parts the fields of a short form: A5-12-34, A-13-37. */
function continuesRange(lexicon: Lexicon, tokens: Token[], index: number): boolean {
  const isLink = (at: number, step: number) =>
    tokens[at]?.sense.kind === 'dash' && tokens[at + step]?.sense.kind === 'value';
  if (isLink(index + 2, 1) || isLink(index - 2, -1)) return false;
  const [first, last] = [tokens[index - 1].text, tokens[index + 1].text];
  if (first.includes('-') && !last.includes('-')) return false;
  const [a, b] = [codeOf(first), codeOf(last)];
  const isUnit = (at: number, quantity: Quantity) => {
    const sense = tokens[at]?.sense;
    return sense?.kind === 'unit' && sense.quantity === quantity;
  };
  const isBlockRange = isUnit(index + 2, 'block') || isUnit(index + 3, 'row') || isUnit(index + 5, 'row');
  if (a.prefix && !b.prefix && !isBlockRange && lexicon.blockCodes.has(a.prefix + a.number)) return false;
  return (a.number === null) === (b.number === null) && (b.prefix !== '' || a.number! <= b.number!);
}

/** Joins values into ranges and lists. */
export function groupValues(lexicon: Lexicon, tokens: Token[]): Piece[] {
  const pieces: Piece[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (token.sense.kind !== 'value') {
      pieces.push(token);
      continue;
    }
    const ranges: ValueRange[] = [[token.text, token.text]];
    for (; tokens[index + 2]?.sense.kind === 'value'; index += 2) {
      const joint = tokens[index + 1].sense.kind;
      const next = tokens[index + 2].text;
      if (joint === 'to' || (joint === 'dash' && continuesRange(lexicon, tokens, index + 1))) {
        ranges[ranges.length - 1][1] = next;
      } else if ((joint === 'and' || joint === 'comma') && continuesList(joint, tokens[index].text, next)) {
        ranges.push([next, next]);
      } else break;
    }
    pieces.push({ ...token, ranges });
  }
  return pairHeadings(pieces);
}

/** Text read from a photograph gives a ticket's headings first and its values after: ブロック 列 番 / A5 12 34. */
function pairHeadings(pieces: Piece[]): Piece[] {
  const paired: Piece[] = [];
  let index = 0;
  const takeRun = (kind: 'unit' | 'value') => {
    const run: Piece[] = [];
    for (; index < pieces.length; index++) {
      const found = pieces[index].sense.kind;
      if (found === kind) run.push(pieces[index]);
      else if (found !== 'line' && found !== 'mark' && found !== 'comma') break;
    }
    return run;
  };
  while (index < pieces.length) {
    const start = index;
    if (pieces[index].sense.kind !== 'unit' || pieces[index - 1]?.ranges) {
      paired.push(pieces[index++]);
      continue;
    }
    const headings = takeRun('unit');
    const valuesStart = index;
    const values = headings.length > 1 ? takeRun('value') : [];
    const hasOwnUnit = pieces[index]?.sense.kind === 'unit' && pieces[index - 1].ranges;
    if (values.length === headings.length && values[0].line > headings[0].line && !hasOwnUnit) {
      headings.forEach((heading, at) =>
        paired.push({ ...heading, glued: false }, { ...values[at], glued: true }),
      );
    } else {
      for (index = start; index < valuesStart; index++) paired.push(pieces[index]);
    }
  }
  return paired;
}
