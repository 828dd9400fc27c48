import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CharacterCounter } from '../../components/CharacterCounter';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Skeleton } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import type { LocalNote } from '../../db/noteRepository';
import { radii, spacing } from '../../utils/theme';
import { NoteStatus } from './NoteStatus';
import { NOTE_MAX_LENGTH } from './noteText';
import { ReplacedTexts } from './ReplacedTexts';
import { useNote } from './useNote';
import { useNoteAutosave } from './useNoteAutosave';
import { useReplacedTextActions } from './useReplacedTextActions';

const MIN_HEIGHT = 132;

interface NoteFieldProps {
  exhibitorId: string;
  focusesWhenEmpty?: boolean;
}

/** The user's autosaving note on one exhibitor. */
export function NoteField(props: NoteFieldProps): ReactElement {
  const { data: note, error, refetch } = useNote(props.exhibitorId);
  if (note !== undefined) {
    return <LoadedNoteField key={props.exhibitorId} note={note} {...props} />;
  }
  return error ? (
    <RequestErrorNotice error={error} onRetry={() => refetch()} />
  ) : (
    <Skeleton height={MIN_HEIGHT} radius={radii.card} />
  );
}

function LoadedNoteField({
  exhibitorId,
  focusesWhenEmpty = false,
  note,
}: NoteFieldProps & { note: LocalNote | null }): ReactElement {
  const autosave = useNoteAutosave(exhibitorId);
  const { text, status, changeText, saveText, finishEditing } = autosave;
  const { restoreText, discardTexts } = useReplacedTextActions(
    exhibitorId,
    autosave,
  );
  const syncState = note?.syncState;

  return (
    <View style={styles.container}>
      <TextField
        label="My notes"
        placeholder="Who you met, what to ask, what to do next. Only you see this."
        multiline
        scrollEnabled={false}
        autoFocus={focusesWhenEmpty && text === ''}
        maxLength={NOTE_MAX_LENGTH}
        value={text}
        onChangeText={changeText}
        onBlur={finishEditing}
        errorMessage={
          syncState?.status === 'rejected' ? syncState.message : undefined
        }
        footer={
          <>
            <CharacterCounter length={text.length} limit={NOTE_MAX_LENGTH} />
            {status === 'saving' && (
              <AppText variant="secondary">Saving…</AppText>
            )}
            {status === 'saved' && syncState && (
              <NoteStatus isSynced={syncState.status === 'synced'} />
            )}
          </>
        }
      />
      {status === 'failed' && (
        <Notice
          tone="danger"
          title="This note is not saved"
          message="Free up some storage and try again."
          action={{ label: 'Retry', onPress: saveText }}
        />
      )}
      {status === 'outdated' && (
        <Notice
          icon="time-outline"
          message="This note has newer text from another phone."
          action={{ label: 'Show it', onPress: finishEditing }}
        />
      )}
      <ReplacedTexts
        text={text}
        replacedTexts={note?.replacedTexts ?? []}
        onRestore={restoreText}
        onDiscard={discardTexts}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
