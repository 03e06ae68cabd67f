import {
  centroidOf,
  closestOnOutline,
  rayToOutline,
  rectangle,
  type Polygon,
} from '@/domain/geometry/polygon';
import { footprintOf, prismOf, type Prism } from '@/domain/geometry/prism';
import {
  at,
  distance,
  forwardOf,
  move,
  subtract,
  unit,
  type Vec2,
  type Vec3,
} from '@/domain/geometry/vector';
import { fieldMarkingsOf, type FieldMarkings } from '@/domain/venue/ballfield';
import type { Ballfield } from '@/domain/venue/model';
import { rgbOf, tinted, type Rgb } from '@/scene/venue/colour';
import type { Uv } from '@/scene/venue/quad';
import { gridIndices, type Paint, type Shapes } from '@/scene/venue/shapes';
import earcut, { flatten } from 'earcut';
import { range } from 'remeda';
import { spellsOf } from './spells';
import { isSolidDeck, type Works } from './surroundings';

const CHALK: Rgb = [0.97, 0.97, 0.95];
const PAVING: Rgb = [0.5, 0.5, 0.49];
const LAND: Rgb = [0.42, 0.46, 0.41];
const LAND_M = 1400;
/** Its dirt, the grass within that, and the circles. */
const INFIELD_SHEETS = 3;
const WARNING_TRACK_M = 4;
/** Two passes of the mower, one each way. */
const MOWN_M = 9;
/** A line is drawn down the middle of a band this wide, where the shader keeps it smooth at any distance. */
const CHALK_BAND_M = 0.8;

export const isPaintedOn = (prism: Prism) => prism.every(([, , , topY]) => topY <= 0.1);

/** The first ring is the outline, and any others are holes. */
function addSheet(shapes: Shapes, rings: Polygon[], paint: Paint, uvOf?: (point: Vec2) => Uv): void {
  const { vertices, holes } = flatten(rings);
  const indices = earcut(vertices, holes);
  const points = rings.flat();
  shapes.mesh(
    points.map((point) => at(point, 0)),
    indices,
    paint,
    uvOf && points.map(uvOf),
  );
}

/** The floor, less the warning track round its edge. */
function lawnOf(floor: Polygon): Polygon {
  const middle = centroidOf(floor);
  return range(0, 144).map((step) => {
    const direction = forwardOf(step * 2.5);
    const limitM = rayToOutline(middle, direction, floor);
    let reachM = 0;
    for (let stride = 0; stride < 16; stride++) {
      const point = move(middle, direction, reachM);
      reachM = Math.min(limitM, reachM + distance(closestOnOutline(floor, point), point) - WARNING_TRACK_M);
    }
    return move(middle, direction, reachM);
  });
}

function addChalk(shapes: Shapes, path: Vec2[]): void {
  path.slice(1).forEach((end, index) => {
    const [x, z] = unit(subtract(end, path[index]));
    const ends = [move(path[index], [x, z], -0.05), move(end, [x, z], 0.05)];
    const points = ends.flatMap((point) =>
      [-0.5, 0.5].map((side) => at(move(point, [-z, x], side * CHALK_BAND_M), 0)),
    );
    const uvs = points.map((_, corner): Uv => [(corner % 2) - 0.5, 0.5]);
    shapes.mesh(points, gridIndices(2, 2), { colour: CHALK, finish: 'chalk' }, uvs);
  });
}

function addMound(shapes: Shapes, { centre, radiusM, heightM }: FieldMarkings['mound'], colour: Rgb): void {
  const profile = [
    [1, 0],
    [0.7, 0.45],
    [0.35, 1],
    [0, 1],
  ];
  const points = profile.flatMap(([out, up]) =>
    range(0, 33).map((step) => at(move(centre, forwardOf(step * 11.25), out * radiusM), up * heightM)),
  );
  shapes.mesh(points, gridIndices(profile.length, 33), {
    colour: ([, y]) => tinted(colour, 1 + 0.4 * y),
    finish: 'earth',
  });
}

function addBallfield(shapes: Shapes, field: Ballfield, floor: Polygon, lowest: number): void {
  const markings = fieldMarkingsOf(field);
  const dirt = { colour: rgbOf(field.dirtColour), finish: 'earth' } satisfies Paint;
  const addGrass = (outline: Polygon, under: number) =>
    addSheet(shapes, [outline], { colour: rgbOf(field.grassColour), finish: 'grass', under }, ([x, z]) => [
      ((x - z) * Math.SQRT1_2) / MOWN_M + 0.25,
      ((x + z) * Math.SQRT1_2) / MOWN_M + 0.25,
    ]);
  const lawn = lawnOf(floor);
  addSheet(shapes, [floor, lawn], { ...dirt, colour: tinted(dirt.colour, 0.92), under: lowest });
  addGrass(lawn, lowest);
  for (const outline of markings.dirt) addSheet(shapes, [outline], { ...dirt, under: 3 });
  for (const outline of markings.grass) addGrass(outline, 2);
  for (const outline of markings.circles) addSheet(shapes, [outline], { ...dirt, under: 1 });
  for (const path of markings.lines) addChalk(shapes, path);
  const { mound } = markings;
  addMound(shapes, mound, dirt.colour);
  for (const base of markings.bases) {
    const isRubber = distance(base[0], mound.centre) < mound.radiusM;
    const isPlate = distance(base[0], [0, 0]) < 1;
    const topY = isRubber ? mound.heightM + 0.02 : isPlate ? 0.02 : 0.09;
    shapes.prism(prismOf(base, 0, topY), { colour: CHALK, finish: 'plain' });
  }
}

const SECTOR_DEG = 4;
const STRIDE_M = 2;
const PIT_APRON_M = 20;

/** The ground between the floor and the rim, less what is buried under the stands. */
function yardsOf({ house, layersAt }: Works): Vec3[][] {
  const { floor, rim } = house.layout;
  const middle = centroidOf(floor);
  return range(0, 360 / SECTOR_DEG).flatMap((sector) => {
    const rays = [0, 0.25, 0.5, 0.75, 1].map((share) => forwardOf((sector + share) * SECTOR_DEG));
    const fromM = Math.min(...rays.map((ray) => rayToOutline(middle, ray, floor))) - STRIDE_M;
    const toM = Math.max(...rays.map((ray) => rayToOutline(middle, ray, rim))) + STRIDE_M;
    const pointAt = (ray: Vec2, stride: number) => move(middle, ray, fromM + stride * STRIDE_M);
    const isBare = range(0, Math.ceil((toM - fromM) / STRIDE_M)).map((stride) =>
      rays.some((ray) => !layersAt(pointAt(ray, stride)).some(isSolidDeck)),
    );
    return spellsOf(isBare).map(([first, last]) => {
      // A yard is tucked under the stands round it, so beside a sunken stand it must sink too.
      const decks = rays
        .flatMap((ray) => range(first - 1, last + 2).flatMap((stride) => layersAt(pointAt(ray, stride))))
        .filter(isSolidDeck);
      const y = Math.min(0, ...decks.map(({ bottomY }) => bottomY));
      const [near, far] = [first - 1, last + 1].map((stride) =>
        [rays[0], rays[4]].map((ray) => at(pointAt(ray, stride), y)),
      );
      return [...near, ...far.reverse()];
    });
  });
}

/** Everything at ground level. The large sheets are cut round each other, since hidden pixels are paid for too. */
export function addGround(works: Works): void {
  const { venue, layout, solids } = works.house;
  const { rim, floor } = layout;
  const shapes = works.parts.of('floor');
  const painted = solids.filter(({ kind, prisms }) => kind === 'ground' && prisms.some(isPaintedOn));
  const lowest = INFIELD_SHEETS + painted.length + 1;
  if (venue.site) {
    const horizon = range(0, 24).map((step) => move(centroidOf(rim), forwardOf(step * 15), LAND_M));
    addSheet(works.parts.of('scenery'), [horizon, rim], {
      colour: LAND,
      finish: 'foliage',
      under: lowest + 2,
    });
  }
  const field = layout.stage ? null : venue.field;
  const colour = field ? PAVING : rgbOf(venue.building.floorColour);
  for (const yard of yardsOf(works)) shapes.face(yard, { colour, finish: 'concrete', under: lowest + 1 });
  for (const { originY, deck } of works.house.blocks.filter((block) => block.originY < 0)) {
    // This shows through the step between a sunken yard and the next.
    const apron = rectangle(centroidOf(deck.outline), 0, PIT_APRON_M, PIT_APRON_M);
    shapes.face(
      apron.map((corner) => at(corner, originY - 0.1)),
      { colour, finish: 'concrete', under: lowest + 2 },
    );
  }
  if (field) addBallfield(shapes, field, floor, lowest);
  else addSheet(shapes, [floor], { colour, finish: 'sheeting', under: lowest }, ([x, z]) => [x / 2, z / 2]);
  painted.forEach(({ colour, prisms }, index) => {
    const under = INFIELD_SHEETS + painted.length - index;
    for (const prism of prisms.filter(isPaintedOn))
      addSheet(works.parts.of('ground'), [footprintOf(prism)], {
        colour: rgbOf(colour),
        finish: 'earth',
        under,
      });
  });
}
