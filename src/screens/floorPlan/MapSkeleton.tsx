import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { LoadingView } from '../../components/LoadingView';
import { Skeleton } from '../../components/Skeleton';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../utils/theme';

const BLOCK_COUNT = 4;

/** Rows of booths with aisles between them. */
export function MapSkeleton(): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <LoadingView style={[styles.container, { paddingBottom }]}>
      <Card style={styles.hall}>
        {Array.from({ length: BLOCK_COUNT }, (_, index) => (
          <Skeleton key={index} width="20%" height="100%" />
        ))}
      </Card>
    </LoadingView>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
  },
  hall: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xl,
  },
});
