import { api, buildMultipart, getData } from '../../api/client';
import type { Schemas } from '../../api/types';
import {
  buildSpreadsheetForm,
  type SpreadsheetField,
} from '../../components/spreadsheet/spreadsheetSettings';
import type { SpreadsheetChoices } from '../../components/spreadsheet/useImportChoices';
import {
  type SpreadsheetImport,
  useSpreadsheetImport,
} from '../../components/spreadsheet/useSpreadsheetImport';
import { useFair } from '../../hooks/useFair';

export type InviteReport = Schemas['RecruiterImportReport'];

export interface InviteChoices extends SpreadsheetChoices {
  /** Exhibitor ids by the label of an unknown exhibitor. */
  assignments: Record<string, string>;
}

const FIELDS: SpreadsheetField[] = [
  { name: 'email', label: 'E-mail', isRequired: true },
  { name: 'exhibitor', label: 'Exhibitor', isRequired: true },
  { name: 'name', label: 'Name' },
  { name: 'firstName', label: 'First name' },
  { name: 'lastName', label: 'Last name' },
  { name: 'id', label: "Exhibitor's registration number" },
  { name: 'division', label: "Exhibitor's division" },
  { name: 'city', label: "Exhibitor's city" },
  { name: 'state', label: "Exhibitor's state" },
  { name: 'status', label: 'Registration status', isAutomatic: true },
];

export function useRecruiterImport(
  uploadId: string,
  file: File,
  choices: InviteChoices,
): SpreadsheetImport<InviteReport> {
  const params = { path: { fair_id: useFair().id } };
  const form = buildSpreadsheetForm(file, choices.settings);
  const importForm = {
    ...form,
    acceptedStatuses: choices.acceptedStatuses,
    assignments: JSON.stringify(choices.assignments),
  };

  return useSpreadsheetImport({
    uploadId,
    fields: FIELDS,
    choices,
    readLayout: signal =>
      getData(
        api.POST('/admin/fairs/{fair_id}/recruiters/import/layout', {
          params,
          signal,
          ...buildMultipart(form),
        }),
      ),
    sendFile: (dryRun, signal) =>
      getData(
        api.POST('/admin/fairs/{fair_id}/recruiters/import', {
          params,
          signal,
          ...buildMultipart({ ...importForm, dryRun }),
        }),
      ),
  });
}
