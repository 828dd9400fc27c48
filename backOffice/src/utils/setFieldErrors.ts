import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../api/ApiError';

/** Shows the server's messages beside the fields of `form` that have the same names. */
export function setFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const fields = error instanceof ApiError ? error.fields : {};
  for (const [name, message] of Object.entries(fields)) {
    if (name in form.getValues()) {
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    }
  }
}
