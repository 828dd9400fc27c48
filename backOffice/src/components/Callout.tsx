import { Box, Group } from '@mantine/core';
import type { JSX, ReactNode } from 'react';

import { getErrorMessage } from '../api/ApiError';
import { colors, type Tone, tones } from '../theme/values';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  match: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface CalloutProps {
  tone?: Tone;
  action?: ReactNode;
  children: ReactNode;
}

export function Callout({
  tone = 'primary',
  action,
  children,
}: CalloutProps): JSX.Element {
  const { foreground, background } = tones[tone];
  return (
    <Group
      role={tone === 'danger' ? 'alert' : 'status'}
      gap="sm"
      px="md"
      py="sm"
      bdrs="md"
      c={colors[foreground]}
      bg={colors[background]}
    >
      <Icon name={ICONS[tone]} size={20} />
      <Box flex="1 1 12rem" miw={0} fz={14}>
        {children}
      </Box>
      {action}
    </Group>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorCallout({ error }: { error: Error | null }): ReactNode {
  return error && <Callout tone="danger">{getErrorMessage(error)}</Callout>;
}
