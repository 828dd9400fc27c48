import { useQuery } from '@tanstack/react-query';
import type { JSX } from 'react';

import { api, getData } from '../../api/client';
import type { Fair } from '../../api/types';
import { SectionCard } from '../../components/SectionCard';
import { formatCount } from '../../utils/format';
import { useMessages } from '../inbox/useMessages';
import { useAdminNotifications } from '../notifications/useAdminNotifications';
import { LinkRow } from './LinkRow';

export function Shortcuts({ fair }: { fair: Fair }): JSX.Element {
  const requestCount = useQuery({
    queryKey: ['pendingInviteRequests', fair.id],
    queryFn: () =>
      getData(
        api.GET('/admin/invite-requests', {
          params: { query: { fairId: fair.id, status: 'pending' } },
        }),
      ),
  }).data?.length;
  const messageCount = useMessages().data?.filter(
    ({ isHandled }) => !isHandled,
  ).length;
  const scheduledCount = useAdminNotifications(fair.id).data?.filter(
    ({ sentAt }) => !sentAt,
  ).length;
  return (
    <SectionCard title="Running the fair">
      <LinkRow
        path="recruiters"
        icon="flash-outline"
        title="Skip The Line"
        detail={
          requestCount
            ? `${formatCount(requestCount, 'request')} to answer`
            : "Recruiters' requests for an invite"
        }
        tone={requestCount ? 'warning' : 'primary'}
      />
      <LinkRow
        path="inbox"
        icon="mail-outline"
        title="Contact Us"
        detail={
          messageCount
            ? `${formatCount(messageCount, 'message')} to answer`
            : 'Questions sent from the app'
        }
        tone={messageCount ? 'warning' : 'primary'}
      />
      <LinkRow
        path="notifications"
        icon="megaphone-outline"
        title="Notifications"
        detail={
          scheduledCount
            ? `${formatCount(scheduledCount, 'notification')} scheduled`
            : 'Show a banner on open phones'
        }
      />
      <LinkRow
        path="overview/poster"
        icon="qr-code-outline"
        title="Poster"
        detail="A QR code for the check-in desk"
      />
    </SectionCard>
  );
}
