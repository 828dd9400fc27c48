import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CharacterCounter } from '../../components/CharacterCounter';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSnackbar } from '../../components/Snackbar';
import { StackHeader } from '../../components/StackHeader';
import { useActiveFair } from '../../hooks/useActiveFair';
import { MAX_COMMENT_LENGTH } from '../../utils/assessmentSchema';
import { spacing } from '../../utils/theme';
import { FOLLOW_UP_OPTIONS } from './assessmentLabels';
import { getCandidateName } from './assessmentValues';
import { EditableCandidateCard } from './EditableCandidateCard';
import { RatingField } from './RatingField';
import { useAssessmentEditor } from './useAssessmentEditor';
import type { StoredAssessment } from './useAssessmentQueries';
import { useRecruitingContext } from './useRecruitingContext';

export function AssessmentEditor({
  stored,
}: {
  stored: StoredAssessment;
}): ReactElement {
  const { key, assessment, hasDraft } = stored;
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const editor = useAssessmentEditor(stored);
  const { control, formState } = editor.form;
  const comment = useWatch({ control, name: 'comment' });
  const { membership } = useRecruitingContext(key.fairId);
  const canStartNext =
    useActiveFair()?.id === key.fairId && membership !== null;
  // Set once, so that the notice does not shift the form while the user edits.
  const [hasRestoredChanges, setHasRestoredChanges] = useState(
    hasDraft && assessment !== null,
  );
  const validationMessage = Object.values(formState.errors)[0]?.message;

  function discardRestoredChanges(): void {
    editor.discardChanges();
    setHasRestoredChanges(false);
  }

  function openNextAssessment(): void {
    const name = getCandidateName({
      ...editor.form.getValues(),
      ...editor.codeMatch,
    });
    showSnackbar({ message: `Saved ${name}.` });
    navigation.dispatch(StackActions.replace('NewAssessment'));
  }

  const header = (
    <StackHeader
      title="Assessment"
      actions={
        <IconButton
          icon="trash-outline"
          color="danger"
          label="Delete assessment"
          onPress={() => void editor.deleteAndClose(navigation.goBack)}
        />
      }
    />
  );

  // The invalid field may be scrolled out of view, so its message is repeated here.
  const footer = (
    <>
      {editor.hasWriteFailed && (
        <Notice
          tone="danger"
          message="Couldn’t save on this phone. Free up some storage and try again."
        />
      )}
      {validationMessage && (
        <AppText aria-hidden variant="label" color="danger" align="center">
          {validationMessage}
        </AppText>
      )}
      <View style={styles.actions}>
        <Button
          label="Save"
          variant={canStartNext ? 'secondary' : 'primary'}
          style={!canStartNext && styles.mainAction}
          onPress={() => void editor.saveAndClose(navigation.goBack)}
        />
        {canStartNext && (
          <Button
            label="Save and next"
            style={styles.mainAction}
            onPress={() => void editor.saveAndClose(openNextAssessment)}
          />
        )}
      </View>
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <ScrollScreen header={header} footer={footer}>
        {assessment?.syncState.status === 'rejected' && (
          <Notice
            tone="danger"
            title="Not synced. It’s saved on this phone."
            message={assessment.syncState.message}
          />
        )}
        {hasRestoredChanges && (
          <Notice
            icon="create"
            message="You have unsaved changes."
            action={{
              label: 'Discard changes',
              onPress: discardRestoredChanges,
            }}
          />
        )}
        <EditableCandidateCard codeMatch={editor.codeMatch} />
        <Card>
          <RatingField control={control} name="overall" />
          <View style={styles.field}>
            <AppText variant="row">Follow-up</AppText>
            <Controller
              control={control}
              name="followUp"
              render={({ field }) => (
                <SegmentedControl
                  label="Follow-up"
                  options={FOLLOW_UP_OPTIONS}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </View>
        </Card>
        <Card>
          <RatingField control={control} name="communication" />
          <RatingField control={control} name="knowledge" />
          <RatingField control={control} name="professionalism" />
        </Card>
        <FormTextField
          control={control}
          name="comment"
          label="Comment"
          placeholder="What should your team remember?"
          multiline
          footer={
            <CharacterCounter
              length={comment.length}
              limit={MAX_COMMENT_LENGTH}
            />
          }
        />
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
