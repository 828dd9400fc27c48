export const NOTE_MAX_LENGTH = 4_000;

/** Appends `replacedText`, so that restoring one version never discards another. */
export function appendReplacedText(text: string, replacedText: string): string {
  return text === '' ? replacedText : `${text}\n\n${replacedText}`;
}
