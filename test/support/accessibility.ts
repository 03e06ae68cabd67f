import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LEAST_TARGET_PX = 44;
const CONTROLS =
  'button, input, textarea, [role=checkbox], [role=radio], [role=slider], [role=switch], [role=tab]';

const smallControlsOf = (page: Page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth}×${offsetHeight}`),
      LEAST_TARGET_PX,
    );

/** Checks that a thumb can hit every control on screen, and runs axe in both themes. */
export async function expectAccessible(page: Page) {
  expect(await smallControlsOf(page), 'small controls').toEqual([]);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode works within this page; the default opens a second one for each run.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false })
      .analyze();
    const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(found, `${colorScheme} theme`).toEqual([]);
  }
}
