import type { Vec3 } from '../../domain/geometry/vector';
import { BODY } from '../../domain/sight/viewer';
import { rangeTo } from './crowd';
import type { Person } from './figure';

const BEARINGS = 16384;
const BEARINGS_A_RAD = BEARINGS / (2 * Math.PI);

/** Columns that are solid in any figure from any side: through the neck and head, and through the chest. */
const CORES = [
  { halfWidthM: 0.04, dropM: 0.02 },
  { halfWidthM: 0.11, dropM: BODY.shoulderDropM + 0.03 },
];
const REACH_M = BODY.shoulderWidthM / 2 + 0.03;

/**
 * Leaves out those whom nearer people hide wholly; on a flat floor that is most of them. Each bearing keeps
 * one span of slopes that is known to be covered. `people` come nearest first.
 */
export function unhidden(people: Person[], eye: Vec3): Person[] {
  const lows = new Float32Array(BEARINGS).fill(Infinity);
  const highs = new Float32Array(BEARINGS).fill(-Infinity);
  return people.filter((person) => {
    const { floor, crownM } = person;
    const perMetre = 1 / Math.max(rangeTo(person, eye), REACH_M);
    const bearing = Math.atan2(floor[0] - eye[0], floor[2] - eye[2]) * BEARINGS_A_RAD;
    const low = (floor[1] - eye[1]) * perMetre;
    const high = low + crownM * perMetre;

    const reach = REACH_M * perMetre * BEARINGS_A_RAD;
    let shows = false;
    for (let step = Math.floor(bearing - reach); step <= bearing + reach && !shows; step++) {
      const at = step & (BEARINGS - 1);
      shows = high > highs[at] || low < lows[at];
    }
    if (!shows) return false;

    for (const { halfWidthM, dropM } of CORES) {
      const half = Math.atan(halfWidthM * perMetre) * BEARINGS_A_RAD;
      const top = high - dropM * perMetre;
      for (let step = Math.ceil(bearing - half); step + 1 <= bearing + half; step++) {
        const at = step & (BEARINGS - 1);
        if (lows[at] !== Infinity && (low > highs[at] || top < lows[at])) continue;
        lows[at] = Math.min(lows[at], low);
        highs[at] = Math.max(highs[at], top);
      }
    }
    return true;
  });
}
