import {
  acceptOffer,
  getSlotStart,
  putOffer,
} from '../../dev/backend/interviewWrites';
import { createInterviewBooth } from '../support/boothInterviews';
import { expect, test } from './support/fixtures';

test('sets the interview grid', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const { fair } = await createInterviewBooth(api, { hasInterviews: false });
  await office.openFair(fair, 'details');
  const interviewsSwitch = page.getByRole('switch', {
    name: /^Interviews Recruiters/,
  });
  await interviewsSwitch.scrollIntoViewIfNeeded();
  await captureScreen('interview-grid-off');

  await interviewsSwitch.check();
  await page.getByLabel('Interviews have their own hours').check();
  await page.getByLabel('Interviews start').fill('2040-04-13T13:00');
  await page.getByLabel('Interviews end').fill('2040-04-13T12:00');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByLabel('Interviews end')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await captureScreen('interview-grid-error');

  await page.getByLabel('Interviews end').fill('2040-04-13T17:00');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Details saved')).toBeVisible();
  await captureScreen('interview-grid');
});

test('counts interviews in the report', async ({
  api,
  office,
  page,
  captureScreen,
}) => {
  const { fair, recruiter } = await createInterviewBooth(api);
  const seeker = await api.createSeeker();
  const offer = await putOffer(api, recruiter, seeker, {
    startsAt: getSlotStart(fair, 0),
  });
  await acceptOffer(api, seeker, offer);

  await office.openFair(fair, 'report');

  await expect(page.getByRole('group', { name: 'Interviews' })).toHaveText(
    /^1/,
  );
  await captureScreen('report-interviews');
});
