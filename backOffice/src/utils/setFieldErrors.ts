import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../api/ApiError';

/**
 * Shows the server's messages beside the fields of `form`, and returns whether that shows all
 * of `error`. `formFieldNames` maps the request fields that have another name in the form.
 */
export function setFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  formFieldNames: Record<string, Path<Values>> = {},
): boolean {
  const messages = Object.entries(
    error instanceof ApiError ? error.fields : {},
  );
  const shownMessages = messages
    .map(([name, message]) => ({
      name: formFieldNames[name] ?? (name as Path<Values>),
      message,
    }))
    .filter(({ name }) => name in form.getValues());
  for (const { name, message } of shownMessages) {
    form.setError(name, { message }, { shouldFocus: true });
  }
  return messages.length > 0 && shownMessages.length === messages.length;
}
