import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { useIsForeground } from '../hooks/useIsForeground';
import { spacing } from '../utils/theme';
import { NewNotificationsBanner } from './NewNotificationsBanner';
import { useLiveUpdates } from './useLiveUpdates';

/**
 * Keeps the active fair live, and announces what is sent while the app is open.
 * `children` are further banners. Simultaneous banners stack vertically.
 */
export function NotificationHost({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const fairId = useRequiredActiveFair().id;
  const isForeground = useIsForeground();
  const insets = useSafeAreaInsets();
  useLiveUpdates(fairId);

  return (
    <View
      collapsable={false}
      style={[styles.banners, { top: insets.top + spacing.sm }]}
    >
      {children}
      {isForeground && <NewNotificationsBanner key={fairId} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
