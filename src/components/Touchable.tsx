import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sizes } from '../utils/theme';
import { acceptPress } from './DoubleTapGuard';

type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Counts both taps of a double tap, as a zoom button or a stepper must. */
  isRepeatable?: boolean;
};

/** The base of every control: a minimum touch target, press feedback, and one press per double tap. */
export function Touchable({
  style,
  isRepeatable = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      role="button"
      onPress={event => {
        if (isRepeatable || acceptPress(event)) {
          onPress?.(event);
        }
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: 0.985 }] },
});
