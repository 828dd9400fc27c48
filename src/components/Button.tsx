import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  colors,
  shadows,
  sizes,
  spacing,
} from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger';

type ButtonProps = Action & {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
};

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  danger: 'onPrimary',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
  'aria-label': ariaLabel,
}: ButtonProps): ReactElement {
  const contentColor = CONTENT_COLORS[variant];
  const isCompact = size === 'compact' || variant === 'text';

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[contentColor]} />
      )}
      {!isLoading && icon && (
        <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />
      )}
      <AppText
        variant={isCompact ? 'row' : 'button'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // A pill on one line, and no oval when the label wraps.
    borderRadius: sizes.control / 2,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  text: { backgroundColor: 'transparent' },
  danger: { backgroundColor: colors.danger },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
