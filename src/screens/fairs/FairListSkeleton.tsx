import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { LoadingView } from '../../components/LoadingView';
import { Skeleton } from '../../components/Skeleton';
import { radii, spacing } from '../../utils/theme';

export function FairListSkeleton(): ReactElement {
  return (
    <LoadingView style={styles.list}>
      <Skeleton width={130} height={18} />
      <FairCardSkeleton />
      <FairCardSkeleton />
    </LoadingView>
  );
}

function FairCardSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton width={56} height={58} radius={radii.md} />
        <View style={styles.summary}>
          <Skeleton width="76%" height={16} />
          <Skeleton width={72} height={20} />
        </View>
      </View>
      <Skeleton width="82%" height={12} />
      <Skeleton width="58%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
  summary: { flex: 1, gap: spacing.sm },
});
