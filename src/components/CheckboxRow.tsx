import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  role?: 'checkbox' | 'radio';
}

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
  role = 'checkbox',
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        size={24}
        color={isChecked ? 'primary' : 'controlBorder'}
      />
      <View style={styles.text}>
        <AppText color="heading">{label}</AppText>
        {description ? (
          <AppText variant="secondary">{description}</AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
