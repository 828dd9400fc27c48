import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type FeedbackInput, sendFeedback } from '../../api/feedbackApi';
import { useApiClient } from '../../hooks/useApiClient';

export function useSendFeedback(): UseMutationResult<
  void,
  Error,
  FeedbackInput
> {
  const client = useApiClient();
  return useMutation({ mutationFn: input => sendFeedback(client, input) });
}
