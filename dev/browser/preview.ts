import { execSync } from 'node:child_process';

import { chromium, type Browser, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';

import { getSignInCode } from '../mail/inbox';
import { waitUntil } from '../node/waitUntil';
import { PORTS } from '../ports';

const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tablet: { width: 1180, height: 820 },
};

/** Launches the Chromium on PATH, or the one that CHROMIUM_PATH names. */
export function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** Waits for Metro to start and to build the bundle, which takes minutes with an empty cache. */
export async function waitForPreview(): Promise<void> {
  const html = await waitUntil(() =>
    fetch(PREVIEW_URL).then(
      (response) => response.text(),
      () => null,
    ),
  );
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${PREVIEW_URL} has no script element`);
  await (await fetch(PREVIEW_URL + bundlePath)).arrayBuffer();
}

/** Opens the preview with empty storage, as a fresh install. */
export async function openPreview(browser: Browser, options: BrowserContextOptions = {}): Promise<Page> {
  const context = await browser.newContext({
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.phone,
    locale: 'en-IN',
    ...options,
  });
  // Otherwise Metro reloads the page in the middle of a script when a source file is saved.
  await context.routeWebSocket(
    ({ port }) => Number(port) === PORTS.preview,
    () => {},
  );
  const page = await context.newPage();
  await page.goto('/', { timeout: 300_000 });
  return page;
}

/** Signs in through the English screens, with the code that the local mail server receives. */
export async function signInThroughScreens(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Enter your code').waitFor();
  await page.getByLabel('6-digit code').fill(await getSignInCode(email));
  await page.getByText('Enter your code').waitFor({ state: 'detached' });
}

/** Opens `path` without a reload, which would rebuild the preview's in-memory database. */
export async function openPath(page: Page, path: string): Promise<void> {
  await page.evaluate((href) => window.openRoute(href), path);
}

/** Earlier screens of the stack stay in the document, and a sheet comes after its screen. */
export const getTopmost = (locator: Locator) => locator.filter({ visible: true }).last();
