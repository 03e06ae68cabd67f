import { deckPrismOf } from '../../domain/venue/block';
import { isOnFloor, type House } from '../../domain/venue/house';
import type { Prism, SolidKind } from '../../domain/venue/model';

const LETS_LIGHT_THROUGH: SolidKind[] = ['net', 'glass', 'rail', 'truss'];

export const prismsOf = ({ solids }: House, wanted: SolidKind) =>
  solids.flatMap(({ kind, prisms }) => (kind === wanted ? prisms : []));

/** The decks and solids that cast shade. */
export const massesOf = (house: House): Prism[] => [
  ...house.blocks.filter((block) => !isOnFloor(block)).map(deckPrismOf),
  ...house.solids.flatMap(({ kind, prisms }) => (LETS_LIGHT_THROUGH.includes(kind) ? [] : prisms)),
];
