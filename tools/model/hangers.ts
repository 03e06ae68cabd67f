import { contains } from '@/domain/geometry/polygon';
import { topOf } from '@/domain/geometry/prism';
import { at, between, forwardOf, move, onPlan } from '@/domain/geometry/vector';
import type { SolidKind } from '@/domain/venue/model';
import { ceilingOf } from '@/domain/venue/roof';
import { gridIndices, type Paint } from '@/scene/venue/shapes';
import type { Works } from './surroundings';

const HUNG: SolidKind[] = ['lights', 'flag', 'truss', 'screen'];
const WIRE: Paint = { colour: [0.36, 0.37, 0.4], finish: 'plain' };
const WIRE_RADIUS_M = 0.035;
const LOWEST_HUNG_Y = 8;

/** Wires up to the roof, from whatever would otherwise float. */
export function addHangers({ house, parts, layersAt }: Works): void {
  const { roof } = house.venue.building;
  const { rim, floor } = house.layout;
  if (!roof) return;
  const ceilingAt = ceilingOf(roof, rim);
  for (const { kind, prisms, layoutIds } of house.solids.filter((solid) => HUNG.includes(solid.kind))) {
    for (const prism of prisms.filter(([[, , bottomY]]) => bottomY > LOWEST_HUNG_Y)) {
      const ends = topOf(prism).slice(0, 2);
      const middle = between(onPlan(ends[0]), onPlan(ends[1]));
      const isOverSeats = contains(floor, middle) || layersAt(middle).some((layer) => layer.kind === 'deck');
      // A show's screens are part of its set, and a house's screens hang only where they are clear of its walls.
      if (!contains(rim, middle) || (kind === 'screen' && (layoutIds !== null || !isOverSeats))) continue;
      for (const end of ends) {
        const ring = [0, 120, 240, 0].map((turnDeg) => move(onPlan(end), forwardOf(turnDeg), WIRE_RADIUS_M));
        const points = [end[1], Math.max(end[1], ceilingAt(onPlan(end)))].flatMap((y) =>
          ring.map((point) => at(point, y)),
        );
        parts.of('decoration').mesh(points, gridIndices(2, ring.length), WIRE);
      }
    }
  }
}
