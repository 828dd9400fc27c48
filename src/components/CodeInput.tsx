import { range } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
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
  onFocus?: () => void;
}

const INVALID_CHARACTERS = { numeric: /\D/g, alphanumeric: /[^A-Z\d]/g };

const INPUT_PROPS = {
  numeric: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: { autoCapitalize: 'characters', autoComplete: 'off' },
} as const;

/** One transparent input covers the boxes, so that a screen reader meets a single labeled field. */
export function CodeInput({
  label,
  type,
  value,
  onChangeText,
  errorMessage,
  autoFocus = true,
  onFocus,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  // The input has no `maxLength`, which would truncate a pasted "123 456" before its space is removed.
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
      <View>
        <View aria-hidden style={styles.boxes}>
          {range(CODE_LENGTH).map(index => (
            <View
              key={index}
              style={[
                styles.box,
                index === caretIndex && styles.focusedBox,
                Boolean(errorMessage) && styles.invalidBox,
              ]}
            >
              <AppText variant="codeCharacter" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...INPUT_PROPS[type]}
          aria-label={label}
          value={value}
          onChangeText={normalizeInput}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: 6 },
  // TalkBack and iOS hit testing skip a view with an opacity of 0.
  input: { opacity: 0.02, color: 'transparent' },
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
});
