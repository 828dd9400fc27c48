import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CharacterCounter } from '../../../components/CharacterCounter';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useSnackbar } from '../../../components/Snackbar';
import { StackHeader } from '../../../components/StackHeader';
import { useActiveFair } from '../../../hooks/useActiveFair';
import type { CodeEntryMethod } from '../../../navigation/routes';
import { sizes, spacing } from '../../../utils/theme';
import { FOLLOW_UP_OPTIONS, OPTIONAL_RATING_NAMES } from '../assessmentLabels';
import { MAX_COMMENT_LENGTH } from '../assessmentSchema';
import { getCandidateName } from '../assessmentValues';
import { EditableCandidateCard } from './EditableCandidateCard';
import { EditorInterview } from './EditorInterview';
import { EditorNotices } from './EditorNotices';
import { MoveToFairButton } from './MoveToFairButton';
import { RatingField } from './RatingField';
import { useAssessmentEditor } from './useAssessmentEditor';
import type { StoredAssessment } from '../useAssessmentQueries';
import { useRecruitingContext } from '../useRecruitingContext';

interface AssessmentEditorProps {
  stored: StoredAssessment;
  /** How the code was entered, if New assessment opened the editor. */
  entryMethod?: CodeEntryMethod;
  onMoved: (assessmentId: string) => void;
}

export function AssessmentEditor({
  stored,
  entryMethod,
  onMoved,
}: AssessmentEditorProps): ReactElement {
  const { key } = stored;
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const editor = useAssessmentEditor(stored);
  const { control, formState } = editor.form;
  const comment = useWatch({ control, name: 'comment' });
  const { fairName, membership, timeZone } = useRecruitingContext(key.fairId);
  const canStartNext =
    useActiveFair()?.id === key.fairId && membership !== null;
  const validationMessage = Object.values(formState.errors)[0]?.message;

  function openNextAssessment(): void {
    const name = getCandidateName({
      ...editor.form.getValues(),
      ...editor.codeMatch,
    });
    showSnackbar({ message: `Saved ${name}.` });
    navigation.dispatch(
      StackActions.replace('NewAssessment', {
        entryMethod,
        previousProfileCode: editor.form.getValues('seekerCode'),
        isFairConfirmed: entryMethod !== undefined,
      }),
    );
  }

  const header = (
    <StackHeader
      title="Assessment"
      subtitle={fairName}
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
      {editor.hasWriteFailed && <SaveErrorNotice />}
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
      <ScrollScreen
        header={header}
        footer={footer}
        contentStyle={styles.content}
      >
        <EditorNotices
          stored={stored}
          timeZone={timeZone}
          isFromEntry={entryMethod !== undefined}
          onDiscardChanges={editor.discardChanges}
        />
        <EditableCandidateCard
          codeMatch={editor.codeMatch}
          boothAssessments={editor.otherAssessments}
        />
        <Card style={styles.ratings}>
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
        <EditorInterview
          assessmentKey={key}
          codeMatch={editor.codeMatch}
          boothAssessments={editor.otherAssessments}
        />
        <FormTextField
          control={control}
          name="comment"
          label="Comment"
          placeholder="What should your team remember?"
          multiline
          style={styles.comment}
          footer={
            <CharacterCounter
              length={comment.length}
              limit={MAX_COMMENT_LENGTH}
            />
          }
        />
        <Card style={styles.ratings}>
          {OPTIONAL_RATING_NAMES.map(name => (
            <RatingField key={name} control={control} name={name} />
          ))}
        </Card>
        <MoveToFairButton
          fairId={key.fairId}
          onMove={target => void editor.moveAndReopen(target, onMoved)}
        />
      </ScrollScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  ratings: { gap: spacing.sm, padding: spacing.md },
  // Two lines, so that the ratings below it show on a small phone.
  comment: { minHeight: sizes.touchTarget },
  field: { gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
