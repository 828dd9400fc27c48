import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { LoadingView } from '../../components/LoadingView';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../utils/theme';

export function EditorSkeleton(): ReactElement {
  return (
    <LoadingView style={styles.page}>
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
    </LoadingView>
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
