import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii } from '../../utils/theme';
import { ExhibitorAvatar } from '../exhibitors/ExhibitorAvatar';
import type { Pin } from './boothPins';
import { PIN_COLORS } from './pinAppearance';

const VARIANT_ICONS = {
  favorite: 'star',
  topChoice: 'flag',
  visited: 'checkmark',
} as const;
const CORNER_SIZE = 12;

function BadgeText({ children }: { children: string | number }): ReactElement {
  return (
    <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
      {children}
    </AppText>
  );
}

/** Fills its parent, which is `size` points high. */
export function PinBadge({
  pin: { variant, stopNumber, exhibitor },
  size,
}: {
  pin: Pin;
  size: number;
}): ReactElement {
  if (variant === 'default') {
    return <ExhibitorAvatar exhibitor={exhibitor} size={size} />;
  }
  const fill = { backgroundColor: PIN_COLORS[variant] };
  if (variant === 'own') {
    return (
      <View style={[styles.badge, fill]}>
        <BadgeText>Your booth</BadgeText>
      </View>
    );
  }
  const icon = VARIANT_ICONS[variant];
  if (stopNumber === null) {
    return (
      <View style={[styles.badge, fill]}>
        <Icon name={icon} size={size / 2} color="onPrimary" />
      </View>
    );
  }
  // Every stop is a favorite, and white text lacks contrast on the star's color.
  const isPlainStop = variant === 'favorite';
  return (
    <View style={[styles.badge, !isPlainStop && fill]}>
      <BadgeText>{stopNumber}</BadgeText>
      {!isPlainStop && (
        <View style={[styles.badge, styles.corner, fill]}>
          <Icon name={icon} size={7} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  corner: {
    position: 'absolute',
    top: -7,
    right: -7,
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderWidth: 1,
  },
});
