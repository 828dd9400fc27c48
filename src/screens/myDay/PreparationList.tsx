import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useVisitRoute } from '../../hooks/useVisitRoute';
import { formatCount } from '../../utils/formatCount';
import { useListedTips } from '../tips/useTips';

const DONE_PROPS = { icon: 'checkmark', tone: 'match' } as const;

export function PreparationList(): ReactElement {
  const navigation = useNavigation();
  const { displayName, profile } = useCurrentUser();
  const { data: route } = useVisitRoute(useRequiredActiveFair().id);
  const { data: tips = [] } = useListedTips();

  const missingDetails = [
    !displayName && 'name',
    !profile?.certArea && 'certification',
    !profile?.gradePrefs.length && 'grades',
    !profile?.resumeUrl && 'résumé link',
  ].filter(Boolean);
  const favoriteCount = sumBy(
    route?.stops ?? [],
    ({ exhibitors }) =>
      exhibitors.filter(({ isFavorite }) => isFavorite).length,
  );
  const openProfile = (): void => navigation.navigate('EditProfile');

  return (
    <>
      <SectionHeading title="Get ready" />
      <MenuGroup>
        {missingDetails.length > 0 ? (
          <MenuRow
            icon="person-outline"
            title="Complete your profile"
            subtitle={`Still to add: ${missingDetails.join(', ')}`}
            onPress={openProfile}
          />
        ) : (
          <MenuRow
            {...DONE_PROPS}
            title="Profile complete"
            subtitle="Recruiters get it with your code"
            onPress={openProfile}
          />
        )}
        {favoriteCount === 0 ? (
          <MenuRow
            icon="star-outline"
            title="Pick your favorites"
            subtitle="They become your route through the hall"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Exhibitors' })
            }
          />
        ) : (
          <MenuRow
            {...DONE_PROPS}
            title={`${formatCount(favoriteCount, 'favorite')} picked`}
            subtitle="See your route"
            onPress={() => navigation.navigate('Tabs', { screen: 'FloorPlan' })}
          />
        )}
        {tips.length > 0 && (
          <MenuRow
            icon="bulb-outline"
            title="Read the tips"
            subtitle={formatCount(tips.length, 'short article')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Tips' })}
          />
        )}
      </MenuGroup>
    </>
  );
}
