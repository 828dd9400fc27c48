import { Box, Group, Text, Title } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  /** Buttons, with the main action last. */
  actions?: ReactNode;
}

export function PageHeader({
  title,
  description,
  actions,
}: PageHeaderProps): JSX.Element {
  return (
    <Group justify="space-between" align="flex-start" mb="lg">
      <title>{`${title} · Fair Planner`}</title>
      <Box flex="1 1 16rem" miw={0}>
        <Title order={1} lts={-0.5}>
          {title}
        </Title>
        {description && (
          <Text c="dimmed" mt={2}>
            {description}
          </Text>
        )}
      </Box>
      {actions && (
        <Group gap="xs" data-screen-only>
          {actions}
        </Group>
      )}
    </Group>
  );
}
