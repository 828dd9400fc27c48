import { Box, Text, UnstyledButton } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useFair } from '../../hooks/useFair';
import { colors, type Tone } from '../../theme/values';
import classes from './Overview.module.css';

interface LinkRowProps {
  /** Relative to the fair. */
  path: string;
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  badge?: ReactNode;
}

export function LinkRow({
  path,
  icon,
  tone,
  title,
  detail,
  badge,
}: LinkRowProps): JSX.Element {
  const fair = useFair();
  return (
    <UnstyledButton
      component={Link}
      to={`/fairs/${fair.id}/${path}`}
      className={classes.row}
    >
      <IconTile name={icon} tone={tone} />
      <Box flex={1} miw={0}>
        <Text fw={600} c={colors.heading}>
          {title}
        </Text>
        <Text size="sm" c="dimmed">
          {detail}
        </Text>
      </Box>
      {badge}
      <Icon name="chevron-forward" size={16} color={colors.secondary} />
    </UnstyledButton>
  );
}
