import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../utils/theme';

export function EditorSkeleton(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.page}
    >
      <Card style={styles.candidate}>
        <Skeleton width={48} height={48} radius={radii.pill} />
        <Skeleton width="55%" height={14} />
      </Card>
      <Card>
        <Skeleton width="30%" height={14} />
        <Skeleton height={48} radius={radii.md} />
        <Skeleton width="30%" height={14} />
        <Skeleton height={48} radius={radii.pill} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  candidate: { flexDirection: 'row', alignItems: 'center' },
});
