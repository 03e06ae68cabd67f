import { sumBy } from 'remeda';
import { keyOf } from '../seats/key';
import type { Layout, Renumbering, Venue, Words } from '../venue/model';
import { cluesOf } from './clues';
import { EMPTY_FIELDS } from './field-values';
import { fold } from './fold';
import { lexiconOf } from './lexicon';
import { MAX_LISTED_SEATS, MAX_LISTINGS, MAX_PASTE_CHARS } from './limits';
import { listingsOf, priceIn } from './listings';
import { mentionsOf, type Mention } from './mentions';
import { ERRORS, NOTES } from './messages';
import { withoutOtherSeats } from './other-seats';
import { withoutPriceList } from './price-list';
import { withoutProse } from './prose';
import { isRenumbered, renumberingIn, withRenumbering } from './renumbering';
import { refusal, resolve } from './resolve';
import { rewrite } from './rewrites';
import { joinSideLetters } from './side-letters';
import { tokenise } from './tokenise';
import { translate } from './translate';
import type { Found, Listing, Reading } from './types';

export { MAX_PASTE_CHARS };

const refuseText = (message: Words) => refusal(EMPTY_FIELDS, 'text', message);
const refusePaste = (message: Words): Listing[] => [{ reading: refuseText(message), priceYen: null }];

/** What holds for every listing of a paste. */
interface Paste {
  text: string;
  renumbering: Renumbering | null;
  layout?: Layout;
}

function readListing(venue: Venue, mentions: Mention[], { text, renumbering, layout }: Paste): Reading {
  const clues = cluesOf(venue, mentions);
  if (!clues) return refuseText(ERRORS.tooMuch);
  const isSeated = clues.some(({ field, force, tagged }) => tagged || (field === 'row' && force === 'firm'));
  if (!isSeated && mentions.some(({ kind }) => kind === 'seatless')) return refuseText(ERRORS.seatless);
  const reading = resolve(
    venue,
    renumbering ? withRenumbering(venue, renumbering, clues) : clues,
    { text },
    layout,
  );
  if (reading.status !== 'found') return reading;

  const isNumbered = clues.some(({ field }) => field === 'number');
  const stray = mentions.find((mention) => mention.kind === 'stray');
  if (stray && !isNumbered) reading.notes.push(NOTES.strayNumber(stray.number));
  if (renumbering && isNumbered && isRenumbered(renumbering, reading.seats))
    reading.notes.push(NOTES.renumbered(renumbering.event));
  return reading;
}

export const placesIn = (reading: Reading): Found[] =>
  reading.status === 'found' ? [reading] : reading.status === 'choose' ? reading.choices : [];

/** A ticket's stub repeats its seat. Two offers of one range at different prices are two listings. */
function repeats(earlier: Listing, { reading, priceYen }: Listing): boolean {
  if (priceYen !== null && earlier.priceYen !== null && priceYen !== earlier.priceYen) return false;
  if (earlier.reading.status !== 'found') return false;
  const known = earlier.reading.seats;
  return placesIn(reading).some(
    ({ seats }) =>
      seats.count === known.count && seats.blocks[0] === known.blocks[0] && keyOf(seats) === keyOf(known),
  );
}

/** Every ticket or listing in a paste, in order; never none. Seats are found in `layout` if it has them. */
export function readPaste(venue: Venue, text: string, layout?: Layout): Listing[] {
  // NFKC can make one character many, so the limit holds after folding too.
  const folded = text.length > MAX_PASTE_CHARS ? null : fold(text);
  if (folded === null || folded.length > 2 * MAX_PASTE_CHARS) {
    return refusePaste(ERRORS.tooLong);
  }
  if (folded.trim() === '') return refusePaste(ERRORS.empty);

  const lexicon = lexiconOf(venue);
  const { tokens, isWhole } = tokenise(
    lexicon,
    joinSideLetters(venue, rewrite(withoutOtherSeats(translate(folded)))),
  );
  const all = mentionsOf(lexicon, tokens);
  const ofSeats = withoutPriceList(all, tokens);
  const paste = { text, layout, renumbering: renumberingIn(venue, folded) };
  const listings: Listing[] = [];
  let count = 0;
  for (const mentions of listingsOf(withoutProse(ofSeats, tokens))) {
    const seatCount = sumBy(
      listings.flatMap(({ reading }) => placesIn(reading)),
      ({ seats }) => seats.count,
    );
    if (++count > MAX_LISTINGS || seatCount > MAX_LISTED_SEATS) {
      const { reading } = listings[0];
      if (reading.status === 'found') reading.notes.push(NOTES.moreListings(count - 1));
      return listings;
    }
    const listing = { reading: readListing(venue, mentions, paste), priceYen: priceIn(mentions) };
    const earlier = listings.find((other) => repeats(other, listing));
    if (earlier) earlier.priceYen ??= listing.priceYen;
    else listings.push(listing);
  }
  const [{ reading }] = listings;
  if (ofSeats.length < all.length && reading.status === 'found') reading.notes.push(NOTES.priceList);
  return isWhole ? listings : refusePaste(ERRORS.tooMuch);
}

export const readSeat = (venue: Venue, text: string, layout?: Layout): Reading =>
  readPaste(venue, text, layout)[0].reading;
