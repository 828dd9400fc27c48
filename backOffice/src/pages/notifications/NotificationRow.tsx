import { ActionIcon, Box, type ComboboxItem, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';

import { api } from '../../api/client';
import { confirmAction } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { showErrorNotice, showNotice } from '../../components/Notices';
import { StatusBadge } from '../../components/StatusBadge';
import { useFair } from '../../hooks/useFair';
import { colors } from '../../theme/values';
import { AUDIENCE_LABELS } from '../../utils/audiences';
import { formatDateTime } from '../../utils/format';
import { encodeTarget } from './targets';
import type { Notification } from './useAdminNotifications';

interface NotificationRowProps {
  notification: Notification;
  targetOptions: ComboboxItem[] | undefined;
  onEdit: () => void;
}

export function NotificationRow({
  notification,
  targetOptions,
  onEdit,
}: NotificationRowProps): JSX.Element {
  const { id, title, body, audience, targetId, sendAt, sentAt } = notification;
  const { timeZone } = useFair();
  const target = targetOptions?.find(
    ({ value }) => value === encodeTarget(notification),
  );
  const deleteMutation = useMutation({
    mutationFn: () =>
      api.DELETE('/admin/notifications/{notification_id}', {
        params: { path: { notification_id: id } },
      }),
    onSuccess: () => showNotice('Notification deleted.'),
    onError: showErrorNotice,
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${title}”?`,
      message: sentAt
        ? "It disappears from everyone's list of notifications."
        : "It won't be sent.",
      confirmLabel: 'Delete notification',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate();
    }
  }

  return (
    <Group
      component="article"
      aria-label={title}
      align="flex-start"
      wrap="nowrap"
      gap="sm"
    >
      <IconTile
        name={sentAt ? 'megaphone-outline' : 'time-outline'}
        tone={sentAt ? 'primary' : 'warning'}
      />
      <Box flex={1} miw={0}>
        <Text fw={600} c={colors.heading}>
          {title}
        </Text>
        <Text fz={14} style={{ whiteSpace: 'pre-line' }}>
          {body}
        </Text>
        <Group gap="xs" mt={6}>
          <StatusBadge tone={sentAt ? 'neutral' : 'warning'}>
            {formatDateTime(sentAt ?? sendAt, timeZone)}
          </StatusBadge>
          <StatusBadge icon="people-outline">
            {AUDIENCE_LABELS[audience]}
          </StatusBadge>
          {target && (
            <Text size="sm" c="dimmed" miw={0}>
              Opens {target.label}
            </Text>
          )}
          {targetId && targetOptions && !target && (
            <StatusBadge tone="danger">What it opens was removed</StatusBadge>
          )}
        </Group>
      </Box>
      <Group gap={0} wrap="nowrap">
        {!sentAt && (
          <ActionIcon aria-label={`Edit ${title}`} onClick={onEdit}>
            <Icon name="create-outline" size={20} />
          </ActionIcon>
        )}
        <ActionIcon
          color="gray"
          aria-label={`Delete ${title}`}
          loading={deleteMutation.isPending}
          onClick={requestDeletion}
        >
          <Icon name="trash-outline" size={20} />
        </ActionIcon>
      </Group>
    </Group>
  );
}
