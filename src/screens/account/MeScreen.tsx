import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { TabHeader } from '../../components/TabHeader';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { AccountMenu } from './AccountMenu';
import { AssessedFairsMenu } from './AssessedFairsMenu';
import { IdentityCard } from './IdentityCard';
import { MainMenu } from './MainMenu';
import { ProfileSyncNotice } from './ProfileSyncNotice';
import { RecruitingMenu } from './RecruitingMenu';

/** The Me tab, and the Account route that replaces it while no fair is active. */
export function MeScreen(): ReactElement {
  const isTab = useRoute().name === 'Me';
  const { isRefreshing, refresh } = useSyncRefresh();

  return (
    <ScrollScreen
      header={isTab ? <TabHeader title="Me" /> : <StackHeader title="Me" />}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      <ProfileSyncNotice />
      <IdentityCard />
      <MainMenu />
      <AssessedFairsMenu />
      <RecruitingMenu />
      <AccountMenu />
    </ScrollScreen>
  );
}
