import { between, move, raised, subtract, unit, type Vec2, type Vec3 } from '@/domain/geometry/vector';
import type { Rgb } from '@/scene/venue/colour';
import { upright, widthOf, type Quad } from '@/scene/venue/quad';
import type { Shapes } from '@/scene/venue/shapes';

const STEEL: Rgb = [0.72, 0.75, 0.78];
const EXIT_GREEN: Rgb = [0.15, 0.85, 0.45];
const POST_SPACING_M = 1.6;
/** The cells' lines straddle their edges, so the pattern runs this much past the top to show the whole bar. */
const TOP_BAR = 0.035;

export function addRailing(shapes: Shapes, quad: Quad, colour: Rgb = STEEL): void {
  const posts = Math.max(1, Math.round(widthOf(quad) / POST_SPACING_M));
  shapes.face(quad, { colour, finish: 'railing' }, [
    [0, 0.1],
    [posts, 0.1],
    [posts, 2 + TOP_BAR],
    [0, 2 + TOP_BAR],
  ]);
}

export const addRail = (shapes: Shapes, from: Vec3, to: Vec3, heightM: number) =>
  addRailing(shapes, [from, to, raised(to, heightM), raised(from, heightM)]);

/** A lit opening under an exit sign, just proud of a wall that faces `forward`. */
export function addDoorway(
  shapes: Shapes,
  ends: [Vec2, Vec2],
  forward: Vec2,
  [floorY, topY]: [number, number],
): void {
  const [left, right] = ends.map((end) => move(end, forward, 0.06));
  shapes.face(upright(left, right, floorY, topY), { colour: [0.5, 0.5, 0.5], finish: 'doorway' }, [
    [0, 0.2],
    [1, 0.2],
    [1, 1],
    [0, 1],
  ]);
  const middle = move(between(left, right), forward, 0.06);
  const [from, to] = [-0.25, 0.25].map((byM) => move(middle, unit(subtract(right, left)), byM));
  shapes.quad(upright(from, to, topY - 0.22, topY), { colour: EXIT_GREEN, finish: 'lit' });
}
