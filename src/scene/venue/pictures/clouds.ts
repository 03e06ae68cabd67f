import type { Pen } from '../../pen';
import { NOISE_SIZE, noiseOf } from '../noise';

const CLOUD_PX = NOISE_SIZE / 2;
/** A cloud is widest this far down, and flat below. */
const BASE = 0.72;
/** A billow is lit where the cloud is thinner this far above it. */
const LIGHT_REACH_PX = 7;

/** Two cumulus clouds, one above the other. */
export function drawClouds(pen: Pen): void {
  const densities = noiseOf([
    [5, 0.9],
    [11, 0.55],
    [24, 0.28],
    [53, 0.12],
  ]).map((noise, pixel) => {
    const across = (2 * (pixel % NOISE_SIZE)) / NOISE_SIZE - 1;
    const down = ((pixel / NOISE_SIZE) % CLOUD_PX) / CLOUD_PX - BASE;
    const up = down / (down < 0 ? BASE : 1 - BASE);
    return noise - 0.1 - 1.7 * (across * across + up * up);
  });
  const image = new ImageData(NOISE_SIZE, NOISE_SIZE);
  const { data } = image;
  for (let pixel = LIGHT_REACH_PX * NOISE_SIZE; pixel < densities.length; pixel++) {
    const above = densities[pixel - LIGHT_REACH_PX * NOISE_SIZE];
    const shade = Math.max(0, Math.min(1, 0.45 * above + 1.1 * (above - densities[pixel])));
    data[4 * pixel] = 255 - 62 * shade;
    data[4 * pixel + 1] = 255 - 50 * shade;
    data[4 * pixel + 2] = 255 - 28 * shade;
    data[4 * pixel + 3] = 800 * densities[pixel];
  }
  const { e: left, f: top } = pen.getTransform();
  pen.putImageData(image, left, top);
}
