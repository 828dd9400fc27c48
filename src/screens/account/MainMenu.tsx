import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { hasNote } from '../../db/followUpQueries';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUnreadNotificationCount } from '../../notifications/useFairNotifications';
import { formatCount } from '../../utils/formatCount';
import { useFollowUps } from '../notes/useFollowUps';

export function MainMenu(): ReactElement {
  const navigation = useNavigation();
  const activeFair = useActiveFair();
  const isSeeker = useCurrentUser().role === 'seeker';
  const { data: followUps = [] } = useFollowUps();
  const noteCount = followUps.filter(hasNote).length;
  const openCount = followUps.filter(entry => !entry.isFollowedUp).length;

  return (
    <MenuGroup>
      <MenuRow
        icon="person-outline"
        title="Edit profile"
        subtitle={isSeeker ? 'Certification, grades, résumé' : 'Your name'}
        onPress={() => navigation.navigate('EditProfile')}
      />
      {(isSeeker || noteCount > 0) && (
        <MenuRow
          icon="document-text-outline"
          title="My notes"
          subtitle={
            noteCount > 0 ? formatCount(noteCount, 'note') : 'No notes yet'
          }
          onPress={() => navigation.navigate('Notes')}
        />
      )}
      {(isSeeker || followUps.length > 0) && (
        <MenuRow
          icon="mail-outline"
          title="Follow-up"
          subtitle={
            openCount > 0
              ? `${openCount} to follow up`
              : 'Thank the people you met'
          }
          onPress={() => navigation.navigate('FollowUp')}
        />
      )}
      {activeFair && <NotificationsRow />}
      {activeFair && (
        <MenuRow
          icon="information-circle-outline"
          title="About this fair"
          subtitle="Hours, venue, getting there"
          onPress={() => navigation.navigate('AboutFair')}
        />
      )}
      <MenuRow
        icon="chatbubble-ellipses-outline"
        title="Contact Us"
        subtitle="Problems, questions, ideas"
        onPress={() => navigation.navigate('ContactUs')}
      />
    </MenuGroup>
  );
}

function NotificationsRow(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <MenuRow
      icon="notifications-outline"
      title="Notifications"
      subtitle={unreadCount > 0 ? `${unreadCount} new` : 'Nothing new'}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
