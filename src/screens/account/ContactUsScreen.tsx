import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CharacterCounter } from '../../components/CharacterCounter';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { EmptyState } from '../../components/EmptyState';
import {
  EMAIL_INPUT_PROPS,
  FormTextField,
} from '../../components/FormTextField';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { useAuthStatus } from '../../hooks/useAuthStatus';
import type { RootScreenProps } from '../../navigation/routes';
import { emailSchema } from '../../utils/emailSchema';
import { RestoredDraftNotice } from './RestoredDraftNotice';
import { useFormDraft } from './useFormDraft';
import { useSendFeedback } from './useSendFeedback';

const MESSAGE_MAX_LENGTH = 2_000;

const feedbackSchema = z.object({
  message: z.string().trim().min(1, 'Write a message first.'),
  replyEmail: z
    .string()
    .transform(email => email.trim() || undefined)
    .pipe(emailSchema.optional()),
});

export function ContactUsScreen({
  navigation,
}: RootScreenProps<'ContactUs'>): ReactElement {
  const isSignedIn = useAuthStatus() === 'signedIn';
  const sendFeedback = useSendFeedback();
  const form = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { message: '', replyEmail: '' },
  });
  const { control, handleSubmit } = form;
  const { isRestored, deleteDraft } = useFormDraft('contactUs', form);
  const message = useWatch({ control, name: 'message' });
  const submitFeedback = handleSubmit(values =>
    sendFeedback.mutate(values, { onSuccess: deleteDraft }),
  );
  const header = <StackHeader title="Contact Us" />;

  if (sendFeedback.isSuccess) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="paper-plane"
          title="Message sent"
          message="Thank you. It’s with the team now."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label="Send"
          isLoading={sendFeedback.isPending}
          onPress={submitFeedback}
        />
      }
    >
      <AppText color="secondary">
        {isSignedIn
          ? 'Tell us about a problem, ask a question or suggest something. Replies go to the e-mail you signed in with.'
          : 'Code not arriving, or something else in the way? Tell us what happened.'}
      </AppText>
      {isRestored && <RestoredDraftNotice />}
      <RequestErrorNotice error={sendFeedback.error} onRetry={submitFeedback} />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        multiline
        maxLength={MESSAGE_MAX_LENGTH}
        footer={
          <CharacterCounter
            length={message.length}
            limit={MESSAGE_MAX_LENGTH}
          />
        }
      />
      {!isSignedIn && (
        <FormTextField
          control={control}
          name="replyEmail"
          label="E-mail (optional)"
          hint="We need it to answer you."
          {...EMAIL_INPUT_PROPS}
        />
      )}
      <DiscardChangesDialog
        hasChanges={message.trim() !== ''}
        onDiscard={deleteDraft}
      />
    </ScrollScreen>
  );
}
