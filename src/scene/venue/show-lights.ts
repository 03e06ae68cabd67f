import { range } from 'remeda';
import { centroidOf, contains, rectangle } from '../../domain/geometry/polygon';
import { footprintOf } from '../../domain/geometry/prism';
import {
  at,
  between3,
  distance3,
  dot,
  forwardOf,
  move,
  onPlan,
  rightOf,
  subtract,
  type Vec3,
} from '../../domain/geometry/vector';
import type { House } from '../../domain/venue/house';
import { prismsOf } from '../../domain/venue/masses';
import type { Stage } from '../../domain/venue/model';
import { ceilingOf } from '../../domain/venue/roof';
import { rgbOf, tinted, type Rgb } from './colour';
import { addBeam, addHalo, type Beam } from './glows';
import type { Lighting } from './lighting';
import { uvsOf } from './pictures/regions';
import { heightOf, sidesOf, widthOf } from './quad';
import type { Shapes } from './shapes';
import { showAt } from './shows';

const WARM: Rgb = [1, 0.88, 0.7];

const spread = (count: number) => range(0, count).map((index) => (2 * index) / (count - 1) - 1);

/** A fan from the truss out over the floor, and spots that cross on the deck. */
function endStageBeams({ centre, facingDeg, widthM, depthM, deckY, trussY }: Stage, colours: Rgb[]): Beam[] {
  const place = (across: number, forwardM: number, y: number) =>
    at(move(move(centre, rightOf(facingDeg), (across * widthM) / 2), forwardOf(facingDeg), forwardM), y);
  const fan = spread(10).map((across, index) => {
    const isSteep = Math.abs(index - 4.5) % 2 < 1;
    return {
      from: place(across * 0.94, depthM / 2 - 0.5, trussY - 1.2),
      to: place(across * 2.3, depthM / 2 + widthM * (isSteep ? 0.4 : 0.8), trussY * (isSteep ? 2.5 : 1.7)),
      colour: colours[isSteep ? 1 : 0],
    };
  });
  const spots = spread(5).map((across) => ({
    from: place(across * 0.42, depthM / 2 - 0.5, trussY - 1.2),
    to: place(across * 0.25, 0, deckY - 0.3 * trussY),
    colour: tinted(WARM, 0.5),
  }));
  return [...fan, ...spots];
}

function roundStageBeams({ centre, widthM, depthM, deckY, trussY }: Stage, colours: Rgb[]): Beam[] {
  const radiusM = Math.min(widthM, depthM) / 2;
  return range(0, 16).map((index) => {
    const place = (outM: number, y: number) => at(move(centre, forwardOf(index * 22.5), outM), y);
    const from = place(radiusM, trussY - 1);
    return index % 2
      ? {
          from,
          to: place(radiusM * 2.4 + 16, trussY * (index % 4 === 1 ? 1.5 : 2.2)),
          colour: colours[index % 4 === 1 ? 0 : 1],
        }
      : { from, to: place(radiusM * 0.2, deckY - 0.3 * trussY), colour: tinted(WARM, 0.6) };
  });
}

/** `point`, brought that far toward the eye so that its halo clears the fitting. */
const before = (point: Vec3, eye: Vec3, byM: number) =>
  between3(point, eye, Math.min(0.5, byM / distance3(point, eye)));

/** Where a rising beam lands on the roof, it shows the roof's pattern. */
function addRoofPool(shapes: Shapes, { venue, layout }: House, { from, to, colour }: Beam): void {
  const { roof } = venue.building;
  if (!roof) return;
  const ceilingAt = ceilingOf(roof, layout.rim);
  const landing = range(1, 40)
    .map((step) => between3(from, to, step / 20))
    .find((point) => point[1] > ceilingAt(onPlan(point)));
  if (!landing || !contains(layout.rim, onPlan(landing))) return;
  const sizeM = 8 + 0.4 * distance3(from, landing);
  const corners = rectangle(onPlan(landing), 0, sizeM, sizeM).map((corner) =>
    at(corner, ceilingAt(corner) - 0.8),
  );
  shapes.face(corners, { colour: tinted(colour, 0.4), finish: 'glow' }, uvsOf('pool'));
}

/** A pool of light on each deck, and a row of lamps along the foot of the backdrop. */
function addDeckLights(shapes: Shapes, house: House, stage: Stage, eye: Vec3): void {
  const spot = rectangle(
    onPlan(house.target),
    stage.facingDeg,
    Math.min(24, stage.widthM),
    stage.inTheRound ? stage.depthM : 7,
  );
  for (const outline of [spot, ...house.platforms.map((platform) => platform.outline)]) {
    shapes.face(
      outline.map((corner) => at(corner, stage.deckY + 0.02)),
      { colour: tinted(WARM, 0.8), finish: 'glow' },
      uvsOf('pool'),
    );
  }
  for (const [foot, end] of prismsOf(house, 'backdrop').map((prism) => sidesOf(prism)[0])) {
    const count = 2 * Math.round(distance3(foot, end) / 4);
    for (const index of range(0, count)) {
      const place = move(onPlan(between3(foot, end, (index + 0.5) / count)), forwardOf(stage.facingDeg), 0.6);
      const from = at(place, stage.deckY + 0.3);
      const to = at(move(place, rightOf(stage.facingDeg), index % 2 ? 1.5 : -1.5), stage.deckY + 6);
      addBeam(shapes, eye, { from, to, colour: tinted(rgbOf(showAt(house.venue).lights[1]), 0.5) });
      addHalo(shapes, eye, { centre: from, radiusM: 0.4, colour: [0.8, 0.95, 1] });
    }
  }
}

function addStageLights(shapes: Shapes, house: House, stage: Stage, eye: Vec3, darkness: number): void {
  addDeckLights(shapes, house, stage, eye);
  const beamsOf = stage.inTheRound ? roundStageBeams : endStageBeams;
  for (const beam of beamsOf(stage, showAt(house.venue).lights.map(rgbOf))) {
    const seen = { ...beam, colour: tinted(beam.colour, 0.75 * darkness) };
    addBeam(shapes, eye, seen);
    addRoofPool(shapes, house, seen);
    addHalo(shapes, eye, {
      centre: before(beam.from, eye, 2),
      radiusM: 1.5,
      colour: between3(beam.colour, [1, 1, 1], 0.6),
    });
  }
}

function addFloodlightGlare(shapes: Shapes, house: House, eye: Vec3, darkness: number): void {
  const colour = tinted([0.9, 0.93, 1], house.venue.building.roof ? 0.3 : 0.9 * darkness);
  for (const prism of prismsOf(house, 'lights')) {
    const [front] = sidesOf(prism);
    const middle = between3(front[0], front[2], 0.5);
    const outward = subtract(onPlan(middle), centroidOf(footprintOf(prism)));
    if (dot(outward, subtract(onPlan(eye), onPlan(middle))) <= 0) continue;
    const radiusM = 2 * Math.sqrt(widthOf(front) * heightOf(front));
    addHalo(shapes, eye, { centre: before(middle, eye, radiusM), radiusM, colour });
  }
}

/** Light that shows in the air: a concert's beams and haze, or the glare round a ballpark's lamps. */
export function addShowLights(shapes: Shapes, house: House, eye: Vec3, { darkness }: Lighting): void {
  const { stage } = house.layout;
  if (stage) addStageLights(shapes, house, stage, eye, darkness);
  else addFloodlightGlare(shapes, house, eye, darkness);
}
