import { join } from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { getTopmost, openPath } from '../browser/preview';
import { applyVariant, THEME_VARIANTS, type VariantName } from './variants';

export const OUTPUT_DIRECTORY = 'screenshots';

const MAX_SETTLE_ATTEMPTS = 10;
const SETTLE_INTERVAL_MS = 250;

/** The steps of a scene. A string matches a whole label or text. */
export function createDriver(page: Page, sceneName: string) {
  /** Waits until no skeleton is shown and no animation or layout changes the document. */
  async function waitForStablePage(): Promise<void> {
    await getTopmost(page.getByRole('progressbar', { name: 'Loading' })).waitFor({ state: 'hidden' });
    let previousHtml = '';
    for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
      const html = await page.locator('#root').innerHTML();
      if (html === previousHtml) return;
      previousHtml = html;
      await page.waitForTimeout(SETTLE_INTERVAL_MS);
    }
  }

  const findText = (text: string | RegExp) => getTopmost(page.getByText(text, { exact: true }));
  const findField = (label: string) => getTopmost(page.getByLabel(label, { exact: true }));

  async function clickAndWait(locator: Locator): Promise<void> {
    await locator.click();
    await waitForStablePage();
  }

  return {
    page,

    async openPath(path: string): Promise<void> {
      await openPath(page, path);
      await waitForStablePage();
    },

    pressButton: (name: string | RegExp) =>
      clickAndWait(getTopmost(page.getByRole('button', { name, exact: true }))),

    pressText: (text: string | RegExp) => clickAndWait(findText(text)),

    /** Presses the first row of a list that contains `text`. */
    pressFirstRow: (text: string | RegExp) =>
      clickAndWait(page.getByRole('button').filter({ hasText: text, visible: true }).first()),

    async fillField(label: string, text: string): Promise<void> {
      await findField(label).fill(text);
      await waitForStablePage();
    },

    async submitField(label: string, text: string): Promise<void> {
      await findField(label).fill(text);
      await findField(label).press('Enter');
      await waitForStablePage();
    },

    waitForText: (text: string | RegExp) => findText(text).waitFor(),

    /** Presses the backdrop above the sheet, because not every sheet has a close button. */
    async closeSheet(): Promise<void> {
      await page.mouse.click(4, 4);
      await waitForStablePage();
    },

    /** Saves the current state as `<scene>-<state>.<variant>.png` for each of `variants`. */
    async captureState(state: string, variants: VariantName[] = THEME_VARIANTS): Promise<void> {
      for (const variant of variants) {
        await applyVariant(page, variant);
        await waitForStablePage();
        await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${sceneName}-${state}.${variant}.png`) });
      }
      await applyVariant(page, 'light');
      await waitForStablePage();
    },
  };
}

export type Driver = ReturnType<typeof createDriver>;
