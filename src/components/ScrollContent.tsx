import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  RefreshControl,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBottomInset } from '../hooks/useBottomInset';
import { colors, spacing } from '../utils/theme';

// Leaves room below the caret for the field's error and the button that follows it.
const KEYBOARD_OFFSET = 96;

export interface ScrollContentProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  isRefreshing?: boolean;
  onRefresh?: () => void;
  /** The height of the screen's pinned footer, if it has one. */
  footerHeight?: number;
}

/** The scrolling body of a Screen: page margin, and clear of the keyboard and the tab bar. */
export function ScrollContent({
  children,
  contentStyle,
  isRefreshing = false,
  onRefresh,
  footerHeight,
}: ScrollContentProps): ReactElement {
  const bottomInset = useBottomInset();
  const paddingBottom =
    spacing.lg + (footerHeight === undefined ? bottomInset : 0);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_OFFSET + (footerHeight ?? 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        )
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
});
