import type { Prism } from '../../domain/venue/model';
import type { Rgb } from './moods';
import { heightOf, partOf, sidesOf, type Shapes } from './shapes';

const SKIRT: Rgb = [0.14, 0.14, 0.17];
const DECK: Rgb = [0.2, 0.22, 0.28];
const EDGE_LIGHT: Rgb = [0.8, 0.9, 1];
const EDGE_LIGHT_M = 0.09;

/** A stage of any size: a glossy deck over a black skirt, with a strip of light round its edge. */
export function addPlatform(shapes: Shapes, prism: Prism): void {
  for (const side of sidesOf(prism)) {
    const hem = Math.max(0, 1 - EDGE_LIGHT_M / heightOf(side));
    shapes.quad(partOf(side, [0, 1], [0, hem]), { colour: SKIRT, finish: 'drapes', cellM: [0.3, 9] });
    shapes.quad(partOf(side, [0, 1], [hem, 1]), { colour: EDGE_LIGHT, finish: 'lit' });
  }
  shapes.ends(prism, { colour: DECK, finish: 'boards', cellM: [1.8, 1.8] });
}
