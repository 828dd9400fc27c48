import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Semaphore } from 'es-toolkit/promise';
import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../../api/ApiError';
import { saveLogo } from '../exhibitorApi';
import type { Exhibitor } from '../exhibitorFields';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;

export interface LogoAssignment {
  file: File;
  exhibitor: Exhibitor;
}

export type UploadOutcome =
  { isSaved: true } | { isSaved: false; errorMessage: string };

interface LogoUploads {
  outcomes: ReadonlyMap<File, UploadOutcome>;
  /** Tries every file, and resolves with whether all were saved. */
  mutation: UseMutationResult<boolean, Error, LogoAssignment[]>;
}

/** The list reloads after a conflict, so a second upload replaces the newer logo. */
function describeFailure(error: unknown): string {
  return hasErrorCode(error, 'edit_conflict')
    ? 'Its logo was just changed elsewhere. Upload again to replace that one.'
    : getErrorMessage(error);
}

export function useLogoUploads(): LogoUploads {
  const [outcomes, setOutcomes] = useState(new Map<File, UploadOutcome>());

  async function uploadLogos(assignments: LogoAssignment[]): Promise<boolean> {
    setOutcomes(
      current => new Map([...current].filter(([, { isSaved }]) => isSaved)),
    );
    const semaphore = new Semaphore(MAX_CONCURRENT_UPLOAD_COUNT);
    const results = await Promise.all(
      assignments.map(async ({ file, exhibitor }) => {
        await semaphore.acquire();
        const outcome = await saveLogo(exhibitor, file).then(
          (): UploadOutcome => ({ isSaved: true }),
          (error): UploadOutcome => ({
            isSaved: false,
            errorMessage: describeFailure(error),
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
