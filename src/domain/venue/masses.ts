import type { Prism } from '../geometry/prism';
import { deckPrismOf } from './block';
import { isOnFloor, type House } from './house';
import type { Block, SolidKind } from './model';

export type MassKind = SolidKind | 'deck';

/** One convex piece of the building. */
interface Mass {
  kind: MassKind;
  prism: Prism;
  /** Set on a deck. */
  block?: Block;
}

export const massesOf = ({ blocks, solids }: House): Mass[] => [
  ...blocks
    .filter((block) => !isOnFloor(block))
    .map((block): Mass => ({ kind: 'deck', prism: deckPrismOf(block), block })),
  ...solids.flatMap(({ kind, prisms }) => prisms.map((prism) => ({ kind, prism }))),
];

export const prismsOf = ({ solids }: House, wanted: SolidKind) =>
  solids.flatMap(({ kind, prisms }) => (kind === wanted ? prisms : []));

export const isNetOrGlass = (kind: MassKind) => kind === 'net' || kind === 'glass';

/** Whether it stops sight and sunlight. Trusses and towers do: two faces of lattice leave a third or less open. */
export const isOpaque = (kind: MassKind) => !isNetOrGlass(kind) && kind !== 'rail';
