import { chromiumOptions } from '../../tools/chromium';
import { expectAccessible } from '../support/accessibility';
import { expect, test, WITH_PICTURES } from '../support/journey';
import { button, DOME_TICKET, field, figureOf, showOnMap } from './seat-steps';

test.use({ launchOptions: chromiumOptions(['--disable-3d-apis']), expectedErrors: /WebGL/ });

test(
  'without WebGL the view falls back to the map, and its readouts still answer',
  WITH_PICTURES,
  async ({ page }) => {
    await showOnMap(page, 'tokyo-dome', DOME_TICKET);
    const onMap = { distance: await figureOf(page, 'distance'), blocked: await figureOf(page, 'blocked') };
    await button(page, 'View from this seat').click();
    await expect(page.getByTestId('map-fallback')).toContainText(
      'The 3D view cannot be drawn on this device',
    );
    await expect(page.getByTestId('scene')).toBeHidden();
    expect(await figureOf(page, 'distance')).toBe(onMap.distance);
    await expectAccessible(page);

    await button(page, /^Crowd$/).click();
    await field(page, 'Height of people in front').fill('220');
    await expect.poll(() => figureOf(page, 'blocked')).toBeGreaterThan(onMap.blocked);
  },
);
