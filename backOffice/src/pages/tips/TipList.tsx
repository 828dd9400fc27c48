import { Card, Text, Title, UnstyledButton } from '@mantine/core';
import { Fragment, type JSX } from 'react';

import { IconTile } from '../../components/IconTile';
import { StatusBadge } from '../../components/StatusBadge';
import { colors } from '../../theme/values';
import { AUDIENCE_LABELS } from '../../utils/audiences';
import { type Tip, TIP_CATEGORIES } from './tips';
import classes from './TipsPage.module.css';

interface TipListProps {
  /** Sorted by category. */
  tips: Tip[];
  selectedTip: Tip;
  onSelect: (tip: Tip) => void;
}

export function TipList({
  tips,
  selectedTip,
  onSelect,
}: TipListProps): JSX.Element {
  return (
    <Card padding="sm">
      {tips.map((tip, index) => (
        <Fragment key={tip.id}>
          {tip.category !== tips[index - 1]?.category && (
            <Title order={2} className={classes.category}>
              {TIP_CATEGORIES[tip.category].label}
            </Title>
          )}
          <UnstyledButton
            className={classes.row}
            aria-pressed={tip === selectedTip}
            onClick={() => onSelect(tip)}
          >
            <IconTile name={TIP_CATEGORIES[tip.category].icon} size={34} />
            <Text span fw={600} c={colors.heading} flex={1} miw={0}>
              {tip.title}
            </Text>
            {tip.audience === 'all' && (
              <StatusBadge>{AUDIENCE_LABELS.all}</StatusBadge>
            )}
          </UnstyledButton>
        </Fragment>
      ))}
    </Card>
  );
}
