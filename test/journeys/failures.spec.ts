import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { button, heading } from './seat-steps';

const VENUE_LIST = /venues(\.\w+)?\.db/;
const BUDOKAN = /budokan(\.\w+)?\.db/;

test.describe('when the app’s data cannot be opened', () => {
  test.use({ expectedErrors: VENUE_LIST });

  test('it says so, and Retry keeps the link', async ({ page }) => {
    await page.route(VENUE_LIST, (route) => route.abort(), { times: 1 });
    await page.goto('/entry?venue=budokan');
    await expect(heading(page)).toHaveText('Could not open the app’s data');
    await expect(page).toHaveTitle(/^Could not open/);
    await expectAccessible(page);

    await button(page, 'Retry').click();
    await expect(heading(page)).toHaveText('Nippon Budokan');
  });
});

test.describe('when a venue cannot be read', () => {
  test.use({ expectedErrors: /budokan.*\.db|Failed to fetch/ });

  test('it says so, and the venue opens after Retry', async ({ page }) => {
    await page.route(BUDOKAN, (route) => route.abort());
    await page.goto('/entry?venue=budokan');
    await expect(heading(page)).toHaveText('Something went wrong');
    await expect(page).toHaveTitle(/^Something went wrong/);
    await expectAccessible(page);

    await page.unroute(BUDOKAN);
    await button(page, 'Retry').click();
    await page.getByLabel('Search venues').fill('budokan');
    await button(page, /^Nippon Budokan/).click();
    await expect(button(page, 'Show on map')).toBeVisible();
  });
});
