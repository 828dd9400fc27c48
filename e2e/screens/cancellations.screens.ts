import type { BackendClient, Fair } from '../../dev/backend/BackendClient';
import { putInterview } from '../../dev/backend/interviewWrites';
import { createCandidate } from '../support/assessments';
import {
  createInterviewBooth,
  createRivalBooth,
  getAgendaRow,
  offerOnServer,
} from '../support/boothInterviews';
import { pressButton, selectOption } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { dismissBanners, scrollToText } from '../support/screenSteps';
import { startSeeker } from '../support/seekerSteps';

function changeInterviewGrid(api: BackendClient, fair: Fair) {
  return api.admin.PATCH('/admin/fairs/{fair_id}', {
    params: { path: { fair_id: fair.id } },
    body: { interviewSlotMinutes: 20, cancelsInterviews: true },
  });
}

test("the reasons for a seeker's cancellation", async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  async function showCancellation(text: string, screenName: string) {
    await expect(page.getByText(text)).toHaveCount(2);
    await dismissBanners(page);
    await scrollToText(page, 'Updates');
    await captureScreen(screenName);
  }

  async function receiveOffer(slotIndex: number) {
    const offer = await offerOnServer(api, booth, seeker, slotIndex);
    await pressButton(page, `Accept ${booth.exhibitor.name}`);
    await expect(page.getByRole('button', { name: /Accepted$/ })).toBeVisible();
    await dismissBanners(page);
    return offer;
  }

  const { fair, seeker, exhibitor } = await startSeeker(api, device);
  let booth = {
    fair,
    exhibitor,
    recruiter: await api.createRecruiter(exhibitor),
  };
  await device.openTab('My Day');
  const { id, startsAt } = await receiveOffer(0);
  await putInterview(api, booth.recruiter, {
    id,
    startsAt,
    exhibitorId: exhibitor.id,
    seekerCode: seeker.user.profile!.profileCode,
    status: 'canceled',
  });
  await showCancellation(
    'canceled your interview',
    'my-day-canceled-by-recruiter',
  );

  await receiveOffer(1);
  await api.revokeMembership(booth.recruiter);
  await showCancellation(
    'is no longer available',
    'my-day-interviewer-removed',
  );

  booth = await createRivalBooth(api, { fair });
  await receiveOffer(2);
  await changeInterviewGrid(api, fair);
  await showCancellation(
    'changed the interview times',
    'my-day-schedule-changed',
  );
});

test("the reasons for a booth's cancellation", async ({
  api,
  device,
  page,
  captureScreen,
}) => {
  const booth = await createInterviewBooth(api);
  const colleague = await api.createRecruiter(booth.exhibitor, {
    displayName: 'Priya Nair',
  });
  await offerOnServer(api, booth, 'Sam Okafor', 0);
  await offerOnServer(
    api,
    { ...booth, recruiter: colleague },
    await createCandidate(api),
    1,
  );
  await api.revokeMembership(colleague);
  await changeInterviewGrid(api, booth.fair);
  await device.signIn(booth.recruiter, booth.fair);
  await selectOption(page, 'Interviews');
  await getAgendaRow(page, 'Jordan Rivera').click();
  await expect(page.getByText('no longer on your team')).toBeVisible();
  await captureScreen('interview-details-interviewer-removed');

  await pressButton(page, 'Back');
  await getAgendaRow(page, 'Sam Okafor').click();
  await expect(page.getByText(/^The organizer changed/)).toBeVisible();
  await captureScreen('interview-details-schedule-changed');
});
