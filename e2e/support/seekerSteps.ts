import { expect, type Page } from '@playwright/test';

import type { BackendClient } from '../../dev/backend/BackendClient';
import type { components } from '../../src/api/schema';
import type { Device } from './Device';

export const EXHIBITOR_NAME = 'Cedar Ridge High School';

/** Signs a new seeker in to a new fair that has one exhibitor. */
export async function startSeeker(api: BackendClient, device: Device) {
  const fair = await api.createFair();
  const [exhibitor] = await api.importExhibitors(fair.id, [
    {
      name: EXHIBITOR_NAME,
      boothLabel: '101',
      website: 'https://cedar.example.org/',
      contactEmail: 'jobs@cedar.example.org',
    },
  ]);
  const seeker = await api.createSeeker({ displayName: 'Maya Ortiz' });
  await device.signIn(seeker, fair);
  await expect(device.page.getByText(EXHIBITOR_NAME)).toBeVisible();
  return { fair, seeker, exhibitor: exhibitor! };
}

export async function openFromMe(device: Device, rowTitle: string) {
  await device.openTab('Me');
  await device.page.getByRole('button', { name: rowTitle }).click();
}

export function getNoteInput(page: Page) {
  return page.getByRole('textbox', { name: 'My notes' });
}

export async function sendNotification(
  api: BackendClient,
  fairId: string,
  body: components['schemas']['NotificationCreate'],
) {
  await api.admin.POST('/admin/fairs/{fair_id}/notifications', {
    params: { path: { fair_id: fairId } },
    body,
  });
}

export async function createTip(
  api: BackendClient,
  fairId: string,
  title: string,
  bodyMarkdown: string,
) {
  const { data } = await api.admin.POST('/admin/fairs/{fair_id}/tips', {
    params: { path: { fair_id: fairId } },
    body: { category: 'attire', title, bodyMarkdown, order: 0 },
  });
  return data!;
}

export async function openExhibitorDetail(page: Page) {
  await page.getByRole('button', { name: EXHIBITOR_NAME }).click();
}
