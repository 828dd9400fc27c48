import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { findMembership } from '../../utils/findMembership';
import { spacing } from '../../utils/theme';

/** Name and organization of a user who has no profile code to show. */
export function AccountCard(): ReactElement {
  const { displayName, email, role, memberships } = useCurrentUser();
  const membership = findMembership(memberships, useActiveFair()?.id);
  const name = displayName || email;

  return (
    <Card style={styles.card}>
      <Avatar name={name} size={64} shape="circle" />
      <View style={styles.text}>
        <AppText variant="figure" role="heading">
          {name}
        </AppText>
        {membership && (
          <AppText color="secondary">{membership.exhibitorName}</AppText>
        )}
        {role === 'recruiter' && (
          <TagList>
            <Tag label="Recruiter" icon="briefcase" tone="primary" />
          </TagList>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
