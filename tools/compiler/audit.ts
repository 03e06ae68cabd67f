import { boundsOf, contains, overlaps } from '@/domain/geometry/polygon';
import { footprintOf, heightsAt, type Prism } from '@/domain/geometry/prism';
import { onPlan, type Vec2, type Vec3 } from '@/domain/geometry/vector';
import { fairGroundOf } from '@/domain/venue/ballfield';
import { floorAt, placesOf, seatCountOf, type Place } from '@/domain/venue/block';
import { existsIn, openBlocksOf, openHouse, type House } from '@/domain/venue/house';
import { massesOf } from '@/domain/venue/masses';
import type { Block, Venue } from '@/domain/venue/model';
import { ceilingOf } from '@/domain/venue/roof';
import { sumBy, unique } from 'remeda';
import { hashOf } from '../build-cache';
import { MIN_SEAT_WIDTH_M } from './rows';

/** Above the eye of the tallest spectator that the app allows, standing. */
const HEADROOM_M = 2.1;
const COUNT_TOLERANCE = 0.1;

interface Chair extends Place {
  floor: Vec3;
}

const nameOf = ({ block, rowIndex, column }: Place) =>
  `block ${block.id} (row ${block.rowLabels[rowIndex]}, seat ${block.firstNumbers[rowIndex] + column})`;

function overlapsAmong(chairs: Chair[]): string[] {
  const faults = new Map<string, string>();
  const cells = new Map<number, Chair[]>();
  const cellAt = (x: number, z: number) => Math.floor(x) * 1024 + Math.floor(z);
  for (const chair of chairs) {
    const [x, y, z] = chair.floor;
    for (let corner = 0; corner < 4; corner++) {
      for (const other of cells.get(cellAt(x - 0.5 + (corner % 2), z - 0.5 + (corner >> 1))) ?? []) {
        const isClose =
          (other.floor[0] - x) ** 2 + (other.floor[2] - z) ** 2 < (MIN_SEAT_WIDTH_M - 0.005) ** 2;
        if (isClose && Math.abs(other.floor[1] - y) < HEADROOM_M) {
          faults.set(chair.block.id + other.block.id, `${nameOf(chair)} overlaps ${nameOf(other)}`);
        }
      }
    }
    cells.set(cellAt(x, z), [...(cells.get(cellAt(x, z)) ?? []), chair]);
  }
  return [...faults.values()];
}

/** Whether a prism takes any of the room between a seat's floor and the headroom over it. */
function crowds(prism: Prism, outline: Vec2[], floor: Vec3): boolean {
  if (!contains(outline, onPlan(floor))) return false;
  const { bottomY, topY } = heightsAt(prism, onPlan(floor));
  return topY > floor[1] + 0.3 && bottomY < floor[1] + HEADROOM_M;
}

function houseFaultsOf(house: House, chairsOf: (block: Block) => Chair[]): string[] {
  const { venue, layout } = house;
  const masses = massesOf(house).map((mass) => {
    const outline = footprintOf(mass.prism);
    const name = mass.block ? `the deck of ${mass.block.id}` : `a ${mass.kind} solid`;
    return { ...mass, name, outline, bounds: boundsOf(outline) };
  });
  const fairGround = layout.type === 'baseball' && venue.field ? fairGroundOf(venue.field) : null;
  const { roof } = venue.building;
  const ceilingAt = roof && ceilingOf(roof, layout.rim);

  const misplaced = openBlocksOf(house).flatMap((block) => {
    const bounds = boundsOf(block.deck.outline);
    const rules: [string, (floor: Vec3) => boolean][] = masses
      .filter((mass) => mass.block !== block && overlaps(mass.bounds, bounds))
      .map(({ name, prism, outline }) => [
        `is in or just under ${name}`,
        (floor) => crowds(prism, outline, floor),
      ]);
    if (fairGround) rules.push(['is on the field of play', (floor) => contains(fairGround, onPlan(floor))]);
    if (ceilingAt) {
      const reaches = (floor: Vec3, y: number) => floor[1] + HEADROOM_M > y;
      rules.push([
        'touches the roof',
        (floor) => reaches(floor, roof.eaveY) && reaches(floor, ceilingAt(onPlan(floor))),
      ]);
    }
    return rules.flatMap(([problem, applies]) => {
      const chair = chairsOf(block).find(({ floor }) => applies(floor));
      return chair ? `${nameOf(chair)} ${problem}` : [];
    });
  });
  return [...overlapsAmong(house.blocks.flatMap(chairsOf)), ...misplaced];
}

/** The seats that the published count describes. */
export function modelledSeatsOf({ blocks, published }: Venue): number {
  const counted = blocks
    .filter(existsIn(published.layoutId))
    .filter(({ floorPlace }) => published.withFloor || !floorPlace);
  return sumBy(counted, seatCountOf);
}

/** Changes whenever saved figures could: with the blocks, or with a layout's target or closed blocks. */
export function fingerprintOf({ blocks, layouts }: Venue): string {
  const settings = layouts.map((each) => [
    each.id,
    each.targetX,
    each.targetY,
    each.targetZ,
    each.closedBlockIds,
  ]);
  return hashOf(JSON.stringify([blocks, settings])).slice(0, 12);
}

/** A line for each seat that nobody could sit in, and for a count far from the published one. */
export function auditOf(venue: Venue): string[] {
  const chairs = new Map(
    venue.blocks.map((block) => [
      block,
      placesOf(block).map((place) => ({ ...place, floor: floorAt(place) })),
    ]),
  );
  const faults = venue.layouts.flatMap((layout) =>
    houseFaultsOf(openHouse(venue, layout), (block) => chairs.get(block) ?? []),
  );
  const seats = modelledSeatsOf(venue);
  if (Math.abs(seats / venue.published.seats - 1) > COUNT_TOLERANCE) {
    faults.push(`${seats} seats are modelled, against ${venue.published.seats} published`);
  }
  return unique(faults);
}
