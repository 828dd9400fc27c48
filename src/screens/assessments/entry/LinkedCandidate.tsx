import { type ReactElement, useEffect, useEffectEvent } from 'react';

import type { Membership } from '../../../api/types';
import { ErrorState } from '../../../components/ErrorState';
import { ScrollContent } from '../../../components/ScrollContent';
import { EditorSkeleton } from '../EditorSkeleton';
import { useStartAssessment } from './useStartAssessment';

interface LinkedCandidateProps {
  membership: Membership;
  seekerCode: string;
  name: string;
}

/** Opens the editor for a scanned QR code without waiting for the network. */
export function LinkedCandidate({
  membership,
  seekerCode,
  name,
}: LinkedCandidateProps): ReactElement {
  const { mutate, error } = useStartAssessment(membership);

  function startAssessment(): void {
    mutate({
      candidate: { seekerCode, walkUpName: name, walkUpContact: '' },
      isCodeConfirmed: true,
      entryMethod: 'scan',
    });
  }

  const startOnMount = useEffectEvent(startAssessment);
  useEffect(() => startOnMount(), []);

  return error ? (
    <ScrollContent>
      <ErrorState error={error} onRetry={startAssessment} />
    </ScrollContent>
  ) : (
    <EditorSkeleton />
  );
}
