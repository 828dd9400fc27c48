import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import Papa from 'papaparse';

import type {
  Account,
  BackendClient,
  Exhibitor,
  Fair,
} from '../../dev/backend/BackendClient';
import type { Assessment, AssessmentInput } from '../../src/api/types';
import { buildAssessLink } from '../../src/utils/profileCode';
import { pressButton, selectOption } from './controls';
import type { Device } from './Device';

export interface RecruitingBooth {
  fair: Fair;
  exhibitor: Exhibitor;
  recruiter: Account;
}

export async function createBooth(
  api: BackendClient,
  exhibitorName = 'Alder Valley School District',
): Promise<RecruitingBooth> {
  const fair = await api.createFair();
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: exhibitorName, boothLabel: '104' },
  ]);
  return {
    fair,
    exhibitor: exhibitor!,
    recruiter: await api.createRecruiter(exhibitor!),
  };
}

export function createCandidate(api: BackendClient): Promise<Account> {
  return api.createSeeker({
    displayName: 'Jordan Rivera',
    profile: {
      certArea: 'Secondary math',
      gradePrefs: ['Middle', 'High school'],
      resumeUrl: 'https://example.org/jordan-rivera',
    },
  });
}

export function getProfileCode({ user }: Account): string {
  return user.profile!.profileCode;
}

export function buildCandidateLink(seeker: Account, fair: Fair): string {
  return buildAssessLink({
    profileCode: getProfileCode(seeker),
    name: seeker.user.displayName,
    fairId: fair.id,
  });
}

/** Stores `items` as the booth's recruiter and returns the exhibitor's assessments. */
export async function syncOnServer(
  api: BackendClient,
  { fair, exhibitor, recruiter }: RecruitingBooth,
  items: Partial<AssessmentInput>[] = [],
): Promise<Assessment[]> {
  const timestamp = new Date().toISOString();
  const { data } = await api
    .createUserClient(recruiter.token)
    .POST('/assessments/sync', {
      body: {
        fairId: fair.id,
        items: items.map(item => ({
          id: randomUUID(),
          exhibitorId: exhibitor.id,
          overall: 4,
          comment: '',
          followUp: 'none' as const,
          createdAt: timestamp,
          updatedAt: timestamp,
          deleted: false,
          ...item,
        })),
      },
    });
  return data!.items;
}

export async function enterCode(
  page: Page,
  profileCode: string,
): Promise<void> {
  await pressButton(page, 'New assessment');
  await page.getByRole('textbox', { name: 'Profile code' }).fill(profileCode);
}

export async function startWithName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Candidate’s name' }).fill(name);
  await pressButton(page, 'Start assessment');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function startWalkUp(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New assessment');
  await selectOption(page, 'Walk-up');
  await startWithName(page, name);
}

export async function rateAndSave(page: Page): Promise<void> {
  await selectOption(page, 'Overall 4 of 5');
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('heading', { name: 'Assessments', exact: true }),
  ).toBeVisible();
}

export function getAssessmentRows(page: Page, name = ''): Locator {
  return page
    .getByRole('button', { name: /Overall \d of 5/ })
    .filter({ hasText: name });
}

/** Waits for the share sheet to receive one file and returns its records. */
export async function parseSharedCsv(device: Device): Promise<string[][]> {
  await expect.poll(() => device.getSharedFiles()).toHaveLength(1);
  const [file] = await device.getSharedFiles();
  return Papa.parse<string[]>(file!.content).data;
}
