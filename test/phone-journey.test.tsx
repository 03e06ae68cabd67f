import { expect, jest, test } from '@jest/globals';
import { Asset } from 'expo-asset';
import { getStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { Modal, Platform } from 'react-native';
import { launch, press } from './support/render-app';
import { CAPTURED_BASE64 } from './support/page-answers';
import { scenePage } from './support/stand-in-page';

// Every adapter is the phone's own. Only the native modules under them are stand-ins.
jest.unmock('@/platform/asset-bytes');
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => {
  const { openMemoryDatabase } = jest.requireActual<typeof import('../tools/sqlite')>('../tools/sqlite');
  return {
    openDatabaseAsync: jest.fn(() => openMemoryDatabase()),
    deserializeDatabaseAsync: openMemoryDatabase,
  };
});
jest.mock('@generated/assets', () => ({
  DATABASES: { 'venues.db': 'venues.db', 'venues/budokan.db': 'venues/budokan.db' },
  MODELS: { 'budokan-end.glb': 'models/budokan-end.glb' },
}));

const MODEL = readFileSync('generated/models/budokan-end.glb');
const FONT = Buffer.from('a font');
const VIEW = '/view?venue=budokan&seat=2階 南 Q列 30番';
const MAP_SIZE = { width: 390, height: 500 };

/** As in an Android release, an asset has a file only once it has been copied to the cache. */
jest.spyOn(Asset, 'fromModule').mockImplementation((id) => {
  const asset = new Asset({ name: basename(String(id)), type: '', uri: '' });
  asset.downloadAsync = async () => {
    const file = new File(Paths.cache, asset.name);
    file.write(Uint8Array.from(typeof id === 'string' ? readFileSync(`generated/${id}`) : FONT));
    return Object.assign(asset, { localUri: file.uri });
  };
  return asset;
});

const webView = () => screen.getByTestId('web-view', { includeHiddenElements: true });
const endPage = () =>
  act(async () =>
    fireEvent(webView(), Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone'),
  );

async function viewAndSave(memo: string) {
  await press('View from this seat');
  await screen.findByTestId('scene-ready');
  await press('Save to My Seats');
  fireEvent.changeText(await screen.findByLabelText('Memo (optional)'), memo);
  await press('Save');
  await screen.findByText('Saved to My Seats');
}

function tapMap(x: number, y: number) {
  const touch = { pageX: x, pageY: y + 100, locationX: x, locationY: y };
  fireEvent(screen.getByTestId('map'), 'responderGrant', { nativeEvent: { ...touch, touches: [touch] } });
  fireEvent(screen.getByTestId('map'), 'responderRelease');
}

test('a ticket goes from the clipboard to the map, the view, My Seats, a comparison and the share sheet', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('日本武道館 2階 南 Q列 30番 9,800円');
  await launch('/');
  await press('Paste seat text');
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await screen.findByLabelText(/The pin is on .*Row Q, Seat 30/);
  await viewAndSave('mine');
  expect(scenePage.received[0]).toMatchObject({ type: 'load', modelBase64: MODEL.toString('base64') });

  await press('Back');
  tapMap(MAP_SIZE.width / 2, MAP_SIZE.height / 2 + 20);
  await screen.findByLabelText(/The pin is on Arena/);
  await viewAndSave('closer');
  await press('Open');
  await press(/Row Q, Seat 30/, 'checkbox');
  await press(/Arena/, 'checkbox');
  await press('Compare 2 seats');
  await screen.findByLabelText(/^¥9,800, .*Row Q, Seat 30/);
  await waitFor(() =>
    expect(screen.getAllByTestId('compare-picture', { includeHiddenElements: true })).toHaveLength(2),
  );

  await press(/^View from .*Row Q/);
  await press('Share image');
  await screen.findByRole('button', { name: 'Share', disabled: false });
  await press('Share');
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  expect(await new File(uri).base64()).toBe(CAPTURED_BASE64);
});

test('a page that the system ends is started again as it was, and one that keeps ending gives way to the map', async () => {
  await launch(VIEW);
  await press('8×', 'radio');
  await screen.findByTestId('scene-ready');
  scenePage.reset();
  await endPage();
  await screen.findByTestId('scene-ready');
  expect(scenePage.received).toMatchObject([
    { type: 'load' },
    { type: 'show', shot: { optics: { power: 8 } } },
  ]);

  await endPage();
  expect(await screen.findByText(/The 3D view cannot be drawn/)).toBeTruthy();
});

test('the WebView loads its own page and no other', async () => {
  await launch(VIEW);
  const mayLoad = (url: string) => webView().props.onShouldStartLoadWithRequest({ url });
  expect(['about:blank', 'https://example.com/', 'seatview://view'].map(mayLoad)).toEqual([
    true,
    false,
    false,
  ]);
  await screen.findByTestId('scene-ready');
});

test('the back button asks before it drops a memo, in the one modal', async () => {
  await launch(VIEW);
  await press('Save to My Seats');
  fireEvent.changeText(await screen.findByLabelText('Memo (optional)'), 'half a thought');
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await screen.findByText('Discard what you typed?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  await press('Discard');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('an app that is mounted again keeps its one database connection', async () => {
  await launch('/settings');
  screen.unmount();
  await launch('/settings');
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
