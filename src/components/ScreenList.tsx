import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../utils/theme';

type ScreenListProps<Item> = FlashListProps<Item> & {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** Room for a floating button above the tab bar. */
  extraBottomPadding?: number;
};

/** The virtualized body of a Screen: page margin, and clear of the tab bar. Dragging it dismisses the keyboard. */
export function ScreenList<Item>({
  ref,
  extraBottomPadding = 0,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg + extraBottomPadding;
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      // Anchoring to a visible row would hide rows that a search or a new entry adds above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={RowSeparator}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
      {...listProps}
    />
  );
}

function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  separator: { height: 10 },
});
