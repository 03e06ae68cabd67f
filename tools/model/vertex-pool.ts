import type { Triangles } from '@/scene/venue/shapes';
import { range, sumBy } from 'remeda';

const FINEST_STEP_M = 1 / 64;
const FINEST_PATTERN_STEP = 1 / 1024;
/** Equal vertices come from neighbouring faces, so a look this far back finds nearly all of them. */
const WELD_REACH = 24;

/** The finest doubling of `finest` at which every value fits in 16 bits. */
function stepFor(values: number[], finest: number): number {
  const reach = values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);
  return Math.max(finest, 2 ** Math.ceil(Math.log2(reach / 32767)));
}

function areSame(values: Int16Array, size: number, one: number, other: number): boolean {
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
export function poolOf(parts: Triangles[]) {
  const { stepM, patternStep } = stepsOf(parts[0]);
  const most = sumBy(parts, ({ positions }) => positions.length / 3);
  const pool = {
    positions: new Int16Array(3 * most),
    paints: new Int16Array(4 * most),
    patterns: new Int16Array(4 * most),
  };
  let count = 0;

  /** Returns the part's indices into the pool. */
  function add({ positions, paints, patterns, indices }: Triangles): number[] {
    const first = count;
    const poolVertex = (index: number) => {
      for (let part = 0; part < 4; part++) {
        if (part < 3) pool.positions[3 * count + part] = Math.round(positions[3 * index + part] / stepM);
        pool.paints[4 * count + part] = paints[4 * index + part];
        pool.patterns[4 * count + part] = Math.round(
          patterns[4 * index + part] / (part < 2 ? patternStep : 1),
        );
      }
      for (let other = Math.max(first, count - WELD_REACH); other < count; other++) {
        if (!areSame(pool.positions, 3, count, other)) continue;
        if (areSame(pool.paints, 4, count, other) && areSame(pool.patterns, 4, count, other)) return other;
      }
      return count++;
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

  const indices = parts.map(add);
  return {
    positions: pool.positions.slice(0, 3 * count),
    paints: new Uint8Array(pool.paints.subarray(0, 4 * count)),
    patterns: pool.patterns.slice(0, 4 * count),
    indices,
  };
}
