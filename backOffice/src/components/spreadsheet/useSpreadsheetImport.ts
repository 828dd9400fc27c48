import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import {
  isLayoutComplete,
  type SpreadsheetField,
  type SpreadsheetSettings,
} from './spreadsheetSettings';

// Each of these queries uploads the file, so only a changed choice repeats it.
const UPLOAD_QUERY_OPTIONS = {
  staleTime: 'static',
  gcTime: 0,
  placeholderData: keepPreviousData,
} as const;

interface SpreadsheetImportOptions<Report> {
  /** Keeps the cached previews of two uploads apart. */
  uploadId: string;
  fields: SpreadsheetField[];
  /** Everything that `sendFile` sends besides the file. */
  choices: { settings: SpreadsheetSettings };
  readLayout: (signal: AbortSignal) => Promise<Schemas['TableLayout']>;
  sendFile: (isDryRun: boolean, signal?: AbortSignal) => Promise<Report>;
}

export interface SpreadsheetImport<Report> {
  fields: SpreadsheetField[];
  layout: UseQueryResult<Schemas['TableLayout']>;
  /** Whether the sheet and columns are settled, which `preview` waits for. */
  hasColumns: boolean;
  preview: UseQueryResult<Report>;
  /** The latest dry run, while the columns are settled. */
  report: Report | undefined;
  confirmation: UseMutationResult<Report, Error, void>;
}

/** Reads a file's columns, previews its import after each choice, and imports it on request. */
export function useSpreadsheetImport<Report extends object>({
  uploadId,
  fields,
  choices,
  readLayout,
  sendFile,
}: SpreadsheetImportOptions<Report>): SpreadsheetImport<Report> {
  const layout = useQuery({
    ...UPLOAD_QUERY_OPTIONS,
    queryKey: ['spreadsheetLayout', uploadId, choices.settings],
    queryFn: ({ signal }) => readLayout(signal),
  });
  const hasColumns = layout.isSuccess && isLayoutComplete(fields, layout.data);
  const preview = useQuery({
    ...UPLOAD_QUERY_OPTIONS,
    queryKey: ['spreadsheetPreview', uploadId, choices],
    queryFn: ({ signal }) => sendFile(true, signal),
    enabled: hasColumns && !layout.isPlaceholderData,
  });
  const confirmation = useMutation({ mutationFn: () => sendFile(false) });
  const report = hasColumns ? preview.data : undefined;
  return { fields, layout, hasColumns, preview, report, confirmation };
}
