import type { Prism } from '../../domain/geometry/prism';
import { sidesOf } from './quad';
import type { Paint, Shapes } from './shapes';

const SKIRT: Paint = { colour: [0.14, 0.14, 0.17], finish: 'drapes', cellM: [0.3, 9] };
const DECK: Paint = { colour: [0.2, 0.22, 0.28], finish: 'boards', cellM: [1.8, 1.8] };
const EDGE_LIGHT: Paint = { colour: [0.8, 0.9, 1], finish: 'lit' };
const EDGE_LIGHT_M = 0.09;

/** A stage of any size: a glossy deck over a black skirt, with a strip of light round its edge. */
export function addPlatform(shapes: Shapes, prism: Prism): void {
  for (const side of sidesOf(prism)) {
    shapes.hemmed(side, SKIRT, EDGE_LIGHT, EDGE_LIGHT_M);
  }
  shapes.ends(prism, DECK);
}
