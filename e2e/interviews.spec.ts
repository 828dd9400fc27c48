import {
  buildCandidateLink,
  createCandidate,
  getAssessmentRows,
  parseSharedCsv,
  rateAndSave,
  startWalkUp,
} from './support/assessments';
import {
  createInterviewBooth,
  createRivalBooth,
  getAgendaRow,
  getSlot,
  offerOnServer,
  offerSuggestedTime,
  scanLink,
  signInAtBooth,
} from './support/boothInterviews';
import { pressButton, selectOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { prepareInterviewOffer } from './support/liveChanges';
import { waitUntilSettled } from './support/waitUntilSettled';

test("an offer reaches the seeker's open app, and the answer reaches the booth", async ({
  api,
  device,
  page,
  createDevice,
}) => {
  const recruiterDevice = await createDevice();
  const offer = await prepareInterviewOffer(api, device, recruiterDevice);

  await offer.makeEdit();
  await offer.waitUntilShown();
  await page.getByRole('button', { name: /^Interview offer/ }).click();
  await pressButton(page, 'Accept Alder Valley School District');

  await expect(
    recruiterDevice.page.getByText('Jordan Rivera accepted'),
  ).toBeVisible();
  await expect(
    recruiterDevice.page.getByText('Accepted', { exact: true }),
  ).toBeVisible();
});

test("an offline recruiter keeps the busy slots of the seeker's QR code", async ({
  api,
  device,
  page,
  createDevice,
}) => {
  const booth = await createInterviewBooth(api);
  const seeker = await createCandidate(api);
  await offerOnServer(api, await createRivalBooth(api, booth), seeker, 0);
  await signInAtBooth(device, booth);
  await device.setOffline(true);
  const seekerDevice = await createDevice();
  await seekerDevice.signIn(seeker, booth.fair);
  await expect(
    seekerDevice.page.getByRole('tab', { name: /1 offer/ }),
  ).toBeVisible();
  await seekerDevice.openTab('Me');
  await seekerDevice.page
    .getByRole('img', { name: /QR code/ })
    .scrollIntoViewIfNeeded();
  await waitUntilSettled(seekerDevice.page);

  await pressButton(page, 'New assessment');
  await device.showImageToCamera(await seekerDevice.page.screenshot());
  await rateAndSave(page);
  await device.restart();
  await getAssessmentRows(page).click();
  await pressButton(page, 'Offer an interview');

  await expect(getSlot(page, '9:00 AM · Candidate busy')).toBeVisible();
  await expect(getSlot(page, '9:30 AM')).toBeChecked();
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("an offer shows the fair's time and names its zone", async ({
    api,
    device,
    page,
  }) => {
    const booth = await createInterviewBooth(api);
    await signInAtBooth(device, booth);
    await scanLink(
      device,
      buildCandidateLink(await createCandidate(api), booth.fair),
    );

    await offerSuggestedTime(page, '9:00 AM PDT');
    await rateAndSave(page);
    await selectOption(page, 'Interviews');

    await expect(page.getByText('Fri, Apr 13 · fair time')).toBeVisible();
    await expect(getAgendaRow(page, 'Jordan Rivera')).toHaveAccessibleName(
      /9:00 AM PDT/,
    );
  });
});

test('of two offline offers for one slot, the second is rebooked in two taps', async ({
  api,
  device,
  page,
  createDevice,
}) => {
  const booth = await createInterviewBooth(api);
  const rivalBooth = await createRivalBooth(api, booth);
  const seeker = await createCandidate(api);
  const rivalDevice = await createDevice();
  for (const [phone, phoneBooth] of [
    [device, booth],
    [rivalDevice, rivalBooth],
  ] as const) {
    await signInAtBooth(phone, phoneBooth);
    await phone.setOffline(true);
    await scanLink(phone, buildCandidateLink(seeker, booth.fair));
    await offerSuggestedTime(phone.page, '9:00 AM');
    await expect(phone.page.getByText('Not confirmed yet')).toBeVisible();
  }
  await rateAndSave(page);
  await device.openTab('Tips');

  await rivalDevice.setOffline(false);
  await expect(rivalDevice.page.getByText('Awaiting answer')).toBeVisible();
  await device.setOffline(false);
  await page
    .getByRole('button', { name: /isn’t booked.*no longer free/ })
    .click();
  await pressButton(page, 'Offer Fri, Apr 13, 9:30 AM');

  await expect
    .poll(
      async () =>
        (await api.createUserClient(seeker.token).GET('/interviews')).data!
          .items,
    )
    .toMatchObject([
      {
        interviewerName: 'Lee Park',
        startsAt: expect.stringContaining('T16:00'),
        status: 'offered',
      },
      {
        interviewerName: 'Dana Whitfield',
        startsAt: expect.stringContaining('T16:30'),
        status: 'offered',
      },
    ]);
});

test.describe('an offer on the agenda', () => {
  test.beforeEach(async ({ api, device, page }) => {
    const booth = await createInterviewBooth(api);
    await api.createRecruiter(booth.exhibitor, { displayName: 'Priya Nair' });
    await offerOnServer(api, booth, await createCandidate(api), 0);
    await signInAtBooth(device, booth);
    await selectOption(page, 'Interviews');
  });

  test('is moved to a colleague and a later time', async ({ page }) => {
    await getAgendaRow(page, 'Jordan Rivera').click();
    await pressButton(page, 'Move or edit');
    await selectOption(page, 'Priya Nair');
    await selectOption(page, '1:30 PM');
    await pressButton(page, 'Move to Fri, Apr 13, 1:30 PM');
    await expect(page.getByText('1:30 PM – 2:00 PM')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getAgendaRow(page, 'Jordan Rivera')).toContainText(
      'Priya Nair',
    );
    await expect(getAgendaRow(page, 'Jordan Rivera')).toContainText(
      'Awaiting answer',
    );
  });

  test('is in the shared file', async ({ device, page }) => {
    await pressButton(page, 'Share the agenda');

    expect((await parseSharedCsv(device))[1]).toEqual([
      'Fri, Apr 13, 2040',
      expect.stringMatching(/^9:00\sAM$/),
      expect.stringMatching(/^9:30\sAM$/),
      'Dana Whitfield',
      'Jordan Rivera',
      'Table 4',
      'Awaiting answer',
    ]);
  });

  test('is canceled after a confirmation', async ({ page }) => {
    await getAgendaRow(page, 'Jordan Rivera').click();
    await pressButton(page, 'Cancel interview');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Cancel interview' })
      .click();
    await expect(page.getByText('Your team canceled it.')).toBeVisible();
  });
});

test('a walk-up is booked before the assessment is saved, and the location is remembered', async ({
  api,
  device,
  page,
}) => {
  const booth = await createInterviewBooth(api);
  await signInAtBooth(device, booth);
  await startWalkUp(page, 'Sam Okafor');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Coaches track.');

  await pressButton(page, 'Offer an interview');
  await page.getByRole('textbox', { name: 'Location' }).fill('Room B');
  await pressButton(page, 'Book Fri, Apr 13, 9:00 AM');

  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue(
    'Coaches track.',
  );
  await rateAndSave(page);
  await expect(getAssessmentRows(page)).toHaveAccessibleName(
    /Interview Apr 13, Booked/,
  );
  await startWalkUp(page, 'Mei Larsen');
  await pressButton(page, 'Offer an interview');
  await expect(page.getByRole('textbox', { name: 'Location' })).toHaveValue(
    'Room B',
  );
  await expect(getSlot(page, '9:30 AM')).toBeChecked();
});

test('a slot that has started is not offered', async ({
  api,
  device,
  page,
}) => {
  const startMs = Math.floor(Date.now() / 60_000) * 60_000 - 65 * 60_000;
  const booth = await createInterviewBooth(api, {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + 120 * 60_000).toISOString(),
  });
  await signInAtBooth(device, booth);
  await startWalkUp(page, 'Sam Okafor');

  await pressButton(page, 'Offer an interview');

  await expect(page.getByRole('radio', { name: /\d:\d\d [AP]M/ })).toHaveCount(
    1,
  );
});
