import type { Page } from 'playwright-core';

const QUIET_PERIOD_MS = 80;
const QUIET_FRAME_COUNT = 3;
const SETTLE_TIMEOUT_MS = 5000;
/** A spinner has the same role and label, and also a range. */
const SKELETON_SELECTOR = '[role="progressbar"][aria-label="Loading"]:not([aria-valuemax])';

/** Waits until no skeleton is shown and no animation or layout changes the document. */
export async function waitForStablePage(page: Page): Promise<void> {
  await waitForQuietDocument(page);
  const skeleton = page.locator(SKELETON_SELECTOR).filter({ visible: true });
  if ((await skeleton.count()) === 0) return;
  await skeleton.last().waitFor({ state: 'hidden' });
  await waitForQuietDocument(page);
}

/** Counts frames as well as time, because a page on a busy machine may draw none for the whole period. */
function waitForQuietDocument(page: Page): Promise<void> {
  return page.evaluate(
    async ({ periodMs, frameCount, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeTime = performance.now();
      let quietFrameCount = 0;
      const observer = new MutationObserver(() => {
        lastChangeTime = performance.now();
        quietFrameCount = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      while (performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        quietFrameCount++;
        if (quietFrameCount >= frameCount && performance.now() - lastChangeTime >= periodMs) break;
      }
      observer.disconnect();
    },
    { periodMs: QUIET_PERIOD_MS, frameCount: QUIET_FRAME_COUNT, timeoutMs: SETTLE_TIMEOUT_MS },
  );
}
