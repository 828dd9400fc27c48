import { Group, Stack, Text, Title } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import type { Tone } from '../theme/values';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: ReactNode;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): JSX.Element {
  return (
    <Stack align="center" ta="center" gap="xs" py={48} px="md">
      <IconTile name={icon} tone={tone} size={64} />
      <Title order={2} mt="xs">
        {title}
      </Title>
      <Text c="dimmed" maw={440}>
        {message}
      </Text>
      {action && (
        <Group mt="xs" gap="xs" justify="center">
          {action}
        </Group>
      )}
    </Stack>
  );
}
