import { boundsOf, centroidOf, contains, rayToOutline } from '@/domain/geometry/polygon';
import { footprintOf, type Prism } from '@/domain/geometry/prism';
import { at, forwardOf, move, type Vec2, type Vec3 } from '@/domain/geometry/vector';
import { chanceOf } from '@/scene/venue/chance';
import { tinted, type Rgb } from '@/scene/venue/colour';
import { heightOf, partOf, sidesOf, widthOf, type Quad, type Uv } from '@/scene/venue/quad';
import { gridIndices, type Shapes } from '@/scene/venue/shapes';
import { polygonArea } from 'd3-polygon';
import { range } from 'remeda';

const TALLEST_TREE_M = 30;
const MOST_TREES = 22;
/** Outlines to be turned about their axis: shares of the radius and of the height. */
const CROWN: Uv[] = [
  [0.55, 0],
  [1, 0.35],
  [0.9, 0.68],
  [0.5, 0.93],
  [0, 1],
];
const HILL: Uv[] = [
  [1, 0],
  [0.74, 0.32],
  [0.46, 0.62],
  [0.18, 0.92],
  [0, 1],
];
const GONDOLAS: Rgb[] = [
  [0.85, 0.2, 0.2],
  [0.97, 0.78, 0.2],
  [0.2, 0.6, 0.85],
  [0.3, 0.7, 0.4],
];

interface Lump {
  centre: Vec2;
  radiusAt: (direction: Vec2) => number;
  heights: Uv;
  sectors: number;
  profile: Uv[];
}

function addLump(
  shapes: Shapes,
  { centre, radiusAt, heights: [bottomY, topY], sectors, profile }: Lump,
  green: Rgb,
): void {
  const seed = Math.round(centre[0] * 31 + centre[1]);
  const points = profile.flatMap(([out, up], ring) =>
    range(0, sectors + 1).map((sector) => {
      const direction = forwardOf((360 * (sector + ring / 2)) / sectors);
      const dent = 1 - 0.3 * out * chanceOf(seed + ring, sector % sectors);
      return at(
        move(centre, direction, radiusAt(direction) * out * dent),
        bottomY + (topY - bottomY) * up * dent,
      );
    }),
  );
  const colour = ([, y]: Vec3) =>
    tinted(green, 0.5 + 0.3 * chanceOf(seed) + (0.5 * (y - bottomY)) / (topY - bottomY));
  shapes.mesh(points, gridIndices(profile.length, sectors + 1), { colour, finish: 'foliage' });
}

function addTrees(shapes: Shapes, prism: Prism, [bottomY, topY]: Uv, green: Rgb): void {
  const outline = footprintOf(prism);
  const { minX, maxX, minZ, maxZ } = boundsOf(outline);
  const areaM2 = Math.abs(polygonArea(prism.map(([x, z]) => [x, z])));
  const spacingM = Math.max(0.6 * (topY - bottomY), Math.sqrt(areaM2 / MOST_TREES));
  const spots = range(0, Math.ceil((maxX - minX) / spacingM))
    .flatMap((column) =>
      range(0, Math.ceil((maxZ - minZ) / spacingM)).map((row): Vec2 => [
        minX + (column + 0.2 + 0.6 * chanceOf(column, row)) * spacingM,
        minZ + (row + 0.2 + 0.6 * chanceOf(row + 99, column)) * spacingM,
      ]),
    )
    .filter((spot) => contains(outline, spot));
  [centroidOf(outline), ...spots].forEach((centre, index) => {
    const heights: Uv = [bottomY, topY - 0.35 * (topY - bottomY) * chanceOf(index, Math.round(minX))];
    addLump(shapes, { centre, radiusAt: () => 0.85 * spacingM, heights, sectors: 6, profile: CROWN }, green);
  });
}

function addFerrisWheel(shapes: Shapes, face: Quad, colour: Rgb): void {
  const point = (u: number, v: number) => partOf(face, [u, u], [v, v])[0];
  const onWheel = (turn: number, radius: number): Uv => [
    0.5 + radius * Math.sin(2 * Math.PI * turn),
    0.53 + radius * Math.cos(2 * Math.PI * turn),
  ];
  const addPiece = (corners: Uv[], paint = colour) =>
    shapes.face(
      corners.map((corner) => point(...corner)),
      { colour: paint, finish: 'plain' },
    );
  for (const index of range(0, 16)) {
    const [turn, next] = [index / 16, (index + 1) / 16];
    addPiece([
      onWheel(turn - 0.25, 0.004),
      onWheel(turn + 0.25, 0.004),
      onWheel(turn + 0.002, 0.4),
      onWheel(turn - 0.002, 0.4),
    ]);
    for (const radius of [0.27, 0.39]) {
      addPiece([
        onWheel(turn, radius),
        onWheel(next, radius),
        onWheel(next, radius + 0.014),
        onWheel(turn, radius + 0.014),
      ]);
    }
    const car = onWheel(turn, 0.437);
    addPiece(
      range(0, 8).map((corner) => move(car, forwardOf(45 * corner + 22.5), 0.033)),
      GONDOLAS[index % 4],
    );
  }
  for (const foot of [0.28, 0.7])
    addPiece([
      [foot, 0],
      [foot + 0.02, 0],
      [0.51, 0.53],
      [0.49, 0.53],
    ]);
}

/** Green is trees or, if taller than any, a hill. A tall, thin square is a Ferris wheel. */
export function addScenery(shapes: Shapes, prism: Prism, colour: Rgb): void {
  const heights: Uv = [
    Math.min(...prism.map((corner) => corner[2])),
    Math.max(...prism.map((corner) => corner[3])),
  ];
  const sides = sidesOf(prism).sort((one, other) => widthOf(other) - widthOf(one));
  const [broad, narrow] = [sides[0], sides[sides.length - 1]];
  const isGreen = colour[1] > colour[0] && colour[1] > colour[2];
  const outline = footprintOf(prism);
  if (isGreen && heights[1] - heights[0] <= TALLEST_TREE_M) {
    addTrees(shapes, prism, heights, colour);
  } else if (isGreen && prism.every((corner) => corner[3] === heights[1])) {
    const centre = centroidOf(outline);
    const radiusAt = (direction: Vec2) => rayToOutline(centre, direction, outline);
    addLump(shapes, { centre, radiusAt, heights, sectors: 20, profile: HILL }, colour);
  } else if (
    heightOf(broad) > 20 &&
    Math.abs(widthOf(broad) / heightOf(broad) - 1) < 0.3 &&
    widthOf(narrow) < 5
  ) {
    addFerrisWheel(shapes, broad, colour);
  } else {
    shapes.prism(prism, { colour, finish: isGreen ? 'foliage' : 'concrete' });
  }
}
