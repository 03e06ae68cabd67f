import type { Uv } from '../quad';

export const ATLAS = { width: 1024, height: 1024 };

type Region = readonly [left: number, top: number, width: number, height: number];

/** Where each picture lies in the atlas, in pixels. A game's scoreboard and a concert's backdrop share a place. */
export const REGIONS = {
  closeUp: [0, 0, 768, 432],
  graphic: [768, 0, 256, 144],
  clouds: [768, 160, 256, 256],
  scoreboard: [0, 432, 1024, 288],
  /** The scoreboard without its line-ups. */
  score: [182, 432, 660, 288],
  backdrop: [0, 432, 1024, 416],
  ribbon: [0, 848, 1024, 40],
  halo: [0, 896, 128, 128],
  beam: [128, 896, 128, 128],
  pool: [256, 896, 128, 128],
  lamp: [384, 896, 128, 128],
  flag: [768, 896, 192, 128],
  white: [960, 896, 64, 128],
} satisfies Record<string, Region>;

export type RegionName = keyof typeof REGIONS;

/** Keeps filtering from reaching the neighbouring picture. */
const MARGIN_PX = 2;

export const aspectOf = (name: RegionName) => REGIONS[name][2] / REGIONS[name][3];

/** For a quad's corners: the part of a picture between two shares of its width and two of its height. */
export function uvsOf(name: RegionName, [left, right]: Uv = [0, 1], [bottom, top]: Uv = [0, 1]): Uv[] {
  const [x, y, width, height] = REGIONS[name];
  const uv = (across: number, up: number): Uv => [
    (x + MARGIN_PX + across * (width - 2 * MARGIN_PX)) / ATLAS.width,
    (y + MARGIN_PX + (1 - up) * (height - 2 * MARGIN_PX)) / ATLAS.height,
  ];
  return [uv(left, bottom), uv(right, bottom), uv(right, top), uv(left, top)];
}

/** For faces that show only their own colour. */
export const [PLAIN_UV] = uvsOf('white', [0.5, 0.5], [0.5, 0.5]);

/** The middle of a picture, cut to fill a face of that aspect. */
export function croppedUvsOf(name: RegionName, aspect: number): Uv[] {
  const middle = (share: number): Uv => [0.5 - Math.min(1, share) / 2, 0.5 + Math.min(1, share) / 2];
  return uvsOf(name, middle(aspect / aspectOf(name)), middle(aspectOf(name) / aspect));
}
