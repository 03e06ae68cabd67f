import { countBy, partition } from 'remeda';
import { isAddress, topicOf } from './listings';
import type { Mention } from './mentions';
import type { Token } from './tokenise';

/** A line with this many unknown words is a sentence, and not a field of a ticket. */
const SENTENCE_WORDS = 3;

function linesOf(tokens: Token[]) {
  const words: number[] = [];
  const notices = new Set<number>();
  const footnotes = new Set<number>();
  for (const [index, { sense, line }] of tokens.entries()) {
    if (sense.kind === 'text') words[line] = (words[line] ?? 0) + 1;
    else if (sense.kind === 'notice') notices.add(line);
    else if (sense.kind === 'footnote' && tokens[index - 1]?.line !== line) footnotes.add(line);
  }
  return {
    notices,
    footnotes,
    hasWords: (line: number) => words[line] > 0,
    isProse: (line: number) => notices.has(line) || words[line] >= SENTENCE_WORDS,
  };
}

/** 交響曲5番 or 渋谷ビル5階 on a line of its own is not part of a seat, where every seat has its own number or level. */
function withoutStrays(mentions: Mention[], hasWords: (line: number) => boolean): Mention[] {
  const [alone, others] = partition(
    mentions,
    ({ line }, index) =>
      hasWords(line) && mentions[index - 1]?.line !== line && mentions[index + 1]?.line !== line,
  );
  const counts = countBy(others, topicOf);
  const complete = ['level', 'side', 'number'].filter((topic) => (counts[topic] ?? 0) >= (counts.row ?? 1));
  const strays = new Set(alone.filter((mention) => complete.includes(topicOf(mention))));
  return mentions.filter((mention) => !strays.has(mention));
}

/**
 * Drops what a mail says round its seat, such as アリーナ席のお客様は25ゲートへ. A notice to all customers
 * counts only if it gives a row and number. Another sentence may still supply a level or side that is missing.
 */
export function withoutProse(all: Mention[], tokens: Token[]): Mention[] {
  if (all[0]?.line === all[all.length - 1]?.line) return all;
  const { notices, footnotes, hasWords, isProse } = linesOf(tokens);
  const mentions = withoutStrays(all, hasWords);
  const linesWith = (test: (mention: Mention) => boolean) =>
    new Set(mentions.filter(test).map(({ line }) => line));
  const [rows, numbers] = ['row', 'number'].map((topic) =>
    linesWith((mention) => topicOf(mention) === topic),
  );
  // A footnote may add rows to a listing, but beside a whole seat it is about other seats.
  if ([...rows].some((line) => numbers.has(line)))
    footnotes.forEach((line) => rows.has(line) && notices.add(line));
  const seatLines = linesWith(
    (mention) =>
      isAddress(mention) &&
      (!notices.has(mention.line) ||
        mention.bracket > 0 ||
        (rows.has(mention.line) && numbers.has(mention.line))),
  );
  if (seatLines.size === 0) return mentions;

  const isOfSeat = ({ line }: Mention) => seatLines.has(line) || !isProse(line);
  const told = new Set(mentions.filter(isOfSeat).map(topicOf));
  const missing = ['level', 'side'].filter((topic) => !told.has(topic));
  const priced = linesWith((mention) => topicOf(mention) === 'asking');
  return mentions.filter(
    (mention) =>
      isOfSeat(mention) ||
      mention.kind === 'price' ||
      (priced.has(mention.line) && rows.has(mention.line)) ||
      (!notices.has(mention.line) && missing.includes(topicOf(mention))),
  );
}
