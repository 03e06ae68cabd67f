import { EMPTY_FIELDS, fieldsOf, guidesFor, readFields } from '@/domain/seat-text/fields';
import { MAX_PASTE_CHARS } from '@/domain/seat-text/limits';
import { readPaste } from '@/domain/seat-text/read';
import type { FieldName, Found, Listing, Reading, SeatFields } from '@/domain/seat-text/types';
import { selectSeats } from '@/domain/seats/select';
import { openHouse } from '@/domain/venue/house';
import type { Layout, Venue } from '@/domain/venue/model';
import { layoutForText } from './event-layout';

interface EntryListing extends Listing {
  /** The seat classes that its text named. No field holds them, so they are kept here while it is edited. */
  zones?: string[];
}

/** What the entry screen holds. `text` and `fields` stay exactly as typed, so composition is never cut short. */
export interface Entry {
  venue: Venue;
  /** The event's layout, once the user or the text has told. It holds for the next text at this venue. */
  layout: Layout | null;
  text: string;
  fields: SeatFields;
  /** Empty until something is entered. */
  listings: EntryListing[];
  /** Which of them the fields show. */
  listingIndex: number;
  /** Which of the two the reading came from. */
  source: 'text' | 'fields';
}

export const entryAt = (venue: Venue): Entry => ({
  venue,
  layout: null,
  text: '',
  fields: EMPTY_FIELDS,
  listings: [],
  listingIndex: 0,
  source: 'text',
});

/** Seats that the layout lacks stay in the one where they were found. */
function movedTo(layout: Layout | null, venue: Venue, reading: Reading): Reading {
  if (!layout || reading.status !== 'found' || reading.layout === layout) return reading;
  const seats = selectSeats(openHouse(venue, layout), reading.seats.query);
  return seats ? { ...reading, layout, seats } : reading;
}

export const withEvent = (entry: Entry, layout: Layout | null): Entry => ({
  ...entry,
  layout,
  listings: entry.listings.map((listing) => ({
    ...listing,
    reading: movedTo(layout, entry.venue, listing.reading),
  })),
});

/** The listings of one paste are for one event, so a floor seat among them makes it a concert. */
function layoutSharedBy(listings: Listing[], usual: Layout): Layout | null {
  const layouts = listings.flatMap(({ reading }) => (reading.status === 'found' ? reading.layout : []));
  return (layouts.length > 1 && layouts.find((layout) => layout !== usual)) || null;
}

export function withText({ venue, layout: chosen }: Entry, text: string): Entry {
  const listings = text.trim() ? readPaste(venue, text) : [];
  const fields = listings.at(0)?.reading.fields ?? EMPTY_FIELDS;
  const layout =
    layoutForText(venue, text.slice(0, MAX_PASTE_CHARS), chosen) ??
    layoutSharedBy(listings, venue.layouts[0]);
  return withEvent({ ...entryAt(venue), text, fields, listings }, layout);
}

/** Text too long to read stays out of the box, where laying it out would hang the screen. */
export const withPaste = (entry: Entry, text: string): Entry => ({
  ...withText(entry, text),
  text: text.length > MAX_PASTE_CHARS ? entry.text : text,
});

export const listingOf = (entry: Entry | null) => entry?.listings.at(entry.listingIndex);

export const withListing = (entry: Entry, listingIndex: number): Entry => ({
  ...entry,
  listingIndex,
  fields: entry.listings[listingIndex].reading.fields,
  source: 'text',
});

function zonesOf(entry: Entry) {
  const listing = listingOf(entry);
  return (
    listing?.zones ?? (listing?.reading.status === 'found' ? listing.reading.seats.query.zones : undefined)
  );
}

/** A seat class narrows the seats that the fields give, but never overrules them. */
function readWithinZones(entry: Entry, fields: SeatFields): Reading {
  const reading = readFields(entry.venue, fields);
  const zones = zonesOf(entry);
  if (reading.status !== 'found' || !zones) return reading;
  const seats = selectSeats(openHouse(entry.venue, reading.layout), { ...reading.seats.query, zones });
  return seats && seats.count < reading.seats.count ? { ...reading, seats } : reading;
}

function withReading(entry: Entry, fields: SeatFields, reading: Reading): Entry {
  const listings = [...entry.listings];
  listings[entry.listingIndex] = {
    reading: movedTo(entry.layout, entry.venue, reading),
    priceYen: listingOf(entry)?.priceYen ?? null,
    zones: zonesOf(entry),
  };
  return { ...entry, fields, listings, source: 'fields' };
}

const offersSide = (venue: Venue, fields: SeatFields) =>
  guidesFor(venue, fields).some(
    ({ name, options }) => name === 'side' && options.some(({ value }) => value === fields.side),
  );

export function withField(entry: Entry, name: FieldName, value: string): Entry {
  const fields = { ...entry.fields, [name]: value };
  if (name === 'level' && !offersSide(entry.venue, fields)) fields.side = '';
  const isBlank = entry.listings.length <= 1 && Object.values(fields).every((typed) => !typed.trim());
  return isBlank
    ? { ...entry, fields, listings: [] }
    : withReading(entry, fields, readWithinZones(entry, fields));
}

export function withChoice(entry: Entry, { layout, seats }: Found): Entry {
  const fields = fieldsOf(entry.venue, seats);
  return withReading(entry, fields, { status: 'found', fields, notes: [], layout, seats });
}
