import { createUniqueEmail } from '../../dev/backend/BackendClient';
import {
  acceptOffer,
  getSlotStart,
  putOffer,
} from '../../dev/backend/interviewWrites';
import { seedDemoData } from '../../dev/demo/seedDemoData';
import {
  getRunningFairHours,
  seedBoothDay,
  seedEndedFair,
  seedSeekerDay,
} from '../../dev/demo/seedDemoDay';
import { createInterviewBooth } from '../support/boothInterviews';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { scrollToText, setFairTime } from '../support/screenSteps';
import { EXHIBITOR_NAME, startSeeker } from '../support/seekerSteps';

test('My Day before the fair', async ({ api, device, page, captureScreen }) => {
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  await device.openTab('My Day');
  await expect(page.getByText('Complete your profile')).toBeVisible();
  await captureScreen('my-day-before');

  await api.addFavorites(seeker, [exhibitor]);
  await expect(page.getByText('1 favorite picked')).toBeVisible();
  await scrollToText(page, 'Get ready');
  await captureScreen('my-day-before-prepared');

  await setFairTime(page, fair, 20);
  await device.restart();
  await device.openTab('My Day');
  await expect(page.getByText('The fair is on')).toBeVisible();
  await captureScreen('my-day-open');

  await pressButton(page, 'Mark visited');
  await expect(page.getByText('You’ve met all your favorites')).toBeVisible();
  await captureScreen('my-day-route-done');
});

test('My Day on the morning of the fair', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const { fair } = await createInterviewBooth(api);
  await setFairTime(page, fair, -95);
  await device.signIn(await api.createSeeker(), fair);
  await device.openTab('My Day');
  await expect(page.getByText(/^In 1 h \d+ min$/)).toBeVisible();
  await captureScreen('my-day-same-day');
});

test('a day with no favorites and no interviews', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  await setFairTime(page, fair, 20);
  await device.restart();
  await device.openTab('My Day');
  await expect(page.getByText('Pick your favorites')).toBeVisible();
  await captureScreen('my-day-open-empty');

  await page.clock.fastForward('07:00:00');
  await expect(page.getByText('Who did you meet?')).toBeVisible();
  await captureScreen('my-day-after-empty');

  await api.putNote(seeker, exhibitor.id, 'Ask about the mentor program');
  await page.getByRole('checkbox', { name: /Followed up/ }).click();
  await expect(page.getByText('All followed up')).toBeVisible();
  await captureScreen('my-day-after-done');
});

test('My Day during and after the demo day', async ({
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
  await captureScreen('my-day-during');
  await scrollToText(page, 'Next booth');
  await captureScreen('my-day-next-booth');
  await scrollToText(page, 'My interviews');
  await captureScreen('my-day-schedule');

  await pressButton(page, 'Show my code');
  await captureScreen('my-day-code');
  await pressButton(page, 'Close');
  await pressButton(page, 'Details');
  await captureScreen('my-day-interview');

  await setFairTime(page, demo.fair, 171);
  await device.restart();
  await expect(page.getByText('Interview in 9 minutes')).toBeVisible();
  await captureScreen('interview-reminder');

  await device.openTab('My Day');
  await page.clock.fastForward('10:00');
  await expect(page.getByText('Interview now')).toBeVisible();
  await captureScreen('my-day-interview-now');

  await page.clock.fastForward('07:00:00');
  await expect(page.getByText('The fair has ended')).toBeVisible();
  await captureScreen('my-day-after');
  await scrollToText(page, 'My interviews');
  await captureScreen('my-day-after-schedule');
});

test('the demo day is in progress', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const logins = {
    seekerEmail: createUniqueEmail(),
    recruiterEmail: createUniqueEmail(),
  };
  const demo = await seedDemoData(api, logins, getRunningFairHours());
  await seedSeekerDay(api, demo);
  await seedBoothDay(api, demo);
  await seedEndedFair(api, demo);
  await device.signIn(demo.seeker, demo.fair);
  await device.openTab('My Day');
  await expect(page.getByText('Next interview')).toBeVisible();
  await expect(page.getByText('Awaiting your answer')).toBeVisible();
  await captureScreen('my-day-demo');
});

test('My Day while data is missing', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair();
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: EXHIBITOR_NAME },
  ]);
  const seeker = await api.createSeeker();
  await device.stallRequests('**/exhibitors*');
  await device.signIn(seeker, fair);
  await device.openTab('My Day');
  await captureScreen('my-day-loading');

  await device.restoreRequests();
  await device.failRequests('**/interviews*');
  await putOffer(api, await api.createRecruiter(exhibitor!), seeker, {
    startsAt: getSlotStart(fair, 0),
  });
  await expect(page.getByText('Couldn’t update your interviews')).toBeVisible();
  await captureScreen('my-day-sync-error');
});

test('a thank-you asks for a missing name', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const fair = await api.createFair();
  const [exhibitor] = await api.importExhibitors(fair.id, [
    { name: EXHIBITOR_NAME },
  ]);
  const seeker = await api.createSeeker();
  const recruiter = await api.createRecruiter(exhibitor!);
  const offer = await putOffer(api, recruiter, seeker, {
    startsAt: getSlotStart(fair, 0),
  });
  await acceptOffer(api, seeker, offer);
  await setFairTime(page, fair, 600);
  await device.signIn(seeker, fair);
  await device.openTab('My Day');
  await pressButton(page, `Thank-you draft for ${EXHIBITOR_NAME}`);
  await captureScreen('follow-up-name');

  const nameInput = page.getByRole('textbox', { name: 'Full name' });
  await pressButton(page, 'Open draft');
  await expect(page.getByText(/^Enter your/)).toBeVisible();
  await captureScreen('follow-up-name-missing');

  await device.setOffline(true);
  await device.fillStorage();
  await nameInput.fill('Maya Ortiz');
  await pressButton(page, 'Open draft');
  await expect(page.getByText('Couldn’t save on this phone')).toBeVisible();
  await captureScreen('follow-up-name-save-error');
});
