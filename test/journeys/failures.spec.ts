import { readFileSync } from 'node:fs';
import { openMemoryDatabase } from '../../tools/sqlite';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { button, heading } from './seat-steps';

const VENUE_DATABASE = /venues[^/]*\.db/;

test.describe('when the app’s data cannot be opened', () => {
  test.use({ expectedErrors: VENUE_DATABASE });

  test('it says so, and Retry keeps the link', async ({ page }) => {
    await page.route(VENUE_DATABASE, (route) => route.abort(), { times: 1 });
    await page.goto('/entry?venue=budokan');
    await expect(heading(page)).toHaveText('Could not open the app’s data');
    await expect(page).toHaveTitle(/^Could not open/);
    await expectAccessible(page);

    await button(page, 'Retry').click();
    await expect(heading(page)).toHaveText('Nippon Budokan');
  });
});

test.describe('when a screen crashes', () => {
  test.use({ expectedErrors: /no such table: blocks/ });

  test('it says so, and Retry leads back into the app', async ({ page }) => {
    const damaged = await openMemoryDatabase(readFileSync('generated/venues.db'));
    await damaged.execAsync('DROP TABLE blocks');
    await page.route(VENUE_DATABASE, (route) => route.fulfill({ body: Buffer.from(damaged.toBytes()) }));
    await page.goto('/entry?venue=budokan');
    await expect(heading(page)).toHaveText('Something went wrong');
    await expect(page).toHaveTitle(/^Something went wrong/);
    await expectAccessible(page);

    await button(page, 'Retry').click();
    await expect(heading(page)).toHaveText('Venues');
  });
});
