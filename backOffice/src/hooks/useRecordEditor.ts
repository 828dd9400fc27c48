import { useMutation } from '@tanstack/react-query';
import { pick, pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import { saveOrConfirmOverwrite } from '../utils/saveOrConfirmOverwrite';
import { setFieldErrors } from '../utils/setFieldErrors';

type Update<Fields> = Partial<Fields> & {
  previousValues?: Record<string, unknown>;
};

/** How one kind of record maps to a form and to the API. */
export interface RecordAdapter<Stored, Values, Fields> {
  /** Returns a new record's defaults when `record` is undefined. */
  convertToValues: (record?: Stored) => Values;
  convertToFields: (values: Values) => Fields;
  /** Fields to send along with a changed one, by its name. */
  dependentFields?: Partial<Record<keyof Fields, (keyof Fields)[]>>;
  /** See `setFieldErrors`. */
  formFieldNames?: Record<string, Path<Values>>;
  create: (id: string, fields: Fields) => Promise<Stored>;
  update: (id: string, changes: Update<Fields>) => Promise<Stored>;
}

export interface RecordEditor<Stored, Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isDirty: boolean;
  isSaving: boolean;
  /** Null when the failure is shown beside a field. */
  error: Error | null;
  save: () => void;
  /** Discards the edits and fills the form from `record`. */
  loadRecord: (record: Stored) => void;
}

const OVERWRITE_PROMPT = {
  title: 'Replace a newer change?',
  message:
    'Something you edited was also changed in another tab, or by someone else, after you opened it.',
  confirmLabel: 'Save mine',
  cancelLabel: 'Keep editing',
};

/**
 * A form that creates a record, or edits `initialRecord`. Saving is safe to repeat, sends only
 * the changed fields, and asks before it overwrites a concurrent edit.
 */
export function useRecordEditor<
  Stored extends { id: string },
  Values extends FieldValues,
  Fields extends FieldValues,
>(
  adapter: RecordAdapter<Stored, Values, Fields>,
  initialRecord: Stored | undefined,
  onSaved: (record: Stored) => void,
): RecordEditor<Stored, Values> {
  const [newId] = useState(() => crypto.randomUUID());
  const [baseRecord, setBaseRecord] = useState(initialRecord);
  const [formError, setFormError] = useState<Error | null>(null);
  const hasSentCreate = useRef(false);
  const form = useForm<Values>({
    defaultValues: adapter.convertToValues(baseRecord) as DefaultValues<Values>,
  });

  function findChanges(record: Stored, fields: Fields): Partial<Fields> {
    const storedFields = adapter.convertToFields(
      adapter.convertToValues(record),
    );
    const changes = pickBy(
      fields,
      (value, name) => !isEqual(value, storedFields[name]),
    );
    const dependentNames = Object.keys(changes).flatMap(
      name => adapter.dependentFields?.[name] ?? [],
    );
    return { ...changes, ...pick(fields, dependentNames) };
  }

  async function createRecord(fields: Fields): Promise<Stored> {
    const isRetry = hasSentCreate.current;
    hasSentCreate.current = true;
    const record = await adapter.create(newId, fields);
    // An attempt whose response was lost may have stored earlier values.
    return isRetry
      ? adapter.update(newId, findChanges(record, fields))
      : record;
  }

  function updateRecord(record: Stored, fields: Fields): Promise<Stored> {
    const changes = findChanges(record, fields);
    const previousValues = pick(
      record,
      Object.keys(changes) as (keyof Stored)[],
    );
    return saveOrConfirmOverwrite(
      shouldOverwrite =>
        adapter.update(
          record.id,
          shouldOverwrite ? changes : { ...changes, previousValues },
        ),
      OVERWRITE_PROMPT,
    );
  }

  function loadRecord(record: Stored): void {
    setBaseRecord(record);
    setFormError(null);
    form.reset(adapter.convertToValues(record));
  }

  const mutation = useMutation({
    mutationFn: (values: Values) => {
      const fields = adapter.convertToFields(values);
      return baseRecord
        ? updateRecord(baseRecord, fields)
        : createRecord(fields);
    },
    onMutate: () => setFormError(null),
    onSuccess: (record, savedValues) => {
      const editsSinceSubmit = pickBy(
        form.getValues(),
        (value, name) => !isEqual(value, savedValues[name]),
      );
      loadRecord(record);
      for (const [name, value] of Object.entries(editsSinceSubmit)) {
        form.setValue(name as Path<Values>, value, { shouldDirty: true });
      }
      onSaved(record);
    },
    onError: error =>
      setFormError(
        setFieldErrors(form, error, adapter.formFieldNames) ? null : error,
      ),
  });

  return {
    form,
    isDirty: form.formState.isDirty,
    isSaving: mutation.isPending,
    error: formError,
    save: form.handleSubmit(values => mutation.mutate(values)),
    loadRecord,
  };
}
