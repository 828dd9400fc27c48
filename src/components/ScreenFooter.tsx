import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { useBottomInset } from '../hooks/useBottomInset';
import { colors, spacing } from '../utils/theme';

type ScreenFooterProps = {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
};

/** Stays above the tab bar, the home bar and the keyboard. */
export function ScreenFooter({
  children,
  onHeightChange,
}: ScreenFooterProps): ReactElement {
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={{ paddingBottom: bottomInset }}
    >
      <View
        onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
        style={[styles.footer, isKeyboardVisible && styles.opaque]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  // Above the keyboard, the footer covers the scrolling content.
  opaque: { backgroundColor: colors.surface },
});
