import { centroidOf } from '@/domain/geometry/polygon';
import { footprintOf, type Prism } from '@/domain/geometry/prism';
import { between3, cross, distance3, onPlan, subtract, type Vec3 } from '@/domain/geometry/vector';
import type { House } from '@/domain/venue/house';
import type { Solid } from '@/domain/venue/model';
import { rgbOf, tinted } from '@/scene/venue/colour';
import { aspectOf, croppedUvsOf, uvsOf, type RegionName } from '@/scene/venue/pictures/regions';
import { heightOf, partOf, sidesOf, widthOf, type Quad } from '@/scene/venue/quad';
import type { Paint, Shapes } from '@/scene/venue/shapes';
import { firstBy, sumBy, times } from 'remeda';

export const PICTURE = { colour: [1, 1, 1], finish: 'picture' } satisfies Paint;
const CASING: Paint = { colour: [0.12, 0.13, 0.15], finish: 'plain' };
/** The house's own displays are turned down for a show. */
const DIMMED = 0.55;
/** A screen this near a more central scoreboard does not repeat it. */
const FLANK_M = 70;

/** A scoreboard shows the line-up of panels that best fits its shape. */
const LINE_UPS: RegionName[][] = [
  ['closeUp'],
  ['score'],
  ['scoreboard'],
  ['closeUp', 'scoreboard'],
  ['closeUp', 'scoreboard', 'graphic'],
  ['graphic', 'closeUp', 'scoreboard', 'closeUp', 'graphic'],
  ['score', 'graphic', 'closeUp', 'scoreboard', 'closeUp', 'graphic', 'score'],
];

/** A prism's front, with left and right as they are for someone who looks at it. */
export function frontOf(prism: Prism): Quad {
  const [[a, b, c, d]] = sidesOf(prism);
  const inward = subtract(centroidOf(footprintOf(prism)), onPlan(a));
  return cross(subtract(onPlan(b), onPlan(a)), inward) < 0 ? [a, b, c, d] : [b, a, d, c];
}

/** Everything but the front. */
export const addCasing = (shapes: Shapes, prism: Prism, paint: Paint = CASING) =>
  shapes.prism(prism, paint, paint, 1);

/** Fronts that meet edge to edge, from left to right. Each such run is one display. */
function runsOf(prisms: Prism[]): Quad[][] {
  const runs: Quad[][] = [];
  const meet = (left: Quad, right: Quad) => distance3(left[1], right[0]) < 0.3;
  for (const front of prisms.map(frontOf)) {
    const run = runs.at(-1);
    if (run && meet(run[run.length - 1], front)) run.push(front);
    else if (run && meet(front, run[0])) run.unshift(front);
    else runs.push([front]);
  }
  return runs;
}

const aspectOfRun = (run: Quad[]) => sumBy(run, (front) => widthOf(front) / heightOf(front));

/** Lays pictures side by side along a run, cutting them where it bends. */
function addPanels(shapes: Shapes, run: Quad[], panels: RegionName[], paint: Paint): void {
  const metresPerAspect = sumBy(run, widthOf) / sumBy(panels, aspectOf);
  let frontStartM = 0;
  for (const front of run) {
    const frontM = widthOf(front);
    let startM = -frontStartM;
    for (const panel of panels) {
      const panelM = aspectOf(panel) * metresPerAspect;
      const [fromM, toM] = [Math.max(0, startM), Math.min(frontM, startM + panelM)];
      const uvs = uvsOf(panel, [(fromM - startM) / panelM, (toM - startM) / panelM]);
      if (toM - fromM > 0.01) shapes.face(partOf(front, [fromM / frontM, toM / frontM], [0, 1]), paint, uvs);
      startM += panelM;
    }
    frontStartM += frontM;
  }
}

const repeatsOf = (panel: RegionName, run: Quad[]) =>
  times(Math.max(1, Math.round(aspectOfRun(run) / aspectOf(panel))), () => panel);

const isAt = (front: Quad, centre: Vec3) => distance3(centre, between3(front[0], front[2], 0.5)) < 1;

export function addScreens(shapes: Shapes, { prisms }: Solid, { layout }: House): void {
  for (const prism of prisms) addCasing(shapes, prism);
  for (const [nth, run] of runsOf(prisms).entries()) {
    const aspect = aspectOfRun(run);
    const isMain = (front: Quad) => layout.screens.some(({ centre }) => isAt(front, centre));
    const offCentreM = Math.abs(run[0][0][0] + run[run.length - 1][1][0]) / 2 - 1;
    const flanksMain = layout.screens.some(
      ({ centre }) =>
        Math.abs(centre[0]) < offCentreM &&
        run.every((front) => !isAt(front, centre)) &&
        distance3(centre, run[0][0]) < FLANK_M,
    );
    if (!layout.stage && (flanksMain || (aspect < 3 && !run.some(isMain)))) {
      addPanels(
        shapes,
        run,
        repeatsOf('closeUp', run).map((panel, index) => ((nth + index) % 2 ? 'graphic' : panel)),
        PICTURE,
      );
    } else if (!layout.stage) {
      const panels = firstBy(LINE_UPS, (lineUp) => Math.abs(Math.log(sumBy(lineUp, aspectOf) / aspect)));
      addPanels(shapes, run, panels ?? [], PICTURE);
    } else if (run.some(isMain)) {
      for (const front of run) shapes.face(front, PICTURE, croppedUvsOf('closeUp', aspectOfRun([front])));
    } else {
      addPanels(shapes, run, repeatsOf('graphic', run), {
        ...PICTURE,
        colour: tinted(PICTURE.colour, DIMMED),
      });
    }
  }
}

export function addRibbons(shapes: Shapes, { prisms, colour }: Solid, { layout }: House): void {
  const paint = { ...PICTURE, colour: tinted(rgbOf(colour), layout.stage ? DIMMED : 1) };
  for (const prism of prisms) addCasing(shapes, prism);
  for (const run of runsOf(prisms)) addPanels(shapes, run, repeatsOf('ribbon', run), paint);
}
