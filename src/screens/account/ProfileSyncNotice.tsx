import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import { useProfileSyncState } from './useProfileSyncState';

/** Shows the server's message when it rejected a queued profile edit. */
export function ProfileSyncNotice(): ReactNode {
  const navigation = useNavigation();
  const { data: syncState } = useProfileSyncState();
  if (syncState?.status !== 'rejected') {
    return null;
  }
  return (
    <Notice
      tone="danger"
      title="Your profile needs a correction"
      message={syncState.message}
      action={{
        label: 'Edit',
        onPress: () => navigation.navigate('EditProfile'),
      }}
    />
  );
}
