import { buildAssessLink } from '../../src/utils/profileCode';
import {
  buildCandidateLink,
  createCandidate,
  rateAndSave,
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
import { dismissBanners } from '../support/screenSteps';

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
  await expect(page.getByText('The candidate was busy')).toBeVisible();
  await captureScreen('interview-offer-busy-warning');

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

test('a move loses its slot', async ({ api, device, page, captureScreen }) => {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  await offerOnServer(api, booth, seeker, 0);
  await signInAtBooth(device, booth);
  await selectOption(page, 'Interviews');
  await getAgendaRow(page, 'Jordan Rivera').click();
  await device.failRequests('**/seekers/*');
  await device.setOffline(true);
  await pressButton(page, 'Move or edit');
  await selectOption(page, '10:00 AM');
  await pressButton(page, 'Move to Fri, Apr 13, 10:00 AM');

  await offerOnServer(api, await createRivalBooth(api, booth), seeker, 2);
  await device.setOffline(false);
  await expect(page.getByText(/Tap to rebook/)).toBeVisible();
  await dismissBanners(page);
  await captureScreen('interview-move-rejected');

  await pressButton(page, 'All times');
  await expect(getSlot(page, '10:00 AM · Was taken')).toBeVisible();
  await captureScreen('interview-move-was-taken');
});

test('a colleague has booked the candidate first', async ({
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
  await signInAtBooth(device, booth);
  await device.setOffline(true);
  await scanLink(device, buildCandidateLink(seeker, booth.fair));
  await offerSuggestedTime(page, '9:00 AM');
  await rateAndSave(page);

  await offerOnServer(api, { ...booth, recruiter: colleague }, seeker, 2);
  await device.setOffline(false);
  await page
    .getByRole('alert')
    .getByText(/isn’t booked for/)
    .click();
  await expect(page.getByText('Not booked', { exact: true })).toBeVisible();
  await captureScreen('interview-details-not-booked');

  await pressButton(page, 'Discard offer');
  await expect(page.getByText('This offer was discarded.')).toBeVisible();
  await captureScreen('interview-discarded');
});

test('no account has the code', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api);
  await signInAtBooth(device, booth);
  await selectOption(page, 'Interviews');
  await device.setOffline(true);
  await scanLink(
    device,
    buildAssessLink({
      profileCode: 'ZZZ999',
      name: 'Sam Okafor',
      fairId: booth.fair.id,
    }),
  );
  await offerSuggestedTime(page, '9:00 AM');
  await rateAndSave(page);

  await device.setOffline(false);
  await expect(page.getByText('code wasn’t found')).toBeVisible();
  await captureScreen('interview-agenda-code-not-found');

  await dismissBanners(page);
  await getAgendaRow(page, 'Sam Okafor').click();
  await captureScreen('interview-details-code-not-found');
});

test('an offer loses the only slot', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api, {
    interviewsEndAt: '2040-04-13T16:30:00Z',
  });
  const seeker = await createCandidate(api);
  await signInAtBooth(device, booth);
  await selectOption(page, 'Interviews');
  await device.setOffline(true);
  await scanLink(device, buildCandidateLink(seeker, booth.fair));
  await offerSuggestedTime(page, '9:00 AM');
  await rateAndSave(page);

  await offerOnServer(api, await createRivalBooth(api, booth), seeker, 0);
  await device.setOffline(false);
  await expect(page.getByText('No time is free for both')).toBeVisible();
  await dismissBanners(page);
  await captureScreen('interview-agenda-no-free-time');
});
