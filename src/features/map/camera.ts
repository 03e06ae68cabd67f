import { scaleLinear } from 'd3-scale';
import { clamp } from 'remeda';
import type { Bounds } from '@/domain/geometry/polygon';
import type { Vec2 } from '@/domain/geometry/vector';

/** A seat is then as wide as a thumb. */
export const MAX_POINTS_PER_M = 96;

export interface Size {
  width: number;
  height: number;
}

/** The point of the plan at the middle of the map, and how far it is zoomed. */
export interface Camera {
  centre: Vec2;
  pointsPerM: number;
}

export function cameraFitting(
  { minX, maxX, minZ, maxZ }: Bounds,
  { width, height }: Size,
  margin = 12,
): Camera {
  const fit = Math.min((width - 2 * margin) / (maxX - minX), (height - 2 * margin) / (maxZ - minZ));
  return { centre: [(minX + maxX) / 2, (minZ + maxZ) / 2], pointsPerM: Math.min(fit, MAX_POINTS_PER_M) };
}

/** Between the plan and the points of a surface of this size. */
export function projectionOf({ centre, pointsPerM }: Camera, { width, height }: Size) {
  const [x, y] = [width, height].map((length, axis) =>
    scaleLinear([centre[axis], centre[axis] + 1], [length / 2, length / 2 + pointsPerM]),
  );
  return {
    pointsPerM,
    toScreen: (point: Vec2): Vec2 => [x(point[0]), y(point[1])],
    toPlan: (point: Vec2): Vec2 => [x.invert(point[0]), y.invert(point[1])],
    bounds: { minX: x.invert(0), maxX: x.invert(width), minZ: y.invert(0), maxZ: y.invert(height) },
    /** For an SVG group whose children are in metres. */
    transform: `translate(${x(0)} ${y(0)}) scale(${pointsPerM})`,
  };
}

export type Projection = ReturnType<typeof projectionOf>;

/** Zooms so that the point of the plan under `focus` stays there, never out past the whole venue. */
export function zoomed(camera: Camera, factor: number, focus: Vec2, size: Size, limits: Bounds): Camera {
  const min = cameraFitting(limits, size).pointsPerM;
  const pointsPerM = clamp(camera.pointsPerM * factor, { min, max: MAX_POINTS_PER_M });
  const centre = projectionOf(camera, size).toPlan(focus);
  return panned({ centre, pointsPerM }, [focus[0] - size.width / 2, focus[1] - size.height / 2], limits);
}

/** Follows a drag, keeping the middle of the map within the venue. */
export const panned = ({ centre, pointsPerM }: Camera, by: Vec2, limits: Bounds): Camera => ({
  centre: [
    clamp(centre[0] - by[0] / pointsPerM, { min: limits.minX, max: limits.maxX }),
    clamp(centre[1] - by[1] / pointsPerM, { min: limits.minZ, max: limits.maxZ }),
  ],
  pointsPerM,
});
