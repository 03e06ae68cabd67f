import { bottomOf, type Prism } from '@/domain/geometry/prism';
import { between3, raised } from '@/domain/geometry/vector';
import type { House } from '@/domain/venue/house';
import type { Solid, SolidKind } from '@/domain/venue/model';
import { rgbOf, tinted, type Rgb } from '@/scene/venue/colour';
import type { FinishName } from '@/scene/venue/finishes';
import { croppedUvsOf, uvsOf } from '@/scene/venue/pictures/regions';
import { addPlatform } from '@/scene/venue/platform';
import { heightOf, partOf, sidesOf, widthOf, type Quad, type Uv } from '@/scene/venue/quad';
import type { Paint, Shapes } from '@/scene/venue/shapes';
import { showAt } from '@/scene/venue/shows';
import { addRailing } from './fittings';
import { isPaintedOn } from './ground';
import type { Parts } from './parts';
import { addScenery } from './scenery';
import { addCasing, addRibbons, addScreens, frontOf, PICTURE } from './screens';

type DrawPrism = (shapes: Shapes, prism: Prism, colour: Rgb, house: House) => void;
type DrawSolid = (shapes: Shapes, solid: Solid, house: House) => void;

const FENCE_LINE: Rgb = [0.96, 0.8, 0.16];
const WHOLE: Uv = [0, 1];

const each =
  (draw: DrawPrism): DrawSolid =>
  (shapes, { prisms, colour }, house) =>
    prisms.forEach((prism) => draw(shapes, prism, rgbOf(colour), house));

const clad = (finish: FinishName, cellM?: Uv) =>
  each((shapes, prism, colour) =>
    shapes.prism(prism, { colour, finish, cellM }, { colour, finish: 'concrete' }),
  );

/** A thin prism is one sheet, so that one does not look through two layers of it. */
function sheetsOf(prism: Prism): Quad[] {
  const sides = sidesOf(prism);
  const isThin = sides.length === 4 && Math.min(widthOf(sides[0]), widthOf(sides[1])) <= 1.05;
  return isThin ? [sides[widthOf(sides[0]) >= widthOf(sides[1]) ? 0 : 1]] : sides;
}

/** Bays about as long as the member is thick. */
export function addLattice(shapes: Shapes, face: Quad, colour: Rgb, finish: FinishName = 'lattice'): void {
  const bayM = Math.min(4, widthOf(face), heightOf(face));
  if (bayM > 0.05) shapes.quad(face, { colour, finish, cellM: [bayM, bayM] });
}

const addFence: DrawPrism = (shapes, prism, colour, { venue }) => {
  const top: Paint = { colour: venue.field ? FENCE_LINE : colour, finish: 'plain' };
  const padding: Paint = { colour, finish: 'padding', cellM: [1.8, 99] };
  shapes.hemmed(frontOf(prism), padding, top, 0.14);
  addCasing(shapes, prism, padding);
};

const addNet: DrawPrism = (shapes, prism, colour) => {
  for (const sheet of sheetsOf(prism)) {
    shapes.hemmed(sheet, { colour, finish: 'net', cellM: [0.05, 0.05] }, { colour, finish: 'plain' }, 0.025);
  }
};

const addGlass: DrawPrism = (shapes, prism, colour, { venue }) => {
  for (const sheet of sheetsOf(prism)) {
    const isLightWall = venue.site === null && heightOf(sheet) > 3;
    shapes.quad(
      sheet,
      isLightWall
        ? {
            colour: (_, corner) => tinted(colour, corner < 2 ? 1 : 0.25),
            finish: 'lightWall',
            cellM: [1.8, 1.2],
          }
        : { colour, finish: 'glazing', cellM: [3, 3] },
    );
  }
};

const addLamps: DrawPrism = (shapes, prism, _colour, { layout }) => {
  const frame: Rgb = [0.42, 0.44, 0.48];
  const lamps: Paint = { colour: frame, finish: layout.stage ? 'beams' : 'lamps', cellM: [1.1, 1.1] };
  const [front, side] = sidesOf(prism);
  shapes.quad(front, lamps);
  addCasing(shapes, prism, { colour: frame, finish: 'plain' });
  if (widthOf(side) > heightOf(front))
    shapes.face(
      bottomOf(prism).map((corner) => raised(corner, -0.1)),
      lamps,
    );
};

const addDugout: DrawPrism = (shapes, prism, colour) => {
  const front = frontOf(prism);
  const shell: Paint = { colour, finish: 'panels', cellM: [3, 3] };
  shapes.quad(partOf(front, WHOLE, [0, 0.3]), { colour, finish: 'padding', cellM: [1.8, 9] });
  shapes.quad(partOf(front, WHOLE, [0.3, 0.45]), {
    colour: tinted(colour, 0.6),
    finish: 'chairs',
    cellM: [0.6, 9],
  });
  shapes.hemmed(partOf(front, WHOLE, [0.45, 1]), { colour, finish: 'doorway', cellM: [3.5, 9] }, shell, 0.25);
  addCasing(shapes, prism, shell);
};

const addFlag: DrawPrism = (shapes, prism, colour, { layout }) => {
  const [cloth] = sheetsOf(prism);
  const light: Rgb = layout.stage ? [0.66, 0.62, 0.7] : [0.95, 0.95, 0.95];
  if (Math.min(...colour) > 0.85) shapes.face(cloth, { ...PICTURE, colour: light }, uvsOf('flag'));
  else shapes.quad(cloth, { colour, finish: 'padding', cellM: [0.8, 99] });
};

/** An LED wall. */
const addBackdrop: DrawPrism = (shapes, prism) => {
  const front = frontOf(prism);
  shapes.face(front, PICTURE, croppedUvsOf('backdrop', widthOf(front) / heightOf(front)));
  addCasing(shapes, prism);
};

/** Scaffolding hung with black, with upright bars of light on the side that faces the house. */
const addWing: DrawPrism = (shapes, prism, colour, { venue }) => {
  const [low, high] = showAt(venue).lights.map(rgbOf);
  const front = frontOf(prism);
  const lightAt = ([, y]: Quad[0]) => between3(low, high, (y - front[0][1]) / heightOf(front));
  shapes.quad(front, { colour: lightAt, finish: 'lightBars', cellM: [1.2, 99] });
  addCasing(shapes, prism, { colour: tinted(colour, 1.6), finish: 'staging', cellM: [2.2, 2.2] });
};

const addLatticeTower = each((shapes, prism, colour) =>
  sidesOf(prism).forEach((side) => addLattice(shapes, side, colour, 'scaffold')),
);

/** A show's towers stand among the seats, so they are clad, and hide all that the figures say they do. */
const addTower: DrawSolid = (shapes, solid, house) =>
  (solid.layoutIds ? clad('staging', [2.5, 2.5]) : addLatticeTower)(shapes, solid, house);

const DRAW: Record<SolidKind, DrawSolid> = {
  canopy: each((shapes, prism, colour) =>
    shapes.prism(prism, { colour, finish: 'plain' }, { colour, finish: 'beams', cellM: [3, 6] }),
  ),
  wall: clad('panels', [2.4, 2.4]),
  fence: each(addFence),
  rail: each((shapes, prism, colour) =>
    sheetsOf(prism).forEach((sheet) => addRailing(shapes, sheet, colour)),
  ),
  net: each(addNet),
  pole: clad('plain'),
  pillar: clad('concrete'),
  tower: addTower,
  lights: each(addLamps),
  screen: addScreens,
  ribbon: addRibbons,
  suites: clad('suites', [2.6, 3.4]),
  glass: each(addGlass),
  dugout: each(addDugout),
  flag: each(addFlag),
  building: clad('windows', [3, 3.6]),
  scenery: each(addScenery),
  ground: each((shapes, prism, colour) => {
    if (!isPaintedOn(prism)) shapes.prism(prism, { colour, finish: 'earth' });
  }),
  stage: each(addPlatform),
  backdrop: each(addBackdrop),
  wing: each(addWing),
  truss: each((shapes, prism, colour) => {
    const [a, b, c, d] = bottomOf(prism);
    const faces = prism.length === 4 ? [...sidesOf(prism), [a, b, c, d] as const] : sidesOf(prism);
    for (const face of faces) addLattice(shapes, face, colour, 'truss');
  }),
  speaker: clad('cabinets', [9, 0.45]),
};

export function addSolids(parts: Parts, house: House): void {
  for (const solid of house.solids) DRAW[solid.kind](parts.of(solid.kind), solid, house);
}
