import type { ReactElement } from 'react';

import { StackHeader } from '../../../components/StackHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { BoothGate } from './BoothGate';
import { OfferForm } from './OfferForm';

export function InterviewOfferScreen({
  route: { params },
}: RootScreenProps<'InterviewOffer'>): ReactElement {
  const header = (
    <StackHeader
      title="Interview time"
      subtitle={params.interviewee.candidateName}
    />
  );
  return (
    <BoothGate fairId={params.fairId} header={header}>
      {booth => (
        <OfferForm
          key={params.interviewId}
          booth={booth}
          params={params}
          header={header}
        />
      )}
    </BoothGate>
  );
}
