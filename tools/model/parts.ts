import type { House } from '@/domain/venue/house';
import type { MassKind } from '@/domain/venue/masses';
import { opennessOf, type Openness } from '@/scene/venue/openness';
import { Shapes } from '@/scene/venue/shapes';

/**
 * What a node of the model is, as its `extras.kind`. `shell` is the wall round the rim, `floor` is whatever
 * lies flat on the ground, and `decoration` is everything that the sightlines do not know of.
 */
export type PartKind = MassKind | 'roof' | 'shell' | 'floor' | 'decoration';

/** The rest have faces too large, or too high, for shade at their corners to mean anything. */
const SHADED: PartKind[] = ['deck', 'decoration', 'rail', 'pillar'];

export class Parts {
  readonly byKind = new Map<PartKind, Shapes>();
  readonly opennessAt: Openness;

  constructor(house: House) {
    this.opennessAt = opennessOf(house);
  }

  of(kind: PartKind): Shapes {
    const shapes = this.byKind.get(kind) ?? new Shapes(SHADED.includes(kind) ? this.opennessAt : undefined);
    this.byKind.set(kind, shapes);
    return shapes;
  }
}
