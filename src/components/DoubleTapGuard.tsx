import { type ReactNode, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The systems' 300 ms between two taps, plus the duration of the second. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
/** The largest distance, on either axis, between the taps of a double tap. */
const DOUBLE_TAP_SLOP = 24;

interface TapPosition {
  pageX: number;
  pageY: number;
}

const useRecentTap = create<TapPosition | null>(() => null);

/**
 * Records a press. Returns false for the second tap of a double tap, which
 * reaches a control when the thread was too busy to mount `DoubleTapGuard`.
 */
export function acceptPress(event?: GestureResponderEvent): boolean {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A press from a screen reader or a keyboard has no position.
  if (!pageX || !pageY) {
    return true;
  }
  const recentTap = useRecentTap.getState();
  const isSecondTap =
    recentTap !== null &&
    Math.abs(pageX - recentTap.pageX) < DOUBLE_TAP_SLOP &&
    Math.abs(pageY - recentTap.pageY) < DOUBLE_TAP_SLOP;
  if (!isSecondTap) {
    useRecentTap.setState({ pageX, pageY }, true);
  }
  return !isSecondTap;
}

/**
 * Covers the position of the last press for `DOUBLE_TAP_TIMEOUT_MS`, so that a
 * second tap reaches nothing that moved or appeared there. It is the last child
 * of each window: the app's root and every modal.
 */
export function DoubleTapGuard(): ReactNode {
  const recentTap = useRecentTap();

  useEffect(() => {
    if (recentTap === null) {
      return;
    }
    const timer = setTimeout(
      () => useRecentTap.setState(null, true),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [recentTap]);

  if (recentTap === null) {
    return null;
  }
  return (
    <View
      testID="double-tap-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.guard, { left: recentTap.pageX, top: recentTap.pageY }]}
    />
  );
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: DOUBLE_TAP_SLOP * 2,
    height: DOUBLE_TAP_SLOP * 2,
    marginLeft: -DOUBLE_TAP_SLOP,
    marginTop: -DOUBLE_TAP_SLOP,
    // On Android, Gesture Handler looks through a view that has no background.
    backgroundColor: '#ffffff01',
  },
});
