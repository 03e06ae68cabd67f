import { closestOnSegment } from '../../domain/geometry/polygon';
import { at, distance3, forwardOf, onPlan, rightOf, type Vec3 } from '../../domain/geometry/vector';
import { floorAt, stretchesOf } from '../../domain/venue/block';
import { unclearedOf, type House } from '../../domain/venue/house';
import type { Block } from '../../domain/venue/model';
import { rgbOf, tinted } from './colour';
import type { Uv } from './quad';
import { gridIndices, type Paint, type Shapes } from './shapes';

/** Within this, each chair has its own shape. Beyond it, a row's backs are one striped strip. */
const NEAR_M = { taken: 5, empty: 10 };
/** Beyond this a full row is all people, and the chairs painted on its deck are enough. */
export const ROWS_WITHIN_M = 13;
const BACK_TOP_M = 0.8;
const PAN_M = 0.42;
const FRAME: Paint = { colour: [0.2, 0.21, 0.23], finish: 'plain' };

/** A chair's back, with rounded shoulders: shares of its width from the middle, and of its height. */
const BACK_OUTLINE: Uv[] = [
  [-0.4, 0],
  [-0.44, 0.72],
  [-0.4, 0.9],
  [-0.29, 1],
  [0.29, 1],
  [0.4, 0.9],
  [0.44, 0.72],
  [0.4, 0],
];

/** A far row in section: the top and foot of its backs, and the front of its pans, which show only when empty. */
const STRIP_PROFILE = [
  { upM: BACK_TOP_M, forwardM: -0.29, v: 0.3 },
  { upM: PAN_M - 0.06, forwardM: -0.22, v: 0.95 },
  { upM: PAN_M, forwardM: 0.17, v: 0.5 },
];

/** From a seat's floor point: seats to the right, metres up, metres forward. */
function frameOf(block: Block) {
  const [forward, right] = [forwardOf(block.facingDeg), rightOf(block.facingDeg)];
  return (floor: Vec3, seats: number, upM: number, forwardM: number): Vec3 => [
    floor[0] + right[0] * seats * block.seatWidth + forward[0] * forwardM,
    floor[1] + upM,
    floor[2] + right[1] * seats * block.seatWidth + forward[1] * forwardM,
  ];
}

function addChair(shapes: Shapes, block: Block, floor: Vec3): void {
  const colour = rgbOf(block.seatColour);
  const frame = frameOf(block);
  const point = (seats: number, upM: number, forwardM: number) => frame(floor, seats, upM, forwardM);
  const [rear, front] = [-0.23, -0.195].map((forwardM) =>
    BACK_OUTLINE.map(([across, up]) =>
      point(across, PAN_M + up * (BACK_TOP_M - PAN_M), forwardM - 0.06 * up),
    ),
  );
  shapes.face(
    rear,
    { colour, finish: 'plastic' },
    BACK_OUTLINE.map(([across, up]) => [0.5 + across, 0.02 + 0.8 * up]),
  );
  shapes.mesh([...rear, ...front], gridIndices(2, rear.length), {
    colour: tinted(colour, 1.12),
    finish: 'plain',
  });
  shapes.quad(
    [
      point(-0.41, PAN_M, 0.17),
      point(0.41, PAN_M, 0.17),
      point(0.4, PAN_M, -0.23),
      point(-0.4, PAN_M, -0.23),
    ],
    { colour, finish: 'plastic', cellM: [1, 1] },
  );
  for (const side of [-0.36, 0.3]) {
    shapes.quad(
      [
        point(side, 0, -0.22),
        point(side + 0.06, 0, -0.22),
        point(side + 0.06, PAN_M, -0.22),
        point(side, PAN_M, -0.22),
      ],
      FRAME,
    );
  }
}

export function addChairs(shapes: Shapes, house: House, block: Block, eye: Vec3): void {
  const seat = onPlan(eye);
  const paint: Paint = { colour: rgbOf(block.seatColour), finish: 'chairs' };
  const frame = frameOf(block);
  const isEmpty = house.closedBlocks.has(block);
  const nearM = isEmpty ? NEAR_M.empty : NEAR_M.taken;
  const profile = isEmpty ? STRIP_PROFILE : STRIP_PROFILE.slice(0, 2);
  const indices = gridIndices(profile.length, 2);
  for (let rowIndex = 0; rowIndex < block.rowCount; rowIndex++) {
    const floorOf = (column: number) => floorAt({ block, rowIndex, column });
    const stretches = stretchesOf(block, rowIndex).flatMap((each) =>
      unclearedOf(house, block, rowIndex, each),
    );
    for (const [first, last] of stretches) {
      const [from, to] = [floorOf(first - 0.5), floorOf(last + 0.5)];
      const rangeM = distance3(at(closestOnSegment(onPlan(from), onPlan(to), seat), from[1]), eye);
      if (rangeM > ROWS_WITHIN_M && !isEmpty) continue;
      if (rangeM < nearM) {
        for (let column = first; column <= last; column++) addChair(shapes, block, floorOf(column));
        continue;
      }
      const points: Vec3[] = [];
      const uvs: Uv[] = [];
      for (const { upM, forwardM, v } of profile) {
        points.push(frame(from, 0, upM, forwardM), frame(to, 0, upM, forwardM));
        uvs.push([first, rowIndex + v], [last + 1, rowIndex + v]);
      }
      shapes.mesh(points, indices, paint, uvs);
    }
  }
}
