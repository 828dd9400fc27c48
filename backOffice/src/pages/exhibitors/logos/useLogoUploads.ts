import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Semaphore } from 'es-toolkit/promise';
import { useState } from 'react';

import { getErrorMessage } from '../../../api/ApiError';
import { uploadLogo } from '../exhibitorApi';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;

export interface LogoAssignment {
  file: File;
  exhibitorId: string;
}

export type UploadOutcome =
  { isSaved: true } | { isSaved: false; errorMessage: string };

interface LogoUploads {
  outcomes: ReadonlyMap<File, UploadOutcome>;
  /** Tries every file, and resolves with whether all were saved. */
  mutation: UseMutationResult<boolean, Error, LogoAssignment[]>;
}

export function useLogoUploads(): LogoUploads {
  const [outcomes, setOutcomes] = useState(new Map<File, UploadOutcome>());

  async function uploadLogos(assignments: LogoAssignment[]): Promise<boolean> {
    setOutcomes(
      current => new Map([...current].filter(([, { isSaved }]) => isSaved)),
    );
    const semaphore = new Semaphore(MAX_CONCURRENT_UPLOAD_COUNT);
    const results = await Promise.all(
      assignments.map(async ({ file, exhibitorId }) => {
        await semaphore.acquire();
        const outcome = await uploadLogo(exhibitorId, file).then(
          (): UploadOutcome => ({ isSaved: true }),
          (error): UploadOutcome => ({
            isSaved: false,
            errorMessage: getErrorMessage(error),
          }),
        );
        semaphore.release();
        setOutcomes(current => new Map(current).set(file, outcome));
        return outcome.isSaved;
      }),
    );
    return results.every(Boolean);
  }

  return { outcomes, mutation: useMutation({ mutationFn: uploadLogos }) };
}
