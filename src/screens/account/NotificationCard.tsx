import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Tag } from '../../components/Tag';
import type { StoredNotification } from '../../db/notificationRepository';
import { formatTime } from '../../utils/dateFormat';
import { spacing } from '../../utils/theme';

const TARGET_ICONS: Record<StoredNotification['targetType'], IconName> = {
  exhibitor: 'school-outline',
  tip: 'bulb-outline',
  none: 'megaphone-outline',
};

interface NotificationCardProps {
  notification: StoredNotification;
  timeZone: string;
  onPress: () => void;
}

export function NotificationCard({
  notification: { title, body, sentAt, targetType, isRead },
  timeZone,
  onPress,
}: NotificationCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge
        icon={TARGET_ICONS[targetType]}
        tone={isRead ? 'neutral' : 'primary'}
      />
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        <AppText>{body}</AppText>
        <View style={styles.metadata}>
          <AppText variant="secondary">{formatTime(sentAt, timeZone)}</AppText>
          {!isRead && <Tag label="New" tone="primary" />}
        </View>
      </View>
      {targetType !== 'none' && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" color="secondary" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: spacing.xs },
  metadata: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chevron: { alignSelf: 'center' },
});
