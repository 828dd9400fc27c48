import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii, shadows, sizes } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'raised' | 'filled' | 'plain';
  color?: ColorName;
  hasBadge?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  /** When given, the button is a checkbox. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  color = variant === 'filled' ? 'onPrimary' : 'primary',
  hasBadge = false,
  isDisabled = false,
  isRepeatable,
  isChecked,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
      {hasBadge && <View style={styles.badge} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    boxShadow: shadows.card,
  },
  filled: { backgroundColor: colors.primary, boxShadow: shadows.primary },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: 7,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
});
