import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useSaveNote } from '../../hooks/useSaveNote';

export const AUTOSAVE_DELAY_MS = 400;
const AUTOSAVE_MAX_WAIT_MS = 2_000;

export interface NoteAutosave {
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
  const saveNote = useSaveNote();
  const [draft, setDraft] = useState<string | null>(null);
  const [savedDraft, setSavedDraft] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const baseTextRef = useRef(storedText);

  const saveText = async (text: string): Promise<void> => {
    const baseText = baseTextRef.current;
    baseTextRef.current = text;
    try {
      await saveNote({ exhibitorId, text, baseText });
      setHasFailed(false);
    } catch {
      baseTextRef.current = baseText;
      setHasFailed(true);
    }
  };
  const scheduleSave = useDebouncedCallback(saveText, AUTOSAVE_DELAY_MS, {
    maxWait: AUTOSAVE_MAX_WAIT_MS,
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      scheduleSave.flush(),
    );
    return () => {
      subscription.remove();
      scheduleSave.flush();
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
      setDraft(text);
      scheduleSave(text);
    },
    retrySave: () => saveText(draft ?? storedText),
    setIsFocused,
  };
}
