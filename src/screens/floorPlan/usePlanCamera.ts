import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { useCallback, useMemo } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  type Camera,
  OVERVIEW_CAMERA,
  panCamera,
  type Point,
  type Viewport,
  zoomCamera,
} from './camera';

export const ZOOM_STEP = 2.5;
const DOUBLE_TAP_MAX_DELAY_MS = 220;
const TAP_MAX_DISTANCE = 10;
/** A released drag travels as far as its velocity would carry it in this time. */
const FLING_SECONDS = 0.14;
const CAMERA_TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };

interface PlanCamera {
  camera: SharedValue<Camera>;
  gesture: ComposedGesture;
  animateCamera: (target: Camera) => void;
}

/** Drives the camera from gestures on the UI thread. Only `onTap` reaches React. */
export function usePlanCamera(
  viewport: Viewport,
  onTap: (touchPoint: Point, camera: Camera) => void,
): PlanCamera {
  const camera = useSharedValue(OVERVIEW_CAMERA);

  const animateCamera = useCallback(
    (target: Camera): void => {
      'worklet';
      camera.set(withTiming({ ...target }, CAMERA_TIMING));
    },
    [camera],
  );

  const gesture = useMemo(() => {
    const pinch = Gesture.Pinch().onChange(event => {
      const focalPoint = { x: event.focalX, y: event.focalY };
      camera.set(
        zoomCamera(camera.get(), event.scaleChange, focalPoint, viewport),
      );
    });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(event => {
        const offset = { x: event.changeX, y: event.changeY };
        camera.set(panCamera(camera.get(), offset, viewport));
      })
      .onEnd(event => {
        const offset = {
          x: event.velocityX * FLING_SECONDS,
          y: event.velocityY * FLING_SECONDS,
        };
        animateCamera(panCamera(camera.get(), offset, viewport));
      });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .onStart(event => {
        const current = camera.get();
        animateCamera(
          current.zoom < ZOOM_STEP
            ? zoomCamera(current, ZOOM_STEP, event, viewport)
            : OVERVIEW_CAMERA,
        );
      });

    const singleTap = Gesture.Tap()
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart(event => {
        scheduleOnRN(onTap, { x: event.x, y: event.y }, camera.get());
      });

    return Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, singleTap),
    );
  }, [animateCamera, camera, onTap, viewport]);

  return { camera, gesture, animateCamera };
}
