import { Text, Title } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import { HeadingRow } from './HeadingRow';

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
    <HeadingRow minHeadingWidth="16rem" marginBottom="lg" actions={actions}>
      <title>{`${title} · Fair Planner`}</title>
      <Title order={1} lts={-0.5}>
        {title}
      </Title>
      {description && (
        <Text c="dimmed" mt={2}>
          {description}
        </Text>
      )}
    </HeadingRow>
  );
}
