import { scaleLinear } from 'd3-scale';
import { clamp } from 'remeda';
import type { Bounds } from '@/domain/geometry/polygon';
import type { Vec2 } from '@/domain/geometry/vector';

/** A seat is then as wide as a thumb. */
export const MAX_POINTS_PER_M = 96;

const MARGIN_POINTS = 12;

/** How far the zoom buttons reach in from the map's edge. */
const BUTTONS_POINTS = 52;

/** A row of them must leave room for the four arrows that step the pin. */
const ROW_POINTS = 344;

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
  margin = MARGIN_POINTS,
): Camera {
  const fit = Math.min((width - 2 * margin) / (maxX - minX), (height - 2 * margin) / (maxZ - minZ));
  return { centre: [(minX + maxX) / 2, (minZ + maxZ) / 2], pointsPerM: Math.min(fit, MAX_POINTS_PER_M) };
}

/** Whether the zoom buttons go in a row under the plan, or else in a column at its right. */
export const hasRoomBelow = ({ minX, maxX, minZ, maxZ }: Bounds, { width, height }: Size) =>
  width >= ROW_POINTS && height / width > (maxZ - minZ) / (maxX - minX);

/** The whole venue, as near the middle as it can be without a seat under the zoom buttons. */
export function wholeCameraOf(limits: Bounds, size: Size): Camera {
  const isBelow = hasRoomBelow(limits, size);
  const side = isBelow ? 'height' : 'width';
  const camera = cameraFitting(limits, { ...size, [side]: size[side] - BUTTONS_POINTS + MARGIN_POINTS });
  const lengthM = isBelow ? limits.maxZ - limits.minZ : limits.maxX - limits.minX;
  const shift = Math.min(0, (size[side] - lengthM * camera.pointsPerM) / 2 - BUTTONS_POINTS);
  return panned(camera, isBelow ? [0, shift] : [shift, 0], limits);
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
  const min = wholeCameraOf(limits, size).pointsPerM;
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
