import { useEffect, useId } from 'react';

import { confirmAction } from '../components/ConfirmDialog';

const dirtyEditorIds = new Set<string>();

/** Options for a navigation that directly follows a save, before the editor has rendered as clean. */
export const AFTER_SAVE = { state: { isAfterSave: true } };

/** While `isDirty`, leaving the page, closing the tab and signing out ask first. */
export function useUnsavedChanges(isDirty: boolean): void {
  const editorId = useId();
  useEffect(() => {
    if (isDirty) {
      dirtyEditorIds.add(editorId);
    }
    return () => void dirtyEditorIds.delete(editorId);
  }, [editorId, isDirty]);
}

export function hasUnsavedChanges(): boolean {
  return dirtyEditorIds.size > 0;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: "They haven't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}
