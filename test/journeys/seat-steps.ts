import type { Page } from '@playwright/test';
import { expect } from '../support/journey';

export const DOME_TICKET = '指定席S 1階席3塁側 B31ブロック 22ゲート 30通路 33列 130番';
export const DOME_SEAT = '1階 3塁側 B31ブロック 33列 130番';
export const FLOOR_SEAT = 'アリーナ A5ブロック 12列 34番';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
export const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const heading = (page: Page) => page.getByRole('heading', { level: 1 });

/** The map stays mounted behind the view, with readouts of its own. */
export const readout = (page: Page, name: 'distance' | 'angle' | 'blocked') =>
  page.getByTestId(`readout-${name}`).filter({ visible: true });

export const figureOf = async (page: Page, name: Parameters<typeof readout>[1]) =>
  Number(/[\d.]+/.exec(await readout(page, name).innerText())?.[0]);

export async function pasteWithButton(page: Page, text: string) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
  await button(page, 'Paste seat text').click();
}

export async function showOnMap(page: Page, venue: string, text: string) {
  await page.goto(`/entry?venue=${venue}`);
  await field(page, 'Seat text').fill(text);
  await button(page, 'Show on map').click();
  await expect(button(page, 'View from this seat')).toBeEnabled();
}

export async function openView(page: Page, params: Record<string, string>) {
  await page.goto(`/view?${new URLSearchParams(params)}`);
  await expect(page.getByTestId('scene-ready')).toBeVisible();
}
