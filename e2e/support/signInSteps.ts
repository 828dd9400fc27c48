import type { Page } from '@playwright/test';

import type { BackendClient } from '../../dev/backend/BackendClient';

/** Submits the Login screen and returns the mailed sign-in code. */
export async function requestSignInCode(
  page: Page,
  api: BackendClient,
  email: string,
  inviteCode?: string,
) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  if (inviteCode) {
    await page.getByRole('button', { name: 'I have an invite code' }).click();
    await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  }
  return api.inbox.captureSignInCode(email, () =>
    page.getByRole('button', { name: 'Send my code' }).click(),
  );
}

export async function enterSignInCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

export function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}
