import type { Page } from '@playwright/test';
import Papa from 'papaparse';

import { generateExhibitors } from '../dev/demo/exhibitors';
import { startCountingClicks } from './backOffice/support/clickCounter';
import {
  chooseExhibitorList,
  chooseLogos,
  confirmImport,
  confirmLogos,
  markNoShow,
  swapBooths,
} from './backOffice/support/exhibitorSteps';
import { fillNewFair } from './backOffice/support/fairSteps';
import { expect, test } from './backOffice/support/fixtures';
import {
  pinBlockHall,
  savePins,
  uploadPlan,
} from './backOffice/support/floorPlanSteps';
import {
  chooseRecruiterList,
  sendInvites,
} from './backOffice/support/recruiterSteps';
import { drawBlockHall } from './support/blockHall';
import { searchExhibitors } from './support/exhibitors';

const FAIR_NAME = 'Spring Teacher Hiring Fair';
const EXHIBITOR_COUNT = 90;
const RECRUITER_COUNT = 200;
const MAX_CLICK_COUNT = 80;
const UUID_PATTERN = /[0-9a-f]{8}-[0-9a-f]{4}-/;

const hall = drawBlockHall();
// There are more exhibitors than booths, so the last booths are shared.
const exhibitors = generateExhibitors()
  .slice(0, EXHIBITOR_COUNT)
  .map((exhibitor, index) => ({
    ...exhibitor,
    boothLabel: (hall.booths[index] ?? hall.booths.at(index - EXHIBITOR_COUNT))
      .label,
  }));

/** A registration system's export, with one row per registrant. */
const registrations = Papa.unparse(
  Array.from({ length: RECRUITER_COUNT }, (_, index) => {
    const { name, type, city, state, boothLabel, subjects } =
      exhibitors[index % EXHIBITOR_COUNT];
    return {
      Employer: name,
      'School Type': type,
      City: city,
      State: state,
      'Table #': boothLabel,
      Subjects: subjects?.join('; '),
      'Registrant Name': `Recruiter ${index + 1}`,
      'Registrant Email': `recruiter${index + 1}@example.org`,
    };
  }),
);

async function openSection(page: Page, name: string) {
  await expect(page.locator('body')).not.toContainText(UUID_PATTERN);
  await page
    .getByRole('navigation', { name: 'Main' })
    .getByRole('link', { name })
    .click();
}

test('a coordinator publishes and runs a 90-exhibitor fair with the back office alone', async ({
  api,
  office,
  page,
  createDevice,
}) => {
  test.slow();
  const getClickCount = await startCountingClicks(page);

  await test.step('sign in and create the fair', async () => {
    await office.openSignedOut();
    await page.getByLabel('Admin token').fill(api.connection.adminToken);
    await page.getByRole('button', { name: 'Sign in' }).click();
    await fillNewFair(page, FAIR_NAME);
    await page.getByRole('button', { name: 'Create fair' }).click();
    await openSection(page, 'Details');
    await page.getByLabel('Text').fill('Park in the north garage.');
    await page.getByRole('button', { name: 'Save changes' }).click();
    await expect(page.getByText('Details saved')).toBeVisible();
  });

  await test.step('import the exhibitors and their logos', async () => {
    await openSection(page, 'Exhibitors');
    await chooseExhibitorList(page, registrations);
    await confirmImport(page);
    await chooseLogos(
      page,
      exhibitors.map(({ name }) => `${name}.png`),
    );
    await confirmLogos(page);
  });

  await test.step('pin the floor plan', async () => {
    await openSection(page, 'Floor plan');
    await uploadPlan(page, 'hall.png', hall.png);
    await pinBlockHall(page, hall);
    await savePins(page);
  });

  await test.step('invite the recruiters', async () => {
    await openSection(page, 'Recruiters');
    await chooseRecruiterList(page, registrations);
    await sendInvites(page);
    await expect(
      page.getByText(`Invited ${RECRUITER_COUNT} recruiters`),
    ).toBeVisible();
  });

  await test.step('publish', async () => {
    await openSection(page, 'Overview');
    await expect(page.getByText('6 of 6 done')).toBeVisible();
    await page.getByRole('button', { name: 'Publish fair' }).click();
    await page.getByRole('button', { name: 'Publish', exact: true }).click();
    await expect(page.getByText('Published', { exact: true })).toBeVisible();
  });

  const clickCount = await getClickCount();
  console.log(`Publishing took ${clickCount} clicks.`);
  expect(clickCount).toBeLessThanOrEqual(MAX_CLICK_COUNT);

  const [noShow, firstNeighbor, secondNeighbor] = exhibitors;
  const phone = await createDevice();
  const getPhoneRow = (name: string) =>
    phone.page.getByRole('button', { name });

  await test.step('a phone shows the fair', async () => {
    await phone.signIn(await api.createSeeker());
    await phone.page.getByRole('button', { name: FAIR_NAME }).click();
    await phone.openTab('Exhibitors');
    await expect(
      phone.page.getByText(`${EXHIBITOR_COUNT} exhibitors`),
    ).toBeVisible();
    await expect(getPhoneRow(noShow.name).locator('img')).toBeVisible();
  });

  await test.step('a no-show leaves the phone', async () => {
    await openSection(page, 'Exhibitors');
    await markNoShow(page, noShow.name);
    await expect(
      phone.page.getByText(`${EXHIBITOR_COUNT - 1} exhibitors`),
    ).toBeVisible();
    await expect(getPhoneRow(noShow.name)).toBeHidden();
  });

  await test.step('a booth swap reaches the phone', async () => {
    await swapBooths(page, firstNeighbor.name, secondNeighbor.boothLabel);
    await expect(getPhoneRow(firstNeighbor.name)).toContainText(
      `Booth ${secondNeighbor.boothLabel}`,
    );
    await searchExhibitors(phone.page, secondNeighbor.name);
    await expect(getPhoneRow(secondNeighbor.name)).toContainText(
      `Booth ${firstNeighbor.boothLabel}`,
    );
  });
});
