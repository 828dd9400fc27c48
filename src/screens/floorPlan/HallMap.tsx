import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { SlideIn } from '../../components/SlideIn';
import type { BoothGroup, HallPlan } from '../../db/floorPlanQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../utils/theme';
import { findCurrentStop } from '../../utils/visitStops';
import { BoothCard, StopCard } from './BoothCards';
import { buildPins, type Viewer } from './boothPins';
import type { Camera } from './camera';
import { MapSkeleton } from './MapSkeleton';
import { PlanCanvas } from './PlanCanvas';
import type { FloorPlanView } from './useFloorPlanView';
import type { Hall } from './useHall';
import { useMapCamera } from './useMapCamera';
import type { PlanImage } from './usePlanImage';
import { ZoomControls } from './ZoomControls';

interface HallMapProps {
  hall: Hall;
  plan: HallPlan;
  image: PlanImage;
  /** The booths that a search found, which replace the filter. */
  matchingGroups: BoothGroup[] | null;
  view: FloorPlanView;
  viewer: Viewer;
}

// Keeps the scale positive when large text or a short window leaves no room.
const MIN_VIEWPORT_HEIGHT = 120;

function MapContent({
  hall: { boothGroups, boothPositions, stops },
  plan,
  image,
  matchingGroups,
  view: { boothFilter, selection, cameraRequest, selectBooth, requestCamera },
  viewer,
  size,
}: HallMapProps & { size: LayoutRectangle }): ReactElement {
  const bottomInset = useBottomInset();
  const [cardHeight, setCardHeight] = useState(0);

  const isRoute = boothFilter === 'favorites' && !matchingGroups;
  const groups = matchingGroups ?? (isRoute ? stops : boothGroups);
  const currentStop = isRoute ? findCurrentStop(stops, selection) : undefined;
  const selectedGroup =
    currentStop ?? boothGroups.find(({ id }) => id === selection?.id);
  const selectedPinId = selectedGroup?.id ?? null;

  const pins = useMemo(() => buildPins(groups, viewer), [groups, viewer]);
  const scene = useMemo(
    () => ({
      pins,
      boothPositions,
      selectedPinId,
      highlightsAll: matchingGroups !== null,
      entrancePosition: plan.entrancePosition,
    }),
    [
      boothPositions,
      matchingGroups,
      pins,
      plan.entrancePosition,
      selectedPinId,
    ],
  );
  // Puts the snackbar on the header's filter, just above the map.
  const undoOffset = size.height - bottomInset - spacing.lg;
  const coveredHeight = bottomInset + (selectedGroup ? cardHeight : 0);
  const { camera, viewport } = useMapCamera({
    plan,
    scene,
    request: cameraRequest,
    width: size.width,
    height: Math.max(size.height - coveredHeight, MIN_VIEWPORT_HEIGHT),
  });

  const moveCamera = useCallback(
    (next: Camera): void =>
      requestCamera({ mode: 'manual', camera: next, pinId: selectedPinId }),
    [requestCamera, selectedPinId],
  );
  const selectPin = useCallback(
    (pinId: string | null): void => {
      if (!isRoute) {
        // Opening or closing the card must not fit the camera anew.
        moveCamera(camera);
      }
      if (pinId !== null) {
        const stop = stops.find(({ id }) => id === pinId);
        selectBooth({ id: pinId, wasVisited: stop?.isVisited ?? false });
      } else if (!isRoute) {
        selectBooth(null);
      }
    },
    [camera, isRoute, moveCamera, selectBooth, stops],
  );

  return (
    <>
      {image.uri && (
        <PlanCanvas
          imageUri={image.uri}
          scene={scene}
          camera={camera}
          viewport={viewport}
          onMoveCamera={moveCamera}
          onSelectPin={selectPin}
          onImageLoad={image.reportLoad}
          onImageError={image.reportError}
        />
      )}
      {image.status === 'loading' ? (
        <View style={styles.loadingOverlay}>
          <MapSkeleton />
        </View>
      ) : (
        <ZoomControls
          camera={camera}
          viewport={viewport}
          onMoveCamera={moveCamera}
          onShowOverview={() => requestCamera({ mode: 'overview' })}
        />
      )}
      {selectedGroup && (
        <SlideIn
          testID="booth-card"
          offset={spacing.xxl}
          style={[styles.card, { bottom: bottomInset }]}
          onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
        >
          {currentStop ? (
            <StopCard
              stop={currentStop}
              stops={stops}
              undoOffset={undoOffset}
              onSelect={selectBooth}
            />
          ) : (
            <BoothCard
              group={selectedGroup}
              viewer={viewer}
              onClose={() => selectPin(null)}
            />
          )}
        </SlideIn>
      )}
    </>
  );
}

/** The zoomable plan, with the card of the selected booth floating over it. */
export function HallMap(props: HallMapProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View
      testID="hall-map"
      style={styles.map}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size && size.width > 0 && <MapContent {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: colors.neutralBackground },
  loadingOverlay: {
    position: 'absolute',
    inset: 0,
    paddingTop: spacing.md,
    backgroundColor: colors.neutralBackground,
  },
  card: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    paddingBottom: spacing.sm,
  },
});
