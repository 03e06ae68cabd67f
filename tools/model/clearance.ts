import { onPlan, type Vec2, type Vec3 } from '@/domain/geometry/vector';
import { floorAt } from '@/domain/venue/block';
import { isOnFloor, type House } from '@/domain/venue/house';
import { stageOutlineOf } from '@/domain/venue/stage-setup';
import { range } from 'remeda';

/** The height of the lowest line of sight that passes over a wall's foot; Infinity where none does. */
export type ClearanceOver = (ends: [Vec2, Vec2], footY: number) => number;

const LOW_EYE_M = 1.1;
const ROW_INTERVAL = 2;
/** The corners of the infield and deep centre field. */
const FIELD_POINTS: Vec2[] = [
  [-20, -20],
  [20, -20],
  [0, -95],
];

/** People look sideways past the ends and backs of neighbouring stands, so no wall of ours may stand there. */
export function clearanceOf({ blocks, layout, target }: House): ClearanceOver {
  const sights = [
    onPlan(target),
    ...(layout.stage ? stageOutlineOf(layout.stage).slice(0, 2) : FIELD_POINTS),
  ];
  const eyes: Vec3[] = blocks
    .filter((block) => !isOnFloor(block))
    .flatMap((block) =>
      range(0, block.rowCount)
        .filter((rowIndex) => (block.rowCount - 1 - rowIndex) % ROW_INTERVAL === 0)
        .flatMap((rowIndex) =>
          [0, block.seatsPerRow[rowIndex] - 1].map((column) => floorAt({ block, rowIndex, column })),
        ),
    );

  // This runs about a million times a layout, so it allocates nothing.
  return ([[x, z], [endX, endZ]], footY) => {
    const [alongX, alongZ] = [endX - x, endZ - z];
    let lowestY = Infinity;
    for (const [sightX, sightZ] of sights) {
      const sightSide = alongX * (sightZ - z) - alongZ * (sightX - x);
      for (const eye of eyes) {
        const eyeSide = alongX * (eye[2] - z) - alongZ * (eye[0] - x);
        if (eyeSide * sightSide >= 0) continue;
        const travel = eyeSide / (eyeSide - sightSide);
        const crossX = eye[0] + (sightX - eye[0]) * travel - x;
        const crossZ = eye[2] + (sightZ - eye[2]) * travel - z;
        const share = (crossX * alongX + crossZ * alongZ) / (alongX ** 2 + alongZ ** 2);
        const y = (eye[1] + LOW_EYE_M) * (1 - travel) + target[1] * travel;
        if (share > -0.1 && share < 1.1 && y > footY - LOW_EYE_M) lowestY = Math.min(lowestY, y);
      }
    }
    return lowestY;
  };
}
