import type { Quantity, Sense } from './keywords';
import type { Branch, Lexicon } from './lexicon';
import { MAX_TOKENS } from './limits';
import { isCode } from './spellings';

export interface Token {
  sense: Sense;
  text: string;
  /** No space parts it from the token before. */
  glued: boolean;
  line: number;
}

const VALUE: Sense = { kind: 'value' };
const PRICE: Sense = { kind: 'price' };
const TEXT: Sense = { kind: 'text' };
const MARK: Sense = { kind: 'mark' };

const COUNTED: Sense['kind'][] = ['value', 'price', 'unit', 'word', 'seatless'];

/** A price; a code such as 12, B31, A-3, 21R or 321A; or a run of letters. */
const LATIN = /¥\d+|(?:[A-Z]{1,3}|[A-Z]-)?\d+(?:[A-Z](?![A-Z\d]))?|[A-Z]+/y;
const UNIT_AHEAD = /[列段番階塁]|ブロ|ゲート|扉|通路(?!側)|エリア|[~-][A-Z](?![A-Z])|-\d/y;

const isDigit = (character = '') => character >= '0' && character <= '9';
const isLetter = (character = '') => character >= 'A' && character <= 'Z';
const isKatakana = (character = '') => character >= 'ァ' && character <= 'ー' && character !== '・';
const isKanji = (character = '') => character >= '一' && character <= '龥';

function matchAt(pattern: RegExp, text: string, index: number): string | undefined {
  pattern.lastIndex = index;
  return pattern.exec(text)?.[0];
}

/** What a label at the end still waits for. "Row E" holds no east side, and "Row 3 Level 5" no 3 LEVEL. */
function awaitedIn(tokens: Token[]): Quantity | null {
  const end = tokens.length - (tokens[tokens.length - 1]?.sense.kind === 'colon' ? 2 : 1);
  const sense = tokens[end]?.sense;
  if (sense?.kind !== 'unit' || sense.stands === 'after') return null;
  return sense.stands === 'before' || end < tokens.length - 1 || tokens[end - 1]?.sense.kind !== 'value'
    ? sense.quantity
    : null;
}

/** Whether a spelling found between `start` and `end` is a word there, and not part of something longer. */
function standsAlone(
  lexicon: Lexicon,
  text: string,
  start: number,
  end: number,
  sense: Sense,
  before: Token[],
) {
  const last = text[end - 1];
  const next = text[end];
  if (isDigit(last) ? isDigit(next) : isLetter(last) && isLetter(next)) return false;
  if (sense.kind === 'value') return true;
  const endsInCode = isDigit(last) || (isLetter(last) && !(end - start > 2 && isLetter(text[end - 3])));
  if (endsInCode && (isDigit(next) || matchAt(UNIT_AHEAD, text, end))) return false;
  const awaited = sense.kind !== 'unit' && awaitedIn(before);
  if (
    awaited &&
    (text[start + 1] === ' ' ? isDigit(text[start]) : awaited !== 'number' && isCode(text.slice(start, end)))
  )
    return false;
  if (sense.kind !== 'word') return true;

  // ペンライト holds no ライト, but a team's name (…ズ, …ス, …ツ) may run on into it.
  const previous = before[before.length - 1]?.sense === TEXT ? text[start - 1] : '';
  if (isKatakana(text[start]) && isKatakana(previous) && !'ズスツ'.includes(previous)) return false;
  // Nor do 東京 and 関西 hold a compass point.
  if (!'東西南北'.includes(last) || end - start > 2) return true;
  return !isKanji(previous) && (!isKanji(next) || '側席'.includes(next) || startsWord(lexicon, text, end));
}

function startsWord({ root }: Lexicon, text: string, start: number): boolean {
  let branch = root.next.get(text[start]);
  for (let index = start + 1; branch && branch.sense?.kind !== 'word'; index++) {
    branch = branch.next.get(text[index]);
  }
  return branch !== undefined;
}

function longestWord(lexicon: Lexicon, text: string, start: number, before: Token[]) {
  let found: { sense: Sense; end: number } | null = null;
  let branch: Branch | undefined = lexicon.root.next.get(text[start]);
  let hasSpace = false;
  for (let end = start + 1; branch; end++) {
    const { sense, spaced } = branch;
    if (sense && (spaced || !hasSpace) && standsAlone(lexicon, text, start, end, sense, before)) {
      found = { sense, end };
    }
    if (text[end] === ' ' && !(isDigit(text[end - 1]) && isDigit(text[end + 1]))) {
      hasSpace = true;
      end++;
    }
    branch = branch.next.get(text[end]);
  }
  return found;
}

function latinSenseOf(lexicon: Lexicon, latin: string, text: string, end: number): Sense {
  if (latin[0] === '¥') return PRICE;
  if (latin.length === 1 || /\d/.test(latin) || lexicon.letterCodes.has(latin)) return VALUE;
  return latin.length <= 3 && matchAt(/[列段席]|ブロ/y, text, end) ? VALUE : TEXT;
}

/** Cuts folded and rewritten text into tokens. */
export function tokenise(lexicon: Lexicon, text: string): { tokens: Token[]; isWhole: boolean } {
  const tokens: Token[] = [];
  let line = 0;
  let known = 0;
  for (let start = 0, end = 1; start < text.length; start = end++) {
    const character = text[start];
    if (character === ' ') continue;
    const glued = start > 0 && text[start - 1] !== ' ';
    const word = longestWord(lexicon, text, start, tokens);
    const latin = word || character > '¥' ? undefined : matchAt(LATIN, text, start);
    let sense: Sense;
    if (word) ({ sense, end } = word);
    else if (latin) sense = latinSenseOf(lexicon, latin, text, (end = start + latin.length));
    else sense = isKatakana(character) || isKanji(character) ? TEXT : MARK;

    const repeats = (sense === TEXT || sense === MARK) && tokens[tokens.length - 1]?.sense === sense;
    const label = sense.kind === 'value' ? sense.label : undefined;
    if (!repeats) tokens.push({ sense, text: label ?? text.slice(start, end), glued, line });
    if (character === '\n') line++;
    if (COUNTED.includes(sense.kind) && ++known > MAX_TOKENS) return { tokens, isWhole: false };
  }
  return { tokens, isWhole: true };
}
