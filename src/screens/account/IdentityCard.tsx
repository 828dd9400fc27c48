import type { ReactElement } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { AccountCard } from './AccountCard';
import { NamePromptCard } from './NamePromptCard';
import { ProfileCodeCard } from './ProfileCodeCard';

export function IdentityCard(): ReactElement {
  const { role, displayName, profile } = useCurrentUser();
  if (role !== 'seeker' || profile === null) {
    return <AccountCard />;
  }
  if (displayName === '') {
    return <NamePromptCard />;
  }
  return <ProfileCodeCard displayName={displayName} profile={profile} />;
}
