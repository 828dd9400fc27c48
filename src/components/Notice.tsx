import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing, type Tone, tones } from '../utils/theme';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  match: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

export function Notice({
  message,
  title,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);

  return (
    <View
      role="alert"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.summary}>
        <Icon name={icon} color={foreground} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="row" color={foreground}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="secondary" color={foreground}>
            {message}
          </AppText>
        </View>
      </View>
      {action && (
        <Button
          {...action}
          variant="secondary"
          size="compact"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps below the text when the two do not fit side by side.
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexBasis: 180,
  },
  text: { flex: 1, gap: spacing.xxs },
  action: { paddingHorizontal: spacing.lg },
});
