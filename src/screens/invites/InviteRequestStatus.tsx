import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InviteRequest } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IntroHeading } from '../../components/IntroHeading';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Tag } from '../../components/Tag';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAuthStatus } from '../../hooks/useAuthStatus';
import { spacing } from '../../utils/theme';

const STATUS_CONTENT = {
  pending: {
    label: 'Pending',
    tone: 'warning',
    icon: 'paper-plane',
    outcome: 'received',
    message: 'The organizer will review it, and we’ll e-mail you the answer.',
  },
  approved: {
    label: 'Approved',
    tone: 'match',
    icon: 'checkmark-done',
    outcome: 'approved',
    message:
      'Sign in with your work e-mail to start recruiting, or use the code we sent there.',
  },
  declined: {
    label: 'Declined',
    tone: 'danger',
    icon: 'mail',
    outcome: 'declined',
    message:
      'The organizer didn’t approve this request. Contact us if you think that’s a mistake.',
  },
} as const;

interface InviteRequestStatusProps {
  /** At least one, newest first. */
  requests: InviteRequest[];
  statusCheck: UseQueryResult;
  onNewRequest: () => void;
}

export function InviteRequestStatus({
  requests,
  statusCheck,
  onNewRequest,
}: InviteRequestStatusProps): ReactElement {
  const { icon, outcome, message } = STATUS_CONTENT[requests[0]!.status];
  useAnnouncement(`Request ${outcome}`);

  return (
    <>
      <IntroHeading icon={icon} title="Request" accentTitle={outcome}>
        {message}
      </IntroHeading>
      {requests.map(request => (
        <RequestCard key={request.id} request={request} />
      ))}
      <RequestErrorNotice
        error={statusCheck.error}
        onRetry={() => statusCheck.refetch()}
      />
      <View style={styles.actions}>
        {requests.some(({ status }) => status === 'pending') && (
          <Button
            label="Check status"
            variant="secondary"
            icon="refresh"
            isLoading={statusCheck.isFetching}
            onPress={() => statusCheck.refetch()}
          />
        )}
        <Button
          label="Make another request"
          variant="text"
          onPress={onNewRequest}
        />
      </View>
    </>
  );
}

function RequestCard({ request }: { request: InviteRequest }): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useAuthStatus() === 'signedIn';
  const { label, tone } = STATUS_CONTENT[request.status];

  function openInvite(): void {
    if (isSignedIn) {
      navigation.navigate('InviteCode', undefined, { pop: true });
    } else {
      navigation.navigate(
        'Login',
        { inviteEmail: request.email },
        { pop: true },
      );
    }
  }

  return (
    <Card>
      <View style={styles.statusRow}>
        <AppText variant="overline">Skip The Line invite</AppText>
        <Tag label={label} tone={tone} />
      </View>
      <Detail label="Fair" value={request.fairName} />
      <Detail label="Organization" value={request.organization} />
      <Detail label="Work e-mail" value={request.email} />
      {request.status === 'approved' && (
        <Button
          label={isSignedIn ? 'Use my invite' : 'Sign in'}
          onPress={openInvite}
        />
      )}
      {request.status === 'declined' && (
        <Button
          label="Contact Us"
          variant="secondary"
          onPress={() => navigation.navigate('ContactUs')}
        />
      )}
    </Card>
  );
}

function Detail({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <View accessible>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="row">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  actions: { gap: spacing.xs, paddingTop: spacing.xs },
});
