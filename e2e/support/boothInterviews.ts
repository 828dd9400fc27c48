import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { Account, BackendClient } from '../../dev/backend/BackendClient';
import { getSlotStart, putInterview } from '../../dev/backend/interviewWrites';
import {
  createBooth,
  getProfileCode,
  type RecruitingBooth,
} from './assessments';
import { pressButton, selectOption } from './controls';
import type { Device } from './Device';

/** Friday, April 13, 9:00 AM to 3:00 PM in Los Angeles. */
const FAIR_HOURS = {
  startsAt: '2040-04-13T16:00:00Z',
  endsAt: '2040-04-13T22:00:00Z',
};

export function createInterviewBooth(
  api: BackendClient,
  fairOverrides = {},
): Promise<RecruitingBooth> {
  return createBooth(api, undefined, { ...FAIR_HOURS, ...fairOverrides });
}

export async function createRivalBooth(
  api: BackendClient,
  { fair }: Pick<RecruitingBooth, 'fair'>,
): Promise<RecruitingBooth> {
  const { data: exhibitor } = await api.admin.POST(
    '/admin/fairs/{fair_id}/exhibitors',
    {
      params: { path: { fair_id: fair.id } },
      body: { name: 'Birch Hollow Academy' },
    },
  );
  const recruiter = await api.createRecruiter(exhibitor!, {
    displayName: 'Lee Park',
  });
  return { fair, exhibitor: exhibitor!, recruiter };
}

/** Books `candidate`, a seeker or a walk-up's name. */
export function offerOnServer(
  api: BackendClient,
  { fair, recruiter, exhibitor }: RecruitingBooth,
  candidate: Account | string,
  slotIndex: number,
) {
  return putInterview(api, recruiter, {
    id: randomUUID(),
    exhibitorId: exhibitor.id,
    startsAt: getSlotStart(fair, slotIndex),
    location: 'Table 4',
    ...(typeof candidate === 'string'
      ? { walkUpName: candidate, status: 'accepted' }
      : { seekerCode: getProfileCode(candidate), status: 'offered' }),
  });
}

export function getSlot(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function getAgendaRow(page: Page, candidateName: string): Locator {
  return page.getByRole('button', {
    name: new RegExp(`^${candidateName} · \\w+, \\w+ \\d`),
  });
}

/** Signs in and returns to "Mine" once the booth's agenda is on the phone. */
export async function signInAtBooth(
  device: Device,
  { recruiter, fair }: RecruitingBooth,
) {
  const { page } = device;
  await device.signIn(recruiter, fair);
  await selectOption(page, 'Interviews');
  await expect(
    page
      .getByText('No interviews yet.')
      .or(page.getByRole('button', { name: 'Share the agenda' })),
  ).toBeVisible();
  await selectOption(page, 'Mine');
}

export async function scanLink(device: Device, link: string) {
  await device.openDeepLink(link);
  await expect(
    device.page.getByRole('button', { name: 'Save and next' }),
  ).toBeVisible();
}

/** The two taps of an offer, which expect `time` to be the suggestion. */
export async function offerSuggestedTime(page: Page, time: string) {
  await pressButton(page, 'Offer an interview');
  await pressButton(page, `Offer Fri, Apr 13, ${time}`);
}
