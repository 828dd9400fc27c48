import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

const LABEL_OVERLAP = 8;

interface FieldFrameProps {
  label: string;
  children: ReactNode;
  errorMessage?: string;
  hint?: string;
  isFocused?: boolean;
  isMultiline?: boolean;
}

/** The pill border of a form field, with its label on the border and its error or hint below. */
export function FieldFrame({
  label,
  children,
  errorMessage,
  hint,
  isFocused,
  isMultiline,
}: FieldFrameProps): ReactElement {
  const validLabelColor = isFocused ? 'primary' : 'secondary';

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.label}>
          <View style={styles.borderMask} />
          <AppText
            variant="caption"
            color={errorMessage ? 'danger' : validLabelColor}
          >
            {label}
          </AppText>
        </View>
        <View
          style={[
            styles.frame,
            isMultiline && styles.multiline,
            isFocused && styles.focused,
            Boolean(errorMessage) && styles.invalid,
          ]}
        >
          {children}
        </View>
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? (
        <AppText variant="secondary" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: spacing.lg,
    marginBottom: -LABEL_OVERLAP,
    paddingHorizontal: spacing.xs,
    pointerEvents: 'none',
  },
  // Covers only the border and the field below it, so the label works on any page background.
  borderMask: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: LABEL_OVERLAP,
    backgroundColor: colors.surface,
  },
  frame: {
    borderRadius: sizes.control / 2,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  multiline: { borderRadius: radii.card },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  hint: { paddingHorizontal: spacing.lg + spacing.xs },
});
