import type { Roof } from '../../domain/venue/model';
import type { Rgb } from './colour';

/**
 * Every surface is a grid of cells and lines, so one small shader draws them all. Widths are shares of a
 * cell, and tints multiply the surface's paint.
 */
interface Finish {
  /** Lines across u, across v, and along each diagonal. */
  lines?: readonly [number, number, number?, number?];
  lineTint?: number;
  cellTint?: number;
  /** Set where what is behind shows through the cells. */
  cellAlpha?: number;
  /** How much each cell's brightness differs from the next. */
  variety?: number;
  /** How much darker a cell is at its edges, as if padded. */
  swell?: number;
  /** How mottled it is. */
  grain?: number;
  /** The share of the paint that shines by itself. */
  shine?: number;
  /** Light that the cells give out. */
  glow?: Rgb;
  /** Beyond the floodlights: it darkens at night, and its glow turns to lamplight. */
  isOutside?: boolean;
}

const TABLE = {
  plain: {},
  concrete: { grain: 0.1 },
  panels: { lines: [0.012, 0.02], lineTint: 0.72, variety: 0.06, grain: 0.04 },
  cladding: { lines: [0.1, 0.015], lineTint: 0.76, variety: 0.05 },
  padding: { lines: [0.02, 0], lineTint: 0.6, variety: 0.05, swell: 0.16 },
  beams: { lines: [0.07, 0.05], lineTint: 0.62, variety: 0.06, swell: 0.12 },
  soffit: { lines: [0.015, 0.015], lineTint: 0.72, variety: 0.05 },
  doorway: { lines: [0.1, 0.1], cellTint: 0.1, glow: [0.08, 0.07, 0.055], swell: 0.7 },
  concourse: { lines: [0.2, 0.22], cellTint: 0.25, glow: [0.2, 0.175, 0.14], variety: 0.7, swell: 0.5 },
  suites: { lines: [0.05, 0.3], cellTint: 0.14, glow: [0.37, 0.32, 0.25], variety: 0.9, swell: 0.45 },
  windows: { lines: [0.22, 0.48], cellTint: 0.4, glow: [0.09, 0.14, 0.2], variety: 0.55, isOutside: true },
  lamps: { lines: [0.24, 0.24], lineTint: 0.5, glow: [1.15, 1.13, 1.02], swell: 0.55 },
  lit: { shine: 1 },
  lightWall: { lines: [0.025, 0.04], lineTint: 0.45, variety: 0.14, swell: 0.12, shine: 0.4 },
  lightBars: { lines: [0.12, 0], cellTint: 0.12, swell: -0.9, shine: 1 },
  chairs: { lines: [0.12, 0], lineTint: 0.45, variety: 0.08, swell: 0.22 },
  rows: { lines: [0, 0.45], lineTint: 0.4, cellTint: 0.95 },
  steps: { lines: [0, 0.35], lineTint: 0.8, cellTint: 1.2 },
  plastic: { swell: 0.16 },
  cabinets: { lines: [0.04, 0.14], lineTint: 2.2, swell: 0.5, glow: [0.03, 0.03, 0.04] },
  drapes: { lines: [0.4, 0], lineTint: 0.65, variety: 0.35 },
  boards: { lines: [0.015, 0.015], lineTint: 0.9, variety: 0.07, glow: [0.03, 0.04, 0.08] },
  sheeting: { lines: [0.012, 0.012], lineTint: 0.8, variety: 0.05, grain: 0.08 },
  grass: { lines: [0.5, 0], lineTint: 0.93, cellTint: 1.05, grain: 0.24 },
  earth: { grain: 0.26 },
  foliage: { grain: 0.9, isOutside: true },
  chalk: { lines: [0.125, 0], cellAlpha: 0 },
  net: { lines: [0.034, 0.034], cellAlpha: 0 },
  railing: { lines: [0.022, 0.07], cellAlpha: 0 },
  glazing: { lines: [0.04, 0.03], lineTint: 0.3, cellAlpha: 0.16 },
  lattice: { lines: [0.16, 0.16, 0.09, 0.09], cellAlpha: 0 },
  truss: { lines: [0.16, 0.16, 0.1, 0.1], cellAlpha: 0, shine: 0.3 },
  staging: { lines: [0.04, 0.04, 0.025], lineTint: 2.2, variety: 0.25 },
  scaffold: { lines: [0.12, 0.1, 0.07, 0.07], cellTint: 0.5, cellAlpha: 0.4 },
  quilt: { lines: [0.03, 0.03], swell: 0.17, variety: 0.03 },
  triangles: { lines: [0.07, 0.07, 0.07], variety: 0.06 },
  rings: { lines: [0.012, 0.22], swell: 0.2 },
  ribs: { lines: [0.14, 0.025], swell: 0.2, variety: 0.05 },
  trusses: { lines: [0.05, 0.05, 0.02, 0.02], variety: 0.08 },
  coffers: { lines: [0.06, 0.06], swell: 0.14, variety: 0.14 },
} satisfies Record<string, Finish>;

export type FinishName = keyof typeof TABLE;
export const FINISHES: Record<FinishName, Finish> = TABLE;

/** A vertex names its finish by its place in this list. */
export const FINISH_NAMES = Object.keys(TABLE) as FinishName[];

export const roofFinishOf = ({ pattern }: Roof): FinishName => (pattern === 'panels' ? 'coffers' : pattern);
