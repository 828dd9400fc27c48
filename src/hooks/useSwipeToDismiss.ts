import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../utils/theme';

const ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface SwipeToDismiss {
  gesture: PanGesture;
  dragOffset: SharedValue<number>;
}

/** Calls `onDismiss` after a long or fast downward swipe. After any other, `dragOffset` returns to 0. */
export function useSwipeToDismiss(
  isVisible: boolean,
  onDismiss: () => void,
): SwipeToDismiss {
  const dragOffset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      dragOffset.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      } else {
        dragOffset.set(withTiming(0, { duration: durations.fast }));
      }
    });

  // A dismissed view fades out where it was released, so the offset resets when it reappears.
  useEffect(() => {
    if (isVisible) {
      dragOffset.set(0);
    }
  }, [dragOffset, isVisible]);

  return { gesture, dragOffset };
}
