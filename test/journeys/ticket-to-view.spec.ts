import { expect, test, WITH_PICTURES } from '../support/journey';
import { button, field, figureOf, FLOOR_SEAT, heading, radio, showOnMap } from './seat-steps';
import { TICKET_CHECKS } from './ticket-checks';

test('check 2: typing part of a name leaves only the matching venues', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, /^Tokyo Dome/)).toBeVisible();
  for (const part of ['budo', '武道', 'ぶどうかん']) {
    await field(page, 'Search venues').fill(part);
    await expect(button(page, /^Nippon Budokan/)).toBeVisible();
    await expect(button(page, /^Tokyo Dome/)).toBeHidden();
  }
  await field(page, 'Search venues').fill('zzzz');
  await expect(page.getByText('No venues match')).toBeVisible();
  await button(page, 'Clear the search').click();
  await expect(button(page, /^Tokyo Dome/)).toBeVisible();
});

for (const [title, check] of Object.entries(TICKET_CHECKS))
  test(title, WITH_PICTURES, ({ page }) => check(page));

test('a floor seat is not there for baseball, and comes back with the concert', async ({ page }) => {
  await showOnMap(page, 'tokyo-dome', FLOOR_SEAT);
  const distance = await figureOf(page, 'distance');
  await radio(page, 'Baseball').click();
  await expect(page.getByText(/This seat is not there/)).toBeVisible();
  await expect(button(page, 'View from this seat')).toBeDisabled();

  await expect(page).toHaveURL(/layout=baseball/);
  await page.reload();
  await expect(page.getByText(/This seat is not there/)).toBeVisible();
  await radio(page, 'Concert').click();
  await expect(heading(page)).toContainText('A5, Row 12, Seat 34');
  expect(await figureOf(page, 'distance')).toBe(distance);
});
