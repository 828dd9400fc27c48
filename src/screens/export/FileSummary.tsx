import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Skeleton } from '../../components/Skeleton';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import type { AssessmentExportState } from './useAssessmentExport';

/** Returns null while the rows are loading. */
function describeFile(
  state: AssessmentExportState,
): { title: string; detail: string } | null {
  const { rows, loadError } = state;
  if (rows === undefined) {
    return (
      loadError && {
        title: 'Couldn’t load',
        detail: getErrorMessage(loadError),
      }
    );
  }
  if (rows.length > 0) {
    return {
      title: formatCount(
        rows.length,
        state.options.format === 'csv' ? 'assessment' : 'candidate',
      ),
      detail: state.fileName,
    };
  }
  if (!state.isDownloaded) {
    return state.isSyncUnavailable
      ? {
          title: 'Not downloaded yet',
          detail: 'Earlier assessments appear after a sync.',
        }
      : null;
  }
  if (state.omittedTeamCount > 0) {
    return {
      title: 'None of your own',
      detail: 'Choose Whole team to export your colleagues’ work.',
    };
  }
  return {
    title: 'Nothing to export.',
    detail: state.options.isFlaggedOnly
      ? 'No assessment is flagged Interview or Maybe.'
      : 'Save an assessment first.',
  };
}

export function FileSummary({
  state,
}: {
  state: AssessmentExportState;
}): ReactElement {
  const description = describeFile(state);

  return (
    <Card style={styles.card}>
      <IconBadge
        icon="document-text"
        size={48}
        tone={state.rows?.length ? 'primary' : 'neutral'}
      />
      <View role="status" style={styles.text}>
        {description ? (
          <>
            <AppText variant="figure">{description.title}</AppText>
            <AppText variant="secondary" numberOfLines={2}>
              {description.detail}
            </AppText>
            {state.omittedTeamCount > 0 && (
              <AppText variant="label" color="warning">
                Leaves out{' '}
                {formatCount(state.omittedTeamCount, 'team assessment')}
              </AppText>
            )}
          </>
        ) : (
          <Skeleton width="60%" height={24} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
