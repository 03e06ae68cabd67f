/** In drawing order. */
export const PLAN_ROLES = [
  'rim',
  'floor',
  'grass',
  'dirt',
  'fieldLines',
  'closedStand',
  'stand',
  'floorBlock',
  'stage',
  'trolleyRoute',
] as const;
export type PlanRole = (typeof PLAN_ROLES)[number];

export interface PlanShape {
  role: PlanRole;
  /** SVG path data in metres, x to the right and z down the page. A canvas reads it with `Path2D`. */
  path: string;
}
