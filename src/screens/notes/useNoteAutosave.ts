import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useSnackbar } from '../../components/Snackbar';
import { saveNote } from '../../db/noteRepository';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';

const AUTOSAVE_DELAY_MS = 400;
const AUTOSAVE_MAX_WAIT_MS = 2_000;

interface NoteAutosave {
  text: string;
  /** Whether `text` is in SQLite. */
  saveStatus: 'saved' | 'saving' | 'failed';
  changeText(text: string): void;
  retrySave(): void;
  setIsFocused(isFocused: boolean): void;
}

/**
 * Holds the text being typed and saves it after a pause, on blur, on unmount
 * and when the app leaves the foreground. The typed text takes precedence over
 * `storedText` until it is saved and the field is blurred, so a sync cannot
 * replace it.
 */
export function useNoteAutosave(
  exhibitorId: string,
  storedText: string,
): NoteAutosave {
  const writeNote = useDatabaseWrite(saveNote);
  const showSnackbar = useSnackbar();
  const [draft, setDraft] = useState<string | null>(null);
  const [savedDraft, setSavedDraft] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const baseTextRef = useRef(storedText);
  // A ref, because an unmount can precede the render of the last keystroke.
  const unsavedTextRef = useRef<string | null>(null);

  /** Resolves with false if the write failed. */
  async function saveText(): Promise<boolean> {
    const text = unsavedTextRef.current;
    if (text === null) {
      return true;
    }
    const baseText = baseTextRef.current;
    baseTextRef.current = text;
    try {
      await writeNote({ exhibitorId, text, baseText });
    } catch {
      baseTextRef.current = baseText;
      setHasFailed(true);
      return false;
    }
    if (unsavedTextRef.current === text && baseTextRef.current === text) {
      unsavedTextRef.current = null;
    }
    setHasFailed(false);
    return true;
  }

  async function saveOrOfferRetry(): Promise<void> {
    if (!(await saveText())) {
      showSnackbar({
        message: 'Your note is not saved. Free up some storage and try again.',
        action: { label: 'Retry', onPress: saveOrOfferRetry },
      });
    }
  }
  const saveOnUnmount = useEffectEvent(saveOrOfferRetry);
  const scheduleSave = useDebouncedCallback(saveText, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_WAIT_MS,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      scheduleSave.flush(),
    );
    return () => {
      subscription.remove();
      scheduleSave.cancel();
      void saveOnUnmount();
    };
  }, [scheduleSave]);

  // A draft counts as saved once it has been read back. It stays saved if a
  // sync then replaces `storedText`.
  if (draft === storedText && savedDraft !== draft) {
    setSavedDraft(draft);
  }
  const isDraftSaved = draft === savedDraft;
  useEffect(() => {
    if (isFocused) {
      return;
    }
    scheduleSave.flush();
    if (isDraftSaved) {
      setDraft(null);
      setSavedDraft(null);
    }
  }, [isFocused, isDraftSaved, scheduleSave]);

  const unsavedStatus = hasFailed ? 'failed' : 'saving';
  return {
    text: draft ?? storedText,
    saveStatus: isDraftSaved ? 'saved' : unsavedStatus,
    changeText: text => {
      if (draft === null) {
        baseTextRef.current = storedText;
      }
      unsavedTextRef.current = text;
      setDraft(text);
      scheduleSave();
    },
    retrySave: saveText,
    setIsFocused,
  };
}
