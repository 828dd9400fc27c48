import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { Tag } from '../../components/Tag';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import type { BoothGroup } from '../../db/floorPlanQueries';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import {
  formatBooth,
  formatBoothAndPositions,
  formatTypeAndLocation,
} from '../exhibitors/exhibitorLabels';
import { FavoriteButton } from '../exhibitors/FavoriteButton';
import { useExhibitorToggles } from '../exhibitors/useExhibitorToggles';
import type { Viewer } from './boothPins';
import { ExhibitorLink } from './ExhibitorLink';
import { VisitedButton } from './VisitedButton';
import type { Stop } from '../../utils/visitStops';

interface BoothListRowProps {
  group: BoothGroup | Stop;
  viewer: Viewer;
  isSelected: boolean;
}

interface ExhibitorLineProps {
  exhibitor: ExhibitorListing;
  viewer: Viewer;
}

function StopNumber({ stop }: { stop: Stop }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Stop ${stop.stopNumber}`}
      style={[styles.stopNumber, stop.isVisited && styles.visitedStopNumber]}
    >
      <AppText variant="row" color="onPrimary">
        {stop.stopNumber}
      </AppText>
    </View>
  );
}

function BoothLabel({ label }: { label: string | null }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={formatBooth(label)}
      style={[styles.boothLabel, label === null && styles.unassigned]}
    >
      <AppText
        variant="label"
        color={label === null ? 'secondary' : 'primary'}
        align="center"
      >
        {label ?? 'TBA'}
      </AppText>
    </View>
  );
}

function StopLine({
  exhibitor,
}: {
  exhibitor: ExhibitorListing;
}): ReactElement {
  const { toggleVisited } = useExhibitorToggles(exhibitor);
  return (
    <View style={styles.line}>
      <ExhibitorLink
        exhibitor={exhibitor}
        subtitle={formatBoothAndPositions(exhibitor)}
      />
      <VisitedButton exhibitor={exhibitor} onPress={toggleVisited} />
    </View>
  );
}

function BoothLine({ exhibitor, viewer }: ExhibitorLineProps): ReactElement {
  const subtitle = formatTypeAndLocation(exhibitor);
  if (viewer.role === 'seeker') {
    return (
      <View style={styles.line}>
        <ExhibitorLink
          exhibitor={exhibitor}
          subtitle={exhibitor.isVisited ? `Visited · ${subtitle}` : subtitle}
        />
        <FavoriteButton exhibitor={exhibitor} variant="plain" />
      </View>
    );
  }
  return (
    <View style={[styles.line, styles.readOnlyLine]}>
      <ExhibitorLink
        exhibitor={exhibitor}
        subtitle={subtitle}
        trailing={
          exhibitor.id === viewer.exhibitorId ? (
            <Tag label="Your booth" tone="primary" />
          ) : (
            <DisclosureIcon />
          )
        }
      />
    </View>
  );
}

export const BoothListRow = memo(function BoothListRowContent({
  group,
  viewer,
  isSelected,
}: BoothListRowProps): ReactElement {
  const isStop = 'stopNumber' in group;
  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      {isStop ? (
        <StopNumber stop={group} />
      ) : (
        <BoothLabel label={group.label} />
      )}
      <View style={styles.lines}>
        {group.exhibitors.map((exhibitor, index) =>
          // Index keys let the list recycle these views.
          isStop ? (
            <StopLine key={index} exhibitor={exhibitor} />
          ) : (
            <BoothLine key={index} exhibitor={exhibitor} viewer={viewer} />
          ),
        )}
      </View>
    </Card>
  );
});

const STOP_NUMBER_SIZE = 36;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  selectedCard: { borderColor: colors.accent },
  boothLabel: {
    minWidth: sizes.control,
    maxWidth: '30%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.tint,
  },
  unassigned: { backgroundColor: colors.neutralBackground },
  stopNumber: {
    minWidth: STOP_NUMBER_SIZE,
    minHeight: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  visitedStopNumber: { backgroundColor: colors.secondary },
  lines: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  readOnlyLine: { paddingRight: spacing.sm },
});
