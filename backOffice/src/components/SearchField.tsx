import { TextInput } from '@mantine/core';
import type { JSX } from 'react';

import { Icon } from './Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): JSX.Element {
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Icon name="search" />}
      flex="1 1 14rem"
      maw={420}
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
    />
  );
}
