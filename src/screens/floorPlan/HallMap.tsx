import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { SlideIn } from '../../components/SlideIn';
import type { HallPlan } from '../../db/floorPlanQueries';
import { useBottomInset } from '../../hooks/useBottomInset';
import { colors, spacing } from '../../utils/theme';
import { BoothCard, StopCard } from './BoothCards';
import { buildPins, type Viewer } from './boothPins';
import { PlanCanvas } from './PlanCanvas';
import type { FloorPlanView } from './useFloorPlanView';
import type { Hall } from './useHall';
import { findCurrentStop } from '../../utils/visitStops';

interface HallMapProps {
  hall: Hall;
  plan: HallPlan;
  imageUri: string | null;
  view: FloorPlanView;
  viewer: Viewer;
  onImageError: () => void;
}

// Keeps the scale positive when large text or a short window leaves no room.
const MIN_VIEWPORT_HEIGHT = 120;

/** The zoomable plan, with the card of the selected booth floating over it. */
export function HallMap({
  hall: { boothGroups, stops },
  plan,
  imageUri,
  view: { boothFilter, selection, cameraRequest, selectBooth },
  viewer,
  onImageError,
}: HallMapProps): ReactElement {
  const bottomInset = useBottomInset();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [cardHeight, setCardHeight] = useState(0);

  const isFavoritesOnly = boothFilter === 'favorites';
  const pins = useMemo(
    () => buildPins(isFavoritesOnly ? stops : boothGroups, viewer),
    [boothGroups, isFavoritesOnly, stops, viewer],
  );
  const currentStop = isFavoritesOnly
    ? findCurrentStop(stops, selection)
    : undefined;
  const selectedGroup =
    currentStop ?? boothGroups.find(({ id }) => id === selection?.id);

  const coveredHeight = bottomInset + (selectedGroup ? cardHeight : 0);
  const viewport = useMemo(
    () =>
      layout && {
        width: layout.width,
        height: Math.max(layout.height - coveredHeight, MIN_VIEWPORT_HEIGHT),
        planAspectRatio: plan.widthPx / plan.heightPx,
      },
    [coveredHeight, layout, plan.heightPx, plan.widthPx],
  );

  const selectPin = useCallback(
    (pinId: string | null): void => {
      if (pinId !== null) {
        const stop = stops.find(({ id }) => id === pinId);
        selectBooth({ id: pinId, wasVisited: stop?.isVisited ?? false });
      } else if (!isFavoritesOnly) {
        selectBooth(null);
      }
    },
    [isFavoritesOnly, selectBooth, stops],
  );

  return (
    <View
      testID="hall-map"
      style={styles.map}
      onLayout={event => setLayout(event.nativeEvent.layout)}
    >
      {viewport && imageUri && (
        <PlanCanvas
          imageUri={imageUri}
          entrancePosition={plan.entrancePosition}
          pins={pins}
          selectedPinId={selectedGroup?.id ?? null}
          cameraRequest={cameraRequest}
          viewport={viewport}
          onSelectPin={selectPin}
          onImageError={onImageError}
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
            <StopCard stop={currentStop} stops={stops} onSelect={selectBooth} />
          ) : (
            <BoothCard
              group={selectedGroup}
              viewer={viewer}
              onClose={() => selectBooth(null)}
            />
          )}
        </SlideIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: colors.neutralBackground },
  card: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    paddingBottom: spacing.sm,
  },
});
