import type { Clue } from './clue';
import { groupValues, type Piece, type ValueRange } from './groups';
import type { Quantity, Sense, Shape, Unit } from './keywords';
import type { Lexicon } from './lexicon';
import { isStrayNumber } from './stray-numbers';
import type { Token } from './tokenise';
import { unitIndexesOf } from './units';

interface Position {
  line: number;
  /** Which 【…】 it stands in, counted from 1; 0 for none. */
  bracket: number;
  /** Nothing but spaces and marks parts it from the mention before. */
  adjoins: boolean;
  /** It is the first after a heading such as 座席 or ご購入内容. */
  headed: boolean;
}

export interface Values {
  kind: 'values';
  /** Null where no unit says what they are. */
  quantity: Exclude<Quantity, 'amount' | 'other'> | null;
  ranges: ValueRange[];
  shapes: Shape[];
  doubtful: boolean;
  /** The unit as written. */
  unit: string;
}

type Content =
  | Values
  | { kind: 'word'; clues: Clue[]; listed: boolean }
  | { kind: 'price'; yen: number; role: 'asking' | 'reference' | 'fee' }
  | { kind: 'seatless' }
  /** A number that may be a seat's, or a player's. */
  | { kind: 'stray'; number: string };

/** Something that the text says: values with their unit, a word of the venue, or a price. */
export type Mention = Content & Position;
export type ValuesMention = Values & Position;

/** Nobody sells more seats together than this, so 620~640連番 gives seat numbers. */
const MAX_PARTY = 10;

const PASSED_OVER: Sense['kind'][] = [
  'mark',
  'footnote',
  'suffix',
  'comma',
  'and',
  'dash',
  'colon',
  'open',
  'close',
];

const isDigits = (text: string) => /^\d+$/.test(text);

/** What is said of the thing that ends before `index`: that the seat is only near it, or is not in it. */
function remarkAt(pieces: Piece[], index: number): 'near' | 'denial' | null {
  for (let at = index; at < index + 3 && pieces[at]?.glued; at++) {
    const { sense, text } = pieces[at];
    if (sense.kind === 'near' || sense.kind === 'denial') return sense.kind;
    if (sense.kind === 'shape' && sense.shape === 'about') return 'near';
    if (sense.kind !== 'suffix' && sense.kind !== 'class' && text !== '席') break;
  }
  return null;
}

/** 3塁側寄り and 3塁側ゲート still hint at that side, but 外野寄り is not in the outfield. */
function wordAt(pieces: Piece[], index: number, clues: Clue[]): Content | null {
  const next = pieces[index + 1]?.sense;
  const namesGate =
    clues[0].field === 'side' &&
    next?.kind === 'unit' &&
    next.quantity === 'gate' &&
    !pieces[index + 2]?.ranges;
  const remark = namesGate ? 'near' : remarkAt(pieces, index + 1);
  if (!remark) return { kind: 'word', clues, listed: pieces[index - 1]?.sense.kind === 'and' };
  const side = remark === 'near' && clues.find(({ field }) => field === 'side');
  if (!side) return null;
  const meanings = side.loosely ? [[side.loosely]] : side.meanings;
  return {
    kind: 'word',
    clues: [{ field: 'side', text: side.text, force: 'hint', meanings }],
    listed: false,
  };
}

function priceAt(pieces: Piece[], index: number): Content {
  const yen = Number(pieces[index].text.slice(1));
  for (let at = index - 1; at >= Math.max(0, index - 4); at--) {
    const { sense } = pieces[at];
    if (sense.kind === 'priceLabel') return { kind: 'price', yen, role: sense.role };
    if (sense.kind === 'line' || sense.kind === 'price') break;
  }
  return { kind: 'price', yen, role: 'asking' };
}

/** Whether values with no unit can be part of a seat, and not a class (内野A), a count (大人2) or a year. */
function mayBeSeat(pieces: Piece[], index: number, isIntroduced: boolean): boolean {
  const { ranges = [], text, glued } = pieces[index];
  const [before, after] = [pieces[index - 1]?.sense, pieces[index + 1]];
  if (after?.sense.kind === 'class' && after.glued) return false;
  const isRemarkedOn = after?.sense.kind === 'text' && after.sense.ofSeat && Number(text) > MAX_PARTY;
  if (after?.sense.kind === 'text' && !isRemarkedOn && (after.glued || !/\d/.test(text))) return false;
  if (ranges.some((range) => /\d{4}/.test(range.join()))) return false;
  if (isDigits(text)) return isIntroduced || (ranges[0][1] !== text && Number(text) > MAX_PARTY);

  const followsClass = before?.kind === 'class' || (before?.kind === 'word' && before.takesClass && glued);
  if (followsClass) return /\d\d/.test(text);
  return isIntroduced || (/\d/.test(text) && !(glued && before?.kind === 'text'));
}

function quantityOf(
  pieces: Piece[],
  index: number,
  unit: Unit,
  unitIndex: number,
): Values['quantity'] | 'other' {
  const { text } = pieces[index];
  const origin = pieces[index - 1]?.sense;
  if (origin?.kind === 'origin' && (unit.quantity === 'row' || pieces[index + 1].text === '番目')) {
    return origin.quantity;
  }
  if (unit.quantity === 'amount') return Number(text) > MAX_PARTY ? 'number' : 'other';
  // Any other word before 番号 makes it some other number.
  const label = pieces[unitIndex];
  if (label.text === '番号' && label.glued && pieces[unitIndex - 1]?.sense.kind === 'text') return 'other';
  // "Seat" also heads a whole address.
  if (unit.quantity === 'number' && unit.stands === 'before' && !isDigits(text)) return null;
  return unit.quantity;
}

/** The values at `index` with their unit and shapes, and the index after them. */
function valuesAt(pieces: Piece[], index: number, units: Map<number, number>): [Values | null, number] {
  const unitIndex = units.get(index) ?? -1;
  const unitPiece: Piece | undefined = pieces[unitIndex];
  const unit = unitPiece?.sense.kind === 'unit' ? unitPiece.sense : null;
  const quantity = unit && quantityOf(pieces, index, unit, unitIndex);
  const ranges = [...pieces[index].ranges!];
  const shapes: Shape[] = [];
  let end = Math.max(index, unitIndex) + 1;
  if (quantity === 'other') return [null, end];

  const takeShapes = () => {
    for (
      let sense = pieces[end]?.sense;
      sense?.kind === 'shape' && pieces[end].glued;
      sense = pieces[++end]?.sense
    ) {
      shapes.push(sense.shape);
    }
  };
  takeShapes();
  // The unit may be written on both ends of a range, or only on the first: 16列~19列, 10列~15.
  const joint = pieces[end]?.sense.kind;
  const last = pieces[end + 1]?.ranges;
  const lastUnit = pieces[units.get(end + 1) ?? -1]?.sense;
  const sameUnit = lastUnit?.kind === 'unit' && lastUnit.quantity === unit?.quantity;
  if (unit && last && (joint === 'to' ? sameUnit || !lastUnit : joint === 'dash' && sameUnit)) {
    ranges.push([ranges.pop()![0], last[0][1]]);
    end += sameUnit ? 3 : 2;
    takeShapes();
  } else if (unit && !last && pieces[end]?.text === '~' && pieces[end].glued) {
    shapes.push('onward');
    end++;
  }

  const isVague = quantity?.startsWith('from') && (shapes.includes('about') || remarkAt(pieces, end));
  if (isVague || remarkAt(pieces, end) === 'denial') return [null, end];
  const doubtful = unit?.doubtful ?? false;
  return [{ kind: 'values', quantity, ranges, shapes, doubtful, unit: unitPiece?.text ?? '' }, end];
}

export const isOneValue = ({ ranges }: Values) => ranges.length === 1 && ranges[0][0] === ranges[0][1];

/**
 * What comes straight after a row is its number: 14列369, and the 列 of 12段125列. But a seller who hides
 * the row does not give the seat, so the 2 of 5~12列 (2) is a count.
 */
function isNumberAfter(row: Values, values: Values): boolean {
  const [first] = values.ranges[0];
  if (row.quantity !== 'row') return false;
  if (!isOneValue(row) && isOneValue(values) && Number(first) <= MAX_PARTY) return false;
  return values.quantity === null ? isDigits(first) : row.unit === '段' && values.unit === '列';
}

/** 座席番号 and SEAT head a whole address where they label no number. */
function isHeading(pieces: Piece[], index: number, labels: Set<number>): boolean {
  const { sense } = pieces[index];
  if (sense.kind === 'mark') return sense.heads === true;
  return (
    sense.kind === 'unit' && sense.quantity === 'number' && sense.stands === 'before' && !labels.has(index)
  );
}

export function mentionsOf(lexicon: Lexicon, tokens: Token[]): Mention[] {
  const pieces = groupValues(lexicon, tokens);
  const units = unitIndexesOf(pieces);
  const labels = new Set(units.values());
  const mentions: Mention[] = [];
  let [bracket, brackets] = [0, 0];
  let behind: 'start' | 'mention' | 'text' = 'start';
  let headed = false;

  for (let index = 0, end = 1; index < pieces.length; index = end++) {
    const { sense, line } = pieces[index];
    const adjoins: boolean = behind === 'mention';
    let content: Content | null = null;
    if (sense.kind === 'word') content = wordAt(pieces, index, sense.clues);
    else if (sense.kind === 'price') content = priceAt(pieces, index);
    else if (sense.kind === 'seatless' && !remarkAt(pieces, end)) content = { kind: 'seatless' };
    else if (sense.kind === 'value') {
      [content, end] = valuesAt(pieces, index, units);
      const previous = mentions[mentions.length - 1];
      const leadsAsBlock = lexicon.blockCodes.has(pieces[index].text) && units.has(end);
      const isIntroduced = behind !== 'text' || units.has(index) || leadsAsBlock;
      if (content?.quantity === null && !mayBeSeat(pieces, index, isIntroduced)) content = null;
      const prefix = /^[A-Z](?=\d)/.exec(pieces[index].text)?.[0];
      if (content && prefix && lexicon.numberPrefixes.includes(prefix)) content.quantity ??= 'number';
      if (content && adjoins && previous.kind === 'values' && previous.bracket === bracket) {
        if (isNumberAfter(previous, content)) content.quantity = 'number';
      }
      if (content && isStrayNumber(pieces, index, content, mentions))
        content = { kind: 'stray', number: pieces[index].text };
    } else if (sense.kind === 'open') bracket = ++brackets;
    else if (sense.kind === 'close' || sense.kind === 'line') bracket = 0;

    if (content) mentions.push(Object.assign(content, { line, bracket, adjoins, headed }));
    headed = !content && (headed || isHeading(pieces, index, labels));
    if (content && content.kind !== 'price' && content.kind !== 'stray') behind = 'mention';
    else if (sense.kind === 'line' || (sense.kind === 'open' && !adjoins)) behind = 'start';
    else if (!PASSED_OVER.includes(sense.kind)) behind = 'text';
  }
  return mentions;
}
