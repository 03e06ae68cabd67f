import { extentOf } from '../seats/address';
import { seatSetOf, selectSeats } from '../seats/select';
import type { SeatRun, SeatSet } from '../seats/types';
import { existsIn, openHouse } from '../venue/house';
import type { Layout, Venue } from '../venue/model';
import { standsOf } from './clue';
import type { Candidate } from './narrow';
import type { Found } from './types';

const PARTS_OF_ADDRESS = [
  { key: 'levels', part: 'floor' },
  { key: 'sides', part: 'side' },
  { key: 'blocks', part: 'label' },
] as const;

/** Whether what the text gives of an address occurs in more than one of these parts. */
function repeatsAddress({ query }: SeatSet, parts: SeatRun[][]): boolean {
  const isFloor = (runs: SeatRun[]) => runs[0].block.floorPlace !== null;
  if (parts.some(isFloor) && !parts.every(isFloor)) return true;
  const extents = parts.map(extentOf);
  return extents.some((a, index) =>
    extents
      .slice(index + 1)
      .some(
        (b) =>
          a.numbers[0] <= b.numbers[1] &&
          b.numbers[0] <= a.numbers[1] &&
          a.rows.some((row) => b.rows.includes(row)) &&
          (!query.blocks || a.blocks.some((block) => b.blocks.includes(block))),
      ),
  );
}

/** A stand or a seat class is one place, however wide. An address that occurs twice is two. */
function separatePlacesOf(seats: SeatSet): SeatSet[] {
  const { query } = seats;
  const isNumbered = query.numbers || query.spots;
  if (seats.blocks.length === 1 || !(query.blocks || query.rows || isNumbered)) return [seats];
  for (const { key, part } of PARTS_OF_ADDRESS) {
    if (key === 'blocks' && (query.blocks || !isNumbered)) break;
    if (seats.blocks.every((block) => block[part] === seats.blocks[0][part])) continue;
    const parts = new Map<string | null, SeatRun[]>();
    seats.runs.forEach((run) => {
      const value = part === 'label' ? run.blockLabel : run.block[part];
      if (!parts.get(value)?.push(run)) parts.set(value, [run]);
    });
    if (parts.size === 1 || !repeatsAddress(seats, [...parts.values()])) continue;
    // Where only some seats have a block on their tickets, text with no block means the others.
    const values = key === 'blocks' && parts.has('') ? [''] : [...parts.keys()];
    return values.flatMap((value) => {
      const place = seatSetOf(query, parts.get(value)!);
      const { levels } = standsOf(place.blocks);
      return separatePlacesOf({ ...place, query: { ...query, levels, [key]: [value] } });
    });
  }
  return [seats];
}

/** Each level's seats, from the first of the layouts that has any. */
export function acrossLayouts(venue: Venue, { query, blocks }: Candidate, preferred?: Layout): Found[] {
  const found: Found[] = [];
  let unplaced = blocks;
  for (const layout of preferred ? [preferred, ...venue.layouts] : venue.layouts) {
    if (unplaced.length === 0) break;
    const levels = [...new Set(unplaced.filter(existsIn(layout.id)).map((block) => block.floor))];
    if (levels.length === 0) continue;
    unplaced = unplaced.filter((block) => !levels.includes(block.floor));
    const isAll = found.length === 0 && unplaced.length === 0;
    const seats = selectSeats(openHouse(venue, layout), isAll ? query : { ...query, levels });
    if (seats) found.push({ layout, seats });
  }
  return found;
}

const runKeyOf = ({ block, rowIndex, column, count }: SeatRun) =>
  `${block.id}/${rowIndex}/${column}/${count}`;

function contains(outer: SeatSet, inner: SeatSet): boolean {
  if (outer.count < inner.count || !inner.blocks.every((block) => outer.blocks.includes(block))) return false;
  const keys = new Set(outer.runs.map(runKeyOf));
  return inner.runs.every((run) => keys.has(runKeyOf(run)));
}

/** The separate places that the candidates come to, less any that lies within another. */
export function placesFor(venue: Venue, candidates: Candidate[], preferred?: Layout): Found[] {
  let places: Found[] = [];
  for (const candidate of candidates) {
    const added = acrossLayouts(venue, candidate, preferred)
      .flatMap(({ layout, seats }) => separatePlacesOf(seats).map((place) => ({ layout, seats: place })))
      .filter(({ seats }) => !places.some((place) => contains(place.seats, seats)));
    places = places.filter((place) => !added.some(({ seats }) => contains(seats, place.seats))).concat(added);
  }
  return places;
}
