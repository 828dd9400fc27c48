import { hasErrorCode } from '../api/ApiError';
import { confirmAction } from '../components/ConfirmDialog';

interface OverwritePrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/**
 * Calls `save`, and after an `edit_conflict` asks whether to call it again with `shouldOverwrite`.
 * Declining rejects with the conflict.
 */
export async function saveOrConfirmOverwrite<Result>(
  save: (shouldOverwrite: boolean) => Promise<Result>,
  prompt: OverwritePrompt,
): Promise<Result> {
  try {
    return await save(false);
  } catch (error) {
    if (
      hasErrorCode(error, 'edit_conflict') &&
      (await confirmAction({ ...prompt, isDestructive: true }))
    ) {
      return save(true);
    }
    throw error;
  }
}
