import type { KeyValueStore } from '../services/services';

const FORM_NAMES = ['contactUs', 'profile'] as const;

export type FormName = (typeof FORM_NAMES)[number];

export function buildDraftKey(userId: string, formName: FormName): string {
  return `draft:${formName}:${userId}`;
}

export async function deleteFormDrafts(
  store: KeyValueStore,
  userId: string,
): Promise<void> {
  for (const formName of FORM_NAMES) {
    await store.removeItem(buildDraftKey(userId, formName));
  }
}
