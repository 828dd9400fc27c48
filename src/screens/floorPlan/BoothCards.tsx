import { partition } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import type { BoothExhibitor, BoothGroup } from '../../db/floorPlanQueries';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { shadows, spacing } from '../../utils/theme';
import {
  formatBooth,
  formatBoothAndPositions,
  formatTypeAndLocation,
} from '../exhibitors/exhibitorLabels';
import { isOwnBooth, type Viewer } from './boothPins';
import { CardExhibitor } from './CardExhibitor';
import { VisitProgress } from './VisitProgress';
import {
  type BoothSelection,
  formatProgress,
  type Stop,
} from '../../utils/visitStops';

// The body scrolls past this share of the window, so some of the plan always shows.
const MAX_BODY_HEIGHT_FRACTION = 0.3;

function CardFrame({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_BODY_HEIGHT_FRACTION;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>{header}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ maxHeight }}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

function MissingPinNote({ group }: { group: BoothGroup }): ReactNode {
  return (
    !group.position && (
      <View style={styles.note}>
        <Tag
          icon="alert-circle"
          tone="warning"
          label={
            group.label === null
              ? 'No pin, because it has no booth yet'
              : 'Not on the map. Ask at check-in.'
          }
        />
      </View>
    )
  );
}

function listFavoritesFirst({ exhibitors }: Stop): BoothExhibitor[] {
  return partition(exhibitors, ({ isFavorite }) => isFavorite).flat();
}

function getSeekerLayout({ exhibitors }: BoothGroup): 'single' | 'shared' {
  return exhibitors.length === 1 ? 'single' : 'shared';
}

interface BoothCardProps {
  group: BoothGroup;
  viewer: Viewer;
  onClose: () => void;
}

/** Lists every exhibitor at the tapped booth. */
export function BoothCard({
  group,
  viewer,
  onClose,
}: BoothCardProps): ReactElement {
  return (
    <CardFrame
      header={
        <>
          <View style={styles.title}>
            <AppText variant="section" role="heading">
              {formatBooth(group.label)}
            </AppText>
            {isOwnBooth(group, viewer) && (
              <Tag label="Your booth" tone="primary" />
            )}
          </View>
          <IconButton
            icon="close"
            label="Close booth"
            variant="plain"
            color="secondary"
            onPress={onClose}
          />
        </>
      }
    >
      <MissingPinNote group={group} />
      {group.exhibitors.map(exhibitor => (
        <CardExhibitor
          key={exhibitor.id}
          exhibitor={exhibitor}
          subtitle={formatTypeAndLocation(exhibitor)}
          layout={
            viewer.role === 'seeker' ? getSeekerLayout(group) : 'readOnly'
          }
        />
      ))}
    </CardFrame>
  );
}

interface StopCardProps {
  stop: Stop;
  stops: Stop[];
  /** Raises the Undo snackbar above the map, so that it covers no pin. */
  undoOffset: number;
  onSelect: (selection: BoothSelection) => void;
}

/** Steps through the visit order. */
export function StopCard({
  stop,
  stops,
  undoOffset,
  onSelect,
}: StopCardProps): ReactElement {
  const hasSkippedNumbers =
    stops[stops.length - 1]?.stopNumber !== stops.length;
  const title = hasSkippedNumbers
    ? `Stop ${stop.stopNumber}`
    : `Stop ${stop.stopNumber} of ${stops.length}`;
  useAnnouncement(
    `${title}, ${formatBooth(stop.label)}. ${formatProgress(stops)}.`,
  );

  function renderStepButton(
    label: string,
    icon: 'chevron-back' | 'chevron-forward',
    target: Stop | undefined,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="plain"
        isDisabled={!target}
        onPress={() =>
          target && onSelect({ id: target.id, wasVisited: target.isVisited })
        }
      />
    );
  }

  const index = stops.indexOf(stop);
  return (
    <CardFrame
      header={
        <>
          {renderStepButton('Previous stop', 'chevron-back', stops[index - 1])}
          <VisitProgress title={title} stops={stops} />
          {renderStepButton('Next stop', 'chevron-forward', stops[index + 1])}
        </>
      }
    >
      <MissingPinNote group={stop} />
      {listFavoritesFirst(stop).map(exhibitor => (
        <CardExhibitor
          key={exhibitor.id}
          exhibitor={exhibitor}
          subtitle={formatBoothAndPositions(exhibitor)}
          layout={getSeekerLayout(stop)}
          stopOptions={{
            undoOffset,
            onChange: () => onSelect({ id: stop.id, wasVisited: false }),
          }}
        />
      ))}
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, boxShadow: shadows.floating },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.md,
  },
  note: { alignItems: 'flex-start' },
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
