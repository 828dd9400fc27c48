import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { TabScreenProps } from '../../navigation/routes';
import type { BoothSelection } from '../../utils/visitStops';
import type { CameraRequest } from './cameraRequest';
import type { Hall } from './useHall';

export type BoothFilter = 'all' | 'favorites';

interface ViewState {
  boothFilter: BoothFilter;
  isListRequested: boolean;
  /** Null while the search field is closed. */
  query: string | null;
  selection: BoothSelection | null;
  cameraRequest: CameraRequest;
}

interface ViewActions {
  setBoothFilter: (boothFilter: BoothFilter) => void;
  setListRequested: (isListRequested: boolean) => void;
  setQuery: (query: string | null) => void;
  selectBooth: (selection: BoothSelection | null) => void;
  requestCamera: (cameraRequest: CameraRequest) => void;
}

export interface FloorPlanView extends ViewState, ViewActions {
  /** Selects the booth and zooms in on it. */
  showBooth: (boothId: string) => void;
}

type ScreenProps = TabScreenProps<'FloorPlan'>;

const OVERVIEW_STATE = {
  selection: null,
  cameraRequest: { mode: 'overview' },
} as const;

/** What the Floor Plan tab shows, including the effect of its `boothId` parameter. */
export function useFloorPlanView(hall: Hall | undefined): FloorPlanView {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const requestedBoothId = useRoute<ScreenProps['route']>().params?.boothId;
  const [state, setState] = useState<ViewState>({
    boothFilter: 'all',
    isListRequested: false,
    query: null,
    ...OVERVIEW_STATE,
  });

  const actions = useMemo((): ViewActions => {
    const updateState = (changes: Partial<ViewState>): void =>
      setState(current => ({ ...current, ...changes }));
    return {
      setBoothFilter: boothFilter =>
        updateState({ boothFilter, ...OVERVIEW_STATE }),
      setListRequested: isListRequested => updateState({ isListRequested }),
      setQuery: query =>
        updateState({ query, isListRequested: !!query, ...OVERVIEW_STATE }),
      selectBooth: selection => updateState({ selection }),
      requestCamera: cameraRequest => updateState({ cameraRequest }),
    };
  }, []);

  function showBooth(boothId: string): void {
    const stop = hall?.stops.find(({ id }) => id === boothId);
    setState(current => ({
      boothFilter: stop ? current.boothFilter : 'all',
      isListRequested: false,
      query: null,
      selection: { id: boothId, wasVisited: stop?.isVisited ?? false },
      cameraRequest: { mode: 'selection' },
    }));
  }

  const showRequestedBooth = useEffectEvent(showBooth);
  useEffect(() => {
    if (requestedBoothId && hall) {
      showRequestedBooth(requestedBoothId);
      // Clearing the parameter makes the next request for the same booth a change.
      navigation.setParams({ boothId: undefined });
    }
  }, [hall, navigation, requestedBoothId]);

  return { ...state, ...actions, showBooth };
}
