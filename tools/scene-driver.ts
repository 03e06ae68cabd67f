import type { House } from '@/domain/venue/house';
import {
  loadMessageOf,
  partsOf,
  shotOf,
  type FromPage,
  type PictureSize,
  type SceneView,
  type ShareCard,
  type ToPage,
} from '@/scene/messages';
import type { Page } from '@playwright/test';
import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';

const FIGURE_FONT =
  '@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf';

/** Runs the scene page with no app, and talks to it as Android's WebView does. */
export async function openScene(page: Page, html: string) {
  const events = new EventEmitter();
  await page.exposeFunction('hearScene', (text: string) => {
    const message: FromPage = JSON.parse(text);
    if ('reason' in message) events.emit('error', new Error(message.reason));
    else events.emit(message.type, message);
  });
  await page.evaluate('window.ReactNativeWebView = { postMessage: window.hearScene }');

  /** Rejects if the page reports a failure first. */
  async function next<Type extends FromPage['type']>(type: Type): Promise<Extract<FromPage, { type: Type }>> {
    const [message] = await once(events, type);
    return message;
  }

  async function send(message: ToPage) {
    for (const part of partsOf(message)) {
      await page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), part);
    }
  }

  const ask = async <Type extends FromPage['type']>(message: ToPage, answer: Type) =>
    (await Promise.all([next(answer), send(message)]))[0];

  await Promise.all([next('ready'), page.setContent(html)]);
  let id = 0;
  return {
    next,
    send,
    load: (house: House, model: Uint8Array) =>
      send(loadMessageOf(house, Buffer.from(model).toString('base64'))),
    show: (house: House, view: SceneView) =>
      ask({ type: 'show', id: ++id, shot: shotOf(house, view) }, 'drawn'),
    async picture(house: House, view: SceneView, size: PictureSize) {
      return (await ask({ type: 'picture', id: ++id, shot: shotOf(house, view), size }, 'captured')).dataUrl;
    },
    async card(house: House, view: SceneView, card: ShareCard) {
      const fontBase64 = readFileSync(require.resolve(FIGURE_FONT), 'base64');
      return (await ask({ type: 'card', id: ++id, shot: shotOf(house, view), card, fontBase64 }, 'captured'))
        .dataUrl;
    },
  };
}

export type SceneDriver = Awaited<ReturnType<typeof openScene>>;
