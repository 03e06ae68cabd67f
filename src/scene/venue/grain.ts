import { DataTexture, LinearFilter, LinearMipmapNearestFilter, RedFormat, RepeatWrapping } from 'three';
import { NOISE_SIZE, noiseOf } from './noise';

/** The mottling of grass, earth, concrete and leaves. */
export function createGrain(): DataTexture {
  const values = noiseOf([
    [7, 65],
    [37, 75],
    [NOISE_SIZE, 115],
  ]);
  const texture = new DataTexture(new Uint8Array(values), NOISE_SIZE, NOISE_SIZE, RedFormat);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapNearestFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}
