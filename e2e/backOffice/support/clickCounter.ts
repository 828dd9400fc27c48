import type { Page } from '@playwright/test';

/**
 * Counts the clicks that a person would make from the next navigation on. Filling a field and
 * choosing files need no mouse in Playwright, so each counts as one click too.
 */
export async function startCountingClicks(
  page: Page,
): Promise<() => Promise<number>> {
  await page.addInitScript(() => {
    let clickedElement: EventTarget | null = null;

    function countClick({ target }: Event) {
      clickedElement = target;
      sessionStorage.clickCount = Number(sessionStorage.clickCount ?? 0) + 1;
    }

    addEventListener('pointerdown', countClick, true);
    addEventListener(
      'input',
      event => event.target !== clickedElement && countClick(event),
      true,
    );
  });
  return () => page.evaluate(() => Number(sessionStorage.clickCount));
}
