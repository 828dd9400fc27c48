import { Card, Text, Title } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import { HeadingRow } from './HeadingRow';

interface SectionCardProps {
  title: string;
  description?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  description,
  actions,
  children,
}: SectionCardProps): JSX.Element {
  return (
    <Card component="section" aria-label={title}>
      <HeadingRow minHeadingWidth="12rem" marginBottom="md" actions={actions}>
        <Title order={2}>{title}</Title>
        {description && (
          <Text c="dimmed" size="sm" mt={2}>
            {description}
          </Text>
        )}
      </HeadingRow>
      {children}
    </Card>
  );
}
