import { Button, Stack } from '@mantine/core';
import { type FormEvent, type JSX, useEffect, useEffectEvent } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { ActionBar } from '../../components/ActionBar';
import { ArticlePreview } from '../../components/ArticlePreview';
import { MarkdownField } from '../../components/MarkdownField';
import { showNotice } from '../../components/Notices';
import { PageHeader } from '../../components/PageHeader';
import { PreviewLayout } from '../../components/PhonePreview';
import { SectionCard } from '../../components/SectionCard';
import { useFair } from '../../hooks/useFair';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import {
  confirmDiscard,
  useUnsavedChanges,
} from '../../hooks/useUnsavedChanges';
import { BasicFields } from './BasicFields';
import { fairAdapter, type FairValues } from './fairAdapter';
import { RecruitingFields } from './RecruitingFields';
import { ScheduledNotificationsWarning } from './ScheduledNotificationsWarning';

const ABOUT_EXAMPLE = `## Parking
Use the north garage; it's free with your badge.

## Check-in
Bring photo ID to the desk in the lobby.

## Timetable
- 9:00 Doors open
- 1:00 Interviews begin`;

function AboutFields({
  control,
}: {
  control: Control<FairValues>;
}): JSX.Element {
  const [name, about] = useWatch({ control, name: ['name', 'about'] });
  return (
    <PreviewLayout
      preview={
        <ArticlePreview
          overline="About this fair"
          title={name}
          markdown={about}
          height={440}
        />
      }
    >
      <MarkdownField
        control={control}
        name="about"
        label="Text"
        placeholder={ABOUT_EXAMPLE}
        minRows={15}
        maxRows={24}
      />
    </PreviewLayout>
  );
}

export function DetailsPage(): JSX.Element {
  const fair = useFair();
  const { form, isDirty, isSaving, error, save, loadRecord } = useRecordEditor(
    fairAdapter,
    fair,
    () => showNotice('Details saved.'),
  );
  useUnsavedChanges(isDirty);

  const showLatestFair = useEffectEvent(() => !isDirty && loadRecord(fair));
  useEffect(() => void showLatestFair(), [fair]);

  function submitForm(event: FormEvent): void {
    event.preventDefault();
    if (!isSaving) {
      save();
    }
  }

  return (
    <form noValidate onSubmit={submitForm}>
      <PageHeader
        title="Details"
        description="What everyone sees about the fair in the app."
      />
      <Stack>
        <SectionCard title="When and where">
          <Stack>
            <BasicFields control={form.control} />
            <ScheduledNotificationsWarning fair={fair} control={form.control} />
          </Stack>
        </SectionCard>
        <SectionCard
          title="About this fair"
          description="Parking, check-in and the timetable. Phones keep it for when there's no signal."
        >
          <AboutFields control={form.control} />
        </SectionCard>
        <SectionCard title="Recruiting">
          <RecruitingFields control={form.control} />
        </SectionCard>
        {isDirty && (
          <ActionBar status="You have unsaved changes." error={error}>
            <Button
              variant="default"
              onClick={async () => (await confirmDiscard()) && loadRecord(fair)}
            >
              Discard
            </Button>
            <Button type="submit" loading={isSaving}>
              Save changes
            </Button>
          </ActionBar>
        )}
      </Stack>
    </form>
  );
}
