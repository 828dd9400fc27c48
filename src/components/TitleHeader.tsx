import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme';
import { AppText } from './AppText';

export interface TitleHeaderProps {
  title: string;
  /** Shown above the title. */
  overline?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

/** The header of a top-level screen: a large title and no back button. */
export function TitleHeader({
  title,
  overline,
  actions,
  children,
}: TitleHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.titles}>
          {overline}
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
