import { Image } from 'expo-image';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, durations } from '../../utils/theme';
import {
  type Camera,
  getPlanSize,
  type Point,
  projectPosition,
  type Viewport,
} from './camera';
import { EntranceMarker } from './EntranceMarker';
import { PinDots } from './PinDots';
import { findTappedPin, layOutPins, type PinScene } from './pinLayout';
import { PinMarker } from './PinMarker';
import { usePlanCamera } from './usePlanCamera';

interface PlanCanvasProps {
  imageUri: string;
  scene: PinScene;
  /** Where the camera rests, or is moving to. */
  camera: Camera;
  viewport: Viewport;
  /** Is called at the end of a gesture. */
  onMoveCamera: (camera: Camera) => void;
  /** Receives null for a tap that hits no pin. */
  onSelectPin: (pinId: string | null) => void;
  onImageLoad: () => void;
  onImageError: () => void;
}

/** The hall image and its pins under one transform; markers are scaled back to their size. */
export function PlanCanvas({
  imageUri,
  scene,
  camera,
  viewport,
  onMoveCamera,
  onSelectPin,
  onImageLoad,
  onImageError,
}: PlanCanvasProps): ReactElement {
  const layout = useMemo(
    () => layOutPins(scene, camera, viewport),
    [camera, scene, viewport],
  );
  const handleTap = useCallback(
    (touchPoint: Point, current: Camera): void =>
      onSelectPin(
        findTappedPin(layout, touchPoint, current, viewport)?.id ?? null,
      ),
    [layout, onSelectPin, viewport],
  );
  const { animatedCamera, gesture } = usePlanCamera({
    viewport,
    camera,
    onMove: onMoveCamera,
    onTap: handleTap,
  });

  const planSize = getPlanSize(1, viewport);
  // The height changes when the booth card opens; easing it avoids a jump.
  const animatedHeight = useDerivedValue(() =>
    withTiming(viewport.height, { duration: durations.normal }),
  );
  // Markers depend on the zoom alone, so panning does not update them.
  const scale = useDerivedValue(() => animatedCamera.get().zoom);
  const planStyle = useAnimatedStyle(() => {
    const center = projectPosition({ x: 0.5, y: 0.5 }, animatedCamera.get(), {
      ...viewport,
      height: animatedHeight.get(),
    });
    return {
      transform: [
        { translateX: center.x - planSize.width / 2 },
        { translateY: center.y - planSize.height / 2 },
        { scale: scale.get() },
      ],
    };
  });
  const inverseScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.gestureArea}>
        <Animated.View
          testID="hall-image"
          style={[styles.plan, planSize, planStyle]}
        >
          <Image
            source={{ uri: imageUri }}
            accessible
            accessibilityLabel="Exhibit hall"
            contentFit="fill"
            // Downscaling to the layout size would blur the plan once zoomed.
            allowDownscaling={false}
            onLoad={onImageLoad}
            onError={onImageError}
            style={StyleSheet.absoluteFill}
          />
          <PinDots
            layout={layout}
            camera={camera}
            viewport={viewport}
            onSelect={onSelectPin}
          />
          {scene.entrancePosition && (
            <EntranceMarker
              position={scene.entrancePosition}
              labelOffset={layout.entranceBox.y}
              inverseScaleStyle={inverseScaleStyle}
            />
          )}
          {layout.markers.map(marker => (
            <PinMarker
              key={marker.pin.id}
              marker={marker}
              layout={layout}
              planSize={planSize}
              isSelected={marker.pin.id === scene.selectedPinId}
              inverseScaleStyle={inverseScaleStyle}
              onSelect={onSelectPin}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  gestureArea: { flex: 1, overflow: 'hidden' },
  plan: { position: 'absolute', backgroundColor: colors.surface },
});
