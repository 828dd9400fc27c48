import { seedSeekerDay } from '../../dev/demo/seedDemoDay';
import {
  buildCandidateLink,
  createCandidate,
  rateAndSave,
} from '../support/assessments';
import {
  createInterviewBooth,
  createRivalBooth,
  getAgendaRow,
  offerOnServer,
  scanLink,
  signInAtBooth,
} from '../support/boothInterviews';
import { pressButton, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  dismissBanners,
  scrollToText,
  setFairTime,
} from '../support/screenSteps';

test.beforeEach(({ device }) => {
  device.fontScale = 2;
});

test('a booth at 200% text size', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  await api.createRecruiter(booth.exhibitor, { displayName: 'Priya Nair' });
  await offerOnServer(api, booth, 'Alexandria Montgomery', 0);
  await signInAtBooth(device, booth);
  await selectOption(page, 'Interviews');
  await getAgendaRow(page, 'Alexandria Montgomery').scrollIntoViewIfNeeded();
  await captureScreen('large-text-agenda');

  await getAgendaRow(page, 'Alexandria Montgomery').click();
  await captureScreen('large-text-details');

  await pressButton(page, 'Back');
  await device.setOffline(true);
  await scanLink(device, `${buildCandidateLink(seeker, booth.fair)}&busy=2`);
  await pressButton(page, 'Offer an interview');
  await captureScreen('large-text-offer');

  await selectOption(page, '10:00 AM · Candidate busy');
  await scrollToText(page, 'Fri, Apr 13');
  await captureScreen('large-text-slots');

  await pressButton(page, 'Offer Fri, Apr 13, 10:00 AM');
  await rateAndSave(page);
  await offerOnServer(api, await createRivalBooth(api, booth), seeker, 2);
  await device.setOffline(false);
  await expect(page.getByText(/Tap to rebook/)).toBeVisible();
  await captureScreen('large-text-banner');

  await dismissBanners(page);
  await scrollToText(page, 'Needs attention');
  await captureScreen('large-text-rejected');
});

test('My Day at 200% text size', async ({
  api,
  demo,
  device,
  page,
  captureScreen,
}) => {
  await seedSeekerDay(api, demo);
  await setFairTime(page, demo.fair, 135);
  await device.signIn(demo.seeker, demo.fair);
  await device.openTab('My Day');
  await expect(page.getByText('Ask about the mentor program')).toBeVisible();
  await captureScreen('large-text-my-day');
  await scrollToText(page, 'Awaiting your answer');
  await captureScreen('large-text-seeker-offer');
  await scrollToText(page, 'Next booth');
  await captureScreen('large-text-next-booth');
  await scrollToText(page, 'My interviews');
  await captureScreen('large-text-schedule');

  await pressButton(page, 'Details');
  await captureScreen('large-text-interview');

  await pressButton(page, 'Close');
  await api.withdrawExhibitor(demo.recruiterExhibitor.id);
  await expect(page.getByText('Interview canceled')).toHaveCount(2);
  await scrollToText(page, 'Updates');
  await dismissBanners(page);
  await captureScreen('large-text-updates');

  await page.getByRole('button', { name: 'Add an interview' }).click();
  await captureScreen('large-text-paper-interview');
});
