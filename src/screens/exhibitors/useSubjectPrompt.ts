import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useServices } from '../../services/ServicesContext';

interface SubjectPromptState {
  /** Undefined while it loads. */
  isDismissed: boolean | undefined;
  dismiss: () => void;
}

/** Remembers, per account and phone, that the seeker closed the question about their subjects. */
export function useSubjectPrompt(): SubjectPromptState {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const key = `subjectPromptDismissed:${useCurrentUser().id}`;
  const { data: isDismissed } = useQuery({
    queryKey: [key],
    queryFn: async () => (await keyValueStore.getItem(key)) !== null,
    staleTime: Infinity,
  });

  return {
    isDismissed,
    dismiss: () => {
      queryClient.setQueryData([key], true);
      // If the write fails, the question returns at the next start.
      keyValueStore.setItem(key, 'true').catch(() => {});
    },
  };
}
