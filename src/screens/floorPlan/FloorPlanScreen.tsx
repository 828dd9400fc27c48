import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { FairDataGate } from '../../components/FairDataGate';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useMediaUri } from '../../hooks/useMediaUri';
import { findMembership } from '../../utils/findMembership';
import { NoExhibitorsState } from '../exhibitors/NoExhibitorsState';
import { BoothList } from './BoothList';
import type { Viewer } from './boothPins';
import { HallMap } from './HallMap';
import { MapSkeleton } from './MapSkeleton';
import { type BoothFilter, useFloorPlanView } from './useFloorPlanView';
import { type Hall, useHall } from './useHall';

const FILTER_OPTIONS: { value: BoothFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'favorites', label: 'Favorites only' },
];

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
  const imageUri = useMediaUri(plan?.imageUrl ?? null);
  // Holds the URI, so a finished download or a replaced plan brings the map back.
  const [failedImageUri, setFailedImageUri] = useState<string | null>();
  const canShowMap = !!plan && imageUri !== failedImageUri;

  function renderNotice(): ReactElement | null {
    if (canShowMap) {
      return null;
    }
    return plan ? (
      <Notice
        icon="map-outline"
        message="Couldn’t load the map, so booths are listed instead."
        action={{ label: 'Retry', onPress: () => setFailedImageUri(undefined) }}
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
    if (hall.boothGroups.length === 0) {
      return <NoExhibitorsState />;
    }
    if (view.boothFilter === 'favorites' && hall.stops.length === 0) {
      return <NoFavoritesState />;
    }
    return canShowMap && !view.isListRequested ? (
      <HallMap
        hall={hall}
        plan={plan}
        imageUri={imageUri}
        view={view}
        viewer={viewer}
        onImageError={() => setFailedImageUri(imageUri)}
      />
    ) : (
      <BoothList
        hall={hall}
        boothFilter={view.boothFilter}
        viewer={viewer}
        selection={view.selection}
        notice={renderNotice()}
      />
    );
  }

  const listToggle = (
    <IconButton
      icon={view.isListRequested ? 'map-outline' : 'list'}
      label={view.isListRequested ? 'Show map' : 'Show booth list'}
      onPress={view.toggleList}
    />
  );
  return (
    <Screen
      header={
        <TabHeader title="Floor Plan" actions={canShowMap && listToggle}>
          {viewer.role === 'seeker' && (
            <SegmentedControl
              label="Booths shown"
              options={FILTER_OPTIONS}
              value={view.boothFilter}
              onChange={view.setBoothFilter}
            />
          )}
        </TabHeader>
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
