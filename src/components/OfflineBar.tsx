import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../hooks/useIsOffline';
import { colors, MAX_COMPACT_FONT_SCALE, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const OFFLINE_MESSAGE = 'Offline — showing saved data.';

/** Mounted once, because every screen in the stack has its own OfflineBar. */
export function OfflineAnnouncer(): null {
  useAnnouncement(useIsOffline() ? OFFLINE_MESSAGE : undefined);
  return null;
}

export function OfflineBar(): ReactNode {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View role="status" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color="warning" />
      <AppText
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="label"
        color="warning"
        style={styles.message}
      >
        {OFFLINE_MESSAGE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.page,
    paddingVertical: 7,
    backgroundColor: colors.warningBackground,
  },
  message: { flexShrink: 1 },
});
