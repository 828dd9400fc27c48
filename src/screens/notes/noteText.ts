export const NOTE_MAX_LENGTH = 4_000;

/** The replaced texts that `text` does not already contain, newest first. */
export function listRestorableTexts(
  text: string,
  replacedTexts: string[],
): string[] {
  return replacedTexts.filter(replaced => !text.includes(replaced)).reverse();
}

/** Appends `replacedText`, so that restoring one version never discards another. */
export function appendReplacedText(text: string, replacedText: string): string {
  return text === '' ? replacedText : `${text}\n\n${replacedText}`;
}
