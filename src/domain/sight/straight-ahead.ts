import { clamp } from 'remeda';
import { contains } from '../geometry/polygon';
import { distance, move, onPlan, subtract, unit, type Vec2, type Vec3 } from '../geometry/vector';
import { rowFloorY, type Place } from '../venue/block';
import { isOccupied, type House } from '../venue/house';
import { blocksAhead, isOverhead, PANEL, type CrowdBlock } from './blocks-ahead';
import { BODY, headTopM, type Viewer } from './viewer';

interface PersonAhead {
  /** On the plan, along the sightline. */
  distanceM: number;
  floorY: number;
}

const ROWS_COUNTED = 2;

/** Whether a deck lies between the sightline and someone on the tier below. */
const isUnderDeck = (crowds: CrowdBlock[], point: Vec2, floorY: number, eyeY: number) =>
  crowds.some(
    ({ block: { deck, originY } }) =>
      deck.thicknessM !== null && originY > floorY && originY < eyeY && contains(deck.outline, point),
  );

/** The first two occupied rows that the sightline to the target crosses, in any block. */
export function peopleAhead(house: House, place: Place, eye: Vec3): PersonAhead[] {
  const from = onPlan(eye);
  const rangeM = distance(from, onPlan(house.target));
  const gaze = unit(subtract(onPlan(house.target), from));
  const crowds = blocksAhead(house, eye);
  const crossed: PersonAhead[] = [];

  for (const crowd of crowds) {
    const { block } = crowd;
    const x = eye[0] - block.originX;
    const z = eye[2] - block.originZ;
    const eyeBackM = -(x * crowd.forwardX + z * crowd.forwardZ);
    const eyeAcrossM = x * crowd.acrossX + z * crowd.acrossZ;
    const forward = gaze[0] * crowd.forwardX + gaze[1] * crowd.forwardZ;
    const across = gaze[0] * crowd.acrossX + gaze[1] * crowd.acrossZ;

    for (let row = 0; row < block.rowCount; row++) {
      let distanceM = (eyeBackM - row * block.rowDepth) / forward;
      if (block === place.block && row === place.rowIndex) {
        // Looking along one's own row crosses no row, yet runs into the neighbour's head.
        if (Math.abs(forward) * block.seatWidth > BODY.headWidthM / 2) continue;
        distanceM = Math.abs(across) * block.seatWidth;
      }
      if (!(distanceM > 0 && distanceM < rangeM)) continue;
      const column = Math.round((eyeAcrossM + across * distanceM - block.rowOffsets[row]) / block.seatWidth);
      const floorY = rowFloorY(block, row);
      if (isOccupied(house, block, row, column) && !isOverhead(block, floorY, eye[1])) {
        crossed.push({ distanceM, floorY });
      }
    }
  }

  const people: PersonAhead[] = [];
  for (const person of crossed.sort((a, b) => a.distanceM - b.distanceM)) {
    if (!isUnderDeck(crowds, move(from, gaze, person.distanceM), person.floorY, eye[1])) people.push(person);
    if (people.length === ROWS_COUNTED) break;
  }
  return people;
}

/** The share of the panel's height that lies below the highest line over these people's heads. */
export function blockedPctOf(eye: Vec3, target: Vec3, people: PersonAhead[], viewer: Viewer): number {
  const rangeM = distance(onPlan(eye), onPlan(target));
  const headM = headTopM(viewer.frontHeightCm, viewer.posture);
  const headLineY = Math.max(
    ...people.map(({ distanceM, floorY }) => eye[1] + ((floorY + headM - eye[1]) * rangeM) / distanceM),
  );
  return clamp(50 + (100 * (headLineY - target[1])) / PANEL.heightM, { min: 0, max: 100 });
}
