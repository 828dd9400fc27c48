import type { FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactElement,
  type Ref,
  type RefObject,
  useContext,
} from 'react';
import { View, type ViewProps } from 'react-native';

type ListLayouts = Pick<FlashListRef<unknown>, 'getLayout'>;

export const ListRefContext = createContext<RefObject<ListLayouts | null>>({
  current: null,
});

type ListCellProps = ViewProps & { index: number; ref?: Ref<View> };

/**
 * A FlashList cell that drops the layout event of a removed row. Layout events
 * are asynchronous, and FlashList throws on one whose `index` is past the end
 * of `data`.
 */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ListCellProps): ReactElement {
  const listRef = useContext(ListRefContext);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (listRef.current?.getLayout(index)) {
          onLayout?.(event);
        }
      }}
    />
  );
}
