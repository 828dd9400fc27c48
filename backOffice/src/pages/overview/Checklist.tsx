import { Progress } from '@mantine/core';
import type { JSX } from 'react';

import type { Fair, Schemas } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { SectionCard } from '../../components/SectionCard';
import { StatusBadge } from '../../components/StatusBadge';
import type { Tone } from '../../theme/values';
import { LinkRow } from './LinkRow';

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
    title: 'List the exhibitors and their booths',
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
        <LinkRow
          key={step}
          path={STEPS[step].path}
          icon={status === 'done' ? 'checkmark' : STEPS[step].icon}
          tone={status === 'done' ? 'match' : 'primary'}
          title={STEPS[step].title}
          detail={detail}
          badge={
            <StatusBadge tone={STATUSES[status].tone}>
              {STATUSES[status].label}
            </StatusBadge>
          }
        />
      ))}
    </SectionCard>
  );
}
