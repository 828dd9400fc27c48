import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { Tag } from '../../components/Tag';
import { Icon } from '../../components/Icon';
import { joinDetails } from '../../utils/joinDetails';
import { BoothLabel } from './BoothLabel';
import { TopChoiceButton } from './TopChoiceButton';
import { hasTopChoice } from '../../utils/visitStops';
import type { BoothExhibitor, BoothGroup } from '../../db/floorPlanQueries';
import { colors, radii, spacing } from '../../utils/theme';
import {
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
  /** Whether the fair has a map that does not show this booth. */
  lacksPin: boolean;
}

interface ExhibitorLineProps {
  exhibitor: BoothExhibitor;
  /** Precedes the subtitle. */
  remark: string;
}

function StopNumber({ stop }: { stop: Stop }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`Stop ${stop.stopNumber}`}
      style={[
        styles.stopNumber,
        hasTopChoice(stop) && styles.topChoiceStopNumber,
        stop.isVisited && styles.visitedStopNumber,
      ]}
    >
      <AppText variant="row" color="onPrimary">
        {stop.stopNumber}
      </AppText>
    </View>
  );
}

function StopLine({
  exhibitor,
  remark,
  isShared,
}: ExhibitorLineProps & { isShared: boolean }): ReactElement {
  const { toggleVisited } = useExhibitorToggles(exhibitor);
  // A top choice moves its row, which may leave the screen.
  const { setTopChoice } = useExhibitorToggles(exhibitor, { offersUndo: true });
  const subtitle = exhibitor.isFavorite
    ? formatBoothAndPositions(exhibitor)
    : 'Also at this booth';
  return (
    <View style={styles.line}>
      <ExhibitorLink
        exhibitor={exhibitor}
        subtitle={joinDetails(remark, subtitle)}
        leading={
          isShared &&
          exhibitor.isFavorite && <Icon name="star" size={16} color="star" />
        }
      />
      {exhibitor.isFavorite && !exhibitor.isVisited && (
        <TopChoiceButton exhibitor={exhibitor} onChange={setTopChoice} />
      )}
      <VisitedButton exhibitor={exhibitor} onPress={toggleVisited} />
    </View>
  );
}

function BoothLine({
  exhibitor,
  remark,
  viewer,
}: ExhibitorLineProps & { viewer: Viewer }): ReactElement {
  const subtitle = joinDetails(remark, formatTypeAndLocation(exhibitor));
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
  lacksPin,
}: BoothListRowProps): ReactElement {
  const isStop = 'stopNumber' in group;
  const remark = lacksPin ? 'Not on the map' : '';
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
            <StopLine
              key={index}
              remark={remark}
              isShared={group.exhibitors.length > 1}
              exhibitor={exhibitor}
            />
          ) : (
            <BoothLine
              key={index}
              remark={remark}
              exhibitor={exhibitor}
              viewer={viewer}
            />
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
  stopNumber: {
    minWidth: STOP_NUMBER_SIZE,
    minHeight: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  topChoiceStopNumber: { backgroundColor: colors.danger },
  visitedStopNumber: { backgroundColor: colors.secondary },
  lines: { flex: 1, gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  readOnlyLine: { paddingRight: spacing.sm },
});
