import type { ReactElement } from 'react';

import { StackHeader } from '../../../components/StackHeader';
import type { RootScreenProps } from '../../../navigation/routes';
import { findEntry } from './boothEntries';
import { BoothGate, UnavailableScreen } from './BoothGate';
import { InterviewDetails } from './InterviewDetails';

export function BoothInterviewScreen({
  route: { params },
}: RootScreenProps<'BoothInterview'>): ReactElement {
  const header = <StackHeader title="Interview" />;
  return (
    <BoothGate fairId={params.fairId} header={header}>
      {booth => {
        const entry = findEntry(booth.entries, params.interviewId);
        return entry ? (
          <InterviewDetails booth={booth} entry={entry} header={header} />
        ) : (
          <UnavailableScreen
            header={header}
            reason={{
              icon: 'trash',
              title: 'This offer was discarded.',
              message: 'The candidate never got it.',
            }}
          />
        );
      }}
    </BoothGate>
  );
}
