import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBottomInset } from '../hooks/useBottomInset';
import { spacing } from '../utils/theme';
import { ListCell, ListRefContext } from './ListCell';

type ScreenListProps<Item> = FlashListProps<Item> & {
  ref?: RefObject<FlashListRef<Item> | null>;
  /** Room for a floating button above the tab bar. */
  extraBottomPadding?: number;
  /** The list returns to its first row when this value, such as a search query, changes. */
  scrollResetKey?: unknown;
};

/** The virtualized body of a Screen: page margin, and clear of the tab bar. Dragging it dismisses the keyboard. */
export function ScreenList<Item>({
  ref,
  extraBottomPadding = 0,
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg + extraBottomPadding;
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);
  useEffect(() => {
    if (scrollResetKey !== undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [listRef, scrollResetKey]);

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        // Anchoring to a visible row would hide rows that a search or a new entry adds above it.
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        ItemSeparatorComponent={RowSeparator}
        contentContainerStyle={{ ...styles.content, paddingBottom }}
        {...listProps}
      />
    </ListRefContext>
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
