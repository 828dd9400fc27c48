import { Box, Group, type MantineSpacing } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

interface HeadingRowProps {
  /** The width below which the actions wrap under the heading. */
  minHeadingWidth: string;
  marginBottom: MantineSpacing;
  actions: ReactNode;
  children: ReactNode;
}

/** A heading with its buttons beside it. The buttons are not printed. */
export function HeadingRow({
  minHeadingWidth,
  marginBottom,
  actions,
  children,
}: HeadingRowProps): JSX.Element {
  return (
    <Group justify="space-between" align="flex-start" mb={marginBottom}>
      <Box flex={`1 1 ${minHeadingWidth}`} miw={0}>
        {children}
      </Box>
      {actions && (
        <Group gap="xs" data-screen-only>
          {actions}
        </Group>
      )}
    </Group>
  );
}
