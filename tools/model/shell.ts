import { centroidOf, closestOnOutline, edgesOf } from '@/domain/geometry/polygon';
import { between, distance, move, subtract, unit, type Vec2, type Vec3 } from '@/domain/geometry/vector';
import { ceilingOf } from '@/domain/venue/roof';
import { at, rgbOf, outlineOf, tinted } from '@/scene/venue/shapes';
import { range } from 'remeda';
import { isSolidDeck, type Works } from './surroundings';

const BAY_M = 6;
const STOREY_M = 4;
/** Glass at least this tall and this near the rim is a window in the wall. */
const WINDOW = { heightM: 6, withinM: 6 };

/** The wall round the rim. Where it reaches the eave, it follows the roof up into any gable. */
export function addShell({ house, parts, layersAt }: Works): void {
  const {
    venue,
    layout: { rim, stage },
    solids,
  } = house;
  const { wallTopY, wallColour, roof } = venue.building;
  if (wallTopY <= 0) return;
  const topAt = roof && wallTopY >= roof.eaveY ? ceilingOf(roof, rim) : () => wallTopY;
  const windows = solids
    .flatMap(({ kind, prisms }) => (kind === 'glass' && venue.site ? prisms : []))
    .filter((prism) => prism.some(([, , bottomY, topY]) => topY - bottomY > WINDOW.heightM));
  const sillAt = (point: Vec2) =>
    Math.min(
      ...windows
        .filter((prism) => distance(closestOnOutline(outlineOf(prism), point), point) < WINDOW.withinM)
        .map((prism) => prism[0][2]),
    );
  // A game is lit from the roof, and a show from the stage.
  const colour = ([, y]: Vec3) =>
    tinted(
      rgbOf(wallColour),
      stage ? 0.9 - 0.6 * Math.min(1, y / wallTopY) : 0.65 + 0.3 * Math.min(1, y / wallTopY),
    );

  const standTopAt = (point: Vec2) =>
    layersAt(move(point, unit(subtract(centroidOf(rim), point)), 3)).find(isSolidDeck)?.topY ?? 0;

  let roundM = 0;
  for (const [from, to] of edgesOf(rim)) {
    const lengthM = distance(from, to);
    const bays = Math.ceil(lengthM / BAY_M);
    for (const bay of range(0, bays)) {
      const [left, right] = [bay, bay + 1].map((edge) => between(from, to, edge / bays));
      const sillY = sillAt(between(left, right));
      // A little extra height closes the chinks where the roof's facets and the wall's differ.
      const topOf = (point: Vec2) =>
        at(point, Math.min(sillY, topAt(point) + (topAt(point) > wallTopY ? 1.5 : 0.05)));
      const footY = Math.max(0, Math.min(standTopAt(left), standTopAt(right), wallTopY, sillY) - 3);
      const corners = [at(left, footY), at(right, footY), topOf(right), topOf(left)];
      parts.of('shell').face(
        corners,
        { colour, finish: 'cladding' },
        corners.map(([x, y, z]) => [(roundM + distance(from, [x, z])) / BAY_M, y / STOREY_M]),
      );
    }
    roundM += lengthM;
  }
}
