import {
  Input,
  SegmentedControl,
  Select,
  type SelectProps,
  Switch,
  type SwitchProps,
  TextInput,
  type TextInputProps,
} from '@mantine/core';
import type { JSX } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
  type UseControllerReturn,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  /** Makes the field required, with this as its error. */
  requiredMessage?: string;
}

export function useField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
}: FieldProps<Values>): UseControllerReturn<Values>['field'] & {
  error?: string;
} {
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: value => (String(value).trim() ? undefined : requiredMessage),
    },
  });
  return { ...field, error: fieldState.error?.message };
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  ...props
}: FieldProps<Values> & TextInputProps): JSX.Element {
  return (
    <TextInput {...props} {...useField({ control, name, requiredMessage })} />
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values> & SelectProps): JSX.Element {
  return (
    <Select
      allowDeselect={false}
      nothingFoundMessage="No match"
      // Typing then replaces the chosen option's label.
      onFocus={event => props.searchable && event.currentTarget.select()}
      {...props}
      {...useField({ control, name })}
    />
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values> & SwitchProps): JSX.Element {
  const { value, ...field } = useField({ control, name });
  return <Switch {...props} {...field} checked={value} />;
}

interface ChoiceFieldProps {
  label: string;
  /** Labels by value. */
  options: Record<string, string>;
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  options,
}: FieldProps<Values> & ChoiceFieldProps): JSX.Element {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Input.Wrapper label={label} labelElement="div" size="md" error={error}>
      <SegmentedControl
        fullWidth
        aria-label={label}
        data={Object.entries(options).map(([optionValue, optionLabel]) => ({
          value: optionValue,
          label: optionLabel,
        }))}
        value={value}
        onChange={onChange}
      />
    </Input.Wrapper>
  );
}
