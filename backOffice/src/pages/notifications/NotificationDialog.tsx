import { type ComboboxItem, Textarea } from '@mantine/core';
import type { JSX, KeyboardEvent } from 'react';

import { FormDialog } from '../../components/FormDialog';
import {
  ChoiceField,
  SelectField,
  TextField,
  useField,
} from '../../components/FormFields';
import { showNotice } from '../../components/Notices';
import { PreviewLayout } from '../../components/PhonePreview';
import { useFair } from '../../hooks/useFair';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { AUDIENCE_LABELS } from '../../utils/audiences';
import { formatTimeZone } from '../../utils/localTime';
import { BannerPreview } from './BannerPreview';
import { createNotificationAdapter } from './notificationAdapter';
import { NO_TARGET } from './targets';
import type { Notification } from './useAdminNotifications';

const MAX_VISIBLE_TARGET_COUNT = 100;

/** Enter in a field would send the notification, which cannot be edited afterwards. */
function preventImplicitSubmission(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.target instanceof HTMLInputElement) {
    event.preventDefault();
  }
}

interface NotificationDialogProps {
  /** Undefined for a new notification. */
  notification?: Notification;
  targetOptions: ComboboxItem[];
  onClose: () => void;
}

export function NotificationDialog({
  notification,
  targetOptions,
  onClose,
}: NotificationDialogProps): JSX.Element {
  const fair = useFair();
  const { form, isDirty, isSaving, error, save } = useRecordEditor(
    createNotificationAdapter(fair),
    notification,
    ({ sentAt }) => {
      showNotice(sentAt ? 'Notification sent.' : 'Notification scheduled.');
      onClose();
    },
  );
  const { control } = form;
  const { title, body, timing } = form.watch();
  const bodyField = useField({
    control,
    name: 'body',
    requiredMessage: 'Write the message.',
  });
  return (
    <FormDialog
      title={notification ? 'Edit notification' : 'New notification'}
      size="56rem"
      submitLabel={timing === 'now' ? 'Send now' : 'Schedule'}
      isDirty={isDirty}
      isSaving={isSaving}
      error={error}
      onSubmit={save}
      onClose={onClose}
    >
      <div onKeyDown={preventImplicitSubmission}>
        <PreviewLayout preview={<BannerPreview title={title} body={body} />}>
          <TextField
            control={control}
            name="title"
            label="Title"
            data-autofocus
            requiredMessage="Enter a title."
          />
          <Textarea label="Message" minRows={2} maxRows={6} {...bodyField} />
          <ChoiceField
            control={control}
            name="audience"
            label="Who gets it"
            options={AUDIENCE_LABELS}
          />
          <SelectField
            control={control}
            name="target"
            label="A tap opens"
            placeholder="Type an exhibitor or a tip"
            searchable
            selectFirstOptionOnChange
            limit={MAX_VISIBLE_TARGET_COUNT}
            data={[{ value: NO_TARGET, label: 'Nothing' }, ...targetOptions]}
          />
          <ChoiceField
            control={control}
            name="timing"
            label="When"
            options={{ now: 'Now', later: 'Later' }}
          />
          {timing === 'later' && (
            <TextField
              control={control}
              name="sendAt"
              type="datetime-local"
              label={`Send at (${formatTimeZone(fair.timeZone)})`}
              requiredMessage="Enter a date and a time."
            />
          )}
        </PreviewLayout>
      </div>
    </FormDialog>
  );
}
