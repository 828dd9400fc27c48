import { useMutation } from '@tanstack/react-query';

import type { Interview } from '../../api/types';
import { useSnackbar } from '../../components/Snackbar';
import { dismissInterviewChange } from '../../db/interviewChangeRepository';
import { SEEKER_SCOPE_ID } from '../../db/interviewSyncRepository';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSaveInterview } from '../interviews/useInterviews';

export type Answer = 'accepted' | 'declined';

/** The answer applies to `interview` as the seeker sees it, and acknowledges its changes. */
export function useAnswerInterview(): (
  interview: Interview,
  answer: Answer,
) => void {
  const saveInterview = useSaveInterview();
  const dismissChange = useDatabaseWrite(dismissInterviewChange);
  const showSnackbar = useSnackbar();
  const isOffline = useIsOffline();

  const { mutate } = useMutation({
    mutationFn: async (interview: Interview) => {
      await dismissChange(interview.id);
      await saveInterview({ scopeId: SEEKER_SCOPE_ID, interview });
    },
    onSuccess: (_, { status }) =>
      showSnackbar({
        message: isOffline
          ? `Interview ${status}. We’ll send your answer when you’re back online.`
          : `Interview ${status}.`,
      }),
    onError: () =>
      showSnackbar({ message: 'Couldn’t save on this phone. Try again.' }),
  });

  return (interview, status) => mutate({ ...interview, status });
}
