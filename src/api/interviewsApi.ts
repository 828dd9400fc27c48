import type { ApiClient } from './apiClient';
import type { components } from './schema';

export type InterviewDelta = components['schemas']['InterviewDelta'];

/** With `fairId`, the interviews of the recruiter's exhibitor; otherwise the seeker's own. */
export async function fetchInterviewDelta(
  client: ApiClient,
  params: { fairId?: string; since?: string },
): Promise<InterviewDelta> {
  return (await client.get<InterviewDelta>('/interviews', { params })).data;
}
