import { Box, Text, UnstyledButton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { JSX } from 'react';
import { Link } from 'react-router';

import { api, getData } from '../../api/client';
import type { Fair } from '../../api/types';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionCard } from '../../components/SectionCard';
import { colors } from '../../theme/values';
import { formatCount } from '../../utils/format';
import { useMessages } from '../inbox/useMessages';
import { useNotifications } from '../notifications/useNotifications';
import classes from './Overview.module.css';

interface ShortcutProps {
  to: string;
  icon: IconName;
  title: string;
  detail: string;
  needsAttention?: boolean;
}

function Shortcut({
  to,
  icon,
  title,
  detail,
  needsAttention,
}: ShortcutProps): JSX.Element {
  return (
    <UnstyledButton component={Link} to={to} className={classes.row}>
      <IconTile name={icon} tone={needsAttention ? 'warning' : 'primary'} />
      <Box flex={1} miw={0}>
        <Text fw={600} c={colors.heading}>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {detail}
        </Text>
      </Box>
      <Icon name="chevron-forward" size={16} color={colors.secondary} />
    </UnstyledButton>
  );
}

export function Shortcuts({ fair }: { fair: Fair }): JSX.Element {
  const fairPath = `/fairs/${fair.id}`;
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
  const scheduledCount = useNotifications(fair.id).data?.filter(
    ({ sentAt }) => !sentAt,
  ).length;
  return (
    <SectionCard title="Running the fair">
      <Shortcut
        to={`${fairPath}/recruiters`}
        icon="flash-outline"
        title="Skip The Line"
        detail={
          requestCount
            ? `${formatCount(requestCount, 'request')} to answer`
            : "Recruiters' requests for an invite"
        }
        needsAttention={Boolean(requestCount)}
      />
      <Shortcut
        to={`${fairPath}/inbox`}
        icon="mail-outline"
        title="Contact Us"
        detail={
          messageCount
            ? `${formatCount(messageCount, 'message')} to answer`
            : 'Questions sent from the app'
        }
        needsAttention={Boolean(messageCount)}
      />
      <Shortcut
        to={`${fairPath}/notifications`}
        icon="megaphone-outline"
        title="Notifications"
        detail={
          scheduledCount
            ? `${formatCount(scheduledCount, 'notification')} scheduled`
            : 'Show a banner on open phones'
        }
      />
      <Shortcut
        to={`${fairPath}/overview/poster`}
        icon="qr-code-outline"
        title="Poster"
        detail="A QR code for the check-in desk"
      />
    </SectionCard>
  );
}
