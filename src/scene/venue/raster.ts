/** A place on a grid, in cells, and a value there. */
export type GridPoint = readonly [column: number, row: number, value: number];

/** Raises each cell of a square grid whose centre lies in a convex polygon to the polygon's value there. */
export function raiseTo(grid: Float32Array | Uint8Array, size: number, corners: readonly GridPoint[]): void {
  const rows = corners.map((corner) => corner[1]);
  const lastRow = Math.min(size - 1, Math.floor(Math.max(...rows) - 0.5));
  for (let row = Math.max(0, Math.ceil(Math.min(...rows) - 0.5)); row <= lastRow; row++) {
    let left = Infinity;
    let right = -Infinity;
    let leftValue = 0;
    let rightValue = 0;
    for (let index = 0; index < corners.length; index++) {
      const from = corners[index];
      const to = corners[(index + 1) % corners.length];
      const share = (row + 0.5 - from[1]) / (to[1] - from[1]);
      if (!(share >= 0 && share <= 1)) continue;
      const column = from[0] + (to[0] - from[0]) * share;
      const value = from[2] + (to[2] - from[2]) * share;
      if (column < left) {
        left = column;
        leftValue = value;
      }
      if (column > right) {
        right = column;
        rightValue = value;
      }
    }
    const first = Math.max(0, Math.ceil(left - 0.5));
    const last = Math.min(size - 1, Math.floor(right - 0.5));
    const step = (rightValue - leftValue) / (right - left || 1);
    for (let column = first; column <= last; column++) {
      const value = leftValue + (column + 0.5 - left) * step;
      if (value > grid[row * size + column]) grid[row * size + column] = value;
    }
  }
}
