import { type ReactElement, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durations, radii, spacing } from '../utils/theme';
import { Card } from './Card';
import { LoadingView } from './LoadingView';

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: durations.slow }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius: radius },
        pulseStyle,
      ]}
    />
  );
}

/** Placeholder cards with the page margin, in the shape of a list of rows with avatars. */
export function SkeletonList({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  return (
    <LoadingView style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={48} height={48} radius={radii.md} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '78%' : '62%'} height={14} />
            <Skeleton width="44%" height={12} />
          </View>
        </Card>
      ))}
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
  list: {
    flex: 1,
    overflow: 'hidden',
    gap: 10,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: 10 },
});
