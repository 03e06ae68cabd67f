import type { Page } from '@playwright/test';
import { firstBy, meanBy, range, sumBy } from 'remeda';
import { expect, test, WITH_PICTURES } from '../support/journey';

/** A screenshot of the 3D view, as lightness from 0 to 255. */
export interface Picture {
  width: number;
  height: number;
  lightness: number[];
}

export async function pictureOf(page: Page): Promise<Picture> {
  expect(test.info().tags).toContain(WITH_PICTURES.tag);
  const png = await page.getByTestId('scene').screenshot();
  const json = await page.evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const image = await createImageBitmap(new Blob([bytes]));
    const { width, height } = image;
    const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
    canvas.drawImage(image, 0, 0);
    const { data } = canvas.getImageData(0, 0, width, height);
    const lightness = Array.from({ length: width * height }, (_, pixel) =>
      Math.round((data[4 * pixel] + data[4 * pixel + 1] + data[4 * pixel + 2]) / 3),
    );
    return JSON.stringify({ width, height, lightness });
  }, png.toString('base64'));
  return JSON.parse(json);
}

/** The mean over a square, whose middle is given in pixels from the picture's own. */
export function lightnessAt(
  { width, height, lightness }: Picture,
  x: number,
  y: number,
  side: number,
): number {
  const left = Math.round(width / 2 + x - side / 2);
  const top = Math.round(height / 2 + y - side / 2);
  return meanBy(
    range(0, side * side),
    (index) => lightness[(top + Math.floor(index / side)) * width + left + (index % side)],
  );
}

/** How far apart two pictures of one size are, in mean levels of lightness. */
export const differenceOf = (a: Picture, b: Picture) =>
  meanBy(a.lightness, (level, pixel) => Math.abs(level - b.lightness[pixel]));

function correlationOf(pairs: [number, number][]): number {
  const [meanA, meanB] = [meanBy(pairs, ([a]) => a), meanBy(pairs, ([, b]) => b)];
  const spread = Math.sqrt(
    sumBy(pairs, ([a]) => (a - meanA) ** 2) * sumBy(pairs, ([, b]) => (b - meanB) ** 2),
  );
  return sumBy(pairs, ([a, b]) => (a - meanA) * (b - meanB)) / spread;
}

/** The enlargement of the middle of `wide`, from 1 to 16 times, that looks most like `close`. */
export function enlargementOf(wide: Picture, close: Picture): number | undefined {
  const likenessAt = (scale: number) => {
    const reach = Math.floor((0.28 * close.width) / scale);
    const offsets = range(-reach, reach + 1);
    // An odd height puts the picture's middle half a pixel off the grid.
    const rows = offsets.map((y) => y + (wide.height % 2) / 2);
    return correlationOf(
      rows.flatMap((y) =>
        offsets.map((x): [number, number] => [
          lightnessAt(wide, x, y, 2),
          lightnessAt(close, x * scale, y * scale, Math.round(2 * scale)),
        ]),
      ),
    );
  };
  return firstBy(
    range(0, 141).map((step) => 1.02 ** step),
    [likenessAt, 'desc'],
  );
}
