import { Box, Card, Group, Stack } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import { colors } from '../theme/values';
import { ErrorCallout } from './Callout';

interface ActionBarProps {
  status: ReactNode;
  error: Error | null;
  /** Buttons, with the main action last. */
  children: ReactNode;
}

/** Keeps the buttons that finish a long page in view. */
export function ActionBar({
  status,
  error,
  children,
}: ActionBarProps): JSX.Element {
  return (
    <Card
      pos="sticky"
      bottom={16}
      padding="sm"
      shadow="md"
      style={{ zIndex: 10, borderColor: colors.accent }}
    >
      <Stack gap="xs">
        <ErrorCallout error={error} />
        <Group gap="xs">
          <Box role="status" flex="1 1 10rem" pl="xs" fz={14}>
            {status}
          </Box>
          {children}
        </Group>
      </Stack>
    </Card>
  );
}
