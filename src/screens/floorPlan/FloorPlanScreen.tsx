import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FairDataGate } from '../../components/FairDataGate';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { findMembership } from '../../utils/findMembership';
import { NoExhibitorsState } from '../exhibitors/NoExhibitorsState';
import { BoothList } from './BoothList';
import type { Viewer } from './boothPins';
import { BoothSearchResults } from './BoothSearchResults';
import { FloorPlanHeader } from './FloorPlanHeader';
import { useBoothSearch } from './useBoothSearch';
import { usePlanImage } from './usePlanImage';
import { HallMap } from './HallMap';
import { MapSkeleton } from './MapSkeleton';
import { useFloorPlanView } from './useFloorPlanView';
import { type Hall, useHall } from './useHall';

function useViewer(fairId: string): Viewer {
  const { role, memberships } = useCurrentUser();
  const exhibitorId = findMembership(memberships, fairId)?.exhibitorId;
  return useMemo(
    () => (role === 'recruiter' ? { role, exhibitorId } : { role: 'seeker' }),
    [exhibitorId, role],
  );
}

function NoFavoritesState(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon="star"
        title="Star exhibitors to plan your visit."
        message="We’ll put your favorites in walking order, starting at the entrance."
        action={{
          label: 'Browse exhibitors',
          onPress: () => navigation.navigate('Tabs', { screen: 'Exhibitors' }),
        }}
      />
    </ScrollContent>
  );
}

export function FloorPlanScreen(): ReactElement {
  const fair = useRequiredActiveFair();
  const viewer = useViewer(fair.id);
  const hallQuery = useHall(fair.id);
  const view = useFloorPlanView(hallQuery.data);
  const plan = hallQuery.data?.plan;
  const search = useBoothSearch(
    fair.id,
    hallQuery.data?.boothGroups,
    view.query,
  );
  const hasBooths = !!hallQuery.data?.boothGroups.length;
  const isRouteEmpty =
    !search &&
    view.boothFilter === 'favorites' &&
    !hallQuery.data?.stops.length;
  const isMapRequested =
    !!plan && hasBooths && !isRouteEmpty && !view.isListRequested;
  const image = usePlanImage(plan?.imageUrl ?? null, isMapRequested);
  const canShowMap = !!plan && image.status !== 'failed';

  function renderNotice(): ReactElement | null {
    if (canShowMap) {
      return null;
    }
    return plan ? (
      <Notice
        icon="map-outline"
        message="Couldn’t load the map, so booths are listed instead."
        action={{ label: 'Retry', onPress: image.retry }}
      />
    ) : (
      <Notice
        tone="primary"
        icon="map-outline"
        message="The organizer hasn’t added a map yet, so booths are listed instead."
      />
    );
  }

  function renderHall(hall: Hall): ReactElement {
    if (!hasBooths) {
      return <NoExhibitorsState />;
    }
    if (isRouteEmpty) {
      return <NoFavoritesState />;
    }
    if (canShowMap && isMapRequested) {
      return (
        <HallMap
          hall={hall}
          plan={plan}
          image={image}
          matchingGroups={search?.groups ?? null}
          view={view}
          viewer={viewer}
        />
      );
    }
    return search ? (
      <BoothSearchResults search={search} view={view} canShowMap={canShowMap} />
    ) : (
      <BoothList
        hall={hall}
        view={view}
        viewer={viewer}
        notice={renderNotice()}
      />
    );
  }

  return (
    <Screen
      header={
        <FloorPlanHeader
          view={view}
          viewer={viewer}
          canSearch={hasBooths}
          canShowMap={canShowMap}
        />
      }
    >
      <FairDataGate skeleton={<MapSkeleton />}>
        <QueryContent query={hallQuery} skeleton={<MapSkeleton />}>
          {renderHall}
        </QueryContent>
      </FairDataGate>
    </Screen>
  );
}
