import type { SeatDraft } from '@/domain/saved/types';
import type { Venue } from '@/domain/venue/model';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { failWrites } from '../../../test/support/failing-writes';
import { press, renderApp } from '../../../test/support/render-app';
import { scenePage } from '../../../test/support/stand-in-page';
import {
  bundleOf,
  draftOf,
  EVERY_SEAT,
  HALL,
  HALL_VIEW,
  launchStore,
  seatAt,
} from '../../../test/support/test-hall';
import { openMemoryDatabase } from '../../../tools/sqlite';

async function launchWith(drafts: SeatDraft[], url: string, venue: Venue = HALL) {
  const user = await openMemoryDatabase();
  await (await launchStore(user)).saveAll(drafts);
  return renderApp(url, { user, venues: bundleOf([venue]) });
}

test('a save that fails says so and keeps the memo, and then works when tried again', async () => {
  const { user } = await launchWith([], HALL_VIEW);
  await press('Save to My Seats');
  fireEvent.changeText(await screen.findByLabelText('Memo (optional)'), 'opening night');
  const mend = failWrites(user);
  await press('Save');
  await screen.findByText(/^Could not save\. Nothing was changed/);

  mend();
  await press('Save');
  await screen.findByText('Saved to My Seats');
  expect((await launchStore(user)).seats()).toMatchObject([{ row: '3', number: 5, memo: 'opening night' }]);
});

test('a double tap on a row opens one view', async () => {
  await launchWith([draftOf(seatAt('A', 3, 5))], '/my-seats');
  const row = await screen.findByRole('button', { name: /^Test Hall/ });
  fireEvent.press(row);
  fireEvent.press(row);
  await screen.findByTestId('scene-ready');
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'My Seats', selected: true })).toBeTruthy();
});

test('the 201st seat is refused with a message', async () => {
  const { user } = await launchWith(
    EVERY_SEAT.map((query) => draftOf(query)),
    `${HALL_VIEW}&layout=centre`,
  );
  await press('Save to My Seats');
  await press('Save');

  await screen.findByText(/holds at most 200 seats/);
  expect((await launchStore(user)).seats()).toHaveLength(200);
});

test('a seat whose block is gone stays listed with its memo, but can be neither opened nor compared', async () => {
  const withoutBlockA = { ...HALL, dataVersion: 2, blocks: HALL.blocks.slice(1) };
  await launchWith([draftOf(seatAt('A', 3, 5), { memo: 'mine' })], '/my-seats', withoutBlockA);

  await screen.findByRole('button', { name: /Row 3, Seat 5 Seat data changed mine$/, disabled: true });
  expect(screen.getAllByRole('checkbox', { disabled: true })).toHaveLength(1);
});

test('with a damaged user database the view still works, and saving says why it cannot', async () => {
  const user = await openMemoryDatabase(new Uint8Array(4096).fill(7));
  await renderApp(HALL_VIEW, { user, venues: bundleOf([HALL]) });
  await screen.findByTestId('scene-ready');
  await press('Save to My Seats');

  expect(await screen.findAllByText(/damaged and has been left untouched/)).toHaveLength(1);
});

test('seats saved with different heights are drawn and compared for one viewer', async () => {
  const viewer = { selfHeightCm: 200, frontHeightCm: 100, posture: 'seated', soleCm: 0 } as const;
  await launchWith([draftOf(seatAt('A', 9, 1), { viewer }), draftOf(seatAt('B', 2, 1))], '/my-seats');
  await press(/Block A/, 'checkbox');
  await press(/Block B/, 'checkbox');
  await press('Compare 2 seats');

  await waitFor(() => expect(scenePage.received.filter(({ type }) => type === 'picture')).toHaveLength(2));
  const shot = { viewer: { selfHeightCm: 160, frontHeightCm: 170, posture: 'standing' } };
  expect(scenePage.received).toMatchObject([{ type: 'load' }, { shot }, { shot }]);
  expect(screen.getAllByLabelText(/^[\d.]+ m, .*Nearest, Stand, Block B/)).toHaveLength(1);
});
