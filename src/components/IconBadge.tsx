import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '../utils/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconBadge({
  icon,
  size = 40,
  tone = 'primary',
}: IconBadgeProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
