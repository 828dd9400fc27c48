import { Card, Group, Text } from '@mantine/core';
import type { JSX } from 'react';

import { colors, type Tone } from '../theme/values';
import { formatNumber } from '../utils/format';
import classes from './FigureCards.module.css';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface Figure {
  label: string;
  value: number;
  icon: IconName;
  tone?: Tone;
}

export function FigureCards({ figures }: { figures: Figure[] }): JSX.Element {
  return (
    <div className={classes.figures}>
      {figures.map(({ label, value, icon, tone }) => (
        <Card key={label} padding="md" role="group" aria-label={label}>
          <Group justify="space-between" wrap="nowrap" gap="xs">
            <Text ff="heading" fw={800} fz={28} lh={1.2} c={colors.heading}>
              {formatNumber(value)}
            </Text>
            <IconTile name={icon} tone={tone} size={36} />
          </Group>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
        </Card>
      ))}
    </div>
  );
}
