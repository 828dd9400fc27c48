import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type FeedbackInput, sendFeedback } from '../../api/feedbackApi';
import { useApiClient } from '../../hooks/useApiClient';
import { useRequestId } from '../../hooks/useRequestId';

export function useSendFeedback(): UseMutationResult<
  void,
  Error,
  FeedbackInput
> {
  const client = useApiClient();
  const getRequestId = useRequestId();
  return useMutation({
    mutationFn: input =>
      sendFeedback(client, { id: getRequestId(input), ...input }),
  });
}
