import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../components/FormTextField';
import type { CandidateValues } from './assessmentSchema';

interface CandidateFieldProps {
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

export function CandidateNameField(props: CandidateFieldProps): ReactElement {
  const { control } = useFormContext<CandidateValues>();

  return (
    <FormTextField
      control={control}
      name="walkUpName"
      label="Candidate’s name"
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CandidateContactField(
  props: CandidateFieldProps,
): ReactElement {
  const { control } = useFormContext<CandidateValues>();

  return (
    <FormTextField
      control={control}
      name="walkUpContact"
      label="E-mail or phone (optional)"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
