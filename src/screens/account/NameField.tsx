import type { ReactElement } from 'react';

import { FormTextField } from '../../components/FormTextField';
import { SaveErrorNotice } from '../../components/SaveErrorNotice';
import type { NameForm } from './useNameForm';

export function NameField({ form }: { form: NameForm }): ReactElement {
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submitName}
      />
      {form.saveError && <SaveErrorNotice />}
    </>
  );
}
