import { expect, type Locator, type Page } from '@playwright/test';

export function getStar(page: Page, exhibitorName: string): Locator {
  const name = `Favorite ${exhibitorName}`;
  return page.getByRole('checkbox', { name, exact: true });
}

/** One star per mounted row of the visible list. */
export function getStars(page: Page): Locator {
  return page.getByRole('checkbox', { name: /^Favorite / });
}

export function searchExhibitors(page: Page, query: string): Promise<void> {
  return page.getByLabel('Search exhibitors').fill(query);
}

/** Finds each exhibitor on the Exhibitors tab and stars it. */
export async function starExhibitors(
  page: Page,
  exhibitorNames: string[],
): Promise<void> {
  for (const name of exhibitorNames) {
    await searchExhibitors(page, name);
    await expect(page.getByText(/^\d+ of .* exhibitors$/)).toBeVisible();
    await getStar(page, name).click();
    await expect(getStar(page, name)).toBeChecked();
  }
  await searchExhibitors(page, '');
}

export async function openExhibitor(page: Page, name: string): Promise<void> {
  await searchExhibitors(page, name);
  await expect(page.getByText(/^\d+ of .* exhibitors$/)).toBeVisible();
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
