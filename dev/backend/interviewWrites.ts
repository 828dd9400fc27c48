import { randomUUID } from 'node:crypto';

import type { Interview, InterviewWrite } from '../../src/api/types';
import {
  getSlotTimes,
  listSlots,
} from '../../src/screens/interviews/interviewSlots';
import type { Account, BackendClient, Fair } from './BackendClient';

export function getSlotStart(fair: Fair, slotIndex: number): string {
  return getSlotTimes(listSlots(fair)[slotIndex]!).startsAt;
}

/** Sends `item` as another phone of `account` would. Throws if the server rejects it. */
export async function putInterview(
  api: BackendClient,
  account: Account,
  item: Omit<InterviewWrite, 'updatedAt'>,
): Promise<Interview> {
  const { data } = await api
    .createUserClient(account.token)
    .PUT('/interviews', {
      body: { items: [{ ...item, updatedAt: new Date().toISOString() }] },
    });
  const [result] = data!.results;
  if (!result?.item) {
    throw new Error(
      `Interview ${item.id} was rejected: ${JSON.stringify(result)}`,
    );
  }
  return result.item;
}

/** Offers an interview with `recruiter`. Repeat its `id` in `changes` to move or cancel it. */
export function putOffer(
  api: BackendClient,
  recruiter: Account,
  seeker: Account,
  changes: Partial<InterviewWrite> & Pick<InterviewWrite, 'startsAt'>,
): Promise<Interview> {
  return putInterview(api, recruiter, {
    id: randomUUID(),
    status: 'offered',
    exhibitorId: recruiter.user.memberships[0]!.exhibitorId,
    seekerCode: seeker.user.profile!.profileCode,
    interviewerId: recruiter.user.id,
    sharesInterviewerEmail: true,
    ...changes,
  });
}

export function acceptOffer(
  api: BackendClient,
  seeker: Account,
  { id, startsAt }: Interview,
): Promise<Interview> {
  return putInterview(api, seeker, { id, startsAt, status: 'accepted' });
}
