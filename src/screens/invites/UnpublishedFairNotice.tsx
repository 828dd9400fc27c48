import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSession } from '../../hooks/useSession';

/** Explains why a fair that the user has joined cannot be opened. */
export function UnpublishedFairNotice(): ReactNode {
  const { clock } = useSession();

  return useCurrentUser()
    .memberships.filter(
      ({ isFairPublished, fairEndsAt }) =>
        !isFairPublished && Date.parse(fairEndsAt) > clock.getTime(),
    )
    .map(({ id, fairName, exhibitorName }) => (
      <Notice
        key={id}
        tone="primary"
        icon="time"
        title={`${fairName} isn’t open yet`}
        message={`You’re set up to recruit for ${exhibitorName}. You can open the fair as soon as the organizer publishes it.`}
      />
    ));
}
