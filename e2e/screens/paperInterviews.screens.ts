import { getSlotStart, putOffer } from '../../dev/backend/interviewWrites';
import { seedSeekerDay } from '../../dev/demo/seedDemoDay';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { dismissBanners, scrollToText } from '../support/screenSteps';
import { EXHIBITOR_NAME, startSeeker } from '../support/seekerSteps';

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
  await page.getByRole('searchbox').fill('Zzzzzz');
  await expect(page.getByText('No exhibitors match.').last()).toBeVisible();
  await captureScreen('paper-interview-no-match');
  await page.getByRole('searchbox').fill('');
  await page.getByRole('dialog').getByText(demo.exhibitors[42]!.name).click();
  await page.getByRole('radio', { name: 'Busy' }).first().click();
  await expect(page.getByText('This clashes with')).toBeVisible();
  await captureScreen('paper-interview-clash');

  await pressButton(page, 'Back');
  await captureScreen('paper-interview-discard');
  await pressButton(page, 'Keep editing');

  await device.setOffline(true);
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /Not confirmed yet/ }).click();
  await captureScreen('paper-interview-details');
  await pressButton(page, 'Close');
  const recruiter = await api.createRecruiter(demo.exhibitors[1]!);
  await putOffer(api, recruiter, demo.seeker, {
    startsAt: getSlotStart(demo.fair, 0),
  });
  await device.setOffline(false);
  await expect(page.getByText('Interview offer')).toBeVisible();
  await dismissBanners(page);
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

test('a paper interview that cannot be saved', async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  async function openExhibitorSheet() {
    await page.getByRole('button', { name: 'Add an interview' }).click();
    await pressButton(page, 'Exhibitor: Choose an exhibitor');
  }

  async function saveInterview() {
    await page.getByRole('dialog').getByText(EXHIBITOR_NAME).click();
    await page
      .getByRole('radio')
      .filter({ hasNotText: 'Busy' })
      .first()
      .click();
    await pressButton(page, 'Save');
  }

  await startSeeker(api, device);
  await device.openTab('My Day');
  await openExhibitorSheet();
  await page.getByRole('searchbox').fill('Cedra');
  await expect(page.getByText(/“Cedra”/)).toBeVisible();
  await captureScreen('paper-interview-near-spelling');

  await device.setOffline(true);
  await device.fillStorage();
  await saveInterview();
  await expect(page.getByText('Couldn’t save on this phone')).toBeVisible();
  await captureScreen('paper-interview-save-error');

  await device.restart();
  await device.openTab('My Day');
  await openExhibitorSheet();
  await saveInterview();
  await expect(page.getByText('Interview saved.')).toBeVisible();
  await openExhibitorSheet();
  await saveInterview();
  await expect(page.getByText('You already added an interview')).toBeVisible();
  await captureScreen('paper-interview-duplicate');
});
