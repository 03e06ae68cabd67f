import { unique } from 'remeda';
import { isAddress, isBareCode, topicOf } from './listings';
import { isOneValue, type Mention } from './mentions';
import type { Token } from './tokenise';

const isPrice = (mention: Mention) => topicOf(mention) === 'asking';
const isRow = (mention: Mention) => mention.kind === 'values' && mention.quantity === 'row';
const isBand = (mention: Mention) =>
  mention.kind === 'values' && isRow(mention) && (!isOneValue(mention) || mention.shapes.length > 0);
const isPlace = (mention: Mention) => (isAddress(mention) || isBareCode(mention)) && !isBand(mention);
const pricesIn = (part: Mention[]) =>
  part.flatMap((mention) => (mention.kind === 'price' && isPrice(mention) ? mention.yen : []));

const levelsIn = (part: Mention[]) =>
  part.flatMap((one) => (one.kind === 'word' && topicOf(one) === 'level' ? one.clues[0].text : []));

/** The indexes at which seats end: each number after a row or block, or else the last place after a heading. */
function seatEndsIn(mentions: Mention[]): number[] {
  const ends = mentions.flatMap((mention, index) =>
    topicOf(mention) === 'number' && !mention.bracket && index > 0 && isPlace(mentions[index - 1])
      ? index
      : [],
  );
  const last = mentions.map(isPlace).lastIndexOf(true);
  return ends.length > 0 || last < 0 || !mentions.slice(0, last + 1).some(({ headed }) => headed)
    ? ends
    : [last];
}

/** Where the seat that ends at `end` begins: at its heading, which may also cover its class and price. */
function startOfSeat(mentions: Mention[], end: number): number {
  let [start, prices, rows] = [end, 0, 0];
  for (; start > 0; start--) {
    const previous = mentions[start - 1];
    if (isPrice(previous)) prices++;
    if (isRow(previous)) rows++;
    if (isBand(previous) || prices > 1 || rows > 1) break;
  }
  const stretch = mentions.slice(start, end + 1);
  const heading = stretch.findIndex(({ headed }) => headed);
  if (heading >= 0) return start + heading;
  const lastClass = mentions
    .slice(0, end)
    .filter((one) => isPrice(one) || isBand(one))
    .at(-1);
  const firstLine = Math.min((lastClass?.line ?? -1) + 1, mentions[end].line);
  return mentions.findIndex(({ line }) => line >= firstLine);
}

/** How many classes these lines name: SS席, VIPシート, or the venue's own. */
function classCountIn(tokens: Token[], isOnLine: (line: number) => boolean): number {
  const names = tokens.flatMap(({ sense, text, line }, index) => {
    if (!isOnLine(line)) return [];
    if (sense.kind === 'word') return sense.clues[0].field === 'zone' ? text : [];
    const next: Token | undefined = tokens[index + 1];
    return /^[A-Z]+$/.test(text) && next?.glued && (next.text === '席' || next.sense.kind === 'class')
      ? text
      : [];
  });
  return unique(names).length;
}

/** How many different stands or classes have a price on their line. */
function pricedAreaCountIn(part: Mention[]): number {
  const areas = new Map(part.filter(isPrice).map(({ line }) => [line, '']));
  for (const mention of part) {
    const said = areas.get(mention.line);
    if (mention.kind === 'word' && said !== undefined) areas.set(mention.line, said + mention.clues[0].text);
  }
  return unique([...areas.values()].filter(Boolean)).length;
}

/** Listings look much like a table of classes, so the seat must stand out from it. */
function isTable(part: Mention[], classes: number, seat: Mention[]): boolean {
  if (part.some((one) => topicOf(one) === 'number' || (one.bracket > 0 && isAddress(one)))) return false;
  const prices = pricesIn(part);
  const hasRows = part.some(isBand) || (classes > 1 && part.some(isRow));
  const levels = new Set(levelsIn(seat));
  const isOnOtherLevel = levels.size > 0 && levelsIn(part).some((level) => !levels.has(level));
  const differs =
    prices.length > 1 &&
    !part.some(isAddress) &&
    (classes > 1 || isOnOtherLevel || pricedAreaCountIn(part) > 1);
  if (!(hasRows || differs) || (prices.length === 0 && classes < 2)) return false;

  // The table may have a heading of its own, but listings have one each.
  if (seat[0].headed) return part.filter(({ headed }) => headed).length <= (classes > 1 ? 1 : 0);
  // A seller gives a side or block, and asks a price of their own.
  const isPlaced = part.some((one) => ['side', 'block'].includes(topicOf(one)) || isBareCode(one));
  return classes > 1 && !isPlaced && pricesIn(seat).every((yen) => prices.includes(yen));
}

/** Drops a mail's table of classes (SS席 1〜10列 15,000円) from before or after the seat that was bought. */
export function withoutPriceList(mentions: Mention[], tokens: Token[]): Mention[] {
  const ends = seatEndsIn(mentions);
  if (ends.length === 0) return mentions;
  const start = startOfSeat(mentions, ends[0]);
  const lastLine = mentions[ends.at(-1)!].line;
  const before = mentions.slice(0, start);
  const after = mentions.filter(({ line }) => line > lastLine);
  const seat = mentions.slice(start, mentions.length - after.length);

  const tableEnd = before.at(-1)?.line ?? -1;
  const classesBefore = classCountIn(tokens, (line) => line <= tableEnd);
  const classesAfter = classCountIn(tokens, (line) => line > lastLine);
  return [
    ...(isTable(before, classesBefore, [...seat, ...after]) ? [] : before),
    ...seat,
    ...(classesAfter > 1 && isTable(after, classesAfter, seat) ? [] : after),
  ];
}
