import { NAKED_EYE } from '@/domain/sight/optics';
import { joinParts, type FromPage, type SceneView, type ToPage } from '@/scene/messages';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { STANDING, tinyBlock, tinyHouse } from '../../../test/fixtures/tiny-house';
import { createSceneClient } from './scene-client';

const block = tinyBlock({ origin: [0, 0, 10] });
const [HALL, DOME, MISSING] = ['hall', 'dome', 'missing'].map((modelAsset) =>
  tinyHouse({ blocks: [block], layout: { modelAsset } }),
);
const size = { widthPx: 40, heightPx: 50 };

const viewAt = (column: number, power = 1): SceneView => ({
  place: { block, rowIndex: 0, column },
  viewer: STANDING,
  optics: { ...NAKED_EYE, power },
});

function start() {
  const client = createSceneClient({
    readModel: (asset) =>
      asset === 'missing' ? Promise.reject(new Error('No file')) : Promise.resolve(asset),
    readFont: async () => 'font',
  });
  const sent: ToPage[] = [];
  let readCount = 0;
  client.connect({ post: joinParts((message) => sent.push(message)) });
  return {
    client,
    status: () => client.getState().status,
    hear: (message: FromPage) => client.receive(JSON.stringify(message)),
    lastIdOf: (type: ToPage['type']) =>
      Math.max(...sent.map((each) => (each.type === type && 'id' in each ? each.id : 0))),
    async newlySent() {
      await jest.advanceTimersByTimeAsync(0);
      const fresh = sent.slice(readCount);
      readCount = sent.length;
      return fresh.map((message) => (message.type === 'load' ? `load ${message.modelBase64}` : message.type));
    },
  };
}

beforeEach(() => void jest.useFakeTimers());

test('a model given on the map is warmed up, and not sent again for the view', async () => {
  const { client, hear, newlySent } = start();
  client.prepare(HALL);
  expect(await newlySent()).toEqual([]);
  hear({ type: 'ready' });
  expect(await newlySent()).toEqual(['load hall', 'warmUp']);
  client.show(HALL, viewAt(1));
  expect(await newlySent()).toEqual(['show']);
  client.show(HALL, viewAt(1));
  expect(await newlySent()).toEqual([]);
});

test('it is ready only once this seat is drawn, and stays so through a change of power', async () => {
  const { client, hear, newlySent, lastIdOf, status } = start();
  hear({ type: 'ready' });
  client.show(HALL, viewAt(1));
  await newlySent();
  client.show(HALL, viewAt(2));
  hear({ type: 'drawn', id: lastIdOf('show') });
  expect(status()).toBe('loading');
  await newlySent();
  hear({ type: 'drawn', id: lastIdOf('show') });
  client.show(HALL, viewAt(2, 8));
  expect(status()).toBe('ready');
});

test('a capture of another venue puts the shown one back', async () => {
  const { client, hear, newlySent, lastIdOf } = start();
  hear({ type: 'ready' });
  client.show(HALL, viewAt(1));
  await newlySent();
  const picture = client.capture({ house: DOME, view: viewAt(3), size });
  expect(await newlySent()).toEqual(['load dome', 'picture', 'load hall', 'show']);
  hear({ type: 'captured', id: lastIdOf('picture'), dataUrl: 'data:,png' });
  await expect(picture).resolves.toBe('data:,png');
});

test('a model that cannot be read fails its own capture only', async () => {
  const { client, hear, status } = start();
  hear({ type: 'ready' });
  await expect(client.capture({ house: MISSING, view: viewAt(3), size })).rejects.toThrow('No file');
  expect(status()).toBe('loading');
});

test('a dead page is replaced and told everything again, unless it keeps dying', async () => {
  const { client, hear, newlySent, status } = start();
  hear({ type: 'ready' });
  client.show(HALL, viewAt(1));
  const picture = client.capture({ house: HALL, view: viewAt(1), size });
  await newlySent();

  for (const generation of [1, 2]) {
    jest.advanceTimersByTime(60_000);
    client.died();
    expect(client.getState()).toEqual({ status: 'loading', generation });
    hear({ type: 'ready' });
    expect(await newlySent()).toEqual(['load hall', 'picture', 'show']);
  }
  client.died();
  expect(status()).toBe('failed');
  await expect(picture).rejects.toThrow('keeps stopping');
});

test('a page that never starts is replaced', () => {
  const { client } = start();
  jest.advanceTimersByTime(20_000);
  expect(client.getState().generation).toBe(1);
});

test('without WebGL it stays failed, and refuses captures', async () => {
  const { client, hear, status } = start();
  hear({ type: 'failed', reason: 'WebGL 2 is not available' });
  client.show(HALL, viewAt(1));
  expect(status()).toBe('failed');
  await expect(client.capture({ house: HALL, view: viewAt(1), size })).rejects.toThrow('not available');
});
