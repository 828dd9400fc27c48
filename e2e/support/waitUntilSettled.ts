import type { Page } from '@playwright/test';

const QUIET_PERIOD_MS = 300;
/** A skeleton or spinner never stops changing. */
const MAX_WAIT_MS = 1500;

/** Waits for fonts, images and transitions, which affect pixels and measured contrast. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(
    async ({ quietPeriodMs, maxWaitMs }) => {
      await document.fonts.ready;
      await new Promise(resolve => {
        let quietTimer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        setTimeout(() => resolve(observer.disconnect()), maxWaitMs);
      });
      await Promise.allSettled(
        document
          .getAnimations()
          .filter(({ effect }) => effect?.getTiming().iterations !== Infinity)
          .map(animation => animation.finished),
      );
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxWaitMs: MAX_WAIT_MS },
  );
}
