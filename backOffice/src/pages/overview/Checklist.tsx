import { Box, Progress, Text, UnstyledButton } from '@mantine/core';
import type { JSX } from 'react';
import { Link } from 'react-router';

import type { Fair, Schemas } from '../../api/types';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionCard } from '../../components/SectionCard';
import { StatusBadge } from '../../components/StatusBadge';
import { colors, type Tone } from '../../theme/values';
import classes from './Overview.module.css';

export type ChecklistItem = Schemas['ChecklistItem'];

const STEPS: Record<
  ChecklistItem['step'],
  { title: string; icon: IconName; path: string }
> = {
  details: {
    title: 'Describe the fair',
    icon: 'document-text-outline',
    path: 'details',
  },
  exhibitors: {
    title: 'Import the exhibitors',
    icon: 'business-outline',
    path: 'exhibitors',
  },
  logos: {
    title: 'Add their logos',
    icon: 'images-outline',
    path: 'exhibitors',
  },
  floor_plan: {
    title: 'Pin the booths',
    icon: 'map-outline',
    path: 'floor-plan',
  },
  recruiters: {
    title: 'Invite the recruiters',
    icon: 'people-outline',
    path: 'recruiters',
  },
  tips: { title: 'Offer some tips', icon: 'bulb-outline', path: 'tips' },
};

const STATUSES: Record<ChecklistItem['status'], { label: string; tone: Tone }> =
  {
    done: { label: 'Done', tone: 'match' },
    suggested: { label: 'Suggested', tone: 'neutral' },
    missing: { label: 'Missing', tone: 'warning' },
  };

export function Checklist({
  fair,
  items,
}: {
  fair: Fair;
  items: ChecklistItem[];
}): JSX.Element {
  const doneCount = items.filter(({ status }) => status === 'done').length;
  return (
    <SectionCard
      title={fair.published ? 'Checklist' : 'Before you publish'}
      description={`${doneCount} of ${items.length} done`}
    >
      <Progress
        value={(100 * doneCount) / items.length}
        aria-label="Steps done"
        radius="pill"
        mb="xs"
      />
      {items.map(({ step, status, detail }) => (
        <UnstyledButton
          key={step}
          component={Link}
          to={`/fairs/${fair.id}/${STEPS[step].path}`}
          className={classes.row}
        >
          <IconTile
            name={status === 'done' ? 'checkmark' : STEPS[step].icon}
            tone={status === 'done' ? 'match' : 'primary'}
          />
          <Box flex={1} miw={0}>
            <Text fw={600} c={colors.heading}>
              {STEPS[step].title}
            </Text>
            <Text size="sm" c="dimmed">
              {detail}
            </Text>
          </Box>
          <StatusBadge tone={STATUSES[status].tone}>
            {STATUSES[status].label}
          </StatusBadge>
          <Icon name="chevron-forward" size={16} color={colors.secondary} />
        </UnstyledButton>
      ))}
    </SectionCard>
  );
}
