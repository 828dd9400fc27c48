import { type ReactElement, useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { DiscardChangesDialog } from '../../../components/DiscardChangesDialog';
import { FieldError } from '../../../components/FieldError';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { QueryContent } from '../../../components/QueryContent';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { Screen } from '../../../components/Screen';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useSnackbar } from '../../../components/Snackbar';
import { StackHeader } from '../../../components/StackHeader';
import type { SeekerInterview } from '../../../db/seekerInterviewQueries';
import { useRequiredActiveFair } from '../../../hooks/useActiveFair';
import type { RootScreenProps } from '../../../navigation/routes';
import { spacing } from '../../../utils/theme';
import { getSlotTimes, listSlots } from '../../interviews/interviewSlots';
import { SlotGrid } from '../../interviews/SlotGrid';
import { findConflict } from '../seekerSchedule';
import { useSeekerInterviews } from '../useMyDayQueries';
import { ExhibitorField } from './ExhibitorField';
import { usePaperInterviewForm } from './usePaperInterviewForm';

const BUSY_CONFLICT = { label: 'Busy', isBlocking: false };

/** Records an interview that the seeker agreed on outside the app. */
export function PaperInterviewScreen({
  navigation,
  route,
}: RootScreenProps<'PaperInterview'>): ReactElement {
  const query = useSeekerInterviews(useRequiredActiveFair().id);
  const editedId = route.params?.interviewId;
  const title = editedId ? 'Edit interview' : 'Add an interview';

  return query.data ? (
    <PaperInterviewForm
      title={title}
      entries={query.data}
      editedId={editedId}
      onDone={navigation.goBack}
    />
  ) : (
    <Screen header={<StackHeader title={title} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

interface PaperInterviewFormProps {
  title: string;
  entries: SeekerInterview[];
  editedId: string | undefined;
  onDone: () => void;
}

function PaperInterviewForm({
  title,
  entries,
  editedId,
  onDone,
}: PaperInterviewFormProps): ReactElement {
  const fair = useRequiredActiveFair();
  const showSnackbar = useSnackbar();
  const [isRemoving, setIsRemoving] = useState(false);
  const { form, interviewId, saveMutation, removeMutation } =
    usePaperInterviewForm(entries, editedId);
  const { control } = form;
  const exhibitor = useController({ control, name: 'exhibitor' });
  const slot = useController({ control, name: 'slot' });
  const submitForm = form.handleSubmit(values => saveMutation.mutate(values));

  const slots = listSlots(fair);
  const selectedTimes = slot.field.value;
  const selectedSlot =
    selectedTimes &&
    slots.find(({ startMs }) => startMs === Date.parse(selectedTimes.startsAt));
  const isRemoved = removeMutation.isSuccess;
  const isDone = saveMutation.isSuccess || isRemoved;

  // Leaves from an effect, after DiscardChangesDialog has stopped blocking it.
  useEffect(() => {
    if (isDone) {
      showSnackbar({
        message: isRemoved ? 'Interview removed.' : 'Interview saved.',
      });
      onDone();
    }
  }, [isDone, isRemoved, onDone, showSnackbar]);

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={title}
          actions={
            editedId !== undefined && (
              <IconButton
                icon="trash-outline"
                label="Remove interview"
                color="danger"
                onPress={() => setIsRemoving(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {/* The grid is longer than the screen, so its error stays in view here. */}
          {slot.fieldState.error?.message && (
            <FieldError message={slot.fieldState.error.message} />
          )}
          {(saveMutation.isError || removeMutation.isError) && (
            <SaveErrorNotice />
          )}
          <Button
            label="Save"
            isLoading={saveMutation.isPending}
            onPress={submitForm}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <AppText variant="secondary">
        Recruiters see only that you’re busy at this time.
      </AppText>
      <ExhibitorField
        value={exhibitor.field.value}
        errorMessage={exhibitor.fieldState.error?.message}
        onChange={exhibitor.field.onChange}
      />
      <SlotGrid
        slots={slots}
        timeZone={fair.timeZone}
        selectedIndex={selectedSlot?.index ?? null}
        getConflict={candidate =>
          findConflict(entries, { id: interviewId, ...getSlotTimes(candidate) })
            ? BUSY_CONFLICT
            : null
        }
        onSelect={candidate => {
          slot.field.onChange(getSlotTimes(candidate));
          void form.trigger('slot');
        }}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location (optional)"
        placeholder="Their booth"
      />
      <FormTextField
        control={control}
        name="interviewerName"
        label="Interviewer (optional)"
        hint="Your thank-you will be addressed to them."
        autoCapitalize="words"
      />
      <Dialog
        isVisible={isRemoving}
        icon="trash-outline"
        title="Remove this interview?"
        message="The time becomes free again. The exhibitor isn’t told, so let them know at their booth."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => {
          setIsRemoving(false);
          removeMutation.mutate();
        }}
        onCancel={() => setIsRemoving(false)}
      />
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !isDone} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
