import { useMutation } from '@tanstack/react-query';
import { partition } from 'es-toolkit/array';
import { useMemo } from 'react';

import type { AssessmentDraft } from '../../db/assessmentDraftRepository';
import {
  listAssessments,
  type LocalAssessment,
} from '../../db/assessmentQueries';
import { listInterviews } from '../../db/interviewRepository';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { useSession } from '../../hooks/useSession';
import { useShareFile } from '../../hooks/useShareFile';
import { buildFileName } from '../../utils/fileName';
import {
  useAssessments,
  useDrafts,
  useHasPulledAssessments,
} from '../assessments/useAssessmentQueries';
import type { RecruitingContext } from '../assessments/useRecruitingContext';
import { buildExportFile, type FileRow, listFileRows } from './exportFile';
import {
  applyDefaults,
  type ExportOptions,
  selectAssessments,
} from './exportOptions';
import { useExportChoices } from './useExportChoices';

export interface AssessmentExportState {
  options: ExportOptions;
  updateOptions: (changes: Partial<ExportOptions>) => void;
  hasTeam: boolean;
  fileName: string;
  /** The rows on this phone that `options` select; undefined while loading. */
  rows: FileRow[] | undefined;
  /** The colleagues' assessments that "Mine" leaves out. */
  omittedTeamCount: number;
  /** Unsent assessments of a former exhibitor, which get a file of their own. */
  formerCount: number;
  drafts: AssessmentDraft[];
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
  shareFormerRows: () => void;
}

export function useAssessmentExport({
  fairName,
  membership,
  scope,
  timeZone,
}: RecruitingContext): AssessmentExportState {
  const { database, syncEngine, userId } = useSession();
  const { data: assessments, error: loadError } = useAssessments(scope);
  const { data: drafts = [] } = useDrafts(scope.fairId);
  const { data: hasPulled } = useHasPulledAssessments(scope.exhibitorId ?? '');
  const { error: syncError } = useResourceStatus('assessments');
  const { choices, isLoading, updateChoices } = useExportChoices();
  const isOffline = useIsOffline();
  const shareFile = useShareFile();

  const { options, rows, omittedTeamCount, formerCount } = useMemo(() => {
    const [current, former] = splitByExhibitor(assessments ?? [], scope);
    const fullOptions = applyDefaults(
      choices,
      current.length === 0 || current.some(row => row.recruiterId === userId),
    );
    const selected = selectAssessments(current, fullOptions, userId);
    const teamOptions = { ...fullOptions, ownership: 'team' } as const;
    return {
      options: fullOptions,
      rows: listFileRows(selected, fullOptions.format),
      omittedTeamCount:
        selectAssessments(current, teamOptions, userId).length -
        selected.length,
      formerCount: former.length,
    };
  }, [assessments, choices, scope, userId]);

  function buildName(organizationName: string): string {
    const content = options.format === 'csv' ? 'assessments' : 'candidates';
    return buildFileName([fairName, organizationName, content], options.format);
  }

  const fileName = buildName(membership?.exhibitorName ?? '');

  const share = useMutation({
    mutationFn: async (exhibitor: 'current' | 'former') => {
      // Read from SQLite: the query has not yet refetched what the sync stored.
      const [current, former] = splitByExhibitor(
        await listAssessments(database.reader, scope),
        scope,
      );
      const isFormer = exhibitor === 'former';
      const selected = isFormer
        ? former
        : selectAssessments(current, options, userId);
      if (selected.length > 0) {
        const interviewEntries =
          membership && !isFormer
            ? await listInterviews(database.reader, membership.exhibitorId)
            : [];
        await shareFile({
          ...(await buildExportFile(
            selected,
            interviewEntries,
            options,
            timeZone,
          )),
          fileName: isFormer ? buildName('former organization') : fileName,
        });
      }
    },
  });

  const sync = useMutation({
    mutationFn: () =>
      syncEngine.sync(
        options.format === 'csv'
          ? ['assessments']
          : ['assessments', 'interviews'],
      ),
  });

  return {
    options,
    updateOptions: updateChoices,
    hasTeam: membership !== null,
    fileName,
    rows: assessments && !isLoading ? rows : undefined,
    omittedTeamCount,
    formerCount,
    drafts,
    isDownloaded: membership === null || hasPulled === true,
    loadError,
    isSyncUnavailable: isOffline || syncError !== null,
    syncError,
    isSyncing: sync.isPending,
    isSharing: share.isPending,
    hasShareFailed: share.isError,
    syncAndShare: () =>
      sync.mutate(undefined, {
        onSuccess: ({ error }) => !error && share.mutate('current'),
      }),
    shareLocalRows: () => {
      // Detaches a pending sync, which would otherwise share a second time.
      sync.reset();
      share.mutate('current');
    },
    shareFormerRows: () => share.mutate('former'),
  };
}

/** Keeps one organization's candidates out of another's file. */
function splitByExhibitor(
  assessments: LocalAssessment[],
  { exhibitorId }: RecruitingContext['scope'],
): [current: LocalAssessment[], former: LocalAssessment[]] {
  return partition(
    assessments,
    row => exhibitorId === null || row.exhibitorId === exhibitorId,
  );
}
