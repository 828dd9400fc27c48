import {
  createBooth,
  createCandidate,
  enterCode,
  getAssessmentRows,
  getProfileCode,
  rateAndSave,
  type RecruitingBooth,
  startWalkUp,
  startWithName,
  syncOnServer,
} from './support/assessments';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitUntilSettled } from './support/waitUntilSettled';

let booth: RecruitingBooth;

test.beforeEach(async ({ api, device }) => {
  booth = await createBooth(api);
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
  device,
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

test('requires the overall rating', async ({ page }) => {
  await startWalkUp(page, 'Sam Okafor');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText(
    'Choose an overall rating.',
  );
});

test('keeps an unfinished assessment across a restart', async ({
  device,
  page,
}) => {
  const commentField = page.getByRole('textbox', { name: 'Comment' });
  await startWalkUp(page, 'Sam Okafor');
  await selectOption(page, 'Communication 3 of 5');
  await commentField.fill('Coaches tra');
  // The draft is written asynchronously, and a restart ends the page at once.
  await waitUntilSettled(page);

  await device.restart();

  await page.getByRole('button', { name: /Sam Okafor.*Unfinished/ }).click();
  await expect(
    page.getByRole('radio', { name: 'Communication 3 of 5' }),
  ).toBeChecked();
  await expect(commentField).toHaveValue('Coaches tra');
});

test('discards unsaved changes to a saved assessment', async ({ page }) => {
  const draftRow = page.getByRole('button', { name: /Unfinished/ });
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await getAssessmentRows(page).click();
  await selectOption(page, 'Overall 1 of 5');
  await pressButton(page, 'Back');
  await draftRow.click();

  await pressButton(page, 'Discard changes');

  await expect(
    page.getByRole('radio', { name: 'Overall 4 of 5' }),
  ).toBeChecked();
  await pressButton(page, 'Back');
  await expect(getAssessmentRows(page)).toBeVisible();
  await expect(draftRow).toBeHidden();
});

test('saves once on a double tap', async ({ api, page }) => {
  await startWalkUp(page, 'Sam Okafor');
  await selectOption(page, 'Overall 4 of 5');

  await page.getByRole('button', { name: 'Save and next' }).dblclick();

  await expect(
    page.getByRole('heading', { name: 'New assessment' }),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getAssessmentRows(page)).toHaveText([/Synced/]);
  expect(await syncOnServer(api, booth)).toHaveLength(1);
});

test('a double tap on Delete does not open the screen under it', async ({
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await getAssessmentRows(page).click();

  await page
    .getByRole('button', { name: 'Delete assessment' })
    .dblclick({ delay: 200 });

  await pressButton(page, 'Undo');
  await expect(getAssessmentRows(page)).toBeVisible();
});

test('restores a deleted assessment with Undo after the deletion has synced', async ({
  api,
  page,
}) => {
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await expect.poll(() => syncOnServer(api, booth)).toHaveLength(1);
  await getAssessmentRows(page).click();
  await pressButton(page, 'Delete assessment');
  await expect.poll(() => syncOnServer(api, booth)).toHaveLength(0);

  await pressButton(page, 'Undo');

  await expect(getAssessmentRows(page)).toHaveText(/Sam Okafor.*Synced/);
  expect(await syncOnServer(api, booth)).toHaveLength(1);
});

test.describe('with four assessments', () => {
  test.beforeEach(async ({ api, device }) => {
    await syncOnServer(api, booth, [
      { walkUpName: 'Mei Larsen', overall: 2, followUp: 'maybe' },
      {
        walkUpName: 'Mei Okafor',
        overall: 5,
        followUp: 'maybe',
        createdAt: '2020-01-01T00:00:00Z',
      },
      { walkUpName: 'Mei Brooks' },
      { walkUpName: 'Amira Haddad', followUp: 'maybe' },
    ]);
    await device.restart();
  });

  test('combines a search and a follow-up filter', async ({ page }) => {
    await pressButton(page, 'Search');
    await page.getByLabel('Search assessments').fill('mei');
    await page.getByRole('checkbox', { name: 'Maybe' }).click();

    await expect(getAssessmentRows(page)).toHaveCount(2);
  });

  test('sorts by rating', async ({ page }) => {
    await page.getByRole('button', { name: /Sort and filter/ }).click();
    await selectOption(page, 'Top rated');
    await pressButton(page, 'Show 4 candidates');

    await expect
      .poll(async () => {
        const topRow = await getAssessmentRows(
          page,
          'Mei Okafor',
        ).boundingBox();
        const bottomRow = await getAssessmentRows(
          page,
          'Mei Larsen',
        ).boundingBox();
        return bottomRow!.y - topRow!.y;
      })
      .toBeGreaterThan(0);
  });
});

test("keeps a revoked recruiter's unsent assessment with the reason", async ({
  api,
  device,
  page,
}) => {
  await device.setOffline(true);
  await startWalkUp(page, 'Sam Okafor');
  await rateAndSave(page);
  await api.revokeMembership(booth.recruiter);

  await device.setOffline(false);

  await expect(
    page.getByRole('heading', { name: 'Join your booth' }),
  ).toBeVisible();
  await pressButton(page, 'Review');
  await expect(getAssessmentRows(page)).toHaveText(
    /Sam Okafor.*Not synced.*access/,
  );
});
