import type { Page } from '@playwright/test';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { bundledPaths } from '../../tools/compiled-venues';
import { WEB_BUILD } from '../../tools/expo-cli';
import { writeServiceWorker } from '../../tools/service-worker';
import { serveWeb } from '../../tools/web-server';
import { expectAccessible } from '../support/accessibility';
import { test as journey, expect, WITH_PICTURES } from '../support/journey';
import { checkSaveAndSort, rows, saveListings } from './saving-steps';
import { button } from './seat-steps';
import { TICKET_CHECKS } from './ticket-checks';

interface Host {
  url: string;
  stop(): Promise<void>;
  /** Publishes a release whose page says `data-release="2"`. Half uploaded, it still has the old page. */
  release(upload: 'whole' | 'half'): Promise<void>;
}

/** Each of these journeys has a host of its own, to stop or to update. */
const test = journey.extend<{ host: Host }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  host: async ({}, run) => {
    const folder = mkdtempSync(join(tmpdir(), 'seat-view-host-'));
    cpSync(WEB_BUILD, folder, { recursive: true });
    const page = join(folder, 'index.html');
    const oldPage = readFileSync(page, 'utf8');
    let server = await serveWeb(folder);
    await run({
      url: server.url,
      stop: () => server.stop(),
      async release(upload) {
        await server.stop();
        writeFileSync(page, oldPage.replace('<body', '<body data-release="2"'));
        await writeServiceWorker(folder);
        if (upload === 'half') writeFileSync(page, oldPage);
        server = await serveWeb(folder, server.port);
      },
    });
    await server.stop();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ host }, run) => run(host.url),
});

test.use({ serviceWorkers: 'allow' });

async function visitOnce(page: Page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

test(
  'check 11: after one visit, checks 3 to 9 pass with the server stopped',
  WITH_PICTURES,
  async ({ page, context, host }) => {
    test.slow();
    await visitOnce(page);
    await host.stop();
    await context.setOffline(true);

    for (const [title, check] of Object.entries(TICKET_CHECKS)) await test.step(title, () => check(page));
    await test.step('check 9', () => checkSaveAndSort(page));
  },
);

test('one visit stores every venue’s database and models, and the app can be installed', async ({
  page,
  context,
}) => {
  await visitOnce(page);
  const stored = await page.evaluate(async () => {
    const [name] = await caches.keys();
    return (await (await caches.open(name)).keys()).map(({ url }) => url);
  });
  const withoutHashes = stored.map((url) => url.replace(/^.*\/|\.[0-9a-f]{32}/g, ''));
  expect(withoutHashes).toEqual(expect.arrayContaining(bundledPaths().map((path) => basename(path))));

  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  // Every test's window is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('a new release waits until the user takes it, then runs offline with the saved seats', async ({
  page,
  host,
}) => {
  await saveListings(page, 2);
  await visitOnce(page);
  await host.release('whole');

  await page.goto('/my-seats');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect(page.getByText('A new version is ready')).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-release');
  await host.stop();
  await button(page, 'Update').click();
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  await expect(rows(page)).toHaveCount(2);
});

test.describe(() => {
  test.use({ expectedErrors: /integrity|Failed to fetch/ });
  test('a half-uploaded release is refused, and the old one goes on working', async ({ page, host }) => {
    await visitOnce(page);
    await host.release('half');
    const outcome = await page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      await registration.update();
      const worker = registration.installing!;
      return new Promise((resolve) => (worker.onstatechange = () => resolve(worker.state)));
    });
    expect(outcome).toBe('redundant');

    await host.stop();
    await page.reload();
    await expect(button(page, /^Tokyo Dome/)).toBeVisible();
  });
});

test('a second tab says why it cannot start, and Retry works once the first is closed', async ({
  page,
  context,
}) => {
  await saveListings(page, 2);
  const second = await context.newPage();
  await second.goto('/my-seats');
  await expect(second.getByText('Already open in another tab')).toBeVisible();

  await expectAccessible(second);
  await page.close();
  await button(second, 'Retry').click();
  await expect(rows(second)).toHaveCount(2);
});
