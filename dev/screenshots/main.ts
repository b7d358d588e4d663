// Writes screenshots of every screen to screenshots/. Arguments select scenes by name prefix.
import { availableParallelism } from 'node:os';

import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import times from 'lodash/times';
import type { Browser } from 'playwright-core';

import { launchBrowser, openPreview, signInThroughScreens, waitForPreview } from '../browser/preview';
import { runScenes } from './runScenes';
import type { Scene } from './scene';
import { SCENES } from './scenes';
import { createShops, signInMutex, type Emails } from './shops';

const WORKER_COUNT = clamp(availableParallelism() - 1, 1, 4);
const MAX_SCENES_PER_PAGE = 12;

/** Splits each user's scenes round-robin, because neighbouring scenes take about as long as each other. */
function createBatches(scenes: Scene[]): Scene[][] {
  const batches = Object.values(groupBy(scenes, 'user')).flatMap((userScenes) => {
    const batchCount = Math.ceil(userScenes.length / MAX_SCENES_PER_PAGE);
    return times(batchCount, (batchIndex) =>
      userScenes.filter((_scene, index) => index % batchCount === batchIndex),
    );
  });
  return orderBy(batches, 'length', 'desc');
}

/** Runs `scenes`, which have the same user, on a new page. Returns the problems. */
async function runBatch(browser: Browser, scenes: Scene[], emails: Emails): Promise<string[]> {
  const page = await openPreview(browser);
  const user = scenes[0]?.user;
  if (user) await signInMutex.runExclusive(() => signInThroughScreens(page, emails[user]));
  const problems = await runScenes(page, scenes, emails);
  await page.context().close();
  return problems;
}

async function main(): Promise<void> {
  const prefixes = process.argv.slice(2);
  const scenes = SCENES.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0) throw new Error(`No scene name starts with any of: ${prefixes.join(', ')}`);
  const batchQueue = createBatches(scenes).values();

  const [emails] = await Promise.all([createShops(), waitForPreview()]);
  const browser = await launchBrowser();
  const problems: string[] = [];
  async function runWorker() {
    for (const batch of batchQueue) problems.push(...(await runBatch(browser, batch, emails)));
  }
  try {
    await Promise.all(times(WORKER_COUNT, runWorker));
  } finally {
    await browser.close();
  }

  for (const problem of problems) console.error(problem);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void main();
