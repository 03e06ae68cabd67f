import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { range } from 'remeda';
import { expectAccessible } from '../support/accessibility';
import { expect, test, WITH_PICTURES } from '../support/journey';
import { button, DOME_SEAT, figureOf, openView, radio } from './seat-steps';

type Box = [left: number, top: number, right: number, bottom: number];
type Rgb = [red: number, green: number, blue: number];

const DOME_VIEW = { venue: 'tokyo-dome', seat: DOME_SEAT };

/** Headless Chromium has no share sheet. This one keeps the files that it is given, or throws `errorName`. */
async function standInShareSheet(page: Page, errorName?: string) {
  const files: { type: string; bytes: Buffer }[] = [];
  await page.exposeFunction('keepFile', (type: string, dataUrl: string) => {
    files.push({ type, bytes: Buffer.from(dataUrl.split(',')[1], 'base64') });
  });
  await page.addInitScript((name) => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [file] = [] }: ShareData = {}) => {
      if (name) throw new DOMException('', name);
      const reader = new FileReader();
      reader.onload = () => Reflect.get(window, 'keepFile')(file.type, reader.result);
      reader.readAsDataURL(file);
    };
  }, errorName);
  return files;
}

/** Notes each string painted on a card, with the box that its glyphs take up. */
async function watchLettering(page: Page) {
  const painted = new Map<string, Box>();
  await page.exposeFunction('noteText', (text: string, box: Box) => void painted.set(text, box));
  await page.addInitScript(() => {
    const { fillText } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.fillText = function (text, x, y, maxWidth) {
      fillText.call(this, text, x, y, maxWidth);
      if (this.canvas.height !== 1350) return;
      const { width, actualBoundingBoxAscent } = this.measureText(text);
      const box = [x, y - actualBoundingBoxAscent, x + Math.min(width, maxWidth ?? width), y];
      Reflect.get(window, 'noteText')(text, box.map(Math.round));
    };
  });
  return painted;
}

function shareOf({ data, width }: PNG, [left, top, right, bottom]: Box, counts: (colour: Rgb) => boolean) {
  const offsets = range(top, bottom).flatMap((y) => range(left, right).map((x) => 4 * (y * width + x)));
  return offsets.filter((at) => counts([data[at], data[at + 1], data[at + 2]])).length / offsets.length;
}

const isInk = ([red]: Rgb) => red < 160;
const isPaper = (colour: Rgb) => Math.min(...colour) > 230;
const isGrass = ([red, green, blue]: Rgb) => green > red + 20 && green > blue + 20;

async function share(page: Page) {
  await button(page, 'Share image').click();
  await button(page, /^Share$/).click();
}

test(
  'check 12: the share sheet gets a 1080×1350 PNG with the render, label, figures and estimate line',
  WITH_PICTURES,
  async ({ page }) => {
    const files = await standInShareSheet(page);
    const painted = await watchLettering(page);
    await openView(page, DOME_VIEW);
    await radio(page, '2×').click();
    const [distance, angle] = [await figureOf(page, 'distance'), await figureOf(page, 'angle')];
    await share(page);
    await expect.poll(() => files.map(({ type }) => type)).toEqual(['image/png']);

    const png = PNG.sync.read(files[0].bytes);
    expect([png.width, png.height]).toEqual([1080, 1350]);
    expect(shareOf(png, [240, 340, 840, 640], isGrass), 'the field is in the render').toBeGreaterThan(0.1);
    for (const text of [
      'Level 1, 3B side, Block B31, Row 33, Seat 130',
      `${distance.toFixed(1)} m`,
      `${angle.toFixed(1)}°`,
      '2×',
      'Estimated view. The real seat and stage may differ.',
    ]) {
      expect([...painted.keys()]).toContain(text);
      expect(shareOf(png, painted.get(text)!, isInk), `ink of ${text}`).toBeGreaterThan(0.1);
      expect(shareOf(png, painted.get(text)!, isPaper), `paper behind ${text}`).toBeGreaterThan(0.3);
    }
    expect(shareOf(png, painted.get('Tokyo Dome')!, isPaper), 'the venue, in white').toBeGreaterThan(0.1);
  },
);

test(
  'the remembered privacy switch keeps the row, number and exact figures off the image',
  WITH_PICTURES,
  async ({ page }) => {
    const painted = await watchLettering(page);
    await openView(page, DOME_VIEW);
    await button(page, 'Share image').click();
    await page.getByRole('switch').click();
    await expect(page.getByRole('img', { name: /image to share.*B31$/ }).first()).toBeVisible();
    await expectAccessible(page);

    await page.reload();
    painted.clear();
    await button(page, 'Share image').click();
    await expect(page.getByRole('switch')).toBeChecked();
    await expect(button(page, /^Share$/)).toBeEnabled();
    await expect.poll(() => [...painted.keys()]).toContain('Level 1, 3B side, Block B31');
    expect([...painted.keys()].join()).not.toMatch(/33|130|\d\.\d/);
  },
);

test('a browser that cannot share files downloads the image', WITH_PICTURES, async ({ page }) => {
  await page.addInitScript(() => (navigator.canShare = () => false));
  await openView(page, DOME_VIEW);
  const [download] = await Promise.all([page.waitForEvent('download'), share(page)]);
  expect(download.suggestedFilename()).toBe('seat-view.png');
  expect(PNG.sync.read(readFileSync(await download.path())).height).toBe(1350);
});

test('cancelling the share sheet does nothing', async ({ page }) => {
  await standInShareSheet(page, 'AbortError');
  await openView(page, DOME_VIEW);
  await share(page);
  await expect(button(page, /^Share$/)).toBeEnabled();
  await expect(page.getByText(/Could not create image|Image downloaded/)).toBeHidden();
});

test('a share that fails says so', async ({ page }) => {
  await standInShareSheet(page, 'DataError');
  await openView(page, DOME_VIEW);
  await share(page);
  await expect(page.getByRole('alert')).toHaveText('Could not create image');
});
