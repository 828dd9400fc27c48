import { Image } from 'expo-image';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { colors, durations, sizes, spacing } from '../../utils/theme';
import {
  type Camera,
  findNearestPin,
  type Point,
  projectPosition,
  type Viewport,
} from './camera';
import { EntranceMarker } from './EntranceMarker';
import { type Pin, PlanPin } from './PlanPin';
import { usePlanCamera } from './usePlanCamera';

export interface PlanCanvasProps {
  imageUri: string;
  entrancePosition: Point | null;
  pins: Pin[];
  selectedPinId: string | null;
  /** Each new object moves the camera, so the same position can be requested twice. */
  cameraRequest: Camera;
  viewport: Viewport;
  /** Receives null for a tap that hits no pin. */
  onSelectPin: (pinId: string | null) => void;
  onImageError: () => void;
}

// A marker stands above its position, so the target reaches past half of 44 points.
const TAP_RADIUS = sizes.touchTarget * 0.6;

/** The hall image and its pins under one transform; pins are scaled back to their size. */
export function PlanCanvas({
  imageUri,
  entrancePosition,
  pins,
  selectedPinId,
  cameraRequest,
  viewport,
  onSelectPin,
  onImageError,
}: PlanCanvasProps): ReactElement {
  const handleTap = useCallback(
    (touchPoint: Point, current: Camera): void => {
      const pin = findNearestPin(
        pins,
        touchPoint,
        TAP_RADIUS,
        current,
        viewport,
      );
      onSelectPin(pin?.id ?? null);
    },
    [onSelectPin, pins, viewport],
  );
  const { camera, gesture, zoomIn, showOverview } = usePlanCamera({
    viewport,
    cameraRequest,
    selectedPosition: pins.find(pin => pin.id === selectedPinId)?.position,
    onTap: handleTap,
  });

  const layoutWidth = viewport.width;
  const layoutHeight = layoutWidth / viewport.planAspectRatio;
  // The height changes when the booth card opens; easing it avoids a jump.
  const animatedHeight = useDerivedValue(() =>
    withTiming(viewport.height, { duration: durations.normal }),
  );
  // Pins depend on the zoom alone, so panning does not update them.
  const scale = useDerivedValue(() => camera.get().zoom);
  const planStyle = useAnimatedStyle(() => {
    const current = { ...viewport, height: animatedHeight.get() };
    const center = projectPosition({ x: 0.5, y: 0.5 }, camera.get(), current);
    return {
      transform: [
        { translateX: center.x - layoutWidth / 2 },
        { translateY: center.y - layoutHeight / 2 },
        { scale: scale.get() },
      ],
    };
  });
  const inverseScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / scale.get() }],
  }));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gestureArea}>
          <Animated.View
            testID="hall-image"
            style={[
              styles.plan,
              { width: layoutWidth, height: layoutHeight },
              planStyle,
            ]}
          >
            <Image
              source={{ uri: imageUri }}
              accessible
              accessibilityLabel="Exhibit hall"
              contentFit="fill"
              // Downscaling to the layout size would blur the plan once zoomed.
              allowDownscaling={false}
              draggable={false}
              onError={onImageError}
              style={StyleSheet.absoluteFill}
            />
            {entrancePosition && (
              <EntranceMarker
                position={entrancePosition}
                inverseScaleStyle={inverseScaleStyle}
              />
            )}
            {pins.map(({ id, position, ...pin }) => (
              <PlanPin
                key={id}
                {...pin}
                {...position}
                isSelected={id === selectedPinId}
                inverseScaleStyle={inverseScaleStyle}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton icon="add" label="Zoom in" onPress={zoomIn} />
        <IconButton
          icon="scan-outline"
          label="Show whole hall"
          onPress={showOverview}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1, overflow: 'hidden' },
  plan: { position: 'absolute', backgroundColor: colors.surface },
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
  },
});
