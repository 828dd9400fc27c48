import { List, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import type { Fair } from '../../api/types';
import { Callout } from '../../components/Callout';
import { SwitchField } from '../../components/FormFields';
import { formatCount, formatDateTime } from '../../utils/format';
import { useAdminNotifications } from '../notifications/useAdminNotifications';
import type { FairValues } from './fairAdapter';

interface ScheduledNotificationsWarningProps {
  fair: Fair;
  control: Control<FairValues>;
}

/** Appears once the form moves the start of a fair that has scheduled notifications. */
export function ScheduledNotificationsWarning({
  fair,
  control,
}: ScheduledNotificationsWarningProps): ReactNode {
  const { dirtyFields } = useFormState({ control });
  const scheduled =
    useAdminNotifications(fair.id).data?.filter(({ sentAt }) => !sentAt) ?? [];
  const isMoved =
    dirtyFields.date || dirtyFields.startTime || dirtyFields.timeZone;
  if (!isMoved || scheduled.length === 0) {
    return null;
  }
  return (
    <Callout tone="warning">
      <Stack gap="xs">
        <Text inherit fw={600}>
          You scheduled {formatCount(scheduled.length, 'notification')} around
          the old start
        </Text>
        <List fz="inherit">
          {scheduled.map(({ id, title, sendAt }) => (
            <List.Item key={id}>
              {title} · {formatDateTime(sendAt, fair.timeZone)}
            </List.Item>
          ))}
        </List>
        <SwitchField
          control={control}
          name="movesNotifications"
          label="Move notifications with the fair"
        />
      </Stack>
    </Callout>
  );
}
