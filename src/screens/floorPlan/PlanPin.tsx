import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, shadows, sizes, spacing } from '../../utils/theme';
import type { Point } from './camera';

export type PinVariant = 'default' | 'favorite' | 'visited' | 'own';

export interface Pin {
  id: string;
  position: Point;
  /** The accessible name. */
  label: string;
  variant: PinVariant;
  /** The 1-based index in the visit order; null outside "Favorites only". */
  stopNumber: number | null;
}

interface PlanPinProps extends Omit<Pin, 'id' | 'position'>, Point {
  isSelected: boolean;
  inverseScaleStyle: AnimatedStyle<ViewStyle>;
}

const PIN_COLORS: Record<PinVariant, string> = {
  default: colors.primary,
  favorite: colors.star,
  visited: colors.secondary,
  own: colors.inverseSurface,
};
const ANCHOR_SIZE = 12;
const MARKER_SIZE = 10;
const FAVORITE_MARKER_SIZE = 15;
const LARGE_MARKER_SIZE = 26;
const STOP_SIZE = 28;
const OWN_CAPTION_WIDTH = 88;

/** A teardrop whose tip is on the anchor, so the booth's printed label stays readable. */
function Marker({
  variant,
  isSelected,
}: Pick<PlanPinProps, 'variant' | 'isSelected'>): ReactElement {
  const isLarge = isSelected || variant === 'own';
  const idleSize = variant === 'favorite' ? FAVORITE_MARKER_SIZE : MARKER_SIZE;
  const size = isLarge ? LARGE_MARKER_SIZE : idleSize;
  const markerStyle = {
    width: size,
    height: size,
    backgroundColor: PIN_COLORS[variant],
    transform: [{ translateY: -size * Math.SQRT1_2 }, { rotate: '45deg' }],
  };
  return (
    <View style={[styles.marker, isLarge && styles.raised, markerStyle]}>
      {isLarge && <View style={styles.markerCenter} />}
    </View>
  );
}

function StopBadge({
  variant,
  stopNumber,
}: Pick<PlanPinProps, 'variant' | 'stopNumber'>): ReactElement {
  const isVisited = variant === 'visited';
  return (
    <View style={[styles.stop, styles.raised, isVisited && styles.visitedStop]}>
      {isVisited ? (
        <Icon name="checkmark" size={16} color="onPrimary" />
      ) : (
        <AppText variant="label" color="onPrimary" allowFontScaling={false}>
          {stopNumber}
        </AppText>
      )}
    </View>
  );
}

export const PlanPin = memo(function PlanPinContent({
  x,
  y,
  label,
  variant,
  stopNumber,
  isSelected,
  inverseScaleStyle,
}: PlanPinProps): ReactElement {
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.anchor,
        { left: `${x * 100}%`, top: `${y * 100}%` },
        variant !== 'default' && styles.aboveDefaultPins,
        isSelected && styles.aboveAllPins,
        inverseScaleStyle,
      ]}
    >
      {isSelected && <View style={styles.halo} />}
      {stopNumber === null ? (
        <Marker variant={variant} isSelected={isSelected} />
      ) : (
        <StopBadge variant={variant} stopNumber={stopNumber} />
      )}
      {variant === 'own' && (
        <View style={styles.ownCaption}>
          <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
            Your booth
          </AppText>
        </View>
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  aboveDefaultPins: { zIndex: 1 },
  aboveAllPins: { zIndex: 2 },
  halo: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.28,
  },
  marker: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: '50%',
    borderBottomRightRadius: 0,
  },
  markerCenter: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  raised: { borderWidth: 2, boxShadow: shadows.floating },
  stop: {
    position: 'absolute',
    width: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  visitedStop: { backgroundColor: PIN_COLORS.visited },
  ownCaption: {
    position: 'absolute',
    bottom: LARGE_MARKER_SIZE + spacing.lg,
    width: OWN_CAPTION_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
});
