import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When given, the chip has `selectionRole`. */
  isSelected?: boolean;
  selectionRole?: 'checkbox' | 'radio';
  /** Gives a chip that acts as a button the selected appearance. */
  isHighlighted?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  selectionRole = 'checkbox',
  isHighlighted = isSelected,
  icon,
  trailingIcon,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const contentColor = isHighlighted ? 'primary' : 'body';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-checked={isSelected}
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isHighlighted && styles.highlighted]}>
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        <AppText
          variant="label"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && (
          <Icon name={trailingIcon} size={15} color={contentColor} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexShrink: 1 },
});
