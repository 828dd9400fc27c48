import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../utils/theme';
import { type Box, getEdgeDistance, type Size } from './badgeLayout';
import { formatPinName } from './boothPins';
import { ANCHOR_SIZE, getPinAccessibilityProps } from './pinAppearance';
import { PinBadge } from './PinBadge';
import type { Marker, PinLayout } from './pinLayout';

interface PinMarkerProps {
  marker: Marker;
  layout: PinLayout;
  /** The plan's layout size, before the zoom. */
  planSize: { width: number; height: number };
  isSelected: boolean;
  inverseScaleStyle: AnimatedStyle<ViewStyle>;
  onSelect: (pinId: string) => void;
}

const STEM_WIDTH = 1.5;
const RING_WIDTH = 2;

function positionBox({ x, y, width, height }: Box): ViewStyle {
  return {
    position: 'absolute',
    left: ANCHOR_SIZE / 2 + x - width / 2,
    top: ANCHOR_SIZE / 2 + y - height / 2,
    width,
    height,
  };
}

/** The stem runs from the badge's center to the edge of the printed number. */
function positionStem({ x, y }: Box, numberSize: Size): ViewStyle {
  const clearance = getEdgeDistance(numberSize, { x, y });
  const distance = Math.hypot(x, y);
  const fraction = (distance + clearance) / 2 / distance;
  return {
    ...positionBox({
      x: x * fraction,
      y: y * fraction,
      width: distance - clearance,
      height: STEM_WIDTH,
    }),
    transform: [{ rotate: `${Math.atan2(y, x)}rad` }],
  };
}

export function PinMarker({
  marker: { pin, badgeBox, hasStem, nameBox },
  layout: { boothSize, numberSize },
  planSize,
  isSelected,
  inverseScaleStyle,
  onSelect,
}: PinMarkerProps): ReactElement {
  // `left` and `top` would be rounded to pixels, which the zoom magnifies.
  const transform = [
    { translateX: pin.position.x * planSize.width },
    { translateY: pin.position.y * planSize.height },
  ];
  const isLogo = pin.variant === 'default';
  const boothBox = { x: 0, y: 0, width: boothSize, height: boothSize };
  return (
    <View style={[styles.anchor, hasStem && styles.aboveLogos, { transform }]}>
      <Animated.View
        {...getPinAccessibilityProps(pin, onSelect)}
        style={[StyleSheet.absoluteFill, inverseScaleStyle]}
      >
        {hasStem && (
          <View
            style={[
              styles.boothHighlight,
              isSelected && styles.selectedBoothHighlight,
              positionBox(boothBox),
            ]}
          />
        )}
        {hasStem && (
          <View style={[styles.stem, positionStem(badgeBox, numberSize)]} />
        )}
        {nameBox && (
          <View style={[styles.nameBox, positionBox(nameBox)]}>
            <AppText
              variant="tab"
              color="heading"
              align="center"
              numberOfLines={2}
              allowFontScaling={false}
              style={styles.name}
            >
              {formatPinName(pin)}
            </AppText>
          </View>
        )}
        <View style={positionBox(badgeBox)}>
          {(isSelected || (isLogo && hasStem)) && (
            <View
              style={[
                styles.ring,
                isLogo && styles.logoRing,
                isSelected && styles.selectedRing,
              ]}
            />
          )}
          <PinBadge pin={pin} size={badgeBox.height} />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
  },
  aboveLogos: { zIndex: 1 },
  boothHighlight: {
    borderRadius: '20%',
    backgroundColor: colors.accent,
    opacity: 0.16,
  },
  selectedBoothHighlight: { opacity: 0.32 },
  stem: { borderRadius: radii.pill, backgroundColor: colors.heading },
  ring: {
    position: 'absolute',
    inset: -RING_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  logoRing: { borderRadius: '34%' },
  selectedRing: { backgroundColor: colors.heading },
  nameBox: { alignItems: 'center' },
  name: {
    maxWidth: '100%',
    paddingHorizontal: spacing.xxs,
    borderRadius: spacing.xs,
    backgroundColor: colors.surface,
    fontSize: 10,
    lineHeight: 12,
  },
});
