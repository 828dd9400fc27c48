import { Badge } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import { colors, type Tone, tones } from '../theme/values';
import { Icon, type IconName } from './Icon';

interface StatusBadgeProps {
  tone?: Tone;
  icon?: IconName;
  children: ReactNode;
}

export function StatusBadge({
  tone = 'neutral',
  icon,
  children,
}: StatusBadgeProps): JSX.Element {
  const { foreground, background } = tones[tone];
  return (
    <Badge
      component="span"
      size="lg"
      fz="xs"
      fw={600}
      tt="none"
      lts={0}
      px={10}
      miw="max-content"
      c={colors[foreground]}
      bg={colors[background]}
      leftSection={icon && <Icon name={icon} size={13} />}
    >
      {children}
    </Badge>
  );
}
