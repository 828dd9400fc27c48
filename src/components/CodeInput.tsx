import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { colors, radii, spacing, typography } from '../utils/theme';
import { FieldError } from './FieldError';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  type: 'numeric' | 'alphanumeric';
  value: string;
  /** Receives the code in upper case, without spaces or separators. */
  onChangeText: (code: string) => void;
  errorMessage?: string;
  autoFocus?: boolean;
}

const INVALID_CHARACTERS = { numeric: /\D/g, alphanumeric: /[^A-Z\d]/g };

export function CodeInput({
  label,
  type,
  value,
  onChangeText,
  errorMessage,
  autoFocus = true,
}: CodeInputProps): ReactElement {
  const inputRef = useRef<OtpInputRef>(null);

  // OtpInput keeps the characters of its boxes in its own state.
  useEffect(() => inputRef.current?.setValue(value), [value]);

  function normalizeInput(text: string): void {
    const code = text
      .toUpperCase()
      .replace(INVALID_CHARACTERS[type], '')
      .slice(0, CODE_LENGTH);
    if (code !== value) {
      onChangeText(code);
    }
  }

  return (
    <View style={styles.field}>
      <OtpInput
        ref={inputRef}
        type={type}
        numberOfDigits={CODE_LENGTH}
        autoFocus={autoFocus}
        hideStick
        focusColor={errorMessage ? colors.danger : colors.accent}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.5 }}
        textInputProps={{
          'aria-label': label,
          value,
          onChangeText: normalizeInput,
          // A length limit would truncate a pasted "123 456" before its space is removed.
          maxLength: undefined,
          autoCapitalize: 'characters',
          autoCorrect: false,
          caretHidden: true,
          style: styles.input,
          ...(type === 'numeric'
            ? { autoComplete: 'one-time-code' }
            : { autoComplete: 'off', textContentType: 'none' }),
        }}
        theme={{
          containerStyle: styles.boxes,
          pinCodeContainerStyle: {
            ...styles.box,
            ...(errorMessage ? styles.invalidBox : null),
          },
          focusedPinCodeContainerStyle: styles.focusedBox,
          pinCodeTextStyle: typography.codeCharacter,
        }}
      />
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { gap: 6 },
  // TalkBack skips the input at the library's opacity of 0.
  input: { opacity: 0.02, color: 'transparent' },
  box: {
    flex: 1,
    height: 58,
    borderRadius: radii.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  invalidBox: { borderColor: colors.danger },
  focusedBox: { borderWidth: 2 },
});
