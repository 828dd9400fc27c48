import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, hasErrorStatus } from '../../api/ApiError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CODE_LENGTH, CodeInput } from '../../components/CodeInput';
import { IntroHeading } from '../../components/IntroHeading';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { TextField } from '../../components/TextField';
import { useSignIn } from '../../hooks/useAccountActions';
import { useTrackInvite } from '../../navigation/InvitedFairProvider';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import {
  getInviteCodeError,
  INVITE_CODE_INPUT_PROPS,
} from '../invites/inviteCodeInput';
import { ResendCodeButton } from './ResendCodeButton';

const UNAUTHORIZED_STATUS = 401;

export function VerifyCodeScreen({
  navigation,
  route,
}: RootScreenProps<'VerifyCode'>): ReactElement {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const [inviteCode, setInviteCode] = useState(route.params.inviteCode ?? '');
  const [isInviteFieldVisible, setIsInviteFieldVisible] = useState(false);
  const signIn = useSignIn();
  const trackInvite = useTrackInvite();

  const isCodeRejected = hasErrorStatus(signIn.error, UNAUTHORIZED_STATUS);
  const inviteCodeError = getInviteCodeError(signIn.error);

  function submitCode(completeCode: string): void {
    const enteredInviteCode = inviteCode.trim() || undefined;
    trackInvite(enteredInviteCode ? [] : null);
    signIn.mutate(
      { email, code: completeCode, inviteCode: enteredInviteCode },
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

  return (
    <ScrollScreen header={<StackHeader />} contentStyle={styles.content}>
      <IntroHeading icon="mail-open" title="Check your" accentTitle="inbox">
        Enter the six-digit code we sent to{'\n'}
        <AppText variant="row">{email}</AppText>
      </IntroHeading>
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
      {!isCodeRejected && !inviteCodeError && (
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
      <ResendCodeButton email={email} />
      <Button
        label="No e-mail arrived? Contact Us"
        variant="text"
        onPress={() => navigation.navigate('ContactUs')}
        style={styles.contact}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  submit: { marginTop: spacing.xs },
  contact: { marginTop: 'auto' },
});
