import { Text } from '@mantine/core';
import type { JSX } from 'react';

import { formatNumber } from '../../utils/format';
import classes from './Report.module.css';

interface BarChartProps {
  bars: { key: string; label: string; value: number }[];
  color: string;
}

export function BarChart({ bars, color }: BarChartProps): JSX.Element {
  const maxValue = Math.max(0, ...bars.map(({ value }) => value));
  if (maxValue === 0) {
    return (
      <Text c="dimmed" ta="center" py="xl">
        Nothing to chart yet.
      </Text>
    );
  }
  return (
    <ul className={classes.chart}>
      {bars.map(({ key, label, value }) => (
        <li key={key}>
          <Text span size="sm" truncate title={label}>
            {label}
          </Text>
          <Text span size="sm" fw={600}>
            {formatNumber(value)}
          </Text>
          <span className={classes.track}>
            <span
              style={{
                width: `${(100 * value) / maxValue}%`,
                background: color,
              }}
            />
          </span>
        </li>
      ))}
    </ul>
  );
}
