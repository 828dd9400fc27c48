import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { hasErrorCode, hasErrorStatus } from '../../api/ApiError';
import { Button } from '../../components/Button';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
} from '../../components/FormTextField';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import type { RootStackParamList } from '../../navigation/routes';
import { emailSchema } from '../../utils/emailSchema';
import { spacing } from '../../utils/theme';
import { INVITE_CODE_INPUT_PROPS } from '../invites/inviteCodeInput';
import { useRequestSignInCode } from './useRequestSignInCode';

const TOO_MANY_REQUESTS_STATUS = 429;

const loginSchema = z.object({
  email: emailSchema,
  inviteCode: z
    .string()
    .trim()
    .transform(code => code || undefined),
});

interface LoginFormProps {
  defaultEmail: string;
  onCodeRequested: (params: RootStackParamList['VerifyCode']) => void;
}

export function LoginForm({
  defaultEmail,
  onCodeRequested,
}: LoginFormProps): ReactElement {
  const [isInviteFieldVisible, setIsInviteFieldVisible] = useState(false);
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(loginSchema),
    defaultValues: { email: defaultEmail, inviteCode: '' },
  });
  const requestCode = handleSubmit(values =>
    codeRequest.mutate(values.email, {
      onSuccess: deliveryId => onCodeRequested({ ...values, deliveryId }),
      onError: error => {
        if (hasErrorCode(error, 'address_refused')) {
          setError('email', { message: error.message }, { shouldFocus: true });
          codeRequest.reset();
        }
      },
    }),
  );
  // Earlier codes stay valid, so reaching the limit on new ones must not block the code screen.
  const isRateLimited = hasErrorStatus(
    codeRequest.error,
    TOO_MANY_REQUESTS_STATUS,
  );

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="you@example.edu"
        enterKeyHint="send"
        onSubmitEditing={() => requestCode()}
        {...EMAIL_INPUT_PROPS}
      />
      {isInviteFieldVisible && (
        <FormTextField
          control={control}
          name="inviteCode"
          autoFocus
          onSubmitEditing={() => requestCode()}
          {...INVITE_CODE_INPUT_PROPS}
        />
      )}
      <RequestErrorNotice error={codeRequest.error} onRetry={requestCode} />
      <View style={styles.actions}>
        <Button
          label="Send my code"
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
        {isRateLimited && (
          <Button
            label="Enter a code I already received"
            variant="text"
            onPress={handleSubmit(values => onCodeRequested(values))}
          />
        )}
        {!isInviteFieldVisible && (
          <Button
            label="I have an invite code"
            variant="text"
            onPress={() => setIsInviteFieldVisible(true)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
});
