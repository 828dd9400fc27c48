import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { InviteRedemption } from '../../api/types';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { spacing } from '../../utils/theme';
import { getInviteCodeError, INVITE_CODE_INPUT_PROPS } from './inviteCodeInput';
import {
  InviteConfirmationDialog,
  needsInviteConfirmation,
} from './InviteConfirmationDialog';
import { OpenInviteList } from './OpenInviteList';
import { UnpublishedFairNotice } from './UnpublishedFairNotice';
import { useRedeemInvite } from './useInvites';

const inviteCodeSchema = z.object({
  inviteCode: z.string().trim().min(1, 'Enter your invite code.'),
});

interface InviteCodeFormProps {
  /** Not called for a fair that is unpublished, which the form explains itself. */
  onFairOpened?: () => void;
}

export function InviteCodeForm({
  onFairOpened,
}: InviteCodeFormProps): ReactElement {
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(inviteCodeSchema),
    defaultValues: { inviteCode: '' },
  });
  const redemption = useRedeemInvite();
  const { error, variables } = redemption;
  const pendingInput = redemption.isPending ? variables : undefined;

  function submitInvite(input: InviteRedemption): void {
    redemption.mutate(
      { isConfirmed: false, ...input },
      {
        onSuccess: invitedFair => (invitedFair ? onFairOpened?.() : reset()),
        onError: showCodeError,
      },
    );
  }

  function showCodeError(codeError: Error): void {
    const message = getInviteCodeError(codeError);
    if (message) {
      setError('inviteCode', { message });
    }
  }

  const submitCode = handleSubmit(values => submitInvite(values));

  return (
    <View style={styles.form}>
      <UnpublishedFairNotice />
      <OpenInviteList
        acceptingInviteId={pendingInput?.inviteId}
        onAccept={inviteId => submitInvite({ inviteId })}
      />
      <FormTextField
        control={control}
        name="inviteCode"
        enterKeyHint="done"
        onSubmitEditing={() => submitCode()}
        {...INVITE_CODE_INPUT_PROPS}
      />
      {!getInviteCodeError(error) && !needsInviteConfirmation(error) && (
        <RequestErrorNotice
          error={error}
          onRetry={() => submitInvite({ ...variables })}
        />
      )}
      <Button
        label="Use invite code"
        isLoading={pendingInput?.inviteCode !== undefined}
        onPress={submitCode}
      />
      <InviteConfirmationDialog
        error={error}
        onConfirm={() => submitInvite({ ...variables, isConfirmed: true })}
        onCancel={redemption.reset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
