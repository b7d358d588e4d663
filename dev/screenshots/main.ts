// Writes screenshots of every screen to screenshots/. Arguments select scenes by name prefix.
import groupBy from 'lodash/groupBy';

import { launchBrowser, openPreview, signInThroughScreens, waitForPreview } from '../browser/preview';
import { runScenes } from './runScenes';
import { SCENES } from './scenes';
import { createShops } from './shops';

async function main(): Promise<void> {
  const prefixes = process.argv.slice(2);
  const scenes = SCENES.filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0) throw new Error(`No scene name starts with any of: ${prefixes.join(', ')}`);

  const [emails] = await Promise.all([createShops(), waitForPreview()]);
  const browser = await launchBrowser();
  const problems: string[] = [];
  try {
    for (const userScenes of Object.values(groupBy(scenes, 'user'))) {
      const page = await openPreview(browser);
      const user = userScenes[0]?.user;
      if (user) await signInThroughScreens(page, emails[user]);
      problems.push(...(await runScenes(page, userScenes)));
      await page.context().close();
    }
  } finally {
    await browser.close();
  }

  for (const problem of problems) console.error(problem);
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void main();
