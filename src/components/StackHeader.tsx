import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  actions,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={navigation.goBack}
        />
        <View style={styles.title}>
          {title ? (
            <AppText
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="section"
              align="center"
              role="heading"
              numberOfLines={2}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              variant="secondary"
              align="center"
              numberOfLines={1}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  // As wide as the back button even when empty, which centers the title.
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
  },
});
