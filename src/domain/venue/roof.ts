import { boundsOf, centroidOf, rayToOutline, type Bounds, type Polygon } from '../geometry/polygon';
import { subtract, type Vec2 } from '../geometry/vector';
import type { Roof } from './model';

/** The share of its full rise that a roof has, by the share of the way from its middle to its eave. */
const PROFILES: Record<Roof['shape'], (outward: number) => number> = {
  flat: () => 0,
  dome: (outward) => 1 - outward ** 2,
  cone: (outward) => 1 - outward,
  gable: (outward) => 1 - outward,
  tent: (outward) => (1 - outward) ** 2,
};

export const hasRidge = ({ shape }: Roof) => shape === 'gable' || shape === 'tent';

/** The share of the way from a ridge to its eave. */
export const outwardOfRidge = ({ minX, maxX }: Bounds, point: Vec2) =>
  Math.abs(2 * point[0] - minX - maxX) / (maxX - minX);

/** The height of the roof's underside over any point within the rim. */
export function ceilingOf(roof: Roof, rim: Polygon): (point: Vec2) => number {
  const middle = centroidOf(rim);
  const bounds = boundsOf(rim);
  return (point) => {
    const outward = hasRidge(roof)
      ? outwardOfRidge(bounds, point)
      : 1 / rayToOutline(middle, subtract(point, middle), rim);
    return roof.eaveY + (roof.apexY - roof.eaveY) * PROFILES[roof.shape](Math.min(1, outward));
  };
}
