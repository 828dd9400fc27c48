import type { Page } from '@playwright/test';

import { buildAssessLink } from '../src/utils/profileCode';
import { createBooth } from './support/assessments';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';

const CANDIDATE_LINK = buildAssessLink({
  profileCode: 'K7MQ4X',
  name: 'Jordan Rivera',
});

function getNameInput(page: Page) {
  return page.getByRole('textbox', { name: 'Candidate’s name' });
}

test.beforeEach(async ({ api, device, page }) => {
  const { recruiter, fair } = await createBooth(api);
  await device.signIn(recruiter, fair);
  await pressButton(page, 'New assessment');
  await selectOption(page, 'Walk-up');
});

test('asks before Back discards a typed name', async ({ page }) => {
  await getNameInput(page).fill('Sam Okafor');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(getNameInput(page)).toHaveValue('Sam Okafor');
});

test('goes back at once when nothing was typed', async ({ page }) => {
  await pressButton(page, 'Back');

  await expect(page.getByText('No assessments yet.')).toBeVisible();
});

test.describe('when a link arrives over a typed name', () => {
  test.beforeEach(async ({ device, page }) => {
    await getNameInput(page).fill('Sam Oka');
    await device.openDeepLink(CANDIDATE_LINK);
  });

  test('keeps the name on "Keep editing"', async ({ page }) => {
    await pressButton(page, 'Keep editing');

    await expect(getNameInput(page)).toHaveValue('Sam Oka');
  });

  test('opens the linked candidate on "Discard"', async ({ page }) => {
    await pressButton(page, 'Discard');

    await expect(
      page.getByRole('heading', { name: 'Jordan Rivera' }),
    ).toBeVisible();
  });
});

test('opens a link at once when nothing was typed', async ({
  device,
  page,
}) => {
  await device.openDeepLink(CANDIDATE_LINK);

  await expect(
    page.getByRole('heading', { name: 'Jordan Rivera' }),
  ).toBeVisible();
});
