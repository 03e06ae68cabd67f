import { test as base, expect } from '@playwright/test';
import { buildSync } from 'esbuild';

const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isOutside(address: string) {
  const { protocol, hostname } = new URL(address);
  return protocol.startsWith('http') && !LOCAL_HOSTS.includes(hostname);
}

/** Marks a journey that runs the real 3D page. The others get a stand-in, since software GL is slow to start. */
export const WITH_PICTURES = { tag: '@pictures' };

const [standInFrame] = buildSync({
  entryPoints: ['test/support/stand-in-frame.ts'],
  bundle: true,
  write: false,
}).outputFiles;

interface Fixtures {
  /** Console errors that this journey provokes on purpose. */
  expectedErrors: RegExp | null;
  watchPages: void;
}

/** Playwright's `test`, which also fails on any console error, uncaught exception or outside request. */
export const test = base.extend<Fixtures>({
  expectedErrors: [null, { option: true }],
  watchPages: [
    async ({ context, expectedErrors }, run, { tags }) => {
      if (!tags.includes(WITH_PICTURES.tag)) await context.addInitScript(standInFrame.text);
      const errors: string[] = [];
      const requests: string[] = [];
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('request', (request) => requests.push(request.url()));
      await run();
      expect(
        errors.filter((error) => !expectedErrors?.test(error)),
        'console errors',
      ).toEqual([]);
      expect(requests.filter(isOutside), 'outside requests').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
