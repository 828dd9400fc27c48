import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ExhibitorSort } from '../../db/exhibitorSearch';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { spacing } from '../../utils/theme';
import { SORT_LABELS } from './exhibitorLabels';

interface SortButtonProps {
  sort: ExhibitorSort;
  sorts: ExhibitorSort[];
  onChange: (sort: ExhibitorSort) => void;
}

export function SortButton({
  sort,
  sorts,
  onChange,
}: SortButtonProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const certArea = useCurrentUser().profile?.certArea;
  const descriptions: Record<ExhibitorSort, string> = {
    name: 'A to Z',
    bestMatch: certArea
      ? `Hiring for ${certArea} first`
      : 'Add your certification area under Me to see matches',
    openPositions: 'Most first',
    startingSalary: 'Highest first',
    booth: 'In booth number order',
  };

  function selectSort(selectedSort: ExhibitorSort): void {
    onChange(selectedSort);
    setIsSheetVisible(false);
  }

  return (
    <>
      <Touchable
        aria-label={`Sort by ${SORT_LABELS[sort]}`}
        style={styles.button}
        onPress={() => setIsSheetVisible(true)}
      >
        <Icon name="swap-vertical" size={16} color="primary" />
        <AppText variant="label" color="primary">
          {SORT_LABELS[sort]}
        </AppText>
      </Touchable>
      <BottomSheet
        isVisible={isSheetVisible}
        title="Sort by"
        onClose={() => setIsSheetVisible(false)}
      >
        <View role="radiogroup" aria-label="Sort by">
          {sorts.map(option => (
            <CheckboxRow
              key={option}
              role="radio"
              label={SORT_LABELS[option]}
              description={descriptions[option]}
              isChecked={option === sort}
              onChange={() => selectSort(option)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
