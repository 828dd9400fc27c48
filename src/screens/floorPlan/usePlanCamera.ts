import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  type Camera,
  panCamera,
  type Point,
  type Viewport,
  zoomCamera,
} from './camera';

const DOUBLE_TAP_MAX_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const TAP_MAX_DISTANCE = 10;
/** A released drag travels as far as its velocity would carry it in this time. */
const FLING_SECONDS = 0.14;
const CAMERA_TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };

interface PlanCameraOptions {
  viewport: Viewport;
  /** The animated camera moves here whenever it changes. */
  camera: Camera;
  onMove: (camera: Camera) => void;
  onTap: (touchPoint: Point, camera: Camera) => void;
}

interface PlanCamera {
  animatedCamera: SharedValue<Camera>;
  gesture: ComposedGesture;
}

/** Drives the camera from gestures on the UI thread. React hears only where each gesture ends. */
export function usePlanCamera({
  viewport,
  camera: { x, y, zoom },
  onMove,
  onTap,
}: PlanCameraOptions): PlanCamera {
  const animatedCamera = useSharedValue({ x, y, zoom });
  // Where the last gesture or animation ends.
  const destination = useSharedValue({ x, y, zoom });
  const isDragging = useSharedValue(false);
  // The midpoint of the two fingers; null until the current touch becomes a pinch.
  const focalPoint = useSharedValue<Point | null>(null);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const current = destination.get();
      // The camera that a gesture reported is already reached or on its way.
      const isReported =
        current.x === x && current.y === y && current.zoom === zoom;
      if (!isReported && !isDragging.get()) {
        destination.set({ x, y, zoom });
        animatedCamera.set(withTiming({ x, y, zoom }, CAMERA_TIMING));
      }
    });
  }, [animatedCamera, destination, isDragging, x, y, zoom]);

  const gesture = useMemo(() => {
    const finishGesture = (target: Camera): void => {
      'worklet';
      isDragging.set(false);
      destination.set(target);
      animatedCamera.set(withTiming({ ...target }, CAMERA_TIMING));
      scheduleOnRN(onMove, target);
    };

    const pinch = Gesture.Pinch()
      // Touch coordinates are relative to the view on every platform; `focalX` is not.
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second) {
          focalPoint.set({
            x: (first.x + second.x) / 2,
            y: (first.y + second.y) / 2,
          });
        }
      })
      .onChange(({ scaleChange }) => {
        const point = focalPoint.get();
        if (point) {
          isDragging.set(true);
          animatedCamera.set(
            zoomCamera(animatedCamera.get(), scaleChange, point, viewport),
          );
        }
      })
      .onEnd(() => finishGesture({ ...animatedCamera.get() }));

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => focalPoint.set(null))
      .onChange(event => {
        const offset = { x: event.changeX, y: event.changeY };
        isDragging.set(true);
        animatedCamera.set(panCamera(animatedCamera.get(), offset, viewport));
      })
      .onEnd(event => {
        // After a pinch the velocity is that of one spreading finger, not a fling.
        const seconds = focalPoint.get() ? 0 : FLING_SECONDS;
        const offset = {
          x: event.velocityX * seconds,
          y: event.velocityY * seconds,
        };
        finishGesture(panCamera(animatedCamera.get(), offset, viewport));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .onStart(event =>
        finishGesture(
          zoomCamera(
            animatedCamera.get(),
            DOUBLE_TAP_ZOOM_FACTOR,
            event,
            viewport,
          ),
        ),
      );

    const singleTap = Gesture.Tap()
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart(event => {
        scheduleOnRN(onTap, { x: event.x, y: event.y }, animatedCamera.get());
      });

    return Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, singleTap),
    );
  }, [
    animatedCamera,
    destination,
    focalPoint,
    isDragging,
    onMove,
    onTap,
    viewport,
  ]);

  return { animatedCamera, gesture };
}
