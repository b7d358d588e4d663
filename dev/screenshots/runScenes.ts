import { join } from 'node:path';

import type { Page } from 'playwright-core';

import { createDriver, OUTPUT_DIRECTORY, type Driver } from './driver';
import type { Scene } from './scene';
import type { Emails } from './shops';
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

/** Undoes what the previous scene left behind, also after its failure. */
async function resetApp(app: Driver): Promise<void> {
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
  await app.page.context().setOffline(false);
  await applyVariant(app.page, 'light');
  await app.returnToHome();
}

/** Runs the scenes of the user who is signed in on `page`. Returns the failures and console errors. */
export async function runScenes(page: Page, scenes: Scene[], emails: Emails): Promise<string[]> {
  const problems = new Set<string>();
  let currentScene: Scene | null = null;
  function addProblem(message: string) {
    if (!currentScene?.expectedError?.test(message))
      problems.add(`${currentScene?.name ?? 'startup'}: ${message}`);
  }

  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => addProblem(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) addProblem(message.text());
  });
  if (scenes[0]?.user) await waitForRestoredBooks(page);

  for (const scene of scenes) {
    currentScene = scene;
    console.log(`Capturing ${scene.name}`);
    const app = createDriver(page, scene.name);
    try {
      if (scene.user) await resetApp(app);
      await scene.run(app, emails);
    } catch (error) {
      addProblem(String(error));
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${scene.name}.failed.png`) });
    }
  }
  return [...problems];
}
