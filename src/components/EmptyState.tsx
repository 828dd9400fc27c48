import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import {
  colors,
  radii,
  shadows,
  spacing,
  type Tone,
  tones,
} from '../utils/theme';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action & { isLoading?: boolean };
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const { foreground, background } = tones[tone];
  const circleSize = useIsShortWindow() ? 52 : 68;
  const ringColor = tone === 'primary' ? colors.tint : colors[background];

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.outerRing,
          { padding: circleSize / 4, backgroundColor: ringColor },
        ]}
      >
        <View
          style={[styles.circle, { width: circleSize, height: circleSize }]}
        >
          <Icon name={icon} size={circleSize / 2} color={foreground} />
        </View>
      </View>
      <AppText variant="figure" align="center" role="heading">
        {title}
      </AppText>
      {message ? (
        <AppText color="secondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  outerRing: {
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  message: { maxWidth: 310 },
  action: { minWidth: 220, marginTop: spacing.md },
});
