import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useStore } from 'zustand';

import { useSnackbar } from '../../components/Snackbar';
import type { ServerClock } from '../../api/ServerClock';
import type { Transaction } from '../../db/database';
import {
  getNote,
  type LocalNote,
  type NoteEdit,
  saveNote,
} from '../../db/noteRepository';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { type DraftState, NoteDraft } from './NoteDraft';
import { buildNoteQueryKey, useNote } from './useNote';

const AUTOSAVE_DELAY_MS = 400;
const AUTOSAVE_MAX_WAIT_MS = 2_000;

export interface NoteAutosave {
  text: string;
  /** `outdated`: `text` was saved, and a sync has since replaced it. */
  status: DraftState['status'] | 'outdated';
  changeText(text: string): void;
  /** Resolves with false if the write failed. */
  saveText(): Promise<boolean>;
  /** Saves the typed text and returns to showing the stored one. */
  finishEditing(): void;
}

async function saveAndGetNote(
  transaction: Transaction,
  edit: NoteEdit,
  clock: ServerClock,
): Promise<LocalNote> {
  await saveNote(transaction, edit, clock);
  return getNote(transaction, edit.exhibitorId);
}

function useNoteDraft(exhibitorId: string): NoteDraft {
  const writeNote = useDatabaseWrite(saveAndGetNote);
  const queryClient = useQueryClient();
  const [draft] = useState(
    () =>
      new NoteDraft(async (text, baseText) => {
        const note = await writeNote({ exhibitorId, text, baseText });
        // Until the query reloads, the saved draft would otherwise differ from the stored text.
        queryClient.setQueryData(buildNoteQueryKey(exhibitorId), note);
      }),
  );
  return draft;
}

/**
 * Saves typed text after a pause, on unmount and when the app leaves the
 * foreground. A sync does not replace it before `finishEditing`. The calling
 * component must be keyed by `exhibitorId`.
 */
export function useNoteAutosave(exhibitorId: string): NoteAutosave {
  const storedText = useNote(exhibitorId).data?.text ?? '';
  const draft = useNoteDraft(exhibitorId);
  const { text = storedText, status = 'saved' } = useStore(draft.store) ?? {};
  const showSnackbar = useSnackbar();
  const scheduleSave = useDebouncedCallback(
    () => draft.save(),
    AUTOSAVE_DELAY_MS,
    { maxWait: AUTOSAVE_MAX_WAIT_MS },
  );

  async function saveOrOfferRetry(): Promise<void> {
    if (!(await draft.save())) {
      showSnackbar({
        message: 'Your note is not saved. Free up some storage and try again.',
        action: { label: 'Retry', onPress: saveOrOfferRetry },
      });
    }
  }
  const saveOnUnmount = useEffectEvent(saveOrOfferRetry);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      draft.save(),
    );
    return () => {
      subscription.remove();
      void saveOnUnmount();
    };
  }, [draft]);

  return {
    text,
    status: status === 'saved' && text !== storedText ? 'outdated' : status,
    changeText: typedText => {
      draft.changeText(typedText, storedText);
      scheduleSave();
    },
    saveText: () => draft.save(),
    finishEditing: () => draft.release(),
  };
}
