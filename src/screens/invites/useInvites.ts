import {
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';

import { fetchOpenInvites } from '../../api/invitesApi';
import type { Fair, InviteRedemption, OpenInvite } from '../../api/types';
import { redeemInvite } from '../../api/usersApi';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSession } from '../../hooks/useSession';

/** The unused invites of the user's address. Undefined until they have loaded. */
export function useOpenInvites(): OpenInvite[] | undefined {
  const { apiClient } = useSession();
  const membershipIds = useCurrentUser().memberships.map(({ id }) => id);
  return useQuery({
    queryKey: ['openInvites', membershipIds],
    queryFn: () => fetchOpenInvites(apiClient),
  }).data;
}

/** Opens the invite's fair and resolves with it, or with null while it is unpublished. */
export function useRedeemInvite(): UseMutationResult<
  Fair | null,
  Error,
  InviteRedemption
> {
  const session = useSession();
  return useMutation({
    async mutationFn(input) {
      const { invitedFair, ...user } = await redeemInvite(
        session.apiClient,
        input,
      );
      await session.storeChangedUser(user);
      if (invitedFair) {
        await session.selectFair(invitedFair);
      }
      return invitedFair;
    },
  });
}
