import { join } from 'node:path';

import type { Locator, Page } from 'playwright-core';

import { getTopmost, openPath } from '../browser/preview';
import { applyVariant, THEME_VARIANTS, type VariantName } from './variants';
import { waitForStablePage } from './waitForStablePage';

export const OUTPUT_DIRECTORY = 'screenshots';

/** The steps of a scene. A string matches a whole label or text. */
export function createDriver(page: Page, sceneName: string) {
  const findText = (text: string | RegExp) => getTopmost(page.getByText(text, { exact: true }));
  const findField = (label: string) => getTopmost(page.getByLabel(label, { exact: true }));
  const findButton = (name: string | RegExp) => getTopmost(page.getByRole('button', { name, exact: true }));
  const hasButton = async (name: string) => (await findButton(name).count()) > 0;

  async function clickAndWait(locator: Locator): Promise<void> {
    await locator.click();
    await waitForStablePage(page);
  }

  async function confirmDiscard(): Promise<void> {
    if (await hasButton('Discard changes')) await clickAndWait(findButton('Discard changes'));
  }

  /** Presses the backdrop above the sheet, because not every sheet has a close button. */
  async function closeSheet(): Promise<void> {
    const isAskingToDiscard = await hasButton('Discard changes');
    await page.mouse.click(4, 4);
    await waitForStablePage(page);
    if (!isAskingToDiscard) await confirmDiscard();
  }

  async function closeSheets(): Promise<void> {
    while (await hasButton('Close')) await closeSheet();
  }

  return {
    page,

    async openPath(path: string): Promise<void> {
      await openPath(page, path);
      await waitForStablePage(page);
    },

    pressButton: (name: string | RegExp) => clickAndWait(findButton(name)),

    pressText: (text: string | RegExp) => clickAndWait(findText(text)),

    /** Presses the first row of a list that contains `text`. */
    pressFirstRow: (text: string | RegExp) =>
      clickAndWait(page.getByRole('button').filter({ hasText: text, visible: true }).first()),

    async fillField(label: string, text: string): Promise<void> {
      await findField(label).fill(text);
      await waitForStablePage(page);
    },

    async submitField(label: string, text: string): Promise<void> {
      await findField(label).fill(text);
      await findField(label).press('Enter');
      await waitForStablePage(page);
    },

    /** Presses the button `name`, and answers the file dialog that it opens. */
    async chooseFile(name: string, file: { name: string; mimeType: string; buffer: Buffer }): Promise<void> {
      const fileChooser = page.waitForEvent('filechooser');
      await findText(name).click();
      await (await fileChooser).setFiles(file);
    },

    waitForText: (text: string | RegExp) => findText(text).waitFor(),

    closeSheet,
    closeSheets,

    /** Empties the stack, whose covered screens would otherwise render again for every variant. */
    async returnToHome(): Promise<void> {
      await closeSheets();
      while (await hasButton('Back')) {
        await clickAndWait(findButton('Back'));
        await confirmDiscard();
      }
      await openPath(page, '/');
      await waitForStablePage(page);
    },

    /** Saves the current state as `<scene>-<state>.<variant>.png` for each of `variants`. */
    async captureState(state: string, variants: VariantName[] = THEME_VARIANTS): Promise<void> {
      for (const variant of variants) {
        await applyVariant(page, variant);
        await waitForStablePage(page);
        await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${sceneName}-${state}.${variant}.png`) });
      }
      await applyVariant(page, 'light');
      await waitForStablePage(page);
    },
  };
}

export type Driver = ReturnType<typeof createDriver>;
