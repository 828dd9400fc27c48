import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';
import { readJsonItem, writeJsonItem } from '../../session/jsonStorage';
import type { ExportOptions } from './exportOptions';

const STORAGE_KEY = 'exportOptions';

type Choices = Partial<ExportOptions>;

/** The options that the user has set, kept across restarts. */
export function useExportChoices(): {
  choices: Choices;
  isLoading: boolean;
  updateChoices: (changes: Choices) => void;
} {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const { data: choices = {}, isLoading } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () =>
      (await readJsonItem<Choices>(keyValueStore, STORAGE_KEY)) ?? {},
    staleTime: Infinity,
  });

  function updateChoices(changes: Choices): void {
    const nextChoices = { ...choices, ...changes };
    queryClient.setQueryData([STORAGE_KEY], nextChoices);
    // A failed write loses only the default for the next start.
    writeJsonItem(keyValueStore, STORAGE_KEY, nextChoices).catch(() => {});
  }

  return { choices, isLoading, updateChoices };
}
