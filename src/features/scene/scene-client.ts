import type { House } from '@/domain/venue/house';
import {
  loadMessageOf,
  partsOf,
  shotOf,
  type FromPage,
  type PictureSize,
  type SceneView,
  type ShareCard,
  type Shot,
  type ToPage,
  type ZoomStep,
} from '@/scene/messages';
import { isDeepEqual } from 'remeda';

/** `ready` once the first frame from the seat last shown is drawn. */
type SceneStatus = 'loading' | 'ready' | 'failed';

export type CaptureRequest = { house: House; view: SceneView } & (
  { card: ShareCard } | { size: PictureSize }
);

export interface ScenePorts {
  readModel(modelAsset: string): Promise<string>;
  readFont(): Promise<string>;
}

interface SceneState {
  status: SceneStatus;
  /** Counts the pages started; a new one replaces a dead one. */
  generation: number;
}

/** A page that dies twice within this time is given up. */
const REPEAT_MS = 30_000;
/** A page that says nothing for this long counts as dead: a WebView too old to parse it cannot say so. */
const START_WITHIN_MS = 20_000;

const seatOf = (house: House, { blockId, rowIndex, column }: Shot) =>
  [house.layout.modelAsset, blockId, rowIndex, column].join();

/** The app's end of the bridge. It remembers what should be on screen, and brings any new page up to it. */
export function createSceneClient(ports: ScenePorts) {
  let state: SceneState = { status: 'loading', generation: 0 };
  let post: ((text: string) => void) | null = null;
  let isPageReady = false;
  let loadedModel: string | null = null;
  let lastModel: { asset: string; base64: Promise<string> } | null = null;
  let wantedHouse: House | null = null;
  let wanted: { house: House; shot: Shot; id: number; seatSinceId: number } | null = null;
  /** The last view sent for the loaded model: 0 after only a warm-up, null before either. */
  let sentId: number | null = null;
  let lastId = 0;
  let diedAtMs = -Infinity;
  let starting: ReturnType<typeof setTimeout> | undefined;
  let turn: Promise<unknown> = Promise.resolve();
  const unsent: { id: number; request: CaptureRequest }[] = [];
  const captures = new Map<
    number,
    { request: CaptureRequest; resolve(url: string): void; reject(error: Error): void }
  >();
  const listeners = new Set<() => void>();
  const zoomListeners = new Set<(step: ZoomStep) => void>();

  function update(change: Partial<SceneState>) {
    if (state.status === 'failed' || isDeepEqual(state, { ...state, ...change })) return;
    state = { ...state, ...change };
    listeners.forEach((listener) => listener());
  }

  function send(message: ToPage) {
    if (isPageReady) partsOf(message).forEach((part) => post?.(part));
  }

  function refuse(id: number, reason: string) {
    captures.get(id)?.reject(new Error(reason));
    captures.delete(id);
  }

  function fail(reason: string) {
    isPageReady = false;
    update({ status: 'failed' });
    for (const id of captures.keys()) refuse(id, reason);
  }

  /** Reads the model even while the page is starting. False where there is no page yet to take it. */
  async function load(house: House): Promise<boolean> {
    const asset = house.layout.modelAsset;
    if (loadedModel === asset) return true;
    if (lastModel?.asset !== asset) lastModel = { asset, base64: ports.readModel(asset) };
    const base64 = await lastModel.base64.catch((error: unknown) => {
      lastModel = null;
      throw error;
    });
    if (!isPageReady) return false;
    send(loadMessageOf(house, base64));
    loadedModel = asset;
    sentId = null;
    return true;
  }

  async function sendCapture(id: number, request: CaptureRequest) {
    const shot = shotOf(request.house, request.view);
    const message: ToPage =
      'card' in request
        ? { type: 'card', id, shot, card: request.card, fontBase64: await ports.readFont() }
        : { type: 'picture', id, shot, size: request.size };
    if (await load(request.house)) send(message);
  }

  async function catchUp() {
    for (const { id, request } of isPageReady ? unsent.splice(0) : []) {
      await sendCapture(id, request).catch((error: unknown) => refuse(id, String(error)));
    }
    if (!wantedHouse || !(await load(wantedHouse))) return;
    if (wanted?.house.layout.modelAsset !== loadedModel) {
      if (sentId === null) send({ type: 'warmUp' });
      sentId = 0;
    } else if (wanted.id !== sentId) {
      send({ type: 'show', id: wanted.id, shot: wanted.shot });
      sentId = wanted.id;
    }
  }

  function inTurn(task: () => Promise<unknown>) {
    turn = turn.then(task).catch((error: unknown) => fail(String(error)));
    return turn;
  }

  const sync = () => void inTurn(catchUp);

  function died() {
    if (Date.now() - diedAtMs < REPEAT_MS) return fail('The 3D page keeps stopping');
    diedAtMs = Date.now();
    isPageReady = false;
    loadedModel = null;
    update({ status: 'loading', generation: state.generation + 1 });
  }

  function prepare(house: House) {
    wantedHouse = house;
    sync();
  }

  return {
    died,
    prepare,
    getState: () => state,

    /** Resolves once the house's model has been read, and sent if there is a page to take it. */
    preload: (house: House) => inTurn(() => load(house)),
    recentre: () => send({ type: 'recentre' }),

    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    onZoom(listener: (step: ZoomStep) => void) {
      zoomListeners.add(listener);
      return () => void zoomListeners.delete(listener);
    },

    connect(host: { post(text: string): void } | null) {
      post = host && host.post;
      clearTimeout(starting);
      if (host && !isPageReady) starting = setTimeout(died, START_WITHIN_MS);
    },

    receive(text: string) {
      const message: FromPage = JSON.parse(text);
      switch (message.type) {
        case 'ready':
          clearTimeout(starting);
          isPageReady = true;
          loadedModel = null;
          unsent.splice(0, Infinity, ...[...captures].map(([id, { request }]) => ({ id, request })));
          return sync();
        case 'drawn':
          if (wanted && message.id >= wanted.seatSinceId) update({ status: 'ready' });
          return;
        case 'zoom':
          return zoomListeners.forEach((listener) => listener(message.step));
        case 'captured':
          captures.get(message.id)?.resolve(message.dataUrl);
          return void captures.delete(message.id);
        case 'captureFailed':
          return refuse(message.id, message.reason);
        case 'lost':
          return died();
        case 'failed':
          return fail(message.reason);
      }
    },

    show(house: House, view: SceneView) {
      const shot = shotOf(house, view);
      const before = wanted && seatOf(wanted.house, wanted.shot) === seatOf(house, shot) ? wanted : null;
      if (!isDeepEqual(before?.shot, shot)) {
        const id = ++lastId;
        wanted = { house, shot, id, seatSinceId: before?.seatSinceId ?? id };
      }
      if (!before) update({ status: 'loading' });
      prepare(house);
    },

    /** Resolves to a PNG data URL. */
    capture(request: CaptureRequest): Promise<string> {
      if (state.status === 'failed') return Promise.reject(new Error('3D is not available'));
      return new Promise((resolve, reject) => {
        const id = ++lastId;
        captures.set(id, { request, resolve, reject });
        unsent.push({ id, request });
        sync();
      });
    },
  };
}

export type SceneClient = ReturnType<typeof createSceneClient>;
