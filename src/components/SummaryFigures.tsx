import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type ColorName } from '../utils/theme';
import { AppText } from './AppText';

export type Figure = {
  value: string | number;
  label: string;
  color?: ColorName;
};

type SummaryFiguresProps = { figures: Figure[]; align?: 'center' | 'start' };

export function SummaryFigures({
  figures,
  align = 'center',
}: SummaryFiguresProps): ReactElement {
  const isCentered = align === 'center';
  const textAlign = isCentered ? 'center' : 'auto';

  return (
    <View style={styles.row}>
      {figures.map(({ value, label, color }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.figure,
            isCentered && styles.centered,
            isCentered && index > 0 && styles.divider,
          ]}
        >
          <AppText variant="figure" color={color} align={textAlign}>
            {value}
          </AppText>
          <AppText variant="secondary" align={textAlign}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  figure: { flex: 1 },
  centered: { paddingHorizontal: spacing.xxs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
});
