import { Center } from '@mantine/core';
import type { JSX } from 'react';

import { colors, type Tone, tones } from '../theme/values';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  name,
  tone = 'primary',
  size = 44,
}: IconTileProps): JSX.Element {
  const { foreground, background } = tones[tone];
  return (
    <Center
      w={size}
      h={size}
      flex="none"
      bdrs={size / 3}
      bg={colors[background]}
    >
      <Icon name={name} size={size / 2} color={colors[foreground]} />
    </Center>
  );
}
