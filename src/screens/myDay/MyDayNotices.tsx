import type { ReactElement, ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import {
  useRequiredActiveFair,
  useSelectFair,
} from '../../hooks/useActiveFair';
import { useFairs } from '../../hooks/useFairs';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useResourceStatus } from '../../hooks/useResourceStatus';
import { useSession } from '../../hooks/useSession';
import { interviewResource } from '../../sync/resources/interviews';
import { isOpenOffer } from './seekerSchedule';
import { useSeekerInterviews } from './useMyDayQueries';

/** Offline, the offline bar says the same. */
export function InterviewSyncNotice(): ReactNode {
  const { syncEngine } = useSession();
  const { error, isOutdated } = useResourceStatus(interviewResource.name);
  const isOffline = useIsOffline();
  if (error === null || !isOutdated || isOffline) {
    return null;
  }
  return (
    <Notice
      title="Couldn’t update your interviews"
      message="There is a change that this phone hasn’t received yet."
      action={{
        label: 'Retry',
        onPress: () => void syncEngine.sync([interviewResource.name]),
      }}
    />
  );
}

/** Points to the other fairs at which an offer awaits an answer. */
export function OtherFairNotices({ now }: { now: number }): ReactElement {
  const activeFairId = useRequiredActiveFair().id;
  const selectFair = useSelectFair();
  const { fairs = [] } = useFairs();
  const { data: entries = [] } = useSeekerInterviews();
  const offerFairIds = entries
    .filter(entry => isOpenOffer(entry, now))
    .map(({ interview }) => interview.fairId);

  return (
    <>
      {fairs
        .filter(({ id }) => id !== activeFairId && offerFairIds.includes(id))
        .map(fair => (
          <Notice
            key={fair.id}
            tone="primary"
            icon="calendar"
            message={`You have an interview offer at ${fair.name}.`}
            action={{
              label: 'Switch fair',
              onPress: () => void selectFair(fair),
            }}
          />
        ))}
    </>
  );
}
