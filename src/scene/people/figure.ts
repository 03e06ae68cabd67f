import type { Vec3 } from '../../domain/geometry/vector';
import type { Hex } from '../venue/colour';
import { armsOf, STANCES, trunkOf, type GestureName, type StanceName } from './body';
import { headOf, type Hairstyle } from './head';
import { SKETCHY, type Fineness, type Material, type Piece } from './piece';
import type { Print } from './prints';
import { shadowUnder, trolleyUnder } from './underfoot';

export interface Look {
  hairstyle: Hairstyle;
  gesture: GestureName;
  skirted: boolean;
  face: Print;
  shirt: Print;
  colours: Record<Material, Hex>;
  /** What the penlight shines, where the gesture holds one. */
  glow: Hex;
}

export interface Person {
  /** The floor under the head. */
  floor: Vec3;
  facingRad: number;
  /** The top of the head above that floor. */
  crownM: number;
  stance: StanceName;
  look: Look;
  openness: number;
  spotlit: boolean;
  onTrolley?: boolean;
}

export const FINENESS = { fine: 1, good: 0.62, middling: 0.42, coarse: SKETCHY };

const made = new Map<string, Piece[]>();

function once<Key extends (string | number | boolean)[]>(
  make: (...key: Key) => Piece[],
  ...key: Key
): Piece[] {
  const pieces = made.get(key.join()) ?? make(...key);
  made.set(key.join(), pieces);
  return pieces;
}

export const piecesOf = ({ look, stance, onTrolley }: Person, head: Fineness, body = head): Piece[] => [
  ...once(headOf, look.hairstyle, head),
  ...once(trunkOf, stance, look.skirted, body),
  ...once(armsOf, look.gesture, body),
  ...(onTrolley ? once(trolleyUnder, stance) : []),
];

export const shadowOf = ({ stance }: Person) => once(shadowUnder, STANCES[stance].crownY);
