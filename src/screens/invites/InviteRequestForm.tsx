import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../api/ApiError';
import type { Fair } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FieldFrame } from '../../components/FieldFrame';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
} from '../../components/FormTextField';
import { IconBadge } from '../../components/IconBadge';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useAuthStatus } from '../../hooks/useAuthStatus';
import { formatLongDate } from '../../utils/dateFormat';
import { EMAIL_FORMAT_MESSAGE } from '../../utils/emailSchema';
import { spacing } from '../../utils/theme';
import {
  inviteRequestSchema,
  type InviteRequestValues,
} from './inviteRequestSchema';
import { useSendInviteRequest } from './useInviteRequests';

function isEmailError(error: unknown): boolean {
  return error instanceof ApiError && error.fields.email !== undefined;
}

interface InviteRequestFormProps {
  header: ReactElement;
  fairs: Fair[];
  onSent: () => void;
}

export function InviteRequestForm({
  header,
  fairs,
  onSent,
}: InviteRequestFormProps): ReactElement {
  const submission = useSendInviteRequest(fairs, onSent);
  const isSignedOut = useAuthStatus() === 'signedOut';
  const onlyFair = fairs.length === 1 ? fairs[0] : undefined;
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(inviteRequestSchema),
    defaultValues: {
      name: '',
      email: '',
      organization: '',
      fairId: onlyFair?.id ?? '',
    },
  });

  const sendRequest = handleSubmit(values =>
    submission.mutate(values, { onError: showEmailError }),
  );

  function showEmailError(error: Error): void {
    if (isEmailError(error)) {
      setError(
        'email',
        { message: EMAIL_FORMAT_MESSAGE },
        { shouldFocus: true },
      );
    }
  }

  const footer = (
    <>
      {!isEmailError(submission.error) && (
        <RequestErrorNotice error={submission.error} onRetry={sendRequest} />
      )}
      <Button
        label="Send request"
        isLoading={submission.isPending}
        onPress={sendRequest}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <View style={styles.introduction}>
        <IconBadge icon="flash" size={48} />
        <AppText color="secondary" style={styles.introductionText}>
          Tell us who you recruit for. Once the organizer approves, we e-mail
          you an invite.
        </AppText>
      </View>
      <FairField control={control} fairs={fairs} />
      <FormTextField
        control={control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        control={control}
        name="email"
        label="Work e-mail"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('organization')}
        {...EMAIL_INPUT_PROPS}
      />
      <FormTextField
        control={control}
        name="organization"
        label="Organization"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {isSignedOut && (
        <AppText variant="secondary" align="center">
          Already asked on another phone? Sign in to see the status.
        </AppText>
      )}
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </ScrollScreen>
  );
}

interface FairFieldProps {
  control: Control<InviteRequestValues>;
  fairs: Fair[];
}

function FairField({ control, fairs }: FairFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'fairId' });

  return (
    <FieldFrame
      label="Fair"
      isMultiline
      errorMessage={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label="Fair" style={styles.fairs}>
        {fairs.map(fair => (
          <CheckboxRow
            key={fair.id}
            role="radio"
            label={fair.name}
            description={`${formatLongDate(fair.startsAt, fair.timeZone)} · ${fair.city}`}
            isChecked={field.value === fair.id}
            onChange={() => field.onChange(fair.id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fairs: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  introductionText: { flex: 1 },
});
