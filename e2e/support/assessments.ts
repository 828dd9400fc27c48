import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
import Papa from 'papaparse';

import type {
  Account,
  BackendClient,
  Exhibitor,
  Fair,
} from '../../dev/backend/BackendClient';
import { renderQrCodeFrame } from '../../dev/qrCodeImages';
import type { Assessment, AssessmentInput } from '../../src/api/types';
import { buildAssessLink } from '../../src/utils/profileCode';
import { pressButton, selectOption } from './controls';
import type { Device } from './Device';

const DAY_MS = 86_400_000;

export interface RecruitingBooth {
  fair: Fair;
  exhibitor: Exhibitor;
  recruiter: Account;
}

export async function createBooth(
  api: BackendClient,
  exhibitorName = 'Alder Valley School District',
  fairOverrides = {},
): Promise<RecruitingBooth> {
  const fair = await api.createFair(fairOverrides);
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: exhibitorName, boothLabel: '104' },
  ]);
  return {
    fair,
    exhibitor: exhibitor!,
    recruiter: await api.createRecruiter(exhibitor!),
  };
}

/** Creates one recruiter's booths at last week's fair and at one that is under way. */
export async function createEndedBooth(api: BackendClient) {
  function buildFairTimes(daysAgo: number) {
    const startTime = Date.now() - daysAgo * DAY_MS;
    return {
      startsAt: new Date(startTime).toISOString(),
      endsAt: new Date(startTime + DAY_MS / 4).toISOString(),
    };
  }

  const endedBooth = await createBooth(api, undefined, buildFairTimes(7));
  const todaysBooth = await createBooth(api, undefined, buildFairTimes(0));
  await api.createRecruiter(todaysBooth.exhibitor, {
    email: endedBooth.recruiter.email,
  });
  return { endedBooth, todaysBooth };
}

export function createCandidate(api: BackendClient): Promise<Account> {
  return api.createSeeker({
    displayName: 'Jordan Rivera',
    profile: {
      certArea: 'Secondary math',
      gradePrefs: ['Middle', 'High school'],
      resumeUrl: 'https://example.org/jordan-rivera',
      phone: '+1 503 555 0142',
      university: 'Portland State University',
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

/** Has three new colleagues rate `seeker` 4, 2 and 5. */
export async function assessAsColleagues(
  api: BackendClient,
  booth: RecruitingBooth,
  seeker: Account,
) {
  const itemsByName: Record<string, Partial<AssessmentInput>> = {
    'Elena Ruiz': {
      overall: 4,
      communication: 5,
      knowledge: 4,
      followUp: 'maybe',
      comment: 'Coaches track.',
    },
    'Priya Nair': { overall: 2, comment: 'Thin on assessment data.' },
    'Marcus Bell': { overall: 5, professionalism: 5, followUp: 'interview' },
  };
  for (const [displayName, item] of Object.entries(itemsByName)) {
    const recruiter = await api.createRecruiter(booth.exhibitor, {
      displayName,
    });
    await syncOnServer(api, { ...booth, recruiter }, [
      { ...item, seekerCode: getProfileCode(seeker) },
    ]);
  }
}

export function showQrCode(device: Device, text: string): Promise<void> {
  return device.showImageToCamera(renderQrCodeFrame(text).asPng());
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
    .getByRole('button', { name: /Overall [\d.]+ of 5/ })
    .filter({ hasText: name });
}

/** Waits for the share sheet to receive one file and returns its records. */
export async function parseSharedCsv(device: Device): Promise<string[][]> {
  await expect.poll(() => device.getSharedFiles()).toHaveLength(1);
  const [file] = await device.getSharedFiles();
  return Papa.parse<string[]>(file!.content).data;
}
