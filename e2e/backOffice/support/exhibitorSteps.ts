import type { Locator, Page } from '@playwright/test';

import { drawLogo } from '../../../dev/demo/logos';
import { expect } from './fixtures';

/** Opens the import preview from the Exhibitors page. */
export async function chooseExhibitorList(page: Page, csv: string | Buffer) {
  await page.getByLabel(/exhibitor list/i).setInputFiles({
    name: 'registrations.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
}

export async function confirmImport(page: Page) {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByText(/^Imported: \d+ new/)).toBeVisible();
}

/** Opens the logo preview with one drawn logo for each file name. */
export async function chooseLogos(page: Page, fileNames: string[]) {
  await page.getByLabel('Logo files').setInputFiles(
    fileNames.map((name, index) => ({
      name,
      mimeType: 'image/png',
      buffer: drawLogo(index),
    })),
  );
}

export async function confirmLogos(page: Page) {
  await page.getByRole('button', { name: /^Upload \d+ logo/ }).click();
  await expect(page.getByText(/^\d+ logos? saved/)).toBeVisible({
    timeout: 60_000,
  });
}

export function getExhibitorRow(page: Page, name: string): Locator {
  return page
    .getByRole('table', { name: 'Exhibitors' })
    .getByRole('row')
    .filter({ has: page.getByText(name, { exact: true }) });
}

/** The exhibitor's row must be on the current page of the table. */
export async function clickRowAction(page: Page, action: string, name: string) {
  await page
    .getByRole('button', { name: `${action}: ${name}`, exact: true })
    .click();
}

export async function markNoShow(page: Page, name: string) {
  await clickRowAction(page, 'No-show', name);
  await page.getByRole('button', { name: 'Mark as no-show' }).click();
  await expect(page.getByText(`${name} is marked as a no-show.`)).toBeVisible();
}

export async function requestMove(
  page: Page,
  name: string,
  boothLabel: string,
) {
  await clickRowAction(page, 'Move', name);
  await page.getByRole('combobox', { name: 'New booth' }).fill(boothLabel);
  await page.getByRole('button', { name: 'Move', exact: true }).click();
}

export async function swapBooths(page: Page, name: string, boothLabel: string) {
  await requestMove(page, name, boothLabel);
  await page.getByRole('button', { name: 'Swap booths' }).click();
  await expect(page.getByText(`${name} is now at booth`)).toBeVisible();
}
