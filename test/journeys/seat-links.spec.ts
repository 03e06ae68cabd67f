import { expect, test, WITH_PICTURES } from '../support/journey';
import {
  button,
  DOME_SEAT,
  DOME_TICKET,
  field,
  figureOf,
  heading,
  openView,
  radio,
  showOnMap,
} from './seat-steps';

test(
  'a view survives a reload with its layout, magnification and heights',
  WITH_PICTURES,
  async ({ page }) => {
    await showOnMap(page, 'tokyo-dome', DOME_TICKET);
    await radio(page, 'Concert').click();
    await button(page, 'View from this seat').click();
    await radio(page, '4×').click();
    await button(page, /^Crowd$/).click();
    await field(page, 'Your height').fill('148');
    await expect(page).toHaveURL(/selfHeight=148/);
    const before = [await figureOf(page, 'distance'), await figureOf(page, 'blocked')];

    await page.reload();
    await expect(page.getByTestId('scene-ready')).toBeVisible();
    await expect(radio(page, '4×')).toBeChecked();
    expect([await figureOf(page, 'distance'), await figureOf(page, 'blocked')]).toEqual(before);

    await radio(page, '1×').click();
    await expect(page).not.toHaveURL(/magnification/);
  },
);

test('the browser’s Back keeps what the user had, from view to map to entry', async ({ page }) => {
  await showOnMap(page, 'tokyo-dome', DOME_TICKET);
  await radio(page, 'Concert').click();
  await button(page, 'View from this seat').click();
  await button(page, /^Crowd$/).click();
  await field(page, 'Height of people in front').fill('195');
  await page.keyboard.press('Escape');
  const blocked = await figureOf(page, 'blocked');

  await page.goBack();
  await expect(radio(page, 'Concert')).toBeChecked();
  await expect(page).toHaveURL(/\/map\?.*frontHeight=195/);
  expect(await figureOf(page, 'blocked')).toBe(blocked);

  await page.goBack();
  await expect(field(page, 'Seat text')).toHaveValue(DOME_TICKET);
  await expect(button(page, 'Show on map')).toBeEnabled();
});

test('a view opened by a link leads on to its map, its entry and the venues', async ({ page }) => {
  await openView(page, { venue: 'tokyo-dome', seat: DOME_SEAT });
  await button(page, 'Open the map').click();
  await expect(page.getByTestId('map-pin')).toBeVisible();
  await button(page, 'Back').click();
  await expect(heading(page)).toHaveText('Tokyo Dome');
  await button(page, 'Back').click();
  await expect(heading(page)).toHaveText('Venues');
});

test('a bad link says what is wrong, and offers a way on', async ({ page }) => {
  const faults = {
    '/view?venue=nowhere&seat=1': 'Its venue is not in this version of the app.',
    '/map?venue=budokan&layout=baseball': 'This venue has no such layout.',
    [`/view?venue=tokyo-dome&seat=${DOME_SEAT}&selfHeight=300`]: 'Its “selfHeight” is missing or not valid.',
    '/nothing-here': 'This link leads nowhere in the app.',
  };
  for (const [link, message] of Object.entries(faults)) {
    await page.goto(link);
    await expect(page.getByText(message)).toBeVisible();
    await button(page, 'Go to venues').click();
    await expect(heading(page)).toHaveText('Venues');
  }

  await page.goto(`/view?venue=tokyo-dome&seat=${DOME_SEAT.replace('33列', '99列')}`);
  await expect(page.getByText(/Row 99 not found/)).toBeVisible();
  await button(page, 'Check the seat').click();
  await expect(field(page, 'Row')).toHaveValue('99');
});
