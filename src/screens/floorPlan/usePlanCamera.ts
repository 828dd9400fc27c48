import { useCallback, useEffect, useMemo, useRef } from 'react';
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
  clampZoom,
  OVERVIEW_CAMERA,
  panCamera,
  type Point,
  revealPosition,
  type Viewport,
  ZOOM_STEP,
  zoomCamera,
} from './camera';

const DOUBLE_TAP_MAX_DELAY_MS = 220;
/** From this zoom on, a double tap zooms out instead of in. */
const DOUBLE_TAP_RESET_ZOOM = 2;
const TAP_MAX_DISTANCE = 10;
/** A released drag travels as far as its velocity would carry it in this time. */
const FLING_SECONDS = 0.14;
const CAMERA_TIMING = { duration: 380, easing: Easing.out(Easing.cubic) };

interface PlanCameraOptions {
  viewport: Viewport;
  cameraRequest: Camera;
  /** Is brought into view when it or the viewport changes. */
  selectedPosition: Point | undefined;
  onTap: (touchPoint: Point, camera: Camera) => void;
}

interface PlanCamera {
  camera: SharedValue<Camera>;
  gesture: ComposedGesture;
  zoomIn: () => void;
  showOverview: () => void;
}

/** Drives the camera from gestures on the UI thread. Only `onTap` reaches React. */
export function usePlanCamera({
  viewport,
  cameraRequest,
  selectedPosition,
  onTap,
}: PlanCameraOptions): PlanCamera {
  const camera = useSharedValue(clampZoom(cameraRequest, viewport));
  // Where the running animation ends. A move based on `camera` would cut it short.
  const destination = useSharedValue(cameraRequest);
  // The midpoint of the two fingers; null until the current touch becomes a pinch.
  const focalPoint = useSharedValue<Point | null>(null);

  const animateCamera = useCallback(
    (next: Camera): void => {
      'worklet';
      const target = clampZoom(next, viewport);
      destination.set(target);
      camera.set(withTiming({ ...target }, CAMERA_TIMING));
    },
    [camera, destination, viewport],
  );

  const appliedRequestRef = useRef<Camera>(null);
  useEffect(() => {
    const isNewRequest = appliedRequestRef.current !== cameraRequest;
    appliedRequestRef.current = cameraRequest;
    // A write from this thread is asynchronous, so `destination` is current only on the UI thread.
    scheduleOnUI(() => {
      'worklet';
      const target = clampZoom(
        isNewRequest ? cameraRequest : destination.get(),
        viewport,
      );
      animateCamera(
        selectedPosition
          ? revealPosition(selectedPosition, target, viewport)
          : target,
      );
    });
  }, [animateCamera, cameraRequest, destination, selectedPosition, viewport]);

  const gesture = useMemo(() => {
    const setCamera = (next: Camera): void => {
      'worklet';
      destination.set(next);
      camera.set(next);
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
      .onChange(event => {
        const point = focalPoint.get();
        if (point) {
          setCamera(
            zoomCamera(camera.get(), event.scaleChange, point, viewport),
          );
        }
      });

    const pan = Gesture.Pan()
      .averageTouches(true)
      .onBegin(() => focalPoint.set(null))
      .onChange(event => {
        const offset = { x: event.changeX, y: event.changeY };
        setCamera(panCamera(camera.get(), offset, viewport));
      })
      .onEnd(event => {
        // After a pinch the velocity is that of one spreading finger, not a fling.
        if (focalPoint.get()) {
          return;
        }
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
          current.zoom < DOUBLE_TAP_RESET_ZOOM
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
  }, [animateCamera, camera, destination, focalPoint, onTap, viewport]);

  const center = { x: viewport.width / 2, y: viewport.height / 2 };
  return {
    camera,
    gesture,
    zoomIn: () =>
      animateCamera(zoomCamera(destination.get(), ZOOM_STEP, center, viewport)),
    showOverview: () => animateCamera(OVERVIEW_CAMERA),
  };
}
