import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import type { FollowUpDecision } from '../../utils/assessmentSchema';
import type { AssessmentFilter, SortOrder } from './assessmentFilter';
import { FOLLOW_UP_LABELS } from './assessmentLabels';

const SORT_LABELS: Record<SortOrder, string> = {
  time: 'Newest',
  rating: 'Top rated',
};

const FOLLOW_UP_CHIPS: { value: FollowUpDecision; label: string }[] = [
  { value: 'interview', label: FOLLOW_UP_LABELS.interview },
  { value: 'maybe', label: FOLLOW_UP_LABELS.maybe },
  { value: 'none', label: 'No follow-up' },
];

interface FilterChipsProps {
  filter: AssessmentFilter;
  onChange: (filter: AssessmentFilter) => void;
}

export function FilterChips({
  filter,
  onChange,
}: FilterChipsProps): ReactElement {
  const { followUps, sortOrder } = filter;

  function toggleSortOrder(): void {
    onChange({
      ...filter,
      sortOrder: sortOrder === 'time' ? 'rating' : 'time',
    });
  }

  function toggleFollowUp(followUp: FollowUpDecision): void {
    onChange({ ...filter, followUps: xor(followUps, [followUp]) });
  }

  return (
    <ChipRow>
      <Chip
        icon="swap-vertical"
        label={SORT_LABELS[sortOrder]}
        aria-label={`Sort: ${SORT_LABELS[sortOrder]}`}
        onPress={toggleSortOrder}
      />
      {FOLLOW_UP_CHIPS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={followUps.includes(value)}
          onPress={() => toggleFollowUp(value)}
        />
      ))}
    </ChipRow>
  );
}
