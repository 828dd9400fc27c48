import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useShareFile } from '../../hooks/useShareFile';
import { type CsvTable, encodeCsv } from '../../utils/csv';

interface CsvFile {
  fileName: string;
  table: CsvTable;
}

export function useShareCsv(): UseMutationResult<void, Error, CsvFile> {
  const shareFile = useShareFile();

  return useMutation({
    mutationFn: ({ fileName, table }: CsvFile) =>
      shareFile({ fileName, ...encodeCsv(table) }),
  });
}
