import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export const CODE_LENGTH = 6;

// The boxes have a fixed size.
const MAX_CHARACTER_FONT_SCALE = 1.5;

type CodeInputProps = {
  label: string;
  type: 'numeric' | 'alphanumeric';
  value: string;
  /** Receives the code in upper case, without spaces or separators. */
  onChangeText: (code: string) => void;
  errorMessage?: string;
  autoFocus?: boolean;
};

const INVALID_CHARACTERS = { numeric: /\D/g, alphanumeric: /[^A-Z\d]/g };

const KEYBOARD_PROPS = {
  numeric: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: { autoCapitalize: 'characters', autoComplete: 'off' },
} as const;

/** One transparent text input over a row of boxes. A screen reader sees only the input. */
export function CodeInput({
  label,
  type,
  value,
  onChangeText,
  errorMessage,
  autoFocus = true,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  // `maxLength` would truncate a pasted "123 456" before its space is removed.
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
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                isFocused && index === activeIndex && styles.activeBox,
                Boolean(errorMessage) && styles.invalidBox,
              ]}
            >
              <AppText
                variant="headline"
                maxFontSizeMultiplier={MAX_CHARACTER_FONT_SCALE}
              >
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          accessibilityHint={errorMessage}
          value={value}
          onChangeText={normalizeInput}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...KEYBOARD_PROPS[type]}
        />
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', gap: 6 },
  // At an opacity of 0, iOS sends the input no touches and TalkBack skips it.
  input: { opacity: 0.02, color: 'transparent' },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 58,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
});
