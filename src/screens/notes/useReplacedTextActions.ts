import { discardReplacedTexts } from '../../db/replacedTexts';
import { useUnawaitedWrite } from '../../hooks/useUnawaitedWrite';
import { appendReplacedText } from './noteText';
import type { NoteAutosave } from './useNoteAutosave';

interface ReplacedTextActions {
  /** Appends `replacedText` to the note, and discards it only once the note is saved. */
  restoreText(replacedText: string): Promise<void>;
  discardTexts(texts: string[]): void;
}

export function useReplacedTextActions(
  exhibitorId: string,
  { text, changeText, saveText }: NoteAutosave,
): ReplacedTextActions {
  const writeDiscardedTexts = useUnawaitedWrite(discardReplacedTexts);

  return {
    restoreText: async replacedText => {
      changeText(appendReplacedText(text, replacedText));
      if (await saveText()) {
        writeDiscardedTexts({ exhibitorId, texts: [replacedText] });
      }
    },
    discardTexts: texts => writeDiscardedTexts({ exhibitorId, texts }),
  };
}
