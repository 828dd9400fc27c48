import type { Page } from '@playwright/test';

import {
  acceptOffer,
  getSlotStart,
  putInterview,
  putOffer,
} from '../../dev/backend/interviewWrites';
import {
  buildCandidateLink,
  createCandidate,
  getAssessmentRows,
  rateAndSave,
  startWalkUp,
} from '../support/assessments';
import {
  createInterviewBooth,
  createRivalBooth,
  getAgendaRow,
  getSlot,
  offerOnServer,
  scanLink,
  signInAtBooth,
} from '../support/boothInterviews';
import { pressButton, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { dismissBanners, setFairTime } from '../support/screenSteps';

async function confirmCancellation(page: Page) {
  await pressButton(page, 'Cancel interview');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel interview' })
    .click();
}

test("a booth's agenda", async ({ api, device, page, captureScreen }) => {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  const decliner = await api.createSeeker({ displayName: 'Mei Larsen' });
  const colleague = await api.createRecruiter(booth.exhibitor, {
    displayName: 'Priya Nair',
  });
  const colleagueBooth = { ...booth, recruiter: colleague };
  await offerOnServer(api, await createRivalBooth(api, booth), seeker, 1);
  await offerOnServer(api, booth, 'Sam Okafor', 0);
  await offerOnServer(
    api,
    colleagueBooth,
    'Alexandria Montgomery-Featherstonehaugh',
    0,
  );
  const { id, startsAt } = await offerOnServer(
    api,
    colleagueBooth,
    decliner,
    3,
  );
  await signInAtBooth(device, booth);

  await scanLink(device, buildCandidateLink(seeker, booth.fair));
  await captureScreen('interview-editor-button');

  await pressButton(page, 'Offer an interview');
  await expect(getSlot(page, '9:30 AM · Candidate busy')).toBeDisabled();
  await captureScreen('interview-offer');

  await pressButton(page, 'Offer Fri, Apr 13, 10:00 AM');
  await expect(page.getByText('Awaiting answer')).toBeVisible();
  await captureScreen('interview-editor-offered');

  await rateAndSave(page);
  await captureScreen('interview-candidate-row');

  await selectOption(page, 'Interviews');
  await captureScreen('interview-agenda');

  await putInterview(api, decliner, { id, startsAt, status: 'declined' });
  await expect(page.getByText('Mei Larsen declined')).toBeVisible();
  await captureScreen('interview-answer-banner');

  await dismissBanners(page);
  await getAgendaRow(page, 'Mei Larsen').click();
  await captureScreen('interview-details-declined');

  await pressButton(page, 'Back');
  await getAgendaRow(page, 'Jordan Rivera').click();
  await captureScreen('interview-details');

  await pressButton(page, 'Cancel interview');
  await expect(page.getByText('Cancel this interview?')).toBeVisible();
  await captureScreen('interview-cancel-dialog');

  await pressButton(page, 'Keep it');
  await pressButton(page, 'Back');
  await selectOption(page, 'Whole team');
  await getAssessmentRows(page).click();
  await expect(page.getByText('Awaiting answer')).toBeVisible();
  await captureScreen('interview-candidate');
});

test('an agenda that is loading, searched and filtered', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api);
  await api.createRecruiter(booth.exhibitor, { displayName: 'Priya Nair' });
  await offerOnServer(api, booth, 'Sam Okafor', 0);
  await offerOnServer(api, booth, 'Mei Larsen', 4);
  await setFairTime(page, booth.fair, 45);
  await device.stallRequests('**/interviews*');
  await device.signIn(booth.recruiter, booth.fair);
  await selectOption(page, 'Interviews');
  await captureScreen('interview-agenda-loading');

  await device.failRequests('**/interviews*');
  await device.restart();
  await selectOption(page, 'Interviews');
  await expect(page.getByText('Not downloaded yet')).toBeVisible();
  await captureScreen('interview-agenda-not-downloaded');

  await device.restoreRequests();
  await device.restart();
  await selectOption(page, 'Interviews');
  await expect(page.getByText('Finished · Today')).toBeVisible();
  await captureScreen('interview-agenda-today');

  await device.disableFileSharing();
  await pressButton(page, 'Share the agenda');
  await expect(page.getByText('Couldn’t share the agenda.')).toBeVisible();
  await captureScreen('interview-agenda-share-error');

  await selectOption(page, 'Priya Nair');
  await captureScreen('interview-agenda-free-interviewer');

  await pressButton(page, 'Show everyone’s');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('Okafir');
  await expect(page.getByText('Mei Larsen')).toBeHidden();
  await captureScreen('interview-agenda-near-spelling');

  await page.getByRole('searchbox').fill('Zimmerman');
  await expect(page.getByText('No interviews match.')).toBeVisible();
  await captureScreen('interview-agenda-no-match');
});

test('the details of each status', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  const colleague = await api.createRecruiter(booth.exhibitor, {
    displayName: 'Priya Nair',
  });
  const offer = await putOffer(api, booth.recruiter, seeker, {
    startsAt: getSlotStart(booth.fair, 0),
  });
  await acceptOffer(api, seeker, offer);
  await offerOnServer(api, booth, 'Sam Okafor', 1);
  await offerOnServer(api, { ...booth, recruiter: colleague }, 'Mei Larsen', 2);
  await api.createUserClient(colleague.token).DELETE('/me');
  const formerSeeker = await api.createSeeker();
  await offerOnServer(api, booth, formerSeeker, 3);
  await api.createUserClient(formerSeeker.token).DELETE('/me');
  await signInAtBooth(device, booth);
  await selectOption(page, 'Interviews');

  await getAgendaRow(page, 'Jordan Rivera').click();
  await captureScreen('interview-details-accepted');

  await pressButton(page, 'Back');
  await getAgendaRow(page, 'Mei Larsen').click();
  await captureScreen('interview-details-canceled');

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /10:30.*Canceled$/ }).click();
  await expect(page.getByText('deleted their account')).toBeVisible();
  await expect(page.getByText('Offer another time')).toBeHidden();
  await captureScreen('interview-details-deleted-account');

  await pressButton(page, 'Back');
  await getAgendaRow(page, 'Sam Okafor').click();
  await captureScreen('interview-details-walk-up');

  await device.setOffline(true);
  await confirmCancellation(page);
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await captureScreen('interview-details-unsent');

  await pressButton(page, 'Back');
  await getAgendaRow(page, 'Jordan Rivera').click();
  await device.fillStorage();
  await confirmCancellation(page);
  await expect(page.getByText('Free up some storage')).toBeVisible();
  await captureScreen('interview-details-save-error');
});

test('interviews are turned off', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api, { hasInterviews: false });
  await device.signIn(booth.recruiter, booth.fair);
  await selectOption(page, 'Interviews');
  await expect(page.getByText('Interviews are turned off.')).toBeVisible();
  await captureScreen('interview-agenda-off');

  await startWalkUp(page, 'Sam Okafor');
  await expect(
    page.getByRole('button', { name: 'Offer an interview' }),
  ).toBeHidden();
});
