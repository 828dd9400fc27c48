import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fair } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { spacing } from '../../utils/theme';
import { InviteCodeForm } from '../invites/InviteCodeForm';

/** Offers a recruiter the ways to get a membership at `fair`. */
export function MembershipPrompt({ fair }: { fair: Fair }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.prompt}>
      <Card>
        <View style={styles.heading}>
          <IconBadge icon="key" />
          <AppText variant="section" role="heading" style={styles.title}>
            Join your booth
          </AppText>
        </View>
        <AppText color="secondary">
          To record assessments at {fair.name}, enter the invite code from the
          organizer.
        </AppText>
        <InviteCodeForm />
      </Card>
      {fair.hasRecruiterAccess && (
        <MenuGroup>
          <MenuRow
            icon="flash"
            title="Request Skip The Line invite"
            subtitle="No code yet? Ask the organizer."
            onPress={() => navigation.navigate('InviteRequest')}
          />
        </MenuGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
