import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { IconBadge } from '../../components/IconBadge';
import { useAuthStatus } from '../../hooks/useAuthStatus';
import { spacing } from '../../utils/theme';
import { useStoredInviteRequests } from './useInviteRequests';

export function InviteRequestCard(): ReactElement {
  const navigation = useNavigation();
  const hasRequest = Boolean(useStoredInviteRequests().data?.length);
  // Another phone may have sent a request with the signed-in address.
  const requestLabel =
    useAuthStatus() === 'signedIn'
      ? 'Request or check a Skip The Line invite'
      : 'Request Skip The Line invite';

  return (
    <Card
      onPress={() => navigation.navigate('InviteRequest')}
      style={styles.card}
    >
      <IconBadge icon="flash" />
      <View style={styles.text}>
        <AppText variant="secondary">Recruiting at a fair?</AppText>
        <AppText variant="row">
          {hasRequest ? 'Check your Skip The Line request' : requestLabel}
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
