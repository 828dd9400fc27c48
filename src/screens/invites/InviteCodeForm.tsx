import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useRedeemInviteCode } from '../../hooks/useAccountActions';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useTrackInvite } from '../../navigation/InvitedFairProvider';
import { spacing } from '../../utils/theme';
import { getInviteCodeError, INVITE_CODE_INPUT_PROPS } from './inviteCodeInput';

const inviteCodeSchema = z.object({
  inviteCode: z.string().trim().min(1, 'Enter your invite code.'),
});

export function InviteCodeForm({
  onRedeemed,
}: {
  onRedeemed?: () => void;
}): ReactElement {
  const user = useCurrentUser();
  const redemption = useRedeemInviteCode();
  const trackInvite = useTrackInvite();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(inviteCodeSchema),
    defaultValues: { inviteCode: '' },
  });

  const redeemCode = handleSubmit(({ inviteCode }) => {
    setIsConfirming(false);
    trackInvite(user.memberships.map(({ id }) => id));
    redemption.mutate(inviteCode, {
      onSuccess: () => onRedeemed?.(),
      onError: showCodeError,
    });
  });
  const submitForm =
    user.role === 'seeker'
      ? handleSubmit(() => setIsConfirming(true))
      : redeemCode;

  function showCodeError(error: Error): void {
    const message = getInviteCodeError(error);
    if (message) {
      setError('inviteCode', { message });
    }
  }

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="inviteCode"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
        {...INVITE_CODE_INPUT_PROPS}
      />
      {!getInviteCodeError(redemption.error) && (
        <RequestErrorNotice error={redemption.error} onRetry={redeemCode} />
      )}
      <Button
        label="Use invite code"
        isLoading={redemption.isPending}
        onPress={submitForm}
      />
      <Dialog
        isVisible={isConfirming}
        icon="briefcase"
        title="Switch to recruiter?"
        message="The recruiter tabs replace your job seeker tabs. You keep all of your notes, under Me."
        confirmLabel="Become a recruiter"
        onConfirm={redeemCode}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
});
