import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, colors, spacing } from '../utils/theme';
import { AppText } from './AppText';

const MIN_FIGURE_WIDTHS = { center: 80, start: 60 };
// Above this scale three figures wrap on a small phone, where a divider would start a row.
const MAX_DIVIDED_FONT_SCALE = 1.2;

export interface Figure {
  value: string | number;
  label: string;
  color?: ColorName;
}

interface SummaryFiguresProps {
  figures: Figure[];
  align?: 'center' | 'start';
}

export function SummaryFigures({
  figures,
  align = 'center',
}: SummaryFiguresProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCentered = align === 'center';
  const hasDividers = isCentered && fontScale <= MAX_DIVIDED_FONT_SCALE;
  const textAlign = isCentered ? 'center' : 'auto';

  return (
    <View style={styles.row}>
      {figures.map(({ value, label, color }, index) => (
        <View
          key={label}
          accessible
          style={[
            styles.figure,
            { flexBasis: MIN_FIGURE_WIDTHS[align] * fontScale },
            isCentered && styles.centered,
            hasDividers && index > 0 && styles.divider,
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
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { flexGrow: 1, flexShrink: 1 },
  centered: { paddingHorizontal: spacing.xxs },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.cardBorder },
});
