import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_COMPACT_FONT_SCALE, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';

interface ProgressBarProps {
  title: string;
  /** The progress in words, for example "3 of 8 visited". */
  summary: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({
  title,
  summary,
  fraction,
}: ProgressBarProps): ReactElement {
  return (
    <View accessible aria-live="polite" style={styles.container}>
      <View style={styles.labels}>
        <AppText
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          variant="overline"
          color="primary"
        >
          {title}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          variant="caption"
        >
          {summary}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  track: {
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
