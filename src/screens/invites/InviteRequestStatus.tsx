import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IntroHeading } from '../../components/IntroHeading';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Tag } from '../../components/Tag';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAuthStatus } from '../../hooks/useAuthStatus';
import type { StoredInviteRequest } from '../../session/inviteRequestStorage';
import { spacing } from '../../utils/theme';
import { useInviteStatusCheck } from './useInviteRequest';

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
      'Your invite code is in your e-mail. Enter it to start recruiting.',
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
  request: StoredInviteRequest;
  onNewRequest: () => void;
}

export function InviteRequestStatus({
  request,
  onNewRequest,
}: InviteRequestStatusProps): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useAuthStatus() === 'signedIn';
  const statusCheck = useInviteStatusCheck(request);
  const { label, tone, icon, outcome, message } =
    STATUS_CONTENT[request.status];
  useAnnouncement(`Request ${outcome}`);

  function openInviteCodeField(): void {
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
    <>
      <IntroHeading icon={icon} title="Request" accentTitle={outcome}>
        {message}
      </IntroHeading>
      <Card>
        <View style={styles.statusRow}>
          <AppText variant="overline">Skip The Line invite</AppText>
          <Tag label={label} tone={tone} />
        </View>
        <Detail label="Fair" value={request.fairName} />
        <Detail label="Organization" value={request.organization} />
        <Detail label="Work e-mail" value={request.email} />
      </Card>
      <RequestErrorNotice
        error={statusCheck.error}
        onRetry={() => statusCheck.refetch()}
      />
      <View style={styles.actions}>
        {request.status === 'pending' && (
          <Button
            label="Check status"
            variant="secondary"
            icon="refresh"
            isLoading={statusCheck.isFetching}
            onPress={() => statusCheck.refetch()}
          />
        )}
        {request.status === 'approved' && (
          <Button label="Enter invite code" onPress={openInviteCodeField} />
        )}
        {request.status === 'declined' && (
          <Button
            label="Contact Us"
            variant="secondary"
            onPress={() => navigation.navigate('ContactUs')}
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
