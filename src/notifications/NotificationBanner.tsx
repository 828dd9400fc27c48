import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import { useAnnouncement } from '../hooks/useAnnouncement';
import {
  colors,
  durations,
  MAX_COMPACT_FONT_SCALE,
  radii,
  shadows,
  spacing,
} from '../utils/theme';

const BANNER_DURATION_MS = 8_000;

interface NotificationBannerProps {
  title: string;
  body: string;
  icon?: IconName;
  onPress: () => void;
  onDismiss: () => void;
}

/** Render it inside `NotificationHost`, which positions it. */
export function NotificationBanner({
  title,
  body,
  icon = 'megaphone',
  onPress,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  useAnnouncement(`${title}. ${body}`);

  const dismissOnTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    const timer = setTimeout(dismissOnTimeout, BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp.duration(durations.normal)}
      exiting={FadeOutUp.duration(durations.fast)}
      style={styles.banner}
    >
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.iconCircle}>
          <Icon name={icon} size={18} color="onPrimary" />
        </View>
        <View style={styles.text}>
          <AppText
            variant="row"
            color="onPrimary"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          <AppText
            variant="secondary"
            color="inverseSecondary"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss notification"
        variant="plain"
        color="inverseSecondary"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseTint,
  },
  text: { flex: 1, gap: spacing.xxs },
});
