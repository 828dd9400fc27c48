import { xor } from 'es-toolkit/array';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import { FOLLOW_UP_OPTIONS, SORT_OPTIONS } from './assessmentLabels';
import {
  type CandidateFilter,
  countByFollowUp,
  DEFAULT_FILTER,
  listCertAreas,
} from './candidateFilter';
import type { Candidate } from './candidates';

export interface FilterControlProps {
  /** Before the search and `filter` are applied. */
  candidates: Candidate[];
  resultCount: number;
  filter: CandidateFilter;
  onChange: (filter: CandidateFilter) => void;
}

export function CandidateFilterSheet({
  isVisible,
  onClose,
  ...props
}: FilterControlProps & {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { candidates, resultCount, filter, onChange } = props;

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Sort and filter"
      onClose={onClose}
      headerAction={
        <Button
          label="Reset"
          variant="text"
          onPress={() => onChange(DEFAULT_FILTER)}
        />
      }
      footer={
        <Button
          label={`Show ${formatCount(resultCount, 'candidate')}`}
          onPress={onClose}
        />
      }
    >
      <SegmentedControl
        label="Sort by"
        options={SORT_OPTIONS}
        value={filter.sortOrder}
        onChange={sortOrder => onChange({ ...filter, sortOrder })}
      />
      <ChipGroup title="Follow-up">
        {FOLLOW_UP_OPTIONS.map(({ value, label }) => (
          <Chip
            key={value}
            label={`${label} · ${countByFollowUp(candidates, value)}`}
            isSelected={filter.followUps.includes(value)}
            onPress={() =>
              onChange({ ...filter, followUps: xor(filter.followUps, [value]) })
            }
          />
        ))}
      </ChipGroup>
      <CertAreaChips {...props} />
    </BottomSheet>
  );
}

function CertAreaChips({
  candidates,
  filter,
  onChange,
}: FilterControlProps): ReactNode {
  const areas = useMemo(() => listCertAreas(candidates), [candidates]);

  return (
    areas.length > 0 && (
      <ChipGroup title="Certification area">
        {areas.map(({ key, label, candidateCount }) => (
          <Chip
            key={key}
            label={`${label} · ${candidateCount}`}
            isSelected={filter.certAreas.includes(key)}
            onPress={() =>
              onChange({ ...filter, certAreas: xor(filter.certAreas, [key]) })
            }
          />
        ))}
      </ChipGroup>
    )
  );
}

function ChipGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.group}>
      <SectionHeading title={title} />
      <View role="group" aria-label={title} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
