import { chanceOf } from './chance';

export const NOISE_SIZE = 256;

function addLumps(values: Float32Array, count: number, weight: number): void {
  const lumps = new Float32Array(count * count).map((_, index) => chanceOf(index, count) * weight);
  for (let y = 0; y < NOISE_SIZE; y++) {
    const row = Math.floor((y * count) / NOISE_SIZE);
    const down = (y * count) / NOISE_SIZE - row;
    const upper = row * count;
    const lower = ((row + 1) % count) * count;
    for (let x = 0; x < NOISE_SIZE; x++) {
      const left = Math.floor((x * count) / NOISE_SIZE);
      const right = (left + 1) % count;
      const across = (x * count) / NOISE_SIZE - left;
      values[y * NOISE_SIZE + x] +=
        (lumps[upper + left] * (1 - across) + lumps[upper + right] * across) * (1 - down) +
        (lumps[lower + left] * (1 - across) + lumps[lower + right] * across) * down;
    }
  }
}

/** A square of smooth noise that tiles, from 0 up to the sum of the weights. */
export function noiseOf(octaves: [lumpsPerSide: number, weight: number][]): Float32Array {
  const values = new Float32Array(NOISE_SIZE ** 2);
  for (const [count, weight] of octaves) addLumps(values, count, weight);
  return values;
}
