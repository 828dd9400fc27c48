import type { Page } from '@playwright/test';

import type { BackendClient } from '../../dev/backend/BackendClient';

export async function openInviteRequest(page: Page) {
  await page.getByRole('button', { name: /Skip The Line/ }).click();
}

export async function fillInviteRequest(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Full name' }).fill('Dana Whitfield');
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  await page
    .getByRole('textbox', { name: 'Organization' })
    .fill('Cedar Ridge High School');
}

export async function sendInviteRequest(page: Page, email: string) {
  await fillInviteRequest(page, email);
  await page.getByRole('button', { name: 'Send request' }).click();
}

async function findRequestPath(api: BackendClient, email: string) {
  const { data } = await api.admin.GET('/admin/invite-requests');
  return { request_id: data!.find(request => request.email === email)!.id };
}

/** Returns the invite code. */
export async function approveInviteRequest(
  api: BackendClient,
  email: string,
  exhibitorId: string,
) {
  const { data } = await api.admin.POST(
    '/admin/invite-requests/{request_id}/approve',
    {
      params: { path: await findRequestPath(api, email) },
      body: { exhibitorId },
    },
  );
  return data!.inviteCode!;
}

export async function declineInviteRequest(api: BackendClient, email: string) {
  await api.admin.POST('/admin/invite-requests/{request_id}/decline', {
    params: { path: await findRequestPath(api, email) },
  });
}
