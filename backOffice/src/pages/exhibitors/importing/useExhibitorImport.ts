import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorCode } from '../../../api/ApiError';
import { api, buildMultipart, getData } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import {
  buildSpreadsheetForm,
  isLayoutComplete,
  type SpreadsheetField,
  type SpreadsheetSettings,
} from '../../../components/spreadsheet/spreadsheetSettings';
import { useFair } from '../../../hooks/useFair';
import { FIELD_LABELS } from '../exhibitorFields';

export type ImportReport = Schemas['ImportReport'];

export interface ImportChoices {
  settings: SpreadsheetSettings;
  acceptedStatuses: string[];
  /** An exhibitor's id or "new", by row number. */
  answers: Record<number, string>;
  removeMissing: boolean;
}

export const IMPORT_FIELDS: SpreadsheetField[] = [
  ...Object.entries(FIELD_LABELS).map(([name, label]) => ({
    name: name === 'boothLabel' ? 'booth' : name,
    label,
    isRequired: name === 'name',
  })),
  { name: 'id', label: 'Your registration number' },
  { name: 'status', label: 'Registration status', isAutomatic: true },
];

// Each of these queries uploads the file, so only a changed choice repeats it.
const UPLOAD_QUERY_OPTIONS = {
  staleTime: 'static',
  gcTime: 0,
  placeholderData: keepPreviousData,
} as const;

interface ExhibitorImport {
  layout: UseQueryResult<Schemas['TableLayout']>;
  /** Whether the sheet and columns are settled, which `preview` waits for. */
  hasColumns: boolean;
  preview: UseQueryResult<ImportReport>;
  confirmation: UseMutationResult<ImportReport, Error, void>;
}

export function useExhibitorImport(
  uploadId: string,
  file: File,
  choices: ImportChoices,
): ExhibitorImport {
  const params = { path: { fair_id: useFair().id } };
  const { settings, acceptedStatuses, answers, removeMissing } = choices;
  const form = buildSpreadsheetForm(file, settings);

  function sendList(
    dryRun: boolean,
    signal?: AbortSignal,
  ): Promise<ImportReport> {
    return getData(
      api.POST('/admin/fairs/{fair_id}/exhibitors/import', {
        params,
        signal,
        ...buildMultipart({
          ...form,
          acceptedStatuses,
          answers: JSON.stringify(answers),
          removeMissing,
          dryRun,
        }),
      }),
    );
  }

  const layout = useQuery({
    ...UPLOAD_QUERY_OPTIONS,
    queryKey: ['exhibitorListLayout', uploadId, settings],
    queryFn: ({ signal }) =>
      getData(
        api.POST('/admin/fairs/{fair_id}/exhibitors/import/layout', {
          params,
          signal,
          ...buildMultipart(form),
        }),
      ),
  });
  const hasColumns =
    layout.isSuccess && isLayoutComplete(IMPORT_FIELDS, layout.data);
  const preview = useQuery({
    ...UPLOAD_QUERY_OPTIONS,
    queryKey: ['exhibitorImportPreview', uploadId, choices],
    queryFn: ({ signal }) => sendList(true, signal),
    enabled: hasColumns && !layout.isPlaceholderData,
  });
  const confirmation = useMutation({
    mutationFn: () => sendList(false),
    onError: error => {
      // The fair changed after the preview.
      if (hasErrorCode(error, 'unanswered_questions')) {
        void preview.refetch();
      }
    },
  });
  return { layout, hasColumns, preview, confirmation };
}
