import { expect } from '@playwright/test';

import type { BackendClient } from '../../dev/backend/BackendClient';
import {
  buildCandidateLink,
  createBooth,
  createCandidate,
  getAssessmentRows,
  startWalkUp,
} from './assessments';
import {
  createInterviewBooth,
  scanLink,
  signInAtBooth,
} from './boothInterviews';
import { pressButton, selectOption } from './controls';
import type { Device } from './Device';
import { getNoteInput, openExhibitorDetail, startSeeker } from './seekerSteps';

/** An edit on one phone, and the wait until the other phone shows it. */
interface LiveChange {
  makeEdit(): Promise<void>;
  waitUntilShown(): Promise<void>;
}

export async function prepareNoteChange(
  api: BackendClient,
  reader: Device,
  writer: Device,
): Promise<LiveChange> {
  const { fair, seeker } = await startSeeker(api, reader);
  await writer.signIn(seeker, fair);
  await openExhibitorDetail(reader.page);
  await openExhibitorDetail(writer.page);
  return {
    makeEdit: () => getNoteInput(writer.page).fill('Ask about mentoring'),
    waitUntilShown: () =>
      expect(getNoteInput(reader.page)).toHaveValue('Ask about mentoring'),
  };
}

export async function prepareAssessmentChange(
  api: BackendClient,
  reader: Device,
  writer: Device,
): Promise<LiveChange> {
  const { fair, exhibitor, recruiter } = await createBooth(api);
  await reader.signIn(recruiter, fair);
  await writer.signIn(await api.createRecruiter(exhibitor), fair);
  await reader.openTab('Assessments');
  await writer.openTab('Assessments');
  await selectOption(reader.page, 'Whole team');
  await startWalkUp(writer.page, 'Sam Lee');
  await selectOption(writer.page, 'Overall 4 of 5');
  return {
    makeEdit: () => pressButton(writer.page, 'Save'),
    waitUntilShown: () =>
      expect(getAssessmentRows(reader.page, 'Sam Lee')).toBeVisible(),
  };
}

export async function prepareInterviewOffer(
  api: BackendClient,
  reader: Device,
  writer: Device,
): Promise<LiveChange> {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  await reader.signIn(seeker, booth.fair);
  await signInAtBooth(writer, booth);
  await scanLink(writer, buildCandidateLink(seeker, booth.fair));
  await pressButton(writer.page, 'Offer an interview');
  return {
    makeEdit: () => pressButton(writer.page, 'Offer Fri, Apr 13, 9:00 AM'),
    waitUntilShown: () =>
      expect(
        reader.page.getByRole('button', { name: /^Interview offer/ }),
      ).toBeVisible(),
  };
}
