import type { Triangles } from '@/scene/venue/shapes';
import { range } from 'remeda';

const FINEST_STEP_M = 1 / 64;
const FINEST_PATTERN_STEP = 1 / 1024;

/** The finest doubling of `finest` at which every value fits in 16 bits. */
function stepFor(values: number[], finest: number): number {
  const reach = values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  return Math.max(finest, 2 ** Math.ceil(Math.log2(reach / 32767)));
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
    const byValue = new Map<string, number>();
    const poolVertex = (index: number) => {
      const position = positions.slice(3 * index, 3 * index + 3).map((metres) => Math.round(metres / stepM));
      const paint = paints.slice(4 * index, 4 * index + 4);
      const [u, v, finish, under] = patterns.slice(4 * index, 4 * index + 4);
      const pattern = [Math.round(u / patternStep), Math.round(v / patternStep), finish, under];
      const key = String.fromCharCode(...position, ...paint, ...pattern);
      const known = byValue.get(key);
      if (known !== undefined) return known;
      const added = pool.positions.length / 3;
      byValue.set(key, added);
      pool.positions.push(...position);
      pool.paints.push(...paint);
      pool.patterns.push(...pattern);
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
