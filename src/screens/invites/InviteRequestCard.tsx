import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { IconBadge } from '../../components/IconBadge';
import { spacing } from '../../utils/theme';
import { useStoredInviteRequest } from './useInviteRequest';

export function InviteRequestCard(): ReactElement {
  const navigation = useNavigation();
  const hasRequest = Boolean(useStoredInviteRequest().data);

  return (
    <Card
      onPress={() => navigation.navigate('InviteRequest')}
      style={styles.card}
    >
      <IconBadge icon="flash" />
      <View style={styles.text}>
        <AppText variant="secondary">Recruiting at a fair?</AppText>
        <AppText variant="row">
          {hasRequest
            ? 'Check your Skip The Line request'
            : 'Request Skip The Line invite'}
        </AppText>
      </View>
      <DisclosureIcon />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
});
