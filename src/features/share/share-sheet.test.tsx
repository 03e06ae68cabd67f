import type { Adapters } from '@/features/services/adapters';
import { expect, jest, test } from '@jest/globals';
import { screen } from 'expo-router/testing-library';
import { press, renderApp } from '../../../test/support/render-app';
import { CAPTURED_BASE64 } from '../../../test/support/page-answers';
import { scenePage } from '../../../test/support/stand-in-page';
import { bundleOf, HALL, HALL_VIEW } from '../../../test/support/test-hall';

const cards = () => scenePage.received.flatMap((message) => (message.type === 'card' ? message.card : []));

async function openSheet(url: string, adapters?: Partial<Adapters>) {
  await renderApp(url, { venues: bundleOf([HALL]), adapters });
  await press('Share image');
}

test('a double tap hands the page’s image to the system once', async () => {
  const shareImage = jest.fn<Adapters['shareImage']>(() => new Promise(() => undefined));
  await openSheet(HALL_VIEW, { shareImage });
  await press('Share');
  await press('Share');

  expect(shareImage.mock.calls).toEqual([[`data:image/png;base64,${CAPTURED_BASE64}`]]);
});

test('the privacy switch swaps the pin for the whole block', async () => {
  await openSheet(HALL_VIEW);
  await press(/Hide my row/, 'switch');

  expect(cards()).toMatchObject([
    { seatLabel: 'Stand, Block A, Row 3, Seat 5', map: { pin: expect.any(Array), areaPath: null } },
    { seatLabel: 'Stand, Block A', map: { pin: null, areaPath: expect.stringMatching(/^M.*Z$/) } },
  ]);
});

test('a range is shared as a range, with spans and no pin', async () => {
  await openSheet('/view?venue=test-hall&seat=Block A, Rows 2-9');

  const [{ seatLabel, figures, map }] = cards();
  expect(seatLabel).toBe('Stand, Block A, Rows 2–9');
  expect(figures[0].value).toMatch(/^\d+–\d+ m$/);
  expect(map.pin).toBeNull();
});

test('an image that cannot be drawn says so, and Retry draws it', async () => {
  scenePage.answer = (message) =>
    message.type === 'card' ? { type: 'captureFailed', id: message.id, reason: 'memory' } : null;
  await openSheet(HALL_VIEW);
  await screen.findByText('Could not create image');

  scenePage.reset();
  await press('Retry');
  await screen.findByRole('button', { name: 'Share', disabled: false });
  expect(screen.queryByText('Could not create image')).not.toBeOnTheScreen();
});
