import type { ApiClient } from './apiClient';
import type { components } from './schema';
import type { AssessmentInput, Seeker } from './types';

type AssessmentSyncResponse = components['schemas']['AssessmentSyncResponse'];

interface AssessmentSyncRequest {
  fairId: string;
  since?: string;
  items: AssessmentInput[];
}

export async function syncAssessments(
  client: ApiClient,
  request: AssessmentSyncRequest,
): Promise<AssessmentSyncResponse> {
  const response = await client.post<AssessmentSyncResponse>(
    '/assessments/sync',
    request,
  );
  return response.data;
}

export async function fetchSeeker(
  client: ApiClient,
  profileCode: string,
  fairId: string,
): Promise<Seeker> {
  const response = await client.get<Seeker>(`/seekers/${profileCode}`, {
    params: { fairId },
  });
  return response.data;
}

/** Returns those of `profileCodes` whose account is deleted. */
export async function fetchDeletedSeekerCodes(
  client: ApiClient,
  profileCodes: string[],
): Promise<string[]> {
  const response = await client.post<components['schemas']['ProfileCodeList']>(
    '/seekers/deleted',
    { profileCodes },
  );
  return response.data.profileCodes;
}
