import { test as base, expect } from '@playwright/test';

const LOCAL_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

function isOutside(address: string) {
  const { protocol, hostname } = new URL(address);
  return protocol.startsWith('http') && !LOCAL_HOSTS.includes(hostname);
}

/** Marks a journey that looks at the 3D picture. */
export const WITH_PICTURES = { tag: '@pictures' };

/** In other journeys the page still runs on real WebGL, but its triangles are not filled in: software GL is slow. */
const SKIP_DRAWING = `for (const name of ['drawArrays', 'drawElements']) WebGL2RenderingContext.prototype[name] = () => {}`;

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
      if (!tags.includes(WITH_PICTURES.tag)) await context.addInitScript(SKIP_DRAWING);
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
