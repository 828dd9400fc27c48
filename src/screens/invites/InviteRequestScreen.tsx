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
import { useStoredInviteRequest } from './useInviteRequest';

export function InviteRequestScreen({
  navigation,
}: RootScreenProps<'InviteRequest'>): ReactElement {
  const { fairs, error, refetch } = useFairs();
  const { data: storedRequest, isPending: isReadingStorage } =
    useStoredInviteRequest();
  // "Make another request" hides the stored request until a new one replaces it.
  const [hiddenRequestId, setHiddenRequestId] = useState<string>();
  const recruitingFairs = listRecruitingFairs(fairs ?? []);
  const titledHeader = <StackHeader title="Skip The Line" />;

  if (storedRequest && storedRequest.id !== hiddenRequestId) {
    return (
      <ScrollScreen header={<StackHeader />}>
        <InviteRequestStatus
          request={storedRequest}
          onNewRequest={() => setHiddenRequestId(storedRequest.id)}
        />
      </ScrollScreen>
    );
  }
  if (isReadingStorage || (!fairs && !error)) {
    return (
      <Screen header={titledHeader}>
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  if (recruitingFairs.length > 0) {
    return <InviteRequestForm header={titledHeader} fairs={recruitingFairs} />;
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
