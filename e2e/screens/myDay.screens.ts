import type { Page } from '@playwright/test';

import { createUniqueEmail, type Fair } from '../../dev/backend/BackendClient';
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
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { EXHIBITOR_NAME, startSeeker } from '../support/seekerSteps';

/** Sets the phone's clock to `minuteCount` after the fair's start. Call it before a launch. */
function setFairTime(page: Page, fair: Fair, minuteCount: number) {
  return page.clock.setSystemTime(
    Date.parse(fair.startsAt) + minuteCount * 60_000,
  );
}

async function dismissBanner(page: Page) {
  await pressButton(page, 'Dismiss notification');
  await expect(page.getByLabel('Dismiss notification')).toBeHidden();
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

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

  await setFairTime(page, demo.fair, 600);
  await device.restart();
  await device.openTab('My Day');
  await expect(page.getByText('The fair has ended')).toBeVisible();
  await captureScreen('my-day-after');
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

test('offers and updates', async ({ api, device, page, captureScreen }) => {
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  await api.addFavorites(seeker, [exhibitor]);
  const recruiter = await api.createRecruiter(exhibitor);
  const offer = await putOffer(api, recruiter, seeker, {
    startsAt: getSlotStart(fair, 2),
    location: 'Table 4',
  });
  await expect(page.getByText('Interview offer')).toBeVisible();
  await captureScreen('interview-offer-banner');
  await page.getByText('Interview offer').click();

  await device.setOffline(true);
  await pressButton(page, `Accept ${EXHIBITOR_NAME}`);
  await scrollToText(page, 'My interviews');
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await captureScreen('my-day-answer-offline');

  const movedOffer = await putOffer(api, recruiter, seeker, {
    id: offer.id,
    startsAt: getSlotStart(fair, 5),
    location: 'Table 4',
  });
  await device.setOffline(false);
  await dismissBanner(page);
  await scrollToText(page, 'Awaiting your answer');
  await expect(page.getByText('You accepted the old time')).toBeVisible();
  await captureScreen('my-day-offer-moved');

  await acceptOffer(api, seeker, movedOffer);
  await api.moveExhibitor(exhibitor.id, '305');
  await expect(page.getByText('Now at booth 305, not 101.')).toBeVisible();
  await scrollToText(page, 'Updates');
  await captureScreen('my-day-favorite-moved');

  await api.withdrawExhibitor(exhibitor.id);
  await dismissBanner(page);
  await expect(page.getByText('no longer at the fair')).toBeVisible();
  await captureScreen('my-day-withdrawn');
});

test('an interview agreed on paper', async ({
  api,
  demo,
  device,
  page,
  captureScreen,
}) => {
  await seedSeekerDay(api, demo);
  await device.signIn(demo.seeker, demo.fair);
  await device.openTab('My Day');
  await page.getByRole('button', { name: 'Add an interview' }).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Choose the exhibitor.')).toBeVisible();
  await captureScreen('paper-interview-errors');

  await pressButton(page, 'Exhibitor: Choose an exhibitor');
  await captureScreen('paper-interview-exhibitors');
  await page.getByRole('dialog').getByText(demo.exhibitors[42]!.name).click();
  await page.getByRole('radio', { name: 'Busy' }).first().click();
  await expect(page.getByText('This clashes with')).toBeVisible();
  await captureScreen('paper-interview-clash');

  await device.setOffline(true);
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Save');
  const recruiter = await api.createRecruiter(demo.exhibitors[1]!);
  await putOffer(api, recruiter, demo.seeker, {
    startsAt: getSlotStart(demo.fair, 0),
  });
  await device.setOffline(false);
  await dismissBanner(page);
  await expect(page.getByText('Interview not saved')).toBeVisible();
  await scrollToText(page, 'Updates');
  await captureScreen('paper-interview-refused');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await pressButton(page, 'Remove interview');
  await captureScreen('paper-interview-remove');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Interview removed.')).toBeVisible();
  await expect(page.getByText('Interview not saved')).toBeHidden();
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
});
