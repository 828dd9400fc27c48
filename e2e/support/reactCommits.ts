import type { Page } from '@playwright/test';

declare global {
  interface Window {
    reactCommitCount: number;
  }
}

/** Installs the hook that React reports commits to. Call it before the app launches. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.reactCommitCount = 0;
    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => window.reactCommitCount++,
        onCommitFiberUnmount: () => {},
      },
    });
  });
}

export async function countCommits(
  page: Page,
  action: () => Promise<void>,
): Promise<number> {
  const initialCount = await page.evaluate(() => window.reactCommitCount);
  if (initialCount === 0) {
    throw new Error('reactCommitCount is 0: React did not attach to the hook.');
  }
  await action();
  return (await page.evaluate(() => window.reactCommitCount)) - initialCount;
}
