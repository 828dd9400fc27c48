import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, hasErrorStatus } from '../../api/ApiError';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeInput } from '../../components/CodeInput';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { useSignIn } from '../../hooks/useAccountActions';
import type { RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../utils/theme';
import {
  getInviteCodeError,
  INVITE_CODE_INPUT_PROPS,
} from '../invites/inviteCodeInput';
import {
  InviteConfirmationDialog,
  needsInviteConfirmation,
} from '../invites/InviteConfirmationDialog';
import { DeliveryHeading, DeliveryNotice } from './DeliveryStatus';
import { ResendCodeButton } from './ResendCodeButton';
import { useDeliveryStatus } from './useDeliveryStatus';

const UNAUTHORIZED_STATUS = 401;

export function VerifyCodeScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyCode'>): ReactElement {
  const { email, deliveryId } = route.params;
  const [code, setCode] = useState('');
  const [inviteCode, setInviteCode] = useState(route.params.inviteCode ?? '');
  const [isInviteFieldVisible, setIsInviteFieldVisible] = useState(false);
  const services = useServices();
  const [requestId] = useState(() => services.generateUuid());
  const deliveryStatus = useDeliveryStatus(deliveryId);
  const signIn = useSignIn();

  const isCodeRejected = hasErrorStatus(signIn.error, UNAUTHORIZED_STATUS);
  const inviteCodeError = getInviteCodeError(signIn.error);

  function submitCode(completeCode: string, isConfirmed?: boolean): void {
    const enteredInviteCode = inviteCode.trim() || undefined;
    signIn.mutate(
      {
        id: requestId,
        email,
        code: completeCode,
        inviteCode: enteredInviteCode,
        isConfirmed,
      },
      { onError: prepareCorrection },
    );
  }

  function prepareCorrection(error: Error): void {
    if (hasErrorStatus(error, UNAUTHORIZED_STATUS)) {
      setCode('');
    } else if (getInviteCodeError(error)) {
      setIsInviteFieldVisible(true);
    }
  }

  function declineInvite(): void {
    signIn.reset();
    setInviteCode('');
    setIsInviteFieldVisible(true);
  }

  function changeCode(nextCode: string): void {
    if (signIn.isPending) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    } else {
      signIn.reset();
    }
  }

  if (deliveryStatus === 'bounced') {
    return (
      <ScrollScreen header={<StackHeader />} contentStyle={styles.content}>
        <DeliveryHeading status={deliveryStatus} email={email} />
        <DeliveryNotice status={deliveryStatus} />
        <Button label="Correct the address" onPress={navigation.goBack} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={<StackHeader />} contentStyle={styles.content}>
      <DeliveryHeading status={deliveryStatus} email={email} />
      <DeliveryNotice status={deliveryStatus} />
      <CodeInput
        label="Six-digit code"
        type="numeric"
        value={code}
        onChangeText={changeCode}
        errorMessage={
          isCodeRejected ? getErrorMessage(signIn.error) : undefined
        }
      />
      {isInviteFieldVisible && (
        <TextField
          value={inviteCode}
          onChangeText={setInviteCode}
          errorMessage={inviteCodeError}
          {...INVITE_CODE_INPUT_PROPS}
        />
      )}
      {!isCodeRejected &&
        !inviteCodeError &&
        !needsInviteConfirmation(signIn.error) && (
          <RequestErrorNotice
            error={signIn.error}
            onRetry={() => submitCode(code)}
          />
        )}
      <Button
        label={
          isInviteFieldVisible && !inviteCode.trim()
            ? 'Sign in without an invite'
            : 'Sign in'
        }
        isLoading={signIn.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
        style={styles.submit}
      />
      {deliveryStatus !== 'queued' && (
        <ResendCodeButton
          email={email}
          onCodeRequested={id => navigation.setParams({ deliveryId: id })}
        />
      )}
      <Button
        label="No e-mail arrived? Contact Us"
        variant="text"
        onPress={() => navigation.navigate('ContactUs')}
        style={styles.contact}
      />
      <InviteConfirmationDialog
        error={signIn.error}
        onConfirm={() => submitCode(code, true)}
        onCancel={declineInvite}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  submit: { marginTop: spacing.xs },
  contact: { marginTop: 'auto' },
});
