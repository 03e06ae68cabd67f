import type { Page } from '@playwright/test';
import { toDegrees, toRadians } from '@/domain/geometry/vector';
import { expect } from '../support/journey';
import { differenceOf, enlargementOf, lightnessAt, pictureOf, type Picture } from './pictures';
import {
  button,
  DOME_TICKET,
  field,
  figureOf,
  FLOOR_SEAT,
  openView,
  pasteWithButton,
  radio,
  readout,
  showOnMap,
} from './seat-steps';

/** Acceptance checks 3 to 8, by title. Check 11 runs them again offline. */
export const TICKET_CHECKS: Record<string, (page: Page) => Promise<void>> = {
  'check 3: pasted full-width text fills the fields and enables Show on map': async (page) => {
    await page.goto('/entry?venue=budokan');
    await expect(button(page, 'Show on map')).toBeDisabled();
    await pasteWithButton(page, 'アリーナ Ａ５ブロック １２列 ３４番');
    await expect(field(page, 'Block')).toHaveValue('A5');
    await expect(field(page, 'Row')).toHaveValue('12');
    await expect(field(page, 'Number')).toHaveValue('34');
    await expect(button(page, 'Show on map')).toBeEnabled();
  },

  'check 4: a row beyond the block gets a row error, and Show on map stays disabled': async (page) => {
    await page.goto('/entry?venue=budokan');
    await field(page, 'Seat text').fill(FLOOR_SEAT);
    await field(page, 'Row').fill('99');
    await expect(page.getByRole('alert')).toContainText('Row 99 not found');
    await expect(field(page, 'Row')).toHaveAttribute('aria-invalid', 'true');
    await expect(field(page, 'Row')).toHaveValue('99');
    await expect(button(page, 'Show on map')).toBeDisabled();
  },

  'check 5: the pin is in the ticket’s block, and the map’s distance is the view’s': async (page) => {
    await showOnMap(page, 'tokyo-dome', DOME_TICKET);
    await expect(page.getByTestId('map')).toHaveAccessibleName(/The pin is on .*B31, Row 33, Seat 130/);
    const map = (await page.getByTestId('map').boundingBox())!;
    const pin = (await page.getByTestId('map-pin').boundingBox())!;
    expect(pin.x + pin.width / 2, 'on the third-base side').toBeLessThan(map.x + map.width / 2);
    expect(pin.y + pin.height, 'at the home-plate end').toBeGreaterThan(map.y + map.height / 2);
    const onMap = await figureOf(page, 'distance');
    expect(onMap).toBeGreaterThan(40);

    await button(page, 'View from this seat').click();
    await expect(page.getByTestId('scene-ready')).toBeVisible();
    expect(await figureOf(page, 'distance')).toBe(onMap);
    await expect(page.getByText(/^Estimated view/)).toBeInViewport();
  },

  'check 6: 8× narrows the picture to 7.5° inside a vignette, and 1× restores it': async (page) => {
    const lowerCorner = (picture: Picture) =>
      lightnessAt(picture, -0.42 * picture.width, 0.43 * picture.height, 48);
    await openView(page, { venue: 'tokyo-dome', seat: '2階 3塁側 最前列' });
    const wide = await pictureOf(page);
    expect(lowerCorner(wide)).toBeGreaterThan(20);

    await radio(page, '8×').click();
    await expect(async () => {
      const close = await pictureOf(page);
      expect(lowerCorner(close)).toBeLessThan(8);
      const fovDeg = 2 * toDegrees(Math.atan(Math.tan(toRadians(30)) / enlargementOf(wide, close)!));
      expect(Math.abs(fovDeg - 7.5)).toBeLessThan(0.3);
    }).toPass({ timeout: 30_000 });

    await radio(page, '1×').click();
    await expect.poll(async () => differenceOf(wide, await pictureOf(page))).toBeLessThan(3);
  },

  'check 7: on a flat floor, taller people in front block more and shorter ones less': async (page) => {
    await openView(page, { venue: 'budokan', seat: FLOOR_SEAT });
    await button(page, /^Crowd$/).click();
    await expect(radio(page, 'Standing')).toBeChecked();
    const usual = await figureOf(page, 'blocked');

    await field(page, 'Height of people in front').fill('190');
    await expect.poll(() => figureOf(page, 'blocked')).toBeGreaterThan(usual);
    await field(page, 'Height of people in front').fill('150');
    await expect.poll(() => figureOf(page, 'blocked')).toBeLessThan(usual);
    await expect(readout(page, 'angle')).toContainText('looking up');
  },

  'check 8: toggling to Concert moves the target to the stage, and distance and angle change': async (
    page,
  ) => {
    await showOnMap(page, 'tokyo-dome', DOME_TICKET);
    await expect(readout(page, 'distance')).toContainText('to home plate');
    const game = { distance: await figureOf(page, 'distance'), angle: await figureOf(page, 'angle') };

    await radio(page, 'Concert').click();
    await expect(readout(page, 'distance')).toContainText('to the stage');
    expect(await figureOf(page, 'distance')).toBeGreaterThan(game.distance + 50);
    expect(await figureOf(page, 'angle')).toBeLessThan(game.angle);
  },
};
