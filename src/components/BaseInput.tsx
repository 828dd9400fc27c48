import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../utils/theme';

export type BaseInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed TextInput with no frame. The enclosing field draws the border and shows the focus. */
export function BaseInput({
  style,
  ...inputProps
}: BaseInputProps): ReactElement {
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves the text of a single-line input off center.
  input: {
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.heading,
  },
});
