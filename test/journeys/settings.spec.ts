import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { tab } from './saving-steps';
import { button, field, FLOOR_SEAT, openView, radio } from './seat-steps';

test('default heights and posture are checked, kept, and used by the next view', async ({ page }) => {
  await page.goto('/settings');
  await field(page, 'Your height').fill('99');
  await expect(page.getByRole('alert')).toHaveText('Must be 100–220 cm');
  await field(page, 'Your height').fill('152');
  await field(page, 'Height of people in front').fill('183');
  await radio(page, 'Seated').click();
  await expect(page.getByText(/no tie to venues/)).toBeVisible();
  await expect(page.getByText('Data version')).toBeVisible();
  await expectAccessible(page);

  await openView(page, { venue: 'budokan', seat: FLOOR_SEAT });
  await button(page, /^Crowd$/).click();
  await expect(field(page, 'Your height')).toHaveValue('152');
  await expect(field(page, 'Height of people in front')).toHaveValue('183');
  await expect(radio(page, 'Seated')).toBeChecked();
});

test('the chosen language overrules the device’s, also after a restart', async ({ page }) => {
  await page.goto('/settings');
  await radio(page, '日本語').click();
  await tab(page, 'マイシート').click();
  await expect(page.getByText('保存した座席はまだありません')).toBeVisible();
  await page.reload();
  await expect(page.getByText('保存した座席はまだありません')).toBeVisible();
});
