import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import {
  listAssessments,
  type LocalAssessment,
} from '../../db/assessmentRepository';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { useSession } from '../../hooks/useSession';
import { useShareCsv } from '../../hooks/useShareCsv';
import { buildCsvFileName } from '../../utils/csv';
import {
  useAssessments,
  useHasPulledAssessments,
} from '../assessments/useAssessmentQueries';
import type { RecruitingContext } from '../assessments/useRecruitingContext';
import {
  buildAssessmentTable,
  type ExportOptions,
  selectExportRows,
} from './assessmentTable';

export interface AssessmentExportState {
  options: ExportOptions;
  setOptions: (options: ExportOptions) => void;
  hasTeam: boolean;
  fileName: string;
  /** The rows on this phone that `options` select; undefined while loading. */
  rows: LocalAssessment[] | undefined;
  /** False until the first pull, when an empty `rows` does not mean that there are none. */
  isDownloaded: boolean;
  loadError: Error | null;
  /** True when the server is unreachable or the last sync failed. */
  isSyncUnavailable: boolean;
  syncError: Error | null;
  isSyncing: boolean;
  isSharing: boolean;
  hasShareFailed: boolean;
  syncAndShare: () => void;
  shareLocalRows: () => void;
}

const DEFAULT_OPTIONS: ExportOptions = {
  isFlaggedOnly: false,
  ownership: 'mine',
  hasDetailColumns: false,
};

export function useAssessmentExport({
  fairName,
  membership,
  scope,
  timeZone,
}: RecruitingContext): AssessmentExportState {
  const { database, syncEngine, userId } = useSession();
  const { data: assessments, error: loadError } = useAssessments(scope);
  const { data: hasPulled } = useHasPulledAssessments(
    membership?.exhibitorId ?? '',
  );
  const { error: lastSyncError } = useResourceStatus('assessments');
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const isOffline = useIsOffline();
  const shareCsv = useShareCsv();
  const fileName = buildCsvFileName(
    fairName,
    membership?.exhibitorName ?? '',
    'assessments',
  );

  function selectRows(rows: LocalAssessment[]): LocalAssessment[] {
    return selectExportRows(rows, options, {
      userId,
      exhibitorId: scope.exhibitorId,
    });
  }

  const share = useMutation({
    mutationFn: async () => {
      // Read from SQLite: the query has not yet refetched what the sync stored.
      const rows = selectRows(await listAssessments(database.reader, scope));
      if (rows.length > 0) {
        const table = buildAssessmentTable(rows, options, timeZone);
        await shareCsv.mutateAsync({ fileName, table });
      }
    },
  });

  const sync = useMutation({
    mutationFn: async () => {
      const { error } = await syncEngine.sync(['assessments']);
      if (error) {
        throw error;
      }
    },
  });

  const syncError = sync.error ?? lastSyncError;
  return {
    options,
    setOptions,
    hasTeam: membership !== null,
    fileName,
    rows: assessments && selectRows(assessments),
    isDownloaded: membership === null || hasPulled === true,
    loadError,
    isSyncUnavailable: isOffline || syncError !== null,
    syncError,
    isSyncing: sync.isPending,
    isSharing: share.isPending,
    hasShareFailed: share.isError,
    syncAndShare: () =>
      sync.mutate(undefined, { onSuccess: () => share.mutate() }),
    shareLocalRows: () => {
      // Detaches a pending sync, which would otherwise share a second time.
      if (sync.isPending) {
        sync.reset();
      }
      share.mutate();
    },
  };
}
