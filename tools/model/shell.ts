import { at, distance, type Vec2, type Vec3 } from '@/domain/geometry/vector';
import { WALL_BAY_M, wallBaysOf, wallTopOf } from '@/domain/sight/outer-wall';
import type { House } from '@/domain/venue/house';
import { rgbOf, tinted } from '@/scene/venue/colour';
import type { Uv } from '@/scene/venue/quad';
import type { Shapes } from '@/scene/venue/shapes';

const STOREY_M = 4;
/** A wall that meets the roof runs on this far, to close the chinks between their facets. */
const LAP_M = 1.5;
/** A greater step between the ends of a bay is the side of a window. */
const STEEPEST_M = 10;

/** The wall round the rim. */
export function addShell(shapes: Shapes, house: House): void {
  const { wallTopY, wallColour, roof } = house.venue.building;
  if (wallTopY <= 0) return;
  const topAt = wallTopOf(house);
  // A game is lit from the roof, and a show from the stage.
  const [foot, head] = house.layout.stage ? [0.9, 0.3] : [0.65, 0.95];
  const colour = ([, y]: Vec3) => tinted(rgbOf(wallColour), foot + (head - foot) * Math.min(1, y / wallTopY));

  let roundM = 0;
  for (const [left, right] of wallBaysOf(house.layout.rim)) {
    const highY = Math.max(topAt(left), topAt(right));
    const lapM = roof && highY >= roof.eaveY ? LAP_M : 0;
    const topOf = (end: Vec2) => at(end, lapM + (highY - topAt(end) > STEEPEST_M ? highY : topAt(end)));
    const corners = [at(left, 0), at(right, 0), topOf(right), topOf(left)];
    const uvs = corners.map(([x, y, z]): Uv => [
      (roundM + distance(left, [x, z])) / WALL_BAY_M,
      y / STOREY_M,
    ]);
    shapes.face(corners, { colour, finish: 'cladding' }, uvs);
    roundM += distance(left, right);
  }
}
