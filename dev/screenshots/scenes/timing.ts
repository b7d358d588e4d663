// States that depend on the clock, or that last only while long work runs.
import type { Page } from 'playwright-core';

import { DAY_MS } from '../../../src/domain';
import type { Driver } from '../driver';
import type { Scene } from '../scene';
import { PHONE_VARIANTS } from '../variants';
import { chooseCsvFile } from './importing';

const SLOW_YIELD_MS = 3000;
const LONG_FILE_ROW_COUNT = 10_000;

/** Runs `steps` while each yield of long work takes seconds. */
async function runWithSlowYields(page: Page, steps: () => Promise<void>): Promise<void> {
  const originalSetTimeout = await page.evaluateHandle(() => window.setTimeout);
  await page.evaluate(`{
    const setTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) => setTimer(callback, delayMs === 0 ? ${SLOW_YIELD_MS} : delayMs);
  }`);
  try {
    await steps();
  } finally {
    await originalSetTimeout.evaluate((setTimeout) => void Object.assign(window, { setTimeout }));
  }
}

async function runWithClockAhead(page: Page, offsetMs: number, steps: () => Promise<void>): Promise<void> {
  const originalNow = await page.evaluateHandle(() => Date.now);
  await page.evaluate(`{ const getNow = Date.now; Date.now = () => getNow() + ${offsetMs}; }`);
  try {
    await steps();
  } finally {
    await originalNow.evaluate((now) => void Object.assign(Date, { now }));
  }
}

async function pressCashForTea(app: Driver): Promise<void> {
  await app.pressText('Tea 250 g');
  await app.pressButton(/^Cash ₹/);
}

export const TIMING_SCENES: Scene[] = [
  {
    name: 'progress',
    user: 'owner',
    async run(app) {
      await app.openPath('/settings');
      await runWithSlowYields(app.page, async () => {
        await app.pressText('Export all data');
        await app.waitForText('Preparing the file');
        // The sheet's layout also waits for such timers.
        await app.page.waitForTimeout(2 * SLOW_YIELD_MS);
        await app.captureState('export');
        await app.closeSheets();
      });

      await app.openPath('/import');
      const rows = Array.from({ length: LONG_FILE_ROW_COUNT }, (_, index) => `Spare part ${index},50,18`);
      await chooseCsvFile(app, ['Item name,Sale rate,GST rate', ...rows]);
      await app.waitForText('Match the columns');
      await runWithSlowYields(app.page, async () => {
        await app.pressButton('Check the rows');
        await app.waitForText('Checking the rows');
        await app.captureState('import');
      });
      await app.waitForText('Check and import');
    },
  },
  {
    name: 'clock',
    user: 'owner',
    async run(app) {
      await app.page.context().setOffline(true);
      await app.openPath('/bill');
      await pressCashForTea(app);
      await runWithClockAhead(app.page, 40 * DAY_MS, async () => {
        // The change of language renders the banner again.
        await app.captureState('unsent-for-days', ['hindi', 'light', 'dark', 'narrow']);
        await app.pressText('Next bill');
        await pressCashForTea(app);
        await app.waitForText(/^Is today/);
        await app.captureState('date-question', PHONE_VARIANTS);
        await app.pressButton('No, I will fix it');
      });
      await app.pressButton(/^Cash ₹/);
    },
  },
];
