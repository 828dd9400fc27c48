import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { useOptionalSession } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import { buildDraftKey, type FormName } from '../../session/formDraftStorage';
import { readJsonItem, writeJsonItem } from '../../session/jsonStorage';

interface FormDraft {
  isRestored: boolean;
  deleteDraft: () => void;
}

/**
 * Stores a signed-in user's changes to `form` as they type, and restores them
 * when it next opens. Fields that they left alone show their current values.
 */
export function useFormDraft<TValues extends FieldValues, TOutput>(
  formName: FormName,
  form: UseFormReturn<TValues, unknown, TOutput>,
): FormDraft {
  const { keyValueStore } = useServices();
  const userId = useOptionalSession()?.userId;
  const key = userId && buildDraftKey(userId, formName);
  const [isRestored, setIsRestored] = useState(false);
  const { setValue, subscribe, getValues } = form;
  const [initialValues] = useState(() => getValues());

  useEffect(() => {
    if (!key) {
      return;
    }
    void readJsonItem<TValues>(keyValueStore, key).then(draft => {
      for (const [name, value] of Object.entries(draft ?? {})) {
        setValue(name as Path<TValues>, value, { shouldDirty: true });
        setIsRestored(true);
      }
    });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const changes = pickBy(
          values,
          (value, name) => !isEqual(value, initialValues[name]),
        );
        void writeJsonItem(keyValueStore, key, changes);
      },
    });
  }, [keyValueStore, key, initialValues, setValue, subscribe]);

  return {
    isRestored,
    deleteDraft: () => key && void keyValueStore.removeItem(key),
  };
}
