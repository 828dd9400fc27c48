import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, getData } from '../../api/client';
import type { Schemas } from '../../api/types';

export type Recruiter = Schemas['Recruiter'];
export type Roster = Schemas['RecruiterRoster'];

const SENDING_RELOAD_INTERVAL_MS = 2_000;
const RELOAD_INTERVAL_MS = 20_000;

export function useRoster(fairId: string): UseQueryResult<Roster> {
  return useQuery({
    queryKey: ['recruiterRoster', fairId],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/recruiters', {
          params: { path: { fair_id: fairId } },
        }),
      ),
    refetchInterval: ({ state }) =>
      state.data?.recruiters.some(({ status }) => status === 'sending')
        ? SENDING_RELOAD_INTERVAL_MS
        : RELOAD_INTERVAL_MS,
  });
}

/** Returns the id of the address's invite, which is its existing one if it has one. */
export async function inviteRecruiter(
  exhibitorId: string,
  recipient: Schemas['InviteRecipient'],
): Promise<string> {
  const [invite] = await getData(
    api.POST('/admin/exhibitors/{exhibitor_id}/invite-codes', {
      params: { path: { exhibitor_id: exhibitorId } },
      body: { recipients: [recipient] },
    }),
  );
  return invite!.id;
}

export async function resendInvite(inviteCodeId: string): Promise<void> {
  await api.POST('/admin/invite-codes/{invite_code_id}/resend', {
    params: { path: { invite_code_id: inviteCodeId } },
  });
}

/** Revoking the code also ends a membership that it has created since the page loaded. */
export async function revokeAccess({
  inviteCodeId,
  membershipId,
}: Recruiter): Promise<void> {
  await (inviteCodeId
    ? api.DELETE('/admin/invite-codes/{invite_code_id}', {
        params: { path: { invite_code_id: inviteCodeId } },
      })
    : api.DELETE('/admin/memberships/{membership_id}', {
        params: { path: { membership_id: membershipId! } },
      }));
}
