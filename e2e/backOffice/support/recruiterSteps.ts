import type { Locator, Page } from '@playwright/test';

import { expect } from './fixtures';

/** Opens the invite preview from the Recruiters page. */
export async function chooseRecruiterList(page: Page, csv: string | Buffer) {
  await page.getByLabel(/recruiter list/i).setInputFiles({
    name: 'recruiters.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csv),
  });
}

export async function sendInvites(page: Page) {
  await page.getByRole('button', { name: 'Send invites' }).click();
  await expect(page.getByText(/^Invited \d+ recruiter/)).toBeVisible();
}

export function getRecruiterRow(page: Page, text: string): Locator {
  return page
    .getByRole('table', { name: 'Recruiters' })
    .getByRole('row')
    .filter({ hasText: text });
}
