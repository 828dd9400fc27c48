import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SkeletonList } from '../../components/Skeleton';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';
import { useHasPulledAssessments } from './useAssessmentQueries';

/** An empty table means "no assessments" only after the first pull. */
export function NoAssessmentsState({
  exhibitorId,
}: {
  exhibitorId: string;
}): ReactElement {
  const { syncEngine } = useSession();
  const { error: syncError } = useResourceStatus('assessments');
  const { data: hasPulled } = useHasPulledAssessments(exhibitorId);

  if (hasPulled) {
    return (
      <EmptyState
        icon="clipboard"
        title="No assessments yet."
        message="Scan a candidate’s QR code, type their code or add a walk-up."
      />
    );
  }
  if (hasPulled === false && syncError) {
    return (
      <Notice
        title="Not downloaded yet"
        message={getErrorMessage(syncError)}
        action={{ label: 'Retry', onPress: () => void syncEngine.sync() }}
      />
    );
  }
  return (
    <View style={styles.skeleton}>
      <SkeletonList />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list and the skeleton each apply the page margin.
  skeleton: { marginHorizontal: -spacing.page },
});
