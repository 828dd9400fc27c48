import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../hooks/useBottomInset';
import { colors, spacing } from '../utils/theme';

interface ScreenFooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** Stays above the tab bar, the home bar and the keyboard. */
export function ScreenFooter({
  children,
  onHeightChange,
}: ScreenFooterProps): ReactElement {
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.bar, { paddingBottom: bottomInset }]}
    >
      <View
        onLayout={event => onHeightChange?.(event.nativeEvent.layout.height)}
        style={styles.footer}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
});
