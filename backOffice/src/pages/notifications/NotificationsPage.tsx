import { Button, Card, Stack } from '@mantine/core';
import { sortBy } from 'es-toolkit/array';
import { type JSX, type ReactNode, useState } from 'react';

import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { SectionCard } from '../../components/SectionCard';
import { useFair } from '../../hooks/useFair';
import { formatTimeZone } from '../../utils/localTime';
import { NotificationDialog } from './NotificationDialog';
import { NotificationRow } from './NotificationRow';
import { useTargetOptions } from './targets';
import {
  type Notification,
  useAdminNotifications,
} from './useAdminNotifications';

export function NotificationsPage(): JSX.Element {
  const fair = useFair();
  const notificationsQuery = useAdminNotifications(fair.id);
  const targetOptions = useTargetOptions(fair.id);
  const [editing, setEditing] = useState<{ notification?: Notification }>();

  function renderSection(
    title: string,
    notifications: Notification[],
  ): ReactNode {
    return (
      notifications.length > 0 && (
        <SectionCard title={title}>
          <Stack gap="lg">
            {notifications.map(notification => (
              <NotificationRow
                key={notification.id}
                notification={notification}
                targetOptions={targetOptions}
                onEdit={() => setEditing({ notification })}
              />
            ))}
          </Stack>
        </SectionCard>
      )
    );
  }

  return (
    <>
      <PageHeader
        title="Notifications"
        description={`A banner on open phones; everyone else finds it under the bell. Times are in ${formatTimeZone(fair.timeZone)}.`}
        actions={
          <Button
            leftSection={<Icon name="add" />}
            onClick={() => setEditing({})}
          >
            New notification
          </Button>
        }
      />
      <QueryContent query={notificationsQuery}>
        {notifications => (
          <Stack>
            {!fair.published && (
              <Callout>
                This fair is a draft, so nobody sees its notifications yet.
              </Callout>
            )}
            {renderSection(
              'Scheduled',
              notifications.filter(({ sentAt }) => !sentAt),
            )}
            {renderSection(
              'Sent',
              sortBy(
                notifications.filter(({ sentAt }) => sentAt),
                ['sentAt'],
              ).reverse(),
            )}
            {notifications.length === 0 && (
              <Card>
                <EmptyState
                  icon="megaphone-outline"
                  title="No notifications yet"
                  message="Schedule a welcome for when the doors open, or announce a change the moment it happens."
                />
              </Card>
            )}
          </Stack>
        )}
      </QueryContent>
      {editing && (
        <NotificationDialog
          notification={editing.notification}
          targetOptions={targetOptions ?? []}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
