import {
  createBooth,
  createCandidate,
  enterCode,
  getAssessmentRows,
  getProfileCode,
  rateAndSave,
  startWithName,
} from './support/assessments';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ api, device }) => {
  const booth = await createBooth(api);
  await device.signIn(booth.recruiter, booth.fair);
});

test('shows "Code not found" for an unknown code and offers walk-up mode', async ({
  page,
}) => {
  await enterCode(page, 'ZZZZZZ');

  await expect(page.getByText('Code not found')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Continue as walk-up' }),
  ).toBeVisible();
});

test('keeps the focus in the code boxes after an unknown code', async ({
  page,
}) => {
  await enterCode(page, 'ZZZZZZ');

  await expect(page.getByText('Code not found')).toBeVisible();
  await expect(
    page.getByRole('textbox', { name: 'Profile code' }),
  ).toBeFocused();
});

test.describe('after a walk-up was saved under an unknown code', () => {
  test.beforeEach(async ({ page }) => {
    await enterCode(page, 'ZZZZZZ');
    await pressButton(page, 'Continue as walk-up');
    await startWithName(page, 'Sam Okafor');
    await rateAndSave(page);
  });

  test('marks the row', async ({ page }) => {
    await expect(getAssessmentRows(page)).toHaveText(
      /Sam Okafor.*Code not found.*Synced/,
    );
  });

  test('starts a new assessment for the next person with that code', async ({
    page,
  }) => {
    await enterCode(page, 'ZZZZZZ');
    await pressButton(page, 'Continue as walk-up');
    await startWithName(page, 'Mei Larsen');
    await rateAndSave(page);

    await expect(getAssessmentRows(page)).toHaveCount(2);
  });

  test('attaches the seeker when the code is corrected', async ({
    api,
    page,
  }) => {
    const seeker = await createCandidate(api);

    await getAssessmentRows(page).click();
    await pressButton(page, 'Edit candidate details');
    await page
      .getByRole('textbox', { name: 'Profile code' })
      .fill(getProfileCode(seeker));
    await pressButton(page, 'Save');

    await expect(getAssessmentRows(page)).toHaveText(
      /Jordan Rivera.*Secondary math.*Synced/,
    );
  });
});

test("shows the seeker's profile for a code typed in lower case", async ({
  api,
  page,
}) => {
  const seeker = await createCandidate(api);

  await enterCode(page, getProfileCode(seeker).toLowerCase());

  await expect(
    page.getByRole('heading', { name: 'Jordan Rivera' }),
  ).toBeVisible();
  await expect(
    page.getByText(/Secondary math.*Middle, High school/s),
  ).toBeVisible();
});

test("opens the seeker's résumé", async ({ api, device, page }) => {
  await enterCode(page, getProfileCode(await createCandidate(api)));

  await pressButton(page, 'Résumé');

  await expect
    .poll(() => device.getOpenedUrls())
    .toEqual(['https://example.org/jordan-rivera']);
});

test('opens the existing assessment for a code that was already assessed', async ({
  api,
  page,
}) => {
  const profileCode = getProfileCode(await createCandidate(api));
  await enterCode(page, profileCode);
  await rateAndSave(page);

  await enterCode(page, profileCode);

  await expect(
    page.getByRole('radio', { name: 'Overall 4 of 5' }),
  ).toBeChecked();
});

test('asks for the name offline and checks the code at sync', async ({
  device,
  page,
}) => {
  await device.setOffline(true);
  await enterCode(page, 'ZZZZZZ');
  await startWithName(page, 'Sam Okafor');
  await rateAndSave(page);
  await expect(getAssessmentRows(page)).toHaveText(
    /Code ZZZZZZ.*Waiting to sync/,
  );

  await device.setOffline(false);

  await expect(getAssessmentRows(page)).toHaveText(
    /Sam Okafor.*Code not found.*Synced/,
  );
});

test('continues by name while the lookup gets no response', async ({
  device,
  page,
}) => {
  await device.stallRequests('**/seekers/*');
  await enterCode(page, 'ZZZZZZ');

  await pressButton(page, 'Enter the name instead');

  await expect(
    page.getByRole('textbox', { name: 'Candidate’s name' }),
  ).toBeFocused();
});
