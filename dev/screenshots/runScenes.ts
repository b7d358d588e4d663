import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { createDriver, OUTPUT_DIRECTORY, type Driver } from './driver';
import type { Scene } from './scene';
import { applyVariant } from './variants';

const STEP_TIMEOUT_MS = 20_000;
const RESTORE_TIMEOUT_MS = 180_000;

/** Chromium logs every request that fails in an offline scene or that a callable function refuses. */
const NETWORK_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection/;

async function waitForRestoredBooks(page: Page): Promise<void> {
  const timeout = RESTORE_TIMEOUT_MS;
  await page.getByText('All changes saved').waitFor({ timeout });
  await page.getByText(/^Restoring your books/).waitFor({ state: 'detached', timeout });
}

async function returnToHome(app: Driver): Promise<void> {
  const hasButton = async (name: string) =>
    (await app.page.getByRole('button', { name, exact: true }).count()) > 0;

  await app.page.context().setOffline(false);
  await applyVariant(app.page, 'light');
  while (await hasButton('Close')) await app.closeSheet();
  while (await hasButton('Back')) {
    await app.pressButton('Back');
    if (await hasButton('Discard changes')) await app.pressButton('Discard changes');
  }
  await app.openPath('/');
}

/** Runs the scenes of the user who is signed in on `page`. Returns the failures and console errors. */
export async function runScenes(page: Page, scenes: Scene[]): Promise<string[]> {
  const problems = new Set<string>();
  let sceneName = 'startup';
  const addProblem = (message: string) => problems.add(`${sceneName}: ${message}`);

  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => addProblem(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) addProblem(message.text());
  });
  if (scenes[0]?.user) await waitForRestoredBooks(page);

  for (const scene of scenes) {
    sceneName = scene.name;
    console.log(`Capturing ${sceneName}`);
    const app = createDriver(page, sceneName);
    try {
      if (scene.user) await returnToHome(app);
      await scene.run(app);
    } catch (error) {
      addProblem(String(error));
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${sceneName}.failed.png`) });
    }
  }
  return [...problems];
}
