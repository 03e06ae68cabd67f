import { randomLcg, randomNormal } from 'd3-random';
import { raised, toRadians, type Vec3 } from '../../domain/geometry/vector';
import { BODY, headTopM, type Viewer } from '../../domain/sight/viewer';
import { floorAt } from '../../domain/venue/block';
import { isOccupied, type House } from '../../domain/venue/house';
import type { Lighting } from '../venue/lighting';
import type { Person } from './figure';
import { spectatorLookOf } from './wardrobe';

export interface Spectator extends Person {
  /** How much taller than the crowd's mean. */
  tallerCm: number;
}

const LOOKS_A_SIDE = 400;
const TURN_SPREAD_RAD = 0.14;
/** How far people turn from their chair's direction toward the target. */
const TURN_TO_TARGET = 0.45;

/** Someone in every occupied seat. `poseCrowd` gives them their heights. */
export function crowdOf(house: House, { opennessAt }: Lighting, seed: number): Spectator[] {
  const random = randomLcg(seed + 1);
  const normal = randomNormal.source(random)();
  const wardrobes = new Map(
    (['home', 'visitor', null] as const).map((side) => [
      side,
      Array.from({ length: LOOKS_A_SIDE }, () => spectatorLookOf(house, side, random)),
    ]),
  );
  const crowd: Spectator[] = [];
  for (const block of house.blocks) {
    const looks = wardrobes.get(block.supporters) ?? [];
    const chairRad = toRadians(block.facingDeg);
    const toTargetRad = Math.atan2(house.target[0] - block.originX, house.target[2] - block.originZ);
    const facingRad = chairRad + TURN_TO_TARGET * Math.sin(toTargetRad - chairRad);
    for (let rowIndex = 0; rowIndex < block.rowCount; rowIndex++) {
      for (let column = 0; column < block.seatsPerRow[rowIndex]; column++) {
        if (!isOccupied(house, block, rowIndex, column)) continue;
        const floor = floorAt({ block, rowIndex, column });
        crowd.push({
          floor,
          facingRad: facingRad + TURN_SPREAD_RAD * normal(),
          crownM: NaN,
          stance: 'seated',
          look: looks[Math.floor(random() * looks.length)],
          openness: opennessAt(raised(floor, 1)),
          spotlit: false,
          tallerCm: BODY.statureSpreadCm * normal(),
        });
      }
    }
  }
  return crowd;
}

export function poseCrowd(crowd: Spectator[], { frontHeightCm, posture }: Viewer) {
  for (const spectator of crowd) {
    spectator.stance = posture;
    spectator.crownM = headTopM(frontHeightCm + spectator.tallerCm, posture);
  }
}

export const rangeTo = ({ floor }: Person, eye: Vec3) =>
  Math.sqrt((floor[0] - eye[0]) ** 2 + (floor[2] - eye[2]) ** 2);

const INDEX_BITS = 17;
const STEPS_A_METRE = 50;

/** Everyone but whoever has the seat over `floor`, nearest first. */
export function othersFrom(crowd: Spectator[], floor: Vec3): Spectator[] {
  // Range and index share one integer, because a typed array sorts without calling back.
  const keys = new Uint32Array(crowd.length);
  crowd.forEach(
    (spectator, index) => (keys[index] = ((rangeTo(spectator, floor) * STEPS_A_METRE) << INDEX_BITS) | index),
  );
  const others: Spectator[] = [];
  for (const key of keys.sort()) {
    const spectator = crowd[key & ((1 << INDEX_BITS) - 1)];
    if (key >>> INDEX_BITS > 0 || spectator.floor[1] !== floor[1]) others.push(spectator);
  }
  return others;
}
