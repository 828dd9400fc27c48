import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TabHeader } from '../../components/TabHeader';
import type { Viewer } from './boothPins';
import type { BoothFilter, FloorPlanView } from './useFloorPlanView';

const FILTER_OPTIONS: { value: BoothFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'favorites', label: 'Favorites only' },
];

interface FloorPlanHeaderProps {
  view: FloorPlanView;
  viewer: Viewer;
  canSearch: boolean;
  canShowMap: boolean;
}

export function FloorPlanHeader({
  view,
  viewer,
  canSearch,
  canShowMap,
}: FloorPlanHeaderProps): ReactElement {
  const { query, isListRequested } = view;
  const actions = (
    <>
      {canSearch && (
        <IconButton
          icon={query === null ? 'search' : 'close'}
          label={query === null ? 'Search the map' : 'Close search'}
          onPress={() => view.setQuery(query === null ? '' : null)}
        />
      )}
      {canShowMap && (
        <IconButton
          icon={isListRequested ? 'map-outline' : 'list'}
          label={isListRequested ? 'Show map' : 'Show booth list'}
          onPress={() => view.setListRequested(!isListRequested)}
        />
      )}
    </>
  );
  return (
    <TabHeader title="Floor Plan" actions={actions}>
      {query !== null && (
        <SearchField
          label="Search booths"
          placeholder="Name, subject or booth"
          value={query}
          autoFocus
          onChangeText={view.setQuery}
        />
      )}
      {query === null && viewer.role === 'seeker' && (
        <SegmentedControl
          label="Booths shown"
          options={FILTER_OPTIONS}
          value={view.boothFilter}
          onChange={view.setBoothFilter}
        />
      )}
    </TabHeader>
  );
}
