import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import type { AssessmentExportState } from './useAssessmentExport';

const SHARE_LABELS = { csv: 'Share CSV', xlsx: 'Share Excel file' };

export function ExportActions({
  state,
}: {
  state: AssessmentExportState;
}): ReactElement {
  const { syncError, isSyncing, isSharing } = state;
  const rowCount = state.rows?.length ?? 0;

  return (
    <View style={styles.actions}>
      {state.hasShareFailed && (
        <Notice
          tone="danger"
          message="Couldn’t share the file. Free up some storage and try again."
        />
      )}
      {state.isSyncUnavailable ? (
        <>
          <Notice
            icon="cloud-offline"
            title={syncError ? getErrorMessage(syncError) : 'Needs connection'}
            message="Recent changes may be missing."
          />
          <View style={styles.row}>
            <Button
              label="Retry"
              variant="secondary"
              size="compact"
              isLoading={isSyncing}
              onPress={state.syncAndShare}
            />
            <Button
              label={`Share ${formatCount(rowCount, 'saved row')}`}
              isDisabled={rowCount === 0}
              size="compact"
              isLoading={isSharing}
              style={styles.mainAction}
              onPress={state.shareLocalRows}
            />
          </View>
        </>
      ) : (
        <Button
          icon="share-outline"
          label={
            isSyncing ? 'Syncing first…' : SHARE_LABELS[state.options.format]
          }
          isDisabled={rowCount === 0}
          isLoading={isSyncing || isSharing}
          onPress={state.syncAndShare}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
