import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CharacterCounter } from '../../components/CharacterCounter';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Skeleton } from '../../components/Skeleton';
import { TextField } from '../../components/TextField';
import type { LocalNote } from '../../db/noteRepository';
import { useNote } from '../../hooks/useNote';
import { radii, spacing } from '../../utils/theme';
import { NoteStatus } from './NoteStatus';
import { NOTE_MAX_LENGTH } from './noteText';
import { ReplacedTexts } from './ReplacedTexts';
import { useNoteAutosave } from './useNoteAutosave';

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
  const { text, saveStatus, changeText, retrySave, setIsFocused } =
    useNoteAutosave(exhibitorId, note?.text ?? '');
  const syncState = note?.syncState;

  return (
    <View style={styles.container}>
      <TextField
        label="My notes"
        placeholder="Who you met, what to ask, what to do next. Only you see this."
        multiline
        autoFocus={focusesWhenEmpty && text === ''}
        maxLength={NOTE_MAX_LENGTH}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        errorMessage={
          syncState?.status === 'rejected' ? syncState.message : undefined
        }
        footer={
          <>
            <CharacterCounter length={text.length} limit={NOTE_MAX_LENGTH} />
            {saveStatus === 'saving' && (
              <AppText variant="secondary">Saving…</AppText>
            )}
            {saveStatus === 'saved' && syncState && (
              <NoteStatus isSynced={syncState.status === 'synced'} />
            )}
          </>
        }
      />
      {saveStatus === 'failed' && (
        <Notice
          tone="danger"
          title="This note is not saved"
          message="Free up some storage and try again."
          action={{ label: 'Retry', onPress: retrySave }}
        />
      )}
      <ReplacedTexts
        text={text}
        replacedTexts={note?.replacedTexts ?? []}
        onRestore={changeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
