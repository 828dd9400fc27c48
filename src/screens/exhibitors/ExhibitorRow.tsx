import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { Touchable } from '../../components/Touchable';
import type {
  ExhibitorSearchRow,
  ExhibitorSort,
} from '../../db/exhibitorSearch';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import { ExhibitorAvatar } from './ExhibitorAvatar';
import {
  formatBooth,
  formatSalary,
  formatTypeAndLocation,
} from './exhibitorLabels';
import { FavoriteButton } from './FavoriteButton';

interface ExhibitorRowProps {
  exhibitor: ExhibitorSearchRow;
  sort: ExhibitorSort;
  isFavoritesOnly: boolean;
  onOpen: (exhibitorId: string) => void;
}

/** The figure that the list is sorted by; otherwise open positions, where no match tag takes the space. */
function formatFigure(
  { startingSalary, openPositions, isGoodMatch }: ExhibitorSearchRow,
  sort: ExhibitorSort,
): string | null {
  if (sort === 'startingSalary') {
    return startingSalary === null ? null : formatSalary(startingSalary);
  }
  return openPositions === null || (isGoodMatch && sort !== 'openPositions')
    ? null
    : formatCount(openPositions, 'position');
}

export const ExhibitorRow = memo(function ExhibitorRowContent({
  exhibitor,
  sort,
  isFavoritesOnly,
  onOpen,
}: ExhibitorRowProps): ReactElement {
  const figure = formatFigure(exhibitor, sort);
  return (
    <Card style={styles.card}>
      <Touchable style={styles.link} onPress={() => onOpen(exhibitor.id)}>
        <ExhibitorAvatar exhibitor={exhibitor} />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2}>
            {exhibitor.name}
          </AppText>
          <AppText
            variant="secondary"
            numberOfLines={1}
            style={styles.subtitle}
          >
            {formatTypeAndLocation(exhibitor)}
          </AppText>
          <TagList>
            <Tag
              label={formatBooth(exhibitor.boothLabel)}
              tone={exhibitor.boothLabel === null ? 'neutral' : 'primary'}
              icon={exhibitor.boothLabel === null ? undefined : 'location'}
            />
            {exhibitor.isGoodMatch && <Tag label="Good match" tone="match" />}
            {figure !== null && <Tag label={figure} />}
            {exhibitor.isVisited && <Tag label="Visited" icon="checkmark" />}
          </TagList>
        </View>
      </Touchable>
      <FavoriteButton
        exhibitor={exhibitor}
        variant="plain"
        offersUndo={isFavoritesOnly}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
  subtitle: { marginBottom: spacing.xs },
});
