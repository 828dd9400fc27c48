import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../utils/theme';

type SlideInProps = ViewProps & {
  /** The vertical start offset in points; negative slides down from above. */
  offset: number;
};

/** Slides to its position when it mounts. With reduced motion, it starts there. */
export function SlideIn({
  offset,
  style,
  ...viewProps
}: SlideInProps): ReactElement {
  const translateY = useSharedValue(useReducedMotion() ? 0 : offset);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));

  useEffect(() => {
    translateY.set(
      withTiming(0, {
        duration: durations.normal,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [translateY]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
