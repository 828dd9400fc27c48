import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '../../components/TextField';
import {
  normalizeProfileCode,
  PROFILE_CODE_LENGTH,
} from '../../utils/profileCode';

type ProfileCodeFieldProps = Omit<TextFieldProps, 'label' | 'onChangeText'> & {
  onChangeCode: (code: string) => void;
};

export function ProfileCodeField({
  onChangeCode,
  ...textFieldProps
}: ProfileCodeFieldProps): ReactElement {
  return (
    <TextField
      label="Profile code"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      // `maxLength` would truncate a pasted code before its spaces are removed.
      onChangeText={text =>
        onChangeCode(normalizeProfileCode(text).slice(0, PROFILE_CODE_LENGTH))
      }
      {...textFieldProps}
    />
  );
}
