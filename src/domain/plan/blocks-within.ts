import { boundsOf, overlaps, type Bounds } from '../geometry/polygon';
import type { House } from '../venue/house';

/** The blocks whose decks may show in a part of the plan. */
export const blocksWithin = ({ blocks }: House, bounds: Bounds) =>
  blocks.filter(({ deck }) => overlaps(boundsOf(deck.outline), bounds));
