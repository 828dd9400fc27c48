import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import type { FollowUp } from '../../utils/assessmentSchema';
import { spacing } from '../../utils/theme';
import type { AssessmentFilter, SortOrder } from './assessmentFilter';
import { FOLLOW_UP_LABELS } from './assessmentLabels';

const SORT_LABELS: Record<SortOrder, string> = {
  time: 'Newest',
  rating: 'Top rated',
};

const FOLLOW_UP_CHIPS: { value: FollowUp; label: string }[] = [
  { value: 'interview', label: FOLLOW_UP_LABELS.interview },
  { value: 'maybe', label: FOLLOW_UP_LABELS.maybe },
  { value: 'none', label: 'No follow-up' },
];

type FilterChipsProps = {
  filter: AssessmentFilter;
  onChange: (filter: AssessmentFilter) => void;
};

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

  function toggleFollowUp(followUp: FollowUp): void {
    onChange({
      ...filter,
      followUps: followUps.includes(followUp)
        ? followUps.filter(value => value !== followUp)
        : [...followUps, followUp],
    });
  }

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.viewport}
      contentContainerStyle={styles.chips}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, marginHorizontal: -spacing.page },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.page },
});
