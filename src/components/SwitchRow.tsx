import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { colors, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A tap on the text also toggles the switch. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        onPress={() => onChange(!isOn)}
        style={styles.text}
      >
        <AppText aria-hidden variant="row">
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary">{description}</AppText>
        ) : null}
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        thumbColor={colors.surface}
        ios_backgroundColor={colors.controlBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.xs,
  },
});
