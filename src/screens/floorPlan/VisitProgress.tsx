import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../utils/theme';
import { countVisitedStops, formatProgress, type Stop } from './visitStops';

interface VisitProgressProps {
  title: string;
  stops: Stop[];
}

export function VisitProgress({
  title,
  stops,
}: VisitProgressProps): ReactElement {
  const visitedFraction = countVisitedStops(stops) / stops.length;
  return (
    <View accessible style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="overline" color="primary">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatProgress(stops)}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${visitedFraction * 100}%` }]} />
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
