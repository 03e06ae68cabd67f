import { range } from 'remeda';
import { bottomOf } from '../../domain/geometry/prism';
import { distance3, raised, type Vec3 } from '../../domain/geometry/vector';
import { deckPrismOf } from '../../domain/venue/block';
import type { House } from '../../domain/venue/house';
import { uvsOf } from './pictures/regions';
import { heightOf, partOf, widthOf, type Quad, type Uv } from './quad';
import type { Paint, Shapes } from './shapes';

const LAMP: Paint = { colour: [1, 0.9, 0.72], finish: 'glow' };
const SPACING_M = 3.2;
const HALO_M = 0.7;
const SEEN_WITHIN_M = 45;

/** Where the lamps lie along a length, as shares of it. */
function spansAlong(lengthM: number): Uv[] {
  const count = Math.round(lengthM / SPACING_M);
  const half = HALO_M / lengthM / 2;
  return range(0, count).map((nth) => [(nth + 0.5) / count - half, (nth + 0.5) / count + half]);
}

/** Lamps in the undersides of the tiers near the eye. */
export function addDownlights(shapes: Shapes, { blocks }: House, eye: Vec3): void {
  for (const block of blocks.filter(({ deck }) => deck.thicknessM !== null)) {
    const [a, b, c, d] = bottomOf(deckPrismOf(block)).map((corner) => raised(corner, -0.04));
    const soffit: Quad = [a, b, c, d];
    if (c[1] < eye[1] || distance3(a, eye) > SEEN_WITHIN_M) continue;
    for (const across of spansAlong(widthOf(soffit))) {
      for (const back of spansAlong(heightOf(soffit)))
        shapes.face(partOf(soffit, across, back), LAMP, uvsOf('lamp'));
    }
  }
}
