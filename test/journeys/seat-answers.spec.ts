import { compiledVenue, venueIds } from '../../tools/compiled-venues';
import { expect, test, WITH_PICTURES } from '../support/journey';
import { differenceOf, pictureOf } from './pictures';
import { button, DOME_SEAT, field, figureOf, FLOOR_SEAT, openView, radio, showOnMap } from './seat-steps';

const DETAILS = /Details$/;

test('the advised binoculars can be tried, and bring out what the naked eye misses', async ({ page }) => {
  await openView(page, { venue: 'tokyo-dome', seat: DOME_SEAT, layout: 'end' });
  await expect(page.getByTestId('summary')).toContainText('bring stabilised 12× binoculars');
  await button(page, DETAILS).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Naked eye' })).toContainText('movement only');
  await button(page, 'Look through 12×').click();
  await expect(page.getByRole('listitem').filter({ hasText: 'At 12×' })).toContainText('expressions');
});

test('my binoculars take any power up to 20× and a real field of view, and are remembered', async ({
  page,
}) => {
  await openView(page, { venue: 'tokyo-dome', seat: DOME_SEAT });
  await button(page, 'My binoculars').click();
  await field(page, 'Power').fill('21');
  await expect(page.getByRole('alert')).toContainText('Must be 2–20');
  await field(page, 'Power').fill('14');
  await page.getByRole('switch', { name: 'Set the real field of view' }).click();
  await field(page, 'Real field of view').fill('3.8');
  await button(page, /^Close$/).click();
  await expect(page).toHaveURL(/magnification=14&fov=3.8/);

  await openView(page, { venue: 'budokan', seat: FLOOR_SEAT });
  await expect(radio(page, '1×')).toBeChecked();
  await button(page, 'My binoculars 14×').click();
  await expect(page).toHaveURL(/magnification=14&fov=3.8/);
});

test('thick soles lift a buried viewer, and a height out of range is refused', async ({ page }) => {
  await openView(page, { venue: 'budokan', seat: FLOOR_SEAT, selfHeight: '150' });
  await button(page, /^Crowd$/).click();
  const buried = {
    pct: await figureOf(page, 'blocked'),
    words: await page.getByTestId('verdict').innerText(),
  };

  await field(page, 'Your height').fill('99');
  await expect(page.getByRole('alert')).toHaveText('Must be 100–220 cm');
  expect(await figureOf(page, 'blocked')).toBe(buried.pct);

  await field(page, 'Sole height').fill('15');
  await expect(page.getByTestId('verdict')).not.toHaveText(buried.words);
  expect(await figureOf(page, 'blocked')).toBeLessThan(buried.pct);
});

test(
  'the picture stays in sight above the Crowd sheet, and shows the people in front see-through',
  WITH_PICTURES,
  async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openView(page, { venue: 'budokan', seat: FLOOR_SEAT });
    await expect(button(page, 'Save to My Seats')).toBeInViewport({ ratio: 1 });
    await button(page, /^Crowd$/).click();
    const seeThrough = page.getByRole('switch', { name: 'See through' });
    await seeThrough.scrollIntoViewIfNeeded();
    const solid = await pictureOf(page);
    const sheetTop = (await page.getByRole('heading', { name: 'Crowd' }).boundingBox())!.y;
    expect(solid.height).toBeGreaterThan(180);
    expect((await page.getByText(/^Estimated view/).boundingBox())!.y).toBeLessThan(sheetTop);

    await seeThrough.click();
    await expect.poll(async () => differenceOf(solid, await pictureOf(page))).toBeGreaterThan(1);
  },
);

test(
  'tapping a small stage in Details turns the view to it, and Recentre turns back',
  WITH_PICTURES,
  async ({ page }) => {
    await showOnMap(page, 'tokyo-dome', '1階 3塁側 10列 125番');
    await radio(page, 'Concert').click();
    await button(page, 'Stage set-up').click();
    await page.getByRole('switch', { name: 'Back stage' }).click();
    await button(page, /^Close$/).click();
    await button(page, 'View from this seat').click();
    await expect(page.getByTestId('scene-ready')).toBeVisible();
    const ahead = await pictureOf(page);

    await button(page, DETAILS).click();
    await button(page, /^Back stage Closest approach [\d.]+ m$/).click();
    await expect(page.getByText('Looking at: Back stage')).toBeVisible();
    await expect.poll(async () => differenceOf(ahead, await pictureOf(page))).toBeGreaterThan(4);

    await button(page, 'Recentre').click();
    await expect.poll(async () => differenceOf(ahead, await pictureOf(page))).toBeLessThan(3);
  },
);

test('a seat behind the stage is marked restricted, with what is in its way', async ({ page }) => {
  await openView(page, { venue: 'budokan', seat: '2階 北東 K列 20番', layout: 'end' });
  await expect(page.getByTestId('summary')).toContainText(/hides \d+% of the stage/);
  await button(page, DETAILS).click();
  const details = page.getByRole('dialog', { name: 'Details' });
  await expect(details).toContainText('Restricted view');
  await expect(details).toContainText(/A stage wing hides \d+% of the stage/);
  await expect(details).toContainText(/(Side on|Behind), \d+° off axis/);
  await expect(details).toContainText(/Row \d+ from the front/);
});

test.describe('on a device that is not in Japan', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the sun follows Japan’s time, and lights the view', WITH_PICTURES, async ({ page }) => {
    const venue = venueIds()
      .map(compiledVenue)
      .find(({ site, field, building }) => site && field && !building.roof)!;
    await openView(page, { venue: venue.id, seat: venue.ticket.example, at: '2027-06-21T17:30:00+09:00' });
    await button(page, DETAILS).click();
    const now = page.getByTestId('sun-now');
    await now.scrollIntoViewIfNeeded();
    await expect(now).toHaveText(/^(In sun|Facing the sun|In shade) at 17:30$/);
    const summer = await pictureOf(page);

    await button(page, 'Next month').click({ clickCount: 6 });
    await expect(page.getByRole('group', { name: 'Date' })).toContainText('Dec 2027');
    await expect(now).toHaveText('Sun down at 17:30');
    await expect.poll(async () => differenceOf(summer, await pictureOf(page))).toBeGreaterThan(10);
  });
});
