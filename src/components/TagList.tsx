import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function TagList({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});
