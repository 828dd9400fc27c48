import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { buildCsv, type CsvTable } from '../utils/csv';

interface CsvFile {
  fileName: string;
  table: CsvTable;
}

/** Writes a CSV file and opens the share sheet. Dismissing it is a success. */
export function useShareCsv(): UseMutationResult<void, Error, CsvFile> {
  const { fileStore, shareSheet } = useServices();

  return useMutation({
    mutationFn: async ({ fileName, table }: CsvFile) => {
      const uri = await fileStore.writeExportFile(
        fileName,
        new TextEncoder().encode(buildCsv(table)),
      );
      await shareSheet.shareFile({ uri, fileName, mimeType: 'text/csv' });
    },
  });
}
