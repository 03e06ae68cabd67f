import { range } from 'remeda';
import { rectangle, type Polygon } from '../geometry/polygon';
import { forwardOf, move, type Vec2 } from '../geometry/vector';
import type { Ballfield } from './model';

/** Dimensions are those of the Official Baseball Rules, in metres. */
const BASE_PATH_M = 27.431;
const RUBBER: Vec2 = [0, -18.44];
const MOUND = { centre: [0, -17.98] as Vec2, radiusM: 2.743, heightM: 0.254 };
const GRASS_LINE_RADIUS_M = 28.956;
const HOME_CIRCLE_RADIUS_M = 3.962;
const BASE_M = 0.381;
const PATH_HALF_WIDTH_M = 0.914;

/** The field's flat parts, in the order in which they are laid over the outfield grass. */
export interface FieldMarkings {
  dirt: Polygon[];
  /** Within the dirt. */
  grass: Polygon[];
  /** The dirt round home plate and of the mound. */
  circles: Polygon[];
  /** Open paths of chalk. */
  lines: Vec2[][];
  /** Home plate, the three bases and the pitcher's rubber. */
  bases: Polygon[];
  mound: typeof MOUND;
}

export const fairGroundOf = ({ fence }: Ballfield): Polygon => [[0, 0], ...fence];

/** A point by its distances along the first-base and third-base lines. */
const onDiamond = (firstM: number, thirdM: number): Vec2 => [
  (firstM - thirdM) * Math.SQRT1_2,
  -(firstM + thirdM) * Math.SQRT1_2,
];

const arcOf = (centre: Vec2, radiusM: number, fromDeg: number, toDeg: number) =>
  range(0, 33).map((step) => move(centre, forwardOf(fromDeg + ((toDeg - fromDeg) * step) / 32), radiusM));
const circleOf = (centre: Vec2, radiusM: number) => arcOf(centre, radiusM, 0, 360).slice(1);
const closed = (outline: Vec2[]) => [...outline, outline[0]];
const mirrored = (points: Vec2[]) => points.map(([x, z]): Vec2 => [-x, z]);

const squareOf = (firstM: number, thirdM: number, sideM: number) => [
  onDiamond(firstM, thirdM),
  onDiamond(firstM + sideM, thirdM),
  onDiamond(firstM + sideM, thirdM + sideM),
  onDiamond(firstM, thirdM + sideM),
];

function infieldOf({ infield }: Ballfield): Pick<FieldMarkings, 'dirt' | 'grass'> {
  if (infield === 'cutouts') {
    const [near, far] = [BASE_PATH_M - 4.6, BASE_PATH_M + 2.6];
    const first = [
      onDiamond(near, -1.5),
      onDiamond(far, -1.5),
      onDiamond(far, 4.6),
      onDiamond(near + 3.1, 4.6),
      onDiamond(near, 1.5),
    ];
    const second = [onDiamond(near + 3.1, near), onDiamond(far, near)];
    return {
      dirt: [first, mirrored(first), [...second, onDiamond(far, far), ...mirrored(second).reverse()]],
      grass: [],
    };
  }
  const skin = [
    onDiamond(-PATH_HALF_WIDTH_M, -PATH_HALF_WIDTH_M),
    ...arcOf(RUBBER, GRASS_LINE_RADIUS_M, 106.2, 253.8),
  ];
  const lawn = squareOf(PATH_HALF_WIDTH_M, PATH_HALF_WIDTH_M, BASE_PATH_M - 2 * PATH_HALF_WIDTH_M);
  return { dirt: [skin], grass: infield === 'diamond' ? [lawn] : [] };
}

export function fieldMarkingsOf(field: Ballfield): FieldMarkings {
  const batterBox = closed(rectangle([0.978, -0.216], 0, 1.219, 1.829));
  const coachBox = [
    onDiamond(21.3, -7.6),
    onDiamond(21.3, -4.6),
    onDiamond(27.4, -4.6),
    onDiamond(27.4, -7.6),
  ];
  const foulLineTo = (pole: Vec2) => {
    const line = [onDiamond(1.6, 0), onDiamond(Math.hypot(...pole), 0)];
    return pole[0] < 0 ? mirrored(line) : line;
  };
  const plateHalf: Vec2[] = [
    [0.216, -0.216],
    [0.216, -0.432],
  ];
  const inset = BASE_PATH_M - BASE_M;
  return {
    ...infieldOf(field),
    circles: [circleOf([0, 0], HOME_CIRCLE_RADIUS_M), circleOf(MOUND.centre, MOUND.radiusM)],
    lines: [
      foulLineTo(field.fence[0]),
      foulLineTo(field.fence[field.fence.length - 1]),
      ...[batterBox, coachBox].flatMap((box) => [box, mirrored(box)]),
      [
        onDiamond(BASE_PATH_M / 2, 0),
        ...[0.5, 1].map((share) => onDiamond(share * BASE_PATH_M, -PATH_HALF_WIDTH_M)),
      ],
    ],
    bases: [
      [[0, 0], ...plateHalf, ...mirrored(plateHalf).reverse()],
      squareOf(inset, 0, BASE_M),
      squareOf(BASE_PATH_M - BASE_M / 2, BASE_PATH_M - BASE_M / 2, BASE_M),
      squareOf(0, inset, BASE_M),
      rectangle(RUBBER, 0, 0.61, 0.152),
    ],
    mound: MOUND,
  };
}
