import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';

export function RecruitingMenu(): ReactElement {
  const navigation = useNavigation();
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
