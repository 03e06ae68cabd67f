import { EMPTY_FIELDS, guidesFor, readFields } from '@/domain/seat-text/fields';
import { placesIn, readPaste, readSeat } from '@/domain/seat-text/read';
import { keyOf } from '@/domain/seats/key';
import { labelOf } from '@/domain/seats/label';
import { selectSeats } from '@/domain/seats/select';
import { openHouse } from '@/domain/venue/house';
import * as fc from 'fast-check';
import { mapValues } from 'remeda';
import { compiledVenue, venueIds } from '../../tools/compiled-venues';
import { areaTextsIn, mailedSeatsIn, seatLikeText } from './arbitrary-text';
import { isExactly, summaryOf } from './readings';

/** `FUZZ_RUNS=2500 npx jest test/seat-text/properties` is the long run. */
const RUNS = { seed: 5, numRuns: Number(process.env.FUZZ_RUNS ?? 100) };

describe.each(venueIds())('%s', (id) => {
  const venue = compiledVenue(id);
  const layout = venue.layouts[venue.layouts.length - 1];
  const house = openHouse(venue, layout);

  it('reads its own example as a place', () => {
    expect(readSeat(venue, venue.ticket.example).status).toBe('found');
  });

  // Where no numbering is known, no ticket comes down to one seat.
  if (house.blocks.some(({ knownTo }) => knownTo === 'seat')) {
    it('finds a seat however it is spelled, inside a mail, and again from the fields that it fills', () => {
      const misread = fc.sample(mailedSeatsIn(house), RUNS).flatMap(({ place, text }) => {
        const [{ reading }, ...others] = readPaste(venue, text, layout);
        const isRight = [reading, readFields(venue, reading.fields, layout)].every((one) =>
          isExactly(one, place),
        );
        return isRight && others.length === 0 ? [] : [`${text} → ${summaryOf(venue, reading)}`];
      });
      expect(misread.slice(0, 3)).toEqual([]);
    });
  }

  it('gives an area back from its label in either language, and from its stored query', () => {
    const lost = fc.sample(areaTextsIn(house), RUNS).flatMap((text) => {
      const reading = readSeat(venue, text, layout);
      const places = placesIn(reading).slice(0, 3);
      return places.flatMap(({ layout: own, seats }) => {
        const stored = selectSeats(openHouse(venue, own), JSON.parse(JSON.stringify(seats.query)));
        if (!stored || keyOf(stored) !== keyOf(seats)) return [`${text}: its query`];
        return [labelOf(venue, seats, 'ja'), labelOf(venue, seats, 'en')].flatMap((label) => {
          const again = readSeat(venue, label, own);
          return again.status === 'found' && keyOf(again.seats) === keyOf(seats)
            ? []
            : [`${text} → ${label} → ${summaryOf(venue, again)}`];
        });
      });
    });
    expect(lost.slice(0, 3)).toEqual([]);
  });

  it('answers any text, in a paste or in the form', () => {
    const text = fc.oneof(seatLikeText(venue), fc.string({ unit: 'binary' }));
    const typed = fc.oneof(
      fc.constant(''),
      fc.nat(40).map(String),
      text.map((some) => some.slice(0, 5)),
    );
    const idOf = (terms: { id: string }[]) => fc.constantFrom('', ...terms.map((term) => term.id));
    const form = fc.record({
      ...mapValues(EMPTY_FIELDS, () => typed),
      level: idOf(venue.levels),
      side: idOf(venue.sides),
    });
    fc.assert(
      fc.property(text, form, (paste, fields) => {
        const readings = [
          ...readPaste(venue, paste).map(({ reading }) => reading),
          readFields(venue, fields),
        ];
        for (const reading of readings) {
          const said = reading.status === 'found' ? summaryOf(venue, reading) : reading.message.en;
          expect(said).not.toMatch(/^$|: $|undefined|NaN|Infinity/);
        }
        expect(guidesFor(venue, fields).map(({ name }) => name)).toContain('number');
      }),
      RUNS,
    );
  });
});
