import type { Triangles } from '@/scene/venue/shapes';
import { range } from 'remeda';

const FINEST_STEP_M = 1 / 64;
const FINEST_PATTERN_STEP = 1 / 1024;
/** Equal vertices come from neighbouring faces, so a look this far back finds nearly all of them. */
const WELD_REACH = 24;

/** The finest doubling of `finest` at which every value fits in 16 bits. */
function stepFor(values: number[], finest: number): number {
  const reach = values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  return Math.max(finest, 2 ** Math.ceil(Math.log2(reach / 32767)));
}

function areSame(values: number[], size: number, one: number, other: number): boolean {
  for (let part = 0; part < size; part++) {
    if (values[size * one + part] !== values[size * other + part]) return false;
  }
  return true;
}

/** What one unit of a stored position, and of a stored pattern, stands for. */
export const stepsOf = ({ positions, patterns }: Triangles) => ({
  stepM: stepFor(positions, FINEST_STEP_M),
  patternStep: patterns.every(Number.isInteger) ? 1 : stepFor(patterns, FINEST_PATTERN_STEP),
});

/** Vertices that several parts share, as integers in the order in which they compress best. */
export function createVertexPool({ stepM, patternStep }: ReturnType<typeof stepsOf>) {
  const pool: Omit<Triangles, 'indices'> = { positions: [], paints: [], patterns: [] };

  /** Returns the part's indices into the pool. */
  function add({ positions, paints, patterns, indices }: Triangles): number[] {
    const first = pool.paints.length / 4;
    const poolVertex = (index: number) => {
      const added = pool.paints.length / 4;
      for (let part = 0; part < 4; part++) {
        if (part < 3) pool.positions.push(Math.round(positions[3 * index + part] / stepM));
        pool.paints.push(paints[4 * index + part]);
        pool.patterns.push(Math.round(patterns[4 * index + part] / (part < 2 ? patternStep : 1)));
      }
      for (let other = Math.max(first, added - WELD_REACH); other < added; other++) {
        if (!areSame(pool.positions, 3, added, other)) continue;
        if (!areSame(pool.paints, 4, added, other) || !areSame(pool.patterns, 4, added, other)) continue;
        pool.positions.length = 3 * added;
        pool.paints.length = pool.patterns.length = 4 * added;
        return other;
      }
      return added;
    };
    const finishOf = (triangle: number) => patterns[4 * indices[3 * triangle] + 2];
    const pooled = new Array<number | undefined>(positions.length / 3);
    const ordered: number[] = [];
    for (const triangle of range(0, indices.length / 3).sort((a, b) => finishOf(a) - finishOf(b))) {
      for (let corner = 3 * triangle; corner < 3 * triangle + 3; corner++) {
        ordered.push((pooled[indices[corner]] ??= poolVertex(indices[corner])));
      }
    }
    return ordered;
  }

  return { ...pool, add };
}
