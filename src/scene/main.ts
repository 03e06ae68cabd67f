import { NAKED_EYE } from '../domain/sight/optics';
import { postureFor, usualViewer } from '../domain/sight/viewer';
import type { House } from '../domain/venue/house';
import { STRAIGHT_AHEAD } from './lens';
import { joinParts, shotOf, type FromPage, type ToPage } from './messages';
import { createPainter } from './painter';
import { createScreen } from './screen';
import { CARD_PICTURE_SIZE, loadFigureFont, paintCard } from './share-card';
import { loadWorld, type World } from './world';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

/** How long the browser gets to give a lost context back. */
const RESTORE_WITHIN_MS = 3000;

function post(message: FromPage) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, '*');
}

const reportFailure = (error: unknown) => post({ type: 'failed', reason: String(error) });

function bytesOf(base64: string): ArrayBuffer {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes.buffer;
}

const anyShotOf = (house: House) =>
  shotOf(house, {
    place: { block: house.blocks[0], rowIndex: house.blocks[0].rowCount - 1, column: 0 },
    viewer: usualViewer(postureFor('auto', house.layout.type)),
    optics: NAKED_EYE,
  });

function watchContext(canvas: HTMLCanvasElement) {
  let timer = 0;
  canvas.addEventListener('webglcontextlost', () => {
    timer = window.setTimeout(() => post({ type: 'lost' }), RESTORE_WITHIN_MS);
  });
  canvas.addEventListener('webglcontextrestored', () => window.clearTimeout(timer));
}

function start() {
  const canvas = document.body.appendChild(document.createElement('canvas'));
  // While it is hidden the browser does not wait for its warm-up, so the venue can load meanwhile.
  canvas.style.display = 'none';
  const painter = createPainter(canvas);
  const screen = createScreen(painter, post);
  watchContext(canvas);
  let world: World | null = null;

  async function capture(from: World, message: Extract<ToPage, { type: 'picture' | 'card' }>) {
    const { shot } = message;
    if (message.type === 'picture')
      return painter.photograph(from.outlookOf(shot), shot.optics, STRAIGHT_AHEAD, message.size);
    await loadFigureFont(bytesOf(message.fontBase64));
    const gaze = screen.gazeFor(from, shot);
    return paintCard(
      message.card,
      painter.photograph(from.outlookOf(shot), shot.optics, gaze, CARD_PICTURE_SIZE),
    );
  }

  async function handle(message: ToPage) {
    if (message.type === 'recentre') return screen.recentre();
    if (message.type === 'load') {
      screen.freeze();
      world?.dispose();
      world = await loadWorld(message.venue, bytesOf(message.modelBase64));
      // The driver then works while the crowd is seated. It would wipe a picture that is already on screen.
      if (canvas.style.display === 'none') painter.warmUpStructure(world.structure);
      return;
    }
    if (!world) throw new Error(`"${message.type}" came before any venue`);
    if (message.type === 'warmUp') return screen.warmUp(world, anyShotOf(world.house));
    if (message.type === 'show') return screen.show(world, message.shot, message.id);
    try {
      post({
        type: 'captured',
        id: message.id,
        dataUrl: (await capture(world, message)).toDataURL('image/png'),
      });
    } catch (error) {
      post({ type: 'captureFailed', id: message.id, reason: String(error) });
    }
  }

  let turn = Promise.resolve();
  const receive = joinParts((message) => {
    turn = turn.then(() => handle(message)).catch(reportFailure);
  });
  // A WebView's messages have no source. Android fires them on the document, where only capturing hears them.
  const onMessage = ({ source, data }: MessageEvent) => {
    if ((window.ReactNativeWebView || source === window.parent) && typeof data === 'string') receive(data);
  };
  window.addEventListener('message', onMessage, { capture: true });
  post({ type: 'ready' });
  // In a task of its own, so that it cannot hold up that message.
  setTimeout(painter.warmUpPeople);
}

window.addEventListener('error', ({ message }) => reportFailure(message));
window.addEventListener('unhandledrejection', ({ reason }) => reportFailure(reason));
start();
