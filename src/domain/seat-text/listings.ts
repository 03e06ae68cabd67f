import type { Mention } from './mentions';

const ADDRESS = ['block', 'row', 'number'];

/** What a mention tells. Hearing the same thing a second time is the sign of another listing. */
export function topicOf(mention: Mention): string {
  if (mention.kind === 'word') return mention.clues[0].field;
  if (mention.kind === 'price') return mention.role;
  if (mention.kind !== 'values') return mention.kind;
  return mention.quantity === 'row' && mention.doubtful ? 'ordinal' : (mention.quantity ?? 'bare');
}

export const isAddress = (mention: Mention) => ADDRESS.includes(topicOf(mention));

/** A5 with no ブロック after it. */
export const isBareCode = (mention: Mention) =>
  mention.kind === 'values' && !mention.quantity && /^[A-Z]-?\d/.test(mention.ranges[0][0]);

const isPlace = (mention: Mention) => isAddress(mention) || isBareCode(mention);

/** The 【…】 in which a resale site repeats the seat. Other brackets hold sales talk and labels. */
export const tagsIn = (mentions: Mention[]) =>
  new Set(
    mentions.filter((mention) => mention.bracket > 0 && isAddress(mention)).map(({ bracket }) => bracket),
  );

/** A line, or as much of one as holds a single seat. */
interface Passage {
  mentions: Mention[];
  topics: Set<string>;
  /** The parts of an address that it gives outside a tag; a tag, or a short form with no units, as a whole. */
  places: string[];
  followsBlank: boolean;
}

function passageOf(mentions: Mention[], previous: Passage | undefined): Passage {
  const topics = mentions.map(topicOf);
  const places = mentions.filter(isAddress).map((mention) => (mention.bracket ? 'tag' : topicOf(mention)));
  if (topics.indexOf('bare') !== topics.lastIndexOf('bare')) places.push('bare');
  if (mentions.some((mention) => mention.adjoins && isBareCode(mention))) places.push('block');
  const followsBlank = previous !== undefined && mentions[0].line > previous.mentions[0].line + 1;
  return { mentions, topics: new Set(topics), places, followsBlank };
}

/** How far ahead on a line a second seat's row and number are looked for. */
const SEAT_LENGTH = 8;

function aheadOnLine(mentions: Mention[], index: number): Mention[] {
  const { line, bracket } = mentions[index];
  return bracket
    ? []
    : mentions.slice(index, index + SEAT_LENGTH).filter((next) => next.line === line && !next.bracket);
}

function startsSeat(mentions: Mention[], index: number): boolean {
  const topics = aheadOnLine(mentions, index).map(topicOf);
  return topics.includes('row') && topics.indexOf('number') > topics.indexOf('row');
}

function startsOffer(mentions: Mention[], index: number): boolean {
  const ahead = aheadOnLine(mentions, index);
  return ahead.some((next) => topicOf(next) === 'asking') && ahead.some(isPlace);
}

const namesArea = (mention: Mention) =>
  mention.kind === 'word' || ['block', 'bare'].includes(topicOf(mention));

const textOf = (mention: Mention) =>
  mention.kind === 'word' ? mention.clues[0].text : mention.kind === 'values' ? mention.ranges.join() : '';

/** Whether another row in another area follows: 1階 20列 or 2階 5列. */
function startsRival(mentions: Mention[], index: number, said: Map<string, string>): boolean {
  if (!said.has('row') || !namesArea(mentions[index])) return false;
  const ahead = aheadOnLine(mentions, index);
  const row = ahead.findIndex((next) => topicOf(next) === 'row');
  const differs = (next: Mention) => (said.get(topicOf(next)) ?? textOf(next)) !== textOf(next);
  const isArea = (next: Mention) => ['level', 'side', 'block'].includes(topicOf(next)) || isBareCode(next);
  return row > 0 && differs(ahead[row]) && ahead.slice(0, row).some((next) => isArea(next) && differs(next));
}

/** A second seat on one line is in the area of the first, unless it names its own. */
const withArea = (mentions: Mention[], previous: Passage | undefined) =>
  previous?.mentions[0].line === mentions[0].line && !mentions.some(namesArea)
    ? [...previous.mentions.filter(namesArea), ...mentions]
    : mentions;

function* passagesOf(mentions: Mention[]): Generator<Passage> {
  let passage: Passage | undefined;
  let start = 0;
  let heard = new Map<string, string>();
  for (let index = 0; index < mentions.length; index++) {
    heard.set(topicOf(mentions[index]), textOf(mentions[index]));
    if (isPlace(mentions[index])) heard.set('place', '');
    const next = mentions[index + 1];
    const isComplete = heard.has('row') && heard.has('number');
    const goesOn = () => next.kind === 'price' && !heard.has(topicOf(next));
    const isOffered = heard.has('asking') && heard.has('place');
    const startsAnother = () =>
      (isComplete && !goesOn() && startsSeat(mentions, index + 1)) ||
      startsRival(mentions, index + 1, heard) ||
      (isOffered && heard.has(topicOf(next)) && startsOffer(mentions, index + 1));
    if (next?.line === mentions[index].line && !startsAnother()) continue;
    yield (passage = passageOf(withArea(mentions.slice(start, index + 1), passage), passage));
    start = index + 1;
    heard = new Map();
  }
}

/**
 * Where the next listing begins among the lines since the last address: at the first that repeats a topic,
 * or else after the last break in the text.
 */
function boundaryIn(passages: Passage[]): number {
  const heard = new Set<string>();
  // A block that comes after a row may already be the next listing's.
  const next = passages[passages.length - 1].places;
  const lastPlaced = passages
    .map(({ places }) => places.some((place) => place !== 'block' || next.includes(place)))
    .lastIndexOf(true, -2);
  let boundary = passages.length - 1;
  for (const [index, { topics, followsBlank }] of passages.entries()) {
    if (index > Math.max(lastPlaced, 0)) {
      if (followsBlank) boundary = index;
      if ([...topics].some((topic) => heard.has(topic))) return Math.min(boundary, index);
    }
    topics.forEach((topic) => heard.add(topic));
  }
  return boundary;
}

const wordsOf = (passage?: Passage) =>
  passage?.mentions.flatMap((mention) => (mention.kind === 'word' ? mention.clues[0].text : [])).join();

/** Whether a price that names only what the last one named leads up to a seat, and so is no offer of its own. */
function isFareFor(seat: Mention | undefined, earlier: Passage | undefined, passage: Passage): boolean {
  if (!seat || seat.line <= passage.mentions[0].line || passage.topics.has('bare')) return false;
  return wordsOf(earlier) === wordsOf(passage);
}

/** Parts a paste into its tickets or listings. There is always at least one. */
export function* listingsOf(mentions: Mention[]): Generator<Mention[]> {
  let passages: Passage[] = [];
  let places = new Set<string>();
  let isPriced = false;
  const seat = mentions.some(({ headed }) => headed) ? mentions.find(isAddress) : undefined;
  for (const passage of passagesOf(mentions)) {
    passages.push(passage);
    const isOffer = passage.topics.has('asking') && passage.topics.size > 1 && !passage.topics.has('fee');
    // One class at an adult's price and then at a child's.
    const isFare = isFareFor(seat, passages.at(-2), passage);
    const followsTag = places.size === 1 && places.has('tag') && passage.places.includes('block');
    if (passage.places.some((place) => places.has(place)) || followsTag || (isOffer && isPriced && !isFare)) {
      const boundary = boundaryIn(passages);
      yield passages.slice(0, boundary).flatMap((done) => done.mentions);
      passages = passages.slice(boundary);
      places = new Set(passages.flatMap((kept) => kept.places));
      isPriced = false;
    }
    for (const place of passage.places) places.add(place);
    isPriced ||= isOffer;
  }
  yield passages.flatMap((passage) => passage.mentions);
}

/** The asking price, or failing that the face value or total. */
export function priceIn(mentions: Mention[]): number | null {
  const prices = mentions.filter((mention) => mention.kind === 'price').filter(({ yen }) => yen > 0);
  const price =
    prices.find(({ role }) => role === 'asking') ?? prices.find(({ role }) => role === 'reference');
  return price?.yen ?? null;
}
