import { fold } from '@/domain/seat-text/fold';
import type { Layout, Venue } from '@/domain/venue/model';

export const eventKindOf = ({ type }: Layout): Venue['kind'] =>
  type === 'baseball' ? 'baseball' : 'concert';

// Ticket sites print 開演 for a game too, so the words for a game are tried first.
const GAME_WORDS = /試合|野球|公式戦|交流戦|オープン戦|回戦|応援席|(?<![A-Z])(VS|BASEBALL)(?![A-Z])/;
const CONCERT_WORDS = /開演|コンサート|(?<!ド)ライブ|ツアー|(?<![A-Z])(LIVE|TOUR|CONCERT)(?![A-Z])/;

/** A stand seat is there for a game and for a concert, so only the words round it can say which is meant. */
export function layoutForText(venue: Venue, text: string, chosen: Layout | null): Layout | null {
  const folded = fold(text);
  const kind = GAME_WORDS.test(folded) ? 'baseball' : CONCERT_WORDS.test(folded) ? 'concert' : null;
  if (kind === eventKindOf(chosen ?? venue.layouts[0])) return chosen;
  return venue.layouts.find((layout) => eventKindOf(layout) === kind) ?? chosen;
}
