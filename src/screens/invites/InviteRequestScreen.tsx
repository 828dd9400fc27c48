import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonList } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useFairs } from '../../hooks/useFairs';
import type { RootScreenProps } from '../../navigation/routes';
import { listRecruitingFairs } from '../../utils/fairSchedule';
import { InviteRequestForm } from './InviteRequestForm';
import { InviteRequestStatus } from './InviteRequestStatus';
import {
  useInviteStatusCheck,
  useStoredInviteRequests,
} from './useInviteRequests';

export function InviteRequestScreen({
  navigation,
}: RootScreenProps<'InviteRequest'>): ReactElement {
  const { fairs, error, refetch } = useFairs();
  const { data: requests = [], isPending: isReadingStorage } =
    useStoredInviteRequests();
  const statusCheck = useInviteStatusCheck();
  const [isWritingRequest, setIsWritingRequest] = useState(false);
  const recruitingFairs = listRecruitingFairs(fairs ?? []);
  const titledHeader = <StackHeader title="Skip The Line" />;

  if (requests.length > 0 && !isWritingRequest) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <InviteRequestStatus
          requests={requests}
          statusCheck={statusCheck}
          onNewRequest={() => setIsWritingRequest(true)}
        />
      </ScrollScreen>
    );
  }
  const isLoadingRequests =
    !isWritingRequest && (isReadingStorage || !statusCheck.isFetchedAfterMount);
  if (isLoadingRequests || (!fairs && !error)) {
    return (
      <Screen header={titledHeader}>
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  if (recruitingFairs.length > 0) {
    return (
      <InviteRequestForm
        header={titledHeader}
        fairs={recruitingFairs}
        onSent={() => setIsWritingRequest(false)}
      />
    );
  }
  return (
    <ScrollScreen header={titledHeader}>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <EmptyState
          icon="flash"
          title="No fair takes requests yet."
          message="Skip The Line opens when an organizer invites recruiters to an upcoming fair."
          action={{
            label: 'Contact Us',
            onPress: () => navigation.navigate('ContactUs'),
          }}
        />
      )}
    </ScrollScreen>
  );
}
