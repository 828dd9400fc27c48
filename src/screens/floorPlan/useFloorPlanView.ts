import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { TabScreenProps } from '../../navigation/routes';
import {
  type Camera,
  FULL_WIDTH_CAMERA,
  OVERVIEW_CAMERA,
  ZOOM_STEP,
} from './camera';
import type { Hall } from './useHall';
import type { BoothSelection } from '../../utils/visitStops';

export type BoothFilter = 'all' | 'favorites';

interface ViewState {
  boothFilter: BoothFilter;
  isListRequested: boolean;
  selection: BoothSelection | null;
  cameraRequest: Camera;
}

export interface FloorPlanView extends ViewState {
  setBoothFilter: (boothFilter: BoothFilter) => void;
  toggleList: () => void;
  selectBooth: (selection: BoothSelection | null) => void;
}

type ScreenProps = TabScreenProps<'FloorPlan'>;

/** The stop card is always open, and a whole tall plan above it would be too small to read. */
function createInitialCamera(boothFilter: BoothFilter): Camera {
  return { ...(boothFilter === 'all' ? OVERVIEW_CAMERA : FULL_WIDTH_CAMERA) };
}

/** What the Floor Plan tab shows, including the effect of its `boothId` parameter. */
export function useFloorPlanView(hall: Hall | undefined): FloorPlanView {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const requestedBoothId = useRoute<ScreenProps['route']>().params?.boothId;
  const [state, setState] = useState<ViewState>({
    boothFilter: 'all',
    isListRequested: false,
    selection: null,
    cameraRequest: OVERVIEW_CAMERA,
  });

  useEffect(() => {
    if (!requestedBoothId || !hall) {
      return;
    }
    const group = hall.boothGroups.find(({ id }) => id === requestedBoothId);
    const stop = hall.stops.find(({ id }) => id === requestedBoothId);
    setState(current => ({
      boothFilter: stop ? current.boothFilter : 'all',
      isListRequested: false,
      selection: { id: requestedBoothId, wasVisited: stop?.isVisited ?? false },
      cameraRequest: group?.position
        ? { ...group.position, zoom: ZOOM_STEP }
        : current.cameraRequest,
    }));
    // Clearing the parameter makes the next request for the same booth a change.
    navigation.setParams({ boothId: undefined });
  }, [hall, navigation, requestedBoothId]);

  const selectBooth = useCallback(
    (selection: BoothSelection | null) =>
      setState(current => ({ ...current, selection })),
    [],
  );

  return {
    ...state,
    selectBooth,
    setBoothFilter: boothFilter =>
      setState(current => ({
        ...current,
        boothFilter,
        selection: null,
        cameraRequest: createInitialCamera(boothFilter),
      })),
    toggleList: () =>
      setState(current => ({
        ...current,
        isListRequested: !current.isListRequested,
        cameraRequest: createInitialCamera(current.boothFilter),
      })),
  };
}
