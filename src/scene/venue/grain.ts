import { DataTexture, LinearFilter, LinearMipmapNearestFilter, RedFormat, RepeatWrapping } from 'three';
import { chanceOf } from './chance';

const SIZE = 256;

/** Smooth noise that tiles, with this many lumps a side. */
function addLumps(values: Float32Array, count: number, weight: number): void {
  const lumps = Float32Array.from({ length: count * count }, (_, index) => chanceOf(index, count) * weight);
  for (let y = 0; y < SIZE; y++) {
    const row = Math.floor((y * count) / SIZE);
    const down = (y * count) / SIZE - row;
    const upper = row * count;
    const lower = ((row + 1) % count) * count;
    for (let x = 0; x < SIZE; x++) {
      const left = Math.floor((x * count) / SIZE);
      const right = (left + 1) % count;
      const across = (x * count) / SIZE - left;
      values[y * SIZE + x] +=
        (lumps[upper + left] * (1 - across) + lumps[upper + right] * across) * (1 - down) +
        (lumps[lower + left] * (1 - across) + lumps[lower + right] * across) * down;
    }
  }
}

/** The mottling of grass, earth, concrete and leaves. */
export function createGrain(): DataTexture {
  const values = new Float32Array(SIZE * SIZE).map((_, index) => 115 * chanceOf(index));
  addLumps(values, 7, 65);
  addLumps(values, 37, 75);
  const texture = new DataTexture(new Uint8Array(values), SIZE, SIZE, RedFormat);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapNearestFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
