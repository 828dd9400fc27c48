import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { colors, gradients, shadows, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const NO_BREAK_SPACE = '\u00a0';

interface IntroHeadingProps {
  icon: IconName;
  title: string;
  /** The end of the title, in the accent color and on one line. */
  accentTitle: string;
  children: ReactNode;
}

/** The emblem, two-tone heading and introduction at the top of the sign-in and invite screens. */
export function IntroHeading({
  icon,
  title,
  accentTitle,
  children,
}: IntroHeadingProps): ReactElement {
  const isCompact = useIsShortWindow();
  const emblemSize = isCompact ? 56 : 80;

  return (
    <View style={styles.container}>
      <LinearGradient
        colors={gradients.logo}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[
          styles.emblem,
          {
            width: emblemSize,
            height: emblemSize,
            borderRadius: emblemSize * 0.3,
            marginBottom: emblemSize / 8,
          },
        ]}
      >
        <Icon name={icon} size={emblemSize / 2} color="onPrimary" />
      </LinearGradient>
      <AppText
        variant={isCompact ? 'title' : 'display'}
        align="center"
        role="heading"
        style={styles.text}
      >
        {title}{' '}
        <Text style={styles.accent}>
          {accentTitle.replaceAll(' ', NO_BREAK_SPACE)}
        </Text>
      </AppText>
      <AppText color="secondary" align="center" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: shadows.primary,
  },
  text: { maxWidth: 320 },
  accent: { color: colors.accent },
});
