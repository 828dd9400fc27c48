import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../utils/theme';
import { AppText } from './AppText';
import { DisclosureIcon } from './DisclosureIcon';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
  tone?: Tone;
  trailing?: ReactNode;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  onPress,
  tone,
  trailing,
}: MenuRowProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="row" color={tone === 'danger' ? 'danger' : 'heading'}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing}
      <DisclosureIcon />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
