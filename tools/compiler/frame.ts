import { move, subtract, type Vec2 } from '@/domain/geometry/vector';
import { pathIn, pointIn, turned } from './notation/path';
import type { Placement, VenueSource } from './schema';

/** On the model's plan, as seen when facing centre field or the usual stage. */
const DIRECTIONS = { right: [1, 0], left: [-1, 0], ahead: [0, -1], back: [0, 1] } as const;

/** Reads a source's points and paths onto the model's plan. */
export interface Frame {
  /** The middle of the open floor, which stands and solids face. */
  middle: Vec2;
  point(text: string, placement?: Placement): Vec2;
  path(text: string, placement?: Placement): Vec2[];
}

function placed(point: Vec2, { flip, turn = 0, about = '0,0', shift = '0,0' }: Placement): Vec2 {
  const pivot = pointIn(about);
  const [x, y] = subtract(point, pivot);
  const moved = turned([flip === 'x' ? -x : x, flip === 'y' ? -y : y], turn);
  return move(move(pivot, moved, 1), pointIn(shift), 1);
}

export function frameOf({ axes, middle }: VenueSource): Frame {
  const onModel = ([x, y]: Vec2) => move(move([0, 0], DIRECTIONS[axes.x], x), DIRECTIONS[axes.y], y);
  return {
    middle: onModel(pointIn(middle)),
    point: (text, placement = {}) => onModel(placed(pointIn(text), placement)),
    path: (text, placement = {}) => pathIn(text).map((point) => onModel(placed(point, placement))),
  };
}
