import {
  acceptOffer,
  getSlotStart,
  putOffer,
} from '../../dev/backend/interviewWrites';
import { createBooth } from '../support/assessments';
import { createRivalBooth, offerOnServer } from '../support/boothInterviews';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { dismissBanners, scrollToText } from '../support/screenSteps';
import { EXHIBITOR_NAME, startSeeker } from '../support/seekerSteps';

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
  await expect(page.getByText('You accepted the old time')).toHaveCount(2);
  await dismissBanners(page);
  await scrollToText(page, 'Awaiting your answer');
  await captureScreen('my-day-offer-moved');

  await acceptOffer(api, seeker, movedOffer);
  await expect(page.getByText('Awaiting your answer')).toBeHidden();
  await putOffer(api, recruiter, seeker, {
    id: offer.id,
    startsAt: movedOffer.startsAt,
    location: 'Room B',
  });
  await expect(page.getByText('Interview changed')).toHaveCount(2);
  await dismissBanners(page);
  await api.moveExhibitor(exhibitor.id, '305');
  await expect(page.getByText('Now at booth 305, not 101.')).toBeVisible();
  await scrollToText(page, 'Updates');
  await captureScreen('my-day-favorite-moved');

  await api.withdrawExhibitor(exhibitor.id);
  await expect(page.getByText('Interview canceled')).toHaveCount(2);
  await dismissBanners(page);
  await expect(page.getByText('no longer at the fair')).toBeVisible();
  await captureScreen('my-day-withdrawn');

  await page.getByRole('button', { name: /Room B.*Canceled/ }).click();
  await captureScreen('my-day-interview-canceled');
});

test('a changed answer loses its slot', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  const recruiter = await api.createRecruiter(exhibitor);
  await device.openTab('My Day');
  await offerOnServer(api, { fair, exhibitor, recruiter }, seeker, 2);
  await page.getByRole('button', { name: /with Dana Whitfield/ }).click();
  await dismissBanners(page);
  await captureScreen('my-day-interview-offered');

  await page.getByRole('dialog').getByText('Decline', { exact: true }).click();
  const declinedRow = page.getByRole('button', { name: /Table 4.*Declined$/ });
  await declinedRow.click();
  await captureScreen('my-day-interview-declined');

  await device.setOffline(true);
  await pressButton(page, 'Accept instead');
  await offerOnServer(api, await createRivalBooth(api, { fair }), seeker, 2);
  await device.setOffline(false);
  await expect(page.getByText('Your answer didn’t go through')).toHaveCount(2);
  await expect(page.getByText('Awaiting your answer')).toBeVisible();
  await captureScreen('my-day-answer-rejected-banner');

  await dismissBanners(page);
  await scrollToText(page, 'Updates');
  await captureScreen('my-day-answer-rejected');

  await declinedRow.click();
  await expect(page.getByText('at this time now')).toBeVisible();
  await captureScreen('my-day-interview-conflict');
});

test('offers at this fair and at another', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const otherBooth = await createBooth(api, undefined, {
    name: 'High Desert Teacher Hiring Day',
  });
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  const recruiter = await api.createRecruiter(exhibitor);
  await device.openTab('My Day');
  await offerOnServer(api, otherBooth, seeker, 8);
  await expect(page.getByText('You have an interview offer at')).toBeVisible();
  await captureScreen('my-day-other-fair');

  await device.setOffline(true);
  await offerOnServer(api, { fair, exhibitor, recruiter }, seeker, 0);
  await offerOnServer(api, await createRivalBooth(api, { fair }), seeker, 2);
  await device.setOffline(false);
  await expect(page.getByText('2 interview updates')).toBeVisible();
  await captureScreen('my-day-updates-banner');

  await dismissBanners(page);
  await device.setOffline(true);
  await device.fillStorage();
  await pressButton(page, `Accept ${EXHIBITOR_NAME}`);
  await expect(page.getByText('Couldn’t save on this phone')).toBeVisible();
  await captureScreen('my-day-save-error');
});
