import { range } from 'remeda';
import { contains } from '../../domain/geometry/polygon';
import { footprintOf } from '../../domain/geometry/prism';
import { between, between3, forwardOf, move } from '../../domain/geometry/vector';
import type { House } from '../../domain/venue/house';
import { prismsOf } from '../../domain/venue/masses';
import { chanceOf } from './chance';
import { tinted, type Rgb } from './colour';
import type { Lighting } from './lighting';
import { PLAIN_UV } from './pictures/regions';
import { upright } from './quad';
import type { Shapes } from './shapes';

const WALLS: Rgb = [0.72, 0.72, 0.72];
const TREES: Rgb = [0.25, 0.4, 0.26];
const FRONTAGES = 200;

/** Rings of flat rooftops and treetops, each taller and hazier than the one inside it. */
const RINGS = [
  { radiusM: 430, lowM: 5, highM: 11, haziness: 0.25 },
  { radiusM: 600, lowM: 7, highM: 16, haziness: 0.38 },
  { radiusM: 900, lowM: 10, highM: 26, haziness: 0.52 },
  { radiusM: 1700, lowM: 24, highM: 72, haziness: 0.8 },
];

/** An anonymous town round an open venue, except on its own hills and beyond ground that reaches this far, such as a sea. */
export function addSkyline(shapes: Shapes, house: House, { haze, darkness }: Lighting): void {
  if (!house.venue.site) return;
  const [grounds, hills] = [prismsOf(house, 'ground'), prismsOf(house, 'scenery')].map((prisms) =>
    prisms.map(footprintOf),
  );
  RINGS.forEach(({ radiusM, lowM, highM, haziness }, ring) => {
    for (const index of range(0, FRONTAGES)) {
      const [from, to] = [index, index + 1].map((edge) =>
        move([0, 0], forwardOf((360 * edge) / FRONTAGES), radiusM),
      );
      const shore = between([0, 0], from, RINGS[0].radiusM / radiusM);
      if (grounds.some((outline) => contains(outline, shore))) continue;
      if (hills.some((outline) => contains(outline, from))) continue;
      const isWooded = chanceOf(index >> 2, ring) < 0.6 - haziness;
      const paint = tinted(
        isWooded ? TREES : WALLS,
        (0.7 + 0.4 * chanceOf(index, ring + 4)) * (1 - darkness) ** 2,
      );
      const front = upright(
        from,
        to,
        -radiusM / 50,
        lowM + (isWooded ? 0.3 : 1) * (highM - lowM) * chanceOf(index, ring + 8) ** 3,
      );
      shapes.face(
        front,
        { colour: between3(paint, tinted(haze, 0.86), haziness), finish: 'picture' },
        front.map(() => PLAIN_UV),
      );
    }
  });
}
