import type { Page } from '@playwright/test';

import {
  buildCandidateLink,
  createBooth,
  createCandidate,
  getAssessmentRows,
  getProfileCode,
  rateAndSave,
  syncOnServer,
} from './support/assessments';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';

async function saveInThreeTaps(page: Page) {
  for (const name of ['Overall 5 of 5', 'Interview']) {
    const option = page.getByRole('radio', { name, exact: true });
    await expect(option).toBeInViewport({ ratio: 1 });
    await option.click();
  }
  await pressButton(page, 'Save and next');
  await expect(
    page.getByRole('heading', { name: 'New assessment' }),
  ).toBeVisible();
}

test.describe('on a small phone', () => {
  test.use({
    viewport: { width: 360, height: 640 },
    safeAreaInsets: { top: 24, bottom: 0 },
  });

  test('saves an assessment in three taps with no scrolling', async ({
    api,
    device,
    page,
  }) => {
    const booth = await createBooth(api);
    const seeker = await createCandidate(api);
    await device.signIn(booth.recruiter, booth.fair);

    await device.openDeepLink(buildCandidateLink(seeker, booth.fair));
    await expect(page.getByRole('button', { name: 'Résumé' })).toBeVisible();
    await saveInThreeTaps(page);

    await expect
      .poll(() => syncOnServer(api, booth))
      .toMatchObject([
        {
          seekerCode: getProfileCode(seeker),
          overall: 5,
          followUp: 'interview',
        },
      ]);
  });
});

test('saves from an offline cold start and adds the profile after the sync', async ({
  api,
  device,
  page,
}) => {
  const booth = await createBooth(api);
  const seeker = await createCandidate(api);
  await device.signIn(booth.recruiter, booth.fair);
  await device.setOffline(true);

  await device.restart(buildCandidateLink(seeker, booth.fair));
  await saveInThreeTaps(page);
  await pressButton(page, 'Back');
  await expect(getAssessmentRows(page)).toHaveText(
    /Jordan Rivera.*Waiting to sync/,
  );
  await device.setOffline(false);

  await expect(getAssessmentRows(page)).toHaveText(
    /Jordan Rivera.*Secondary math.*Synced/,
  );
});

test('keeps the open assessment as a draft when another link arrives', async ({
  api,
  device,
  page,
}) => {
  const booth = await createBooth(api);
  const firstSeeker = await createCandidate(api);
  const secondSeeker = await api.createSeeker({ displayName: 'José & Co' });
  await device.signIn(booth.recruiter, booth.fair);
  await device.openDeepLink(buildCandidateLink(firstSeeker, booth.fair));
  await selectOption(page, 'Overall 2 of 5');

  await device.openDeepLink(buildCandidateLink(secondSeeker, booth.fair));
  await expect(page.getByRole('heading', { name: 'José & Co' })).toBeVisible();
  await rateAndSave(page);

  await page.getByRole('button', { name: /Jordan Rivera.*Unfinished/ }).click();
  await expect(
    page.getByRole('radio', { name: 'Overall 2 of 5' }),
  ).toBeChecked();
});

test.describe("another fair's link", () => {
  let activeBooth;
  let linkedBooth;

  test.beforeEach(async ({ api, device, page }) => {
    activeBooth = await createBooth(api);
    linkedBooth = await createBooth(api);
    linkedBooth.recruiter = await api.createRecruiter(linkedBooth.exhibitor, {
      email: activeBooth.recruiter.email,
    });
    await device.signIn(activeBooth.recruiter, activeBooth.fair);
    await device.openDeepLink(
      buildCandidateLink(await createCandidate(api), linkedBooth.fair),
    );
    await expect(
      page.getByText('This code is from another fair.'),
    ).toBeVisible();
  });

  test('files the assessment at that fair after switching', async ({
    api,
    page,
  }) => {
    await pressButton(page, 'Switch fair');
    await rateAndSave(page);

    await expect.poll(() => syncOnServer(api, linkedBooth)).toHaveLength(1);
  });

  test('files the assessment at the active fair after staying', async ({
    api,
    page,
  }) => {
    await pressButton(page, 'Stay at this fair');
    await rateAndSave(page);

    await expect.poll(() => syncOnServer(api, activeBooth)).toHaveLength(1);
  });
});

test('tells a seeker that the link is for recruiters', async ({
  api,
  device,
  page,
}) => {
  const fair = await api.createFair();
  const seeker = await createCandidate(api);
  await device.signIn(seeker, fair);

  await device.openDeepLink(buildCandidateLink(seeker, fair));

  await expect(page.getByText('This link is for recruiters.')).toBeVisible();
});
