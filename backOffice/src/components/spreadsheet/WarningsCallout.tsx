import { List } from '@mantine/core';
import type { ReactNode } from 'react';

import { Callout } from '../Callout';

export function WarningsCallout({
  warnings,
}: {
  warnings: string[];
}): ReactNode {
  return (
    warnings.length > 0 && (
      <Callout tone="warning">
        <List
          size="sm"
          fz={14}
          spacing={6}
          listStyleType="none"
          p={0}
          aria-label="Warnings"
        >
          {warnings.map(warning => (
            <List.Item key={warning}>{warning}</List.Item>
          ))}
        </List>
      </Callout>
    )
  );
}
