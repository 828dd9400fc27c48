import { readWorkbook } from '../dev/readWorkbook';
import {
  assessAsColleagues,
  createBooth,
  createCandidate,
  createEndedBooth,
  enterCode,
  getAssessmentRows,
  getProfileCode,
  rateAndSave,
  syncOnServer,
} from './support/assessments';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';

test.describe('when three colleagues have assessed one seeker', () => {
  test.beforeEach(async ({ api, device, page }) => {
    const booth = await createBooth(api);
    await assessAsColleagues(api, booth, await createCandidate(api));
    await device.signIn(booth.recruiter, booth.fair);
    await pressButton(page, 'Show the whole team');
  });

  test('the team view has one card', async ({ page }) => {
    await expect(getAssessmentRows(page)).toHaveText([
      /Jordan Rivera.*Marcus, Priya, Elena.*3\.7Interview/,
    ]);
  });

  test("the card opens each colleague's comment, read-only", async ({
    page,
  }) => {
    await getAssessmentRows(page).click();

    await expect(page.getByText('Coaches track.')).toBeVisible();
    await expect(page.getByText('Thin on assessment data.')).toBeVisible();
    await expect(page.getByRole('button', { name: /Edit|Save/ })).toBeHidden();
  });

  test('the candidate file has one row', async ({ device, page }) => {
    await device.openTab('Export');
    await selectOption(page, 'Candidates · Excel');

    await pressButton(page, 'Share Excel file');

    await expect.poll(() => device.getSharedFiles()).toHaveLength(1);
    const [file] = await device.getSharedFiles();
    expect(await readWorkbook(file!.bytes)).toMatchObject([
      { Name: 'Jordan Rivera', Phone: '+1 503 555 0142', Average: 3.7 },
    ]);
  });
});

test("files a returning seeker at today's fair after a switch", async ({
  api,
  device,
  page,
}) => {
  const { endedBooth, todaysBooth } = await createEndedBooth(api);
  const seekerCode = getProfileCode(await createCandidate(api));
  await syncOnServer(api, endedBooth, [{ seekerCode, overall: 2 }]);
  await device.signIn(endedBooth.recruiter, endedBooth.fair);
  await pressButton(page, 'New assessment');

  await pressButton(page, 'Switch fair');
  await page.getByRole('textbox', { name: 'Profile code' }).fill(seekerCode);
  await rateAndSave(page);

  await expect
    .poll(() => syncOnServer(api, todaysBooth))
    .toMatchObject([{ overall: 4 }]);
  expect(await syncOnServer(api, endedBooth)).toMatchObject([{ overall: 2 }]);
});

test.describe('on a small phone', () => {
  test.use({
    viewport: { width: 360, height: 640 },
    safeAreaInsets: { top: 24, bottom: 16 },
  });

  test('four rows fit above the floating button, also offline', async ({
    api,
    device,
    page,
  }) => {
    const booth = await createBooth(api);
    await syncOnServer(
      api,
      booth,
      ['Ada', 'Ben', 'Cy', 'Di'].map(walkUpName => ({
        walkUpName,
        followUp: 'maybe',
      })),
    );
    await device.signIn(booth.recruiter, booth.fair);
    await expect(getAssessmentRows(page)).toHaveCount(4);

    await device.setOffline(true);

    await expect(
      page.getByText('Offline — showing saved data.').first(),
    ).toBeVisible();
    const button = await page
      .getByRole('button', { name: 'New assessment' })
      .boundingBox();
    for (const row of await getAssessmentRows(page).all()) {
      const { y, height } = (await row.boundingBox())!;
      expect(y + height).toBeLessThanOrEqual(button!.y);
    }
  });

  test("the editor's comment needs no scrolling", async ({
    api,
    device,
    page,
  }) => {
    const booth = await createBooth(api);
    await device.signIn(booth.recruiter, booth.fair);

    await enterCode(page, getProfileCode(await createCandidate(api)));

    await expect(page.getByRole('button', { name: 'Résumé' })).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Comment' })).toBeInViewport(
      { ratio: 1 },
    );
  });
});
