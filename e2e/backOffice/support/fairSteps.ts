import type { Page } from '@playwright/test';

import type { BackendClient, Fair } from '../../../dev/backend/BackendClient';

export const FAIR_HOURS = {
  startsAt: '2040-04-12T09:00',
  endsAt: '2040-04-12T15:00',
  timeZone: 'America/Chicago',
};

export async function fillNewFair(page: Page, name: string) {
  await page.getByRole('button', { name: 'New fair' }).click();
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Venue').fill('Palmer Events Center');
  await page.getByLabel('City').fill('Austin');
  await page.getByLabel('Date').fill('2040-04-12');
  await page.getByRole('combobox', { name: 'Time zone' }).fill('chicago');
  await page.getByRole('option', { name: 'Central Time (Chicago)' }).click();
}

export async function findFairs(api: BackendClient, name: string) {
  const { data } = await api.admin.GET('/admin/fairs');
  return data!.filter(fair => fair.name === name);
}

export function getFairParams(fair: Fair) {
  return { path: { fair_id: fair.id } };
}

export async function listNotifications(api: BackendClient, fair: Fair) {
  const { data } = await api.admin.GET('/admin/fairs/{fair_id}/notifications', {
    params: getFairParams(fair),
  });
  return data!;
}
