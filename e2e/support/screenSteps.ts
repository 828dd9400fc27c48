import { expect, type Page } from '@playwright/test';

import type { Fair } from '../../dev/backend/BackendClient';

/** Sets the phone's clock to `minuteCount` after the fair's start. Call it before a launch. */
export function setFairTime(page: Page, fair: Fair, minuteCount: number) {
  return page.clock.setSystemTime(
    Date.parse(fair.startsAt) + minuteCount * 60_000,
  );
}

/** Does not wait for a banner, which may already have timed out. */
export async function dismissBanners(page: Page) {
  const buttons = page.getByLabel('Dismiss notification');
  await buttons.evaluateAll((elements: HTMLElement[]) =>
    elements.forEach(element => element.click()),
  );
  await expect(buttons).toHaveCount(0);
}

export function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}
