import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { findMembership } from '../../utils/findMembership';

export function RecruitingMenu(): ReactElement {
  const navigation = useNavigation();
  const { memberships } = useCurrentUser();
  const activeFair = useActiveFair();

  if (findMembership(memberships, activeFair?.id)) {
    return (
      <Button
        label="Join a booth at another fair"
        variant="text"
        onPress={() => navigation.navigate('InviteCode')}
      />
    );
  }
  return (
    <>
      <SectionHeading title="Recruiting at a fair?" />
      <MenuGroup>
        <MenuRow
          icon="key-outline"
          title="Enter an invite code"
          subtitle="Join your organization’s booth"
          onPress={() => navigation.navigate('InviteCode')}
        />
        <MenuRow
          icon="flash-outline"
          title="Request Skip The Line invite"
          subtitle="Ask the organizer for a code"
          onPress={() => navigation.navigate('InviteRequest')}
        />
      </MenuGroup>
    </>
  );
}
