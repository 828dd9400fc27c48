import { api, buildMultipart, getData } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import {
  buildSpreadsheetForm,
  type SpreadsheetField,
} from '../../../components/spreadsheet/spreadsheetSettings';
import type { SpreadsheetChoices } from '../../../components/spreadsheet/useImportChoices';
import {
  type SpreadsheetImport,
  useSpreadsheetImport,
} from '../../../components/spreadsheet/useSpreadsheetImport';
import { useFair } from '../../../hooks/useFair';
import { FIELD_LABELS } from '../exhibitorFields';

export type ImportReport = Schemas['ImportReport'];

export interface ImportChoices extends SpreadsheetChoices {
  /** An exhibitor's id or "new", by row number. */
  answers: Record<number, string>;
  removeMissing: boolean;
}

const IMPORT_FIELDS: SpreadsheetField[] = [
  ...Object.entries(FIELD_LABELS).map(([name, label]) => ({
    name: name === 'boothLabel' ? 'booth' : name,
    label,
    isRequired: name === 'name',
  })),
  { name: 'id', label: 'Your registration number' },
  { name: 'status', label: 'Registration status', isAutomatic: true },
];

export function useExhibitorImport(
  uploadId: string,
  file: File,
  choices: ImportChoices,
): SpreadsheetImport<ImportReport> {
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

  return useSpreadsheetImport({
    uploadId,
    fields: IMPORT_FIELDS,
    choices,
    sendFile: sendList,
    readLayout: signal =>
      getData(
        api.POST('/admin/fairs/{fair_id}/exhibitors/import/layout', {
          params,
          signal,
          ...buildMultipart(form),
        }),
      ),
  });
}
