import { expect, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { press, renderApp } from '../../../test/support/render-app';
import { scenePage } from '../../../test/support/stand-in-page';
import { bundleOf, HALL, HALL_VIEW, launchStore } from '../../../test/support/test-hall';
import { seatHref } from './seat-link';

const SEAT = 'Aブロック 3列 5番';

const openHall = async (link: string, clipboard = '', hall = HALL) =>
  renderApp(link, { venues: bundleOf([hall]), adapters: { readClipboard: async () => clipboard } });

const lastShot = () =>
  scenePage.received.flatMap((message) => (message.type === 'show' ? [message.shot] : [])).at(-1);
const expectShot = (shot: Record<string, unknown>) => waitFor(() => expect(lastShot()).toMatchObject(shot));

test('search narrows the venues, and the disclaimer goes once it is dismissed', async () => {
  await openHall('/');
  await press('Got it');
  expect(screen.queryByText(/are estimates built from/)).not.toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Search venues'), 'dome');
  expect(await screen.findByText('No venues match')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Search venues'), 'てすと');
  await press(/^Test Hall/);
  expect(await screen.findByRole('button', { name: 'Show on map', disabled: true })).toBeTruthy();
});

test('a pasted ticket that names its venue reaches the page in two taps, and Back keeps it', async () => {
  await openHall('/', `テストホール ${SEAT}`);
  await press('Paste seat text');
  await press('View from this seat');
  await screen.findByTestId('scene-ready');
  await expectShot({ rowIndex: 2, column: 4, optics: { power: 1 }, viewer: { posture: 'standing' } });

  await press('Back');
  await screen.findByRole('button', { name: 'View from this seat' });
  await press('Back');
  expect(await screen.findByDisplayValue(`テストホール ${SEAT}`)).toBeTruthy();
});

test('an unknown block and a missing row are named, and bar the map until put right', async () => {
  await openHall(`/entry?venue=${HALL.id}`, 'Ｚブロック １２列 ５番');
  await press('Paste seat text');
  expect(await screen.findByText('Block not found at this venue')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Block'), 'A');
  expect(await screen.findByText('Row 12 not found. Rows here: 1–10')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Show on map', disabled: true })).toBeTruthy();

  await press(/^Use the nearest modelled seat/);
  expect(screen.getByLabelText('Row').props.value).toBe('10');
  expect(screen.getByRole('button', { name: 'Show on map', disabled: false })).toBeTruthy();
});

test('two listings of the same seats are saved once, at the lower price, and the user is told', async () => {
  const listings = ['Aブロック 3〜5列 9,000円', 'Bブロック 2列 7,000円', 'Aブロック 3〜5列 12,000円'];
  const { user } = await openHall(`/entry?venue=${HALL.id}`, listings.join('\n'));
  await press('Paste seat text');
  await screen.findByText(/saved once, at the lowest price/);
  await press('Save 2 of them and compare');
  await screen.findByTestId('compare-price');
  expect((await launchStore(user)).seats()).toMatchObject([{ priceYen: 9000 }, { priceYen: 7000 }]);
});

test('magnification, a pinch and the Crowd sheet all reach the page', async () => {
  await openHall(HALL_VIEW);
  await press('8×', 'radio');
  await expectShot({ optics: { power: 8 } });
  act(() => scenePage.send({ type: 'zoom', step: -1 }));
  await expectShot({ optics: { power: 4 } });

  await press('Crowd');
  fireEvent.changeText(screen.getByDisplayValue('170'), '１９０');
  await press('Increase: Sole height');
  await press('Left', 'radio');
  await expectShot({ viewer: { frontHeightCm: 190, soleCm: 1 }, leanM: -0.15 });

  fireEvent.changeText(screen.getByDisplayValue('160'), '221');
  expect(screen.getByText('Must be 100–220 cm')).toBeTruthy();
  await expectShot({ viewer: { selfHeightCm: 160 } });

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Must be 100–220 cm')).not.toBeOnTheScreen();
});

test('a link that arrives while a view is open replaces its seat', async () => {
  await openHall(HALL_VIEW);
  await press('8×', 'radio');
  act(() => router.navigate(seatHref('/view', { venueId: HALL.id, seat: 'Bブロック 9列 1番' })));
  await expectShot({ rowIndex: 8, column: 0, optics: { power: 1 } });
});

test('a month on from the 31st lights the view for the last day of the next', async () => {
  const site = { latitudeDeg: 35.7, longitudeDeg: 139.7, bearingDeg: 0 };
  await openHall(`${HALL_VIEW}&at=2027-01-31T10:00:00Z`, '', { ...HALL, site });
  await press(/Details$/);
  expect(screen.getByText('Sun down at 19:00')).toBeTruthy();
  await press('Next month');
  await expectShot({ atMs: Date.parse('2027-02-28T19:00:00+09:00') });
});

test('when the page fails, the map takes its place and the readouts stay', async () => {
  await openHall(HALL_VIEW);
  await screen.findByTestId('scene-ready');
  act(() => scenePage.send({ type: 'failed', reason: 'No WebGL' }));
  expect(screen.getByText(/The 3D view cannot be drawn/)).toBeTruthy();
  expect(screen.getByTestId('readout-distance')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Share image' })).not.toBeOnTheScreen();
});
