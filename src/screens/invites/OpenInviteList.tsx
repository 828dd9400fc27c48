import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { colors, radii, spacing } from '../../utils/theme';
import { useOpenInvites } from './useInvites';

interface OpenInviteListProps {
  acceptingInviteId: string | null | undefined;
  onAccept: (inviteId: string) => void;
}

/** The invites sent to the user's address. Until they have loaded, typing the code still works. */
export function OpenInviteList({
  acceptingInviteId,
  onAccept,
}: OpenInviteListProps): ReactNode {
  return useOpenInvites()?.map(({ id, exhibitorName, fairName }) => (
    <View key={id} style={styles.invite}>
      <View style={styles.text}>
        <AppText variant="overline">You’re invited</AppText>
        <AppText variant="section">{exhibitorName}</AppText>
        <AppText variant="secondary">{fairName}</AppText>
      </View>
      <Button
        label="Join this booth"
        isLoading={id === acceptingInviteId}
        onPress={() => onAccept(id)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  invite: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tintLight,
  },
  text: { gap: spacing.xxs },
});
