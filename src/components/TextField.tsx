import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, typography } from '../utils/theme';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FieldFrame } from './FieldFrame';

export type TextFieldProps = BaseInputProps & {
  label: string;
  errorMessage?: string;
  hint?: string;
  /** Shown inside the border, at the bottom right. */
  footer?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  errorMessage,
  hint,
  footer,
  containerStyle,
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
      style={containerStyle}
    >
      <BaseInput
        aria-label={label}
        aria-invalid={Boolean(errorMessage)}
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
  multiline: {
    minHeight: 104,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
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
