import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { type Figure, SummaryFigures } from '../../components/SummaryFigures';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import type { ExhibitorDetail } from '../../db/exhibitorDetail';
import { formatNumber } from '../../utils/formatNumber';
import { spacing } from '../../utils/theme';
import { ExhibitorAvatar } from './ExhibitorAvatar';
import {
  formatBooth,
  formatMatch,
  formatSalary,
  formatTypeAndLocation,
} from './exhibitorLabels';

export const DETAIL_AVATAR_SIZE = 68;

function buildFigures({
  boothLabel,
  openPositions,
  startingSalary,
}: ExhibitorDetail): Figure[] {
  return [
    boothLabel !== null && { label: 'Booth', value: boothLabel },
    openPositions !== null && {
      label: openPositions === 1 ? 'Open position' : 'Open positions',
      value: formatNumber(openPositions),
    },
    startingSalary !== null && {
      label: 'Starting salary',
      value: formatSalary(startingSalary),
    },
  ].filter(figure => figure !== false);
}

/** The logo, the name and the figures that the exhibitor has stated. */
export function ExhibitorOverview({
  exhibitor,
}: {
  exhibitor: ExhibitorDetail;
}): ReactElement {
  const figures = buildFigures(exhibitor);
  const subtitle = formatTypeAndLocation(exhibitor);
  const isGoodMatch = exhibitor.matchingSubjects.length > 0;
  const isBoothUnassigned = exhibitor.boothLabel === null;
  return (
    <>
      <View style={styles.identity}>
        <ExhibitorAvatar exhibitor={exhibitor} size={DETAIL_AVATAR_SIZE} />
        <View style={styles.text}>
          <AppText variant="headline" role="heading">
            {exhibitor.name}
          </AppText>
          {subtitle !== '' && <AppText variant="secondary">{subtitle}</AppText>}
          {(isGoodMatch || isBoothUnassigned) && (
            <TagList>
              {isGoodMatch && (
                <Tag
                  label={formatMatch(exhibitor.matchingSubjects)}
                  tone="match"
                />
              )}
              {isBoothUnassigned && (
                <Tag
                  label={formatBooth(null)}
                  tone="warning"
                  icon="time-outline"
                />
              )}
            </TagList>
          )}
        </View>
      </View>
      {figures.length > 0 && (
        <Card style={styles.figures}>
          <SummaryFigures figures={figures} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  figures: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
