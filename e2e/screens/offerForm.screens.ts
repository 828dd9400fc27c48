import { putOffer } from '../../dev/backend/interviewWrites';
import {
  createCandidate,
  getAssessmentRows,
  getProfileCode,
  startWalkUp,
  syncOnServer,
} from '../support/assessments';
import {
  createInterviewBooth,
  getSlot,
  offerOnServer,
  signInAtBooth,
} from '../support/boothInterviews';
import { pressButton, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { dismissBanners, setFairTime } from '../support/screenSteps';

test('a first offer by a recruiter with no name, in another time zone', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api, {
    timeZone: 'America/Chicago',
  });
  await api
    .createUserClient(booth.recruiter.token)
    .PATCH('/me', { body: { displayName: '' } });
  await signInAtBooth(device, booth);
  await startWalkUp(page, 'Sam Okafor');
  await pressButton(page, 'Offer an interview');
  await captureScreen('interview-offer-name');

  await page.getByRole('button', { name: /^Book / }).click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await captureScreen('interview-offer-name-error');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Whitfield');
  await device.setOffline(true);
  await device.fillStorage();
  await page.getByRole('button', { name: /^Book / }).click();
  await expect(page.getByText('Free up some storage').last()).toBeVisible();
  await captureScreen('interview-offer-save-error');
});

test('the form is overtaken while it is open', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  await syncOnServer(api, booth, [{ seekerCode: getProfileCode(seeker) }]);
  await setFairTime(page, booth.fair, -24 * 60);
  await signInAtBooth(device, booth);
  await getAssessmentRows(page).click();
  await device.failRequests('**/seekers/*');
  await pressButton(page, 'Offer an interview');
  await expect(page.getByText('Can’t check when')).toBeVisible();
  await captureScreen('interview-offer-busy-unknown');

  await device.restoreRequests();
  const { id, startsAt } = await offerOnServer(api, booth, seeker, 2);
  await expect(page.getByText('already booked this candidate')).toBeVisible();
  await captureScreen('interview-offer-already-booked');

  await pressButton(page, 'Open the interview');
  await pressButton(page, 'Move or edit');
  await selectOption(page, '11:00 AM');
  await expect(getSlot(page, '10:00 AM · Current slot')).toBeVisible();
  await captureScreen('interview-move');

  await putOffer(api, booth.recruiter, seeker, {
    id,
    startsAt,
    status: 'canceled',
  });
  await expect(page.getByText('This interview was canceled.')).toBeVisible();
  await dismissBanners(page);
  await captureScreen('interview-offer-canceled');

  await pressButton(page, 'Go back');
  await pressButton(page, 'Offer another time');
  await page.clock.fastForward('30:00:00');
  await expect(page.getByText('No interview times are left.')).toBeVisible();
  await captureScreen('interview-offer-no-times');

  await api.admin.PATCH('/admin/fairs/{fair_id}', {
    params: { path: { fair_id: booth.fair.id } },
    body: { hasInterviews: false },
  });
  await expect(page.getByText('Interviews are turned off.')).toBeVisible();
  await captureScreen('interview-offer-off');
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
  await captureScreen('interview-updates-banner');

  await dismissBanners(page);
  await pressButton(page, 'Offer an interview');
  await expect(page.getByText('Your booth access has ended.')).toBeVisible();
  await captureScreen('interview-offer-access-ended');
});
