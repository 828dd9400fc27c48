import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, typography } from '../utils/theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldFrame } from './FieldFrame';

export type TextFieldProps = BaseInputProps & {
  label: string;
  errorMessage?: string;
  hint?: string;
  /** Shown inside the border, at the bottom right. */
  footer?: ReactNode;
};

export function TextField({
  label,
  errorMessage,
  hint,
  footer,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={label}
      errorMessage={errorMessage}
      hint={hint}
      isFocused={isFocused}
      isMultiline={inputProps.multiline}
    >
      <BaseInput
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        {...inputProps}
      />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  // Margins and not padding, so that scrolled text is clipped below the label.
  multiline: {
    minHeight: 80,
    marginTop: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: 0,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
