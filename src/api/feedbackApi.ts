import type { ApiClient } from './apiClient';

export interface FeedbackInput {
  message: string;
  replyEmail?: string;
}

export async function sendFeedback(
  client: ApiClient,
  input: FeedbackInput & { id: string },
): Promise<void> {
  await client.post('/feedback', input);
}
