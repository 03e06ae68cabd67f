/**
 * The one coordinate system: metres, Y up. In a ballpark the origin is home plate, +X is the first-base
 * side and −Z is centre field. Elsewhere the usual stage is toward −Z. Someone facing θ looks along
 * (sin θ, cos θ) in (x, z), so 180° looks toward −Z.
 */
export type Vec3 = readonly [x: number, y: number, z: number];

/** A point or direction on the plan. */
export type Vec2 = readonly [x: number, z: number];

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

export const onPlan = (point: Vec3): Vec2 => [point[0], point[2]];
export const subtract = (a: Vec2, b: Vec2): Vec2 => [a[0] - b[0], a[1] - b[1]];
export const dot = (a: Vec2, b: Vec2) => a[0] * b[0] + a[1] * b[1];
export const cross = (a: Vec2, b: Vec2) => a[0] * b[1] - a[1] * b[0];
export const distance = (a: Vec2, b: Vec2) => Math.hypot(a[0] - b[0], a[1] - b[1]);
export const between = (a: Vec2, b: Vec2, share = 0.5): Vec2 => move(a, subtract(b, a), share);

export const move = (from: Vec2, along: Vec2, by: number): Vec2 => [
  from[0] + along[0] * by,
  from[1] + along[1] * by,
];

export function unit([x, z]: Vec2): Vec2 {
  const length = Math.hypot(x, z);
  return [x / length, z / length];
}

export function forwardOf(facingDeg: number): Vec2 {
  const angle = toRadians(facingDeg);
  return [Math.sin(angle), Math.cos(angle)];
}

/** The right hand of someone facing that way. */
export function rightOf(facingDeg: number): Vec2 {
  const angle = toRadians(facingDeg);
  return [-Math.cos(angle), Math.sin(angle)];
}

export const facingOf = ([x, z]: Vec2) => toDegrees(Math.atan2(x, z));
export const facingFrom = (from: Vec2, to: Vec2) => facingOf(subtract(to, from));

/** The point at that height over a point of the plan. */
export const at = (point: Vec2, y: number): Vec3 => [point[0], y, point[1]];
export const raised = (point: Vec3, byM: number): Vec3 => [point[0], point[1] + byM, point[2]];
export const subtract3 = (a: Vec3, b: Vec3): Vec3 => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const distance3 = (a: Vec3, b: Vec3) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

export const between3 = (a: Vec3, b: Vec3, share: number): Vec3 => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
  a[2] + (b[2] - a[2]) * share,
];
