import { putInterview } from '../../dev/backend/interviewWrites';
import {
  buildCandidateLink,
  createCandidate,
  getAssessmentRows,
  getProfileCode,
  rateAndSave,
  startWalkUp,
  syncOnServer,
} from '../support/assessments';
import {
  createInterviewBooth,
  createRivalBooth,
  getAgendaRow,
  getSlot,
  offerOnServer,
  offerSuggestedTime,
  scanLink,
  signInAtBooth,
} from '../support/boothInterviews';
import { pressButton, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';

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

  await pressButton(page, 'Dismiss notification');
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

test('an offer made offline', async ({ api, device, page, captureScreen }) => {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  await signInAtBooth(device, booth);
  await selectOption(page, 'Interviews');
  await captureScreen('interview-agenda-empty');

  await device.setOffline(true);
  await scanLink(device, `${buildCandidateLink(seeker, booth.fair)}&busy=0.4`);
  await pressButton(page, 'Offer an interview');
  await selectOption(page, '9:00 AM · Candidate busy');
  await captureScreen('interview-offer-offline');

  await pressButton(page, 'Back');
  await offerSuggestedTime(page, '9:30 AM');
  await rateAndSave(page);
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await captureScreen('interview-agenda-unconfirmed');

  await offerOnServer(api, await createRivalBooth(api, booth), seeker, 1);
  await device.setOffline(false);
  await expect(page.getByText(/Tap to rebook/)).toBeVisible();
  await captureScreen('interview-agenda-rejected');

  await pressButton(page, 'All times');
  await expect(getSlot(page, '9:30 AM · Candidate busy')).toBeDisabled();
  await expect(page.getByText(/Tap to rebook/)).toBeHidden();
  await captureScreen('interview-rebook');

  await pressButton(page, 'Back');
  await selectOption(page, 'Mine');
  await expect(page.getByText('1 interview didn’t go through.')).toBeVisible();
  await captureScreen('interview-rejected-notice');
});

test('no interview can be offered', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api, {
    endsAt: '2040-04-13T17:00:00Z',
  });
  const seeker = await createCandidate(api);
  const offers = [
    await offerOnServer(api, booth, 'Sam Okafor', 0),
    await offerOnServer(api, booth, 'Mei Larsen', 1),
  ];
  await syncOnServer(api, booth, [{ seekerCode: getProfileCode(seeker) }]);
  await signInAtBooth(device, booth);
  await getAssessmentRows(page).click();
  await pressButton(page, 'Offer an interview');
  await expect(page.getByText('No time is free for both')).toBeVisible();
  await captureScreen('interview-offer-full');

  await pressButton(page, 'Back');
  await api.withdrawExhibitor(booth.exhibitor.id);
  await expect(
    page.getByText(`${offers.length} interview updates`),
  ).toBeVisible();
  await pressButton(page, 'Offer an interview');
  await expect(page.getByText('Your booth access has ended.')).toBeVisible();
  await captureScreen('interview-offer-access-ended');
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
