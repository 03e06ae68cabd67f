import type { Piece } from './groups';
import type { Mention, Values } from './mentions';

/** Seats of one party are no further apart than this: 34番 36番. */
const PARTY_SPREAD = 4;
/** Above the numbers that players wear. */
const MAX_SHIRT = 99;

/** A word that the reader does not know, such as a name. */
const isUnknown = (piece?: Piece) => piece?.sense.kind === 'text' && !piece.sense.ofSeat;
const isFiller = (piece?: Piece) => piece?.sense.kind === 'mark' || piece?.sense.kind === 'and';

/** A name may be in kana, or begin like a keyword: 横山, 日高. */
function startsName(pieces: Piece[], index: number): boolean {
  const piece: Piece | undefined = pieces[index];
  if (!piece) return false;
  if (isUnknown(piece) || /^(?![でだにとかをはがもへの])[ぁ-ん]$/.test(piece.text)) return true;
  const mayLead = piece.sense.kind === 'near' || piece.sense.kind === 'unit';
  return mayLead && isUnknown(pieces[index + 1]) && pieces[index + 1].glued;
}

function isLabelled(pieces: Piece[], index: number): boolean {
  const { sense } =
    pieces[index - (['colon', 'close'].includes(pieces[index - 1]?.sense.kind) ? 2 : 1)] ?? {};
  return sense?.kind === 'unit' ? sense.stands === 'before' : sense?.kind === 'mark' && sense.heads === true;
}

/** Whether the number at `index` carries on from the row or block before it. */
function continuesAddress(pieces: Piece[], index: number, earlier: Mention[]): boolean {
  const { line, text } = pieces[index];
  const previous = earlier.at(-1);
  if (previous?.kind !== 'values' || previous.quantity === 'gate') return false;
  if (previous.quantity === 'number')
    return Math.abs(Number(text) - Number(previous.ranges.at(-1)![1])) <= PARTY_SPREAD;
  // A ticket with one field on each line.
  if (previous.line !== line)
    return pieces[index - 1].sense.kind === 'line' && earlier.at(-2)?.line !== previous.line;
  let at = index - 1;
  for (; !pieces[at].ranges; at--)
    if (isUnknown(pieces[at]) || /^[【(。!でに]$/.test(pieces[at].text)) return false;
  // Not a count that came between: 15列 2連番 25番.
  return previous.ranges.at(-1)![1] === pieces[at].ranges!.at(-1)![1];
}

/**
 * 番 also numbers players, batters, queues and symphonies. One number is in doubt if it stands apart from
 * the address, beside a word that may be a name: 4番 佐藤, 協奏曲1番.
 */
export function isStrayNumber(pieces: Piece[], index: number, values: Values, earlier: Mention[]): boolean {
  const [[first, last], ...others] = values.ranges;
  const isLone = /^\d+$/.test(first) && first === last && others.length + values.shapes.length === 0;
  if (!isLone || values.unit !== '番' || pieces[index + 1]?.text !== '番') return false;
  if (isLabelled(pieces, index) || continuesAddress(pieces, index, earlier)) return false;
  const leads =
    startsName(pieces, index + 2) || (isFiller(pieces[index + 2]) && startsName(pieces, index + 3));
  const follows = isUnknown(pieces[index - (isFiller(pieces[index - 1]) ? 2 : 1)]);
  return Number(first) > MAX_SHIRT ? follows && (leads || pieces[index].glued) : leads || follows;
}
