import {
  buildCandidateLink,
  createBooth,
  createCandidate,
  enterCode,
  getAssessmentRows,
  getProfileCode,
  type RecruitingBooth,
  showQrCode,
} from './support/assessments';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';

const SCANNER_HINT = 'Point at the candidate’s QR code';

let booth: RecruitingBooth;

test.beforeEach(async ({ api, device }) => {
  booth = await createBooth(api);
  await device.signIn(booth.recruiter, booth.fair);
});

test('goes from a scan to a saved rating in three taps offline', async ({
  api,
  device,
  page,
}) => {
  const seeker = await createCandidate(api);
  await device.setOffline(true);
  await showQrCode(device, buildCandidateLink(seeker, booth.fair));

  await pressButton(page, 'New assessment');
  await selectOption(page, 'Overall 5 of 5');
  await pressButton(page, 'Save');

  await expect(getAssessmentRows(page)).toHaveText(
    /Jordan Rivera.*Waiting to sync.*5/,
  );
});

test('returns to the scanner after a scanned candidate', async ({
  api,
  device,
  page,
}) => {
  await showQrCode(
    device,
    buildCandidateLink(await createCandidate(api), booth.fair),
  );
  await pressButton(page, 'New assessment');
  await selectOption(page, 'Overall 5 of 5');

  await pressButton(page, 'Save and next');

  await expect(page.getByText(SCANNER_HINT)).toBeVisible();
});

test('returns to the code boxes after a typed code', async ({ api, page }) => {
  await enterCode(page, getProfileCode(await createCandidate(api)));
  await selectOption(page, 'Overall 5 of 5');

  await pressButton(page, 'Save and next');

  await expect(
    page.getByRole('textbox', { name: 'Profile code' }),
  ).toBeFocused();
});

test("asks before it files another fair's code", async ({
  api,
  device,
  page,
}) => {
  await showQrCode(
    device,
    buildCandidateLink(await createCandidate(api), await api.createFair()),
  );

  await pressButton(page, 'New assessment');

  await expect(page.getByText('This code is from another fair.')).toBeVisible();
});
