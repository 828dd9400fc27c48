import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { formatBooth } from '../exhibitors/exhibitorLabels';

export function BoothLabel({ label }: { label: string | null }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatBooth(label)}
      style={[styles.boothLabel, label === null && styles.unassigned]}
    >
      <AppText
        variant="label"
        color={label === null ? 'secondary' : 'primary'}
        align="center"
      >
        {label ?? 'TBA'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  boothLabel: {
    minWidth: sizes.control,
    maxWidth: '30%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  unassigned: { backgroundColor: colors.neutralBackground },
});
