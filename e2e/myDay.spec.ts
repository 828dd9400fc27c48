import { getSlotStart, putOffer } from '../dev/backend/interviewWrites';
import { expect, test } from './support/fixtures';
import { startSeeker } from './support/seekerSteps';

test('a restart keeps the badge of a moved offer, and does not replay its banner', async ({
  api,
  device,
  page,
}) => {
  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  const recruiter = await api.createRecruiter(exhibitor);
  const { id } = await putOffer(api, recruiter, seeker, {
    startsAt: getSlotStart(fair, 0),
  });
  await expect(page.getByText('Interview offer')).toBeVisible();
  await putOffer(api, recruiter, seeker, {
    id,
    startsAt: getSlotStart(fair, 1),
  });
  await expect(page.getByText('Interview moved')).toBeVisible();

  await device.restart();

  await expect(
    page.getByRole('tab', { name: 'My Day, 1 offer to answer' }),
  ).toBeVisible();
  expect(await page.getByText('Interview moved').count()).toBe(0);
});
