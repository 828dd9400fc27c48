import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { MatchingPassage } from '../../components/MatchingPassage';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { Touchable } from '../../components/Touchable';
import type {
  ExhibitorSearchRow,
  ExhibitorSort,
} from '../../db/exhibitorSearch';
import { formatCount } from '../../utils/formatCount';
import type { SearchTerm } from '../../utils/textSearch';
import { spacing } from '../../utils/theme';
import { ExhibitorAvatar } from './ExhibitorAvatar';
import {
  formatBooth,
  formatMatch,
  formatSalary,
  formatTypeAndLocation,
} from './exhibitorLabels';
import { FavoriteButton } from './FavoriteButton';
import type { SearchOptions } from './searchOptions';

const BOOTH_TAG_STYLE = { tone: 'primary', icon: 'location' } as const;

interface ExhibitorRowProps {
  exhibitor: ExhibitorSearchRow;
  terms: SearchTerm[];
  sort: ExhibitorSort;
  options: SearchOptions;
  isFavoritesOnly: boolean;
  onOpen: (exhibitorId: string) => void;
}

export const ExhibitorRow = memo(function ExhibitorRowContent({
  exhibitor,
  terms,
  sort,
  options,
  isFavoritesOnly,
  onOpen,
}: ExhibitorRowProps): ReactElement {
  const { boothLabel, matchingSubjects, openPositions, startingSalary } =
    exhibitor;
  const subtitle = formatTypeAndLocation(
    exhibitor,
    options.facets.includes('type'),
  );
  const tags = [
    options.hasBooths && {
      label: formatBooth(boothLabel),
      ...(boothLabel !== null && BOOTH_TAG_STYLE),
    },
    sort === 'startingSalary' &&
      startingSalary !== null && { label: formatSalary(startingSalary) },
    openPositions !== null && { label: formatCount(openPositions, 'position') },
    matchingSubjects.length > 0 && {
      label: formatMatch(matchingSubjects),
      tone: 'match' as const,
    },
    exhibitor.isVisited && { label: 'Visited', icon: 'checkmark' as const },
  ].filter(tag => tag !== false);

  return (
    <Card style={styles.card}>
      <Touchable style={styles.link} onPress={() => onOpen(exhibitor.id)}>
        <ExhibitorAvatar exhibitor={exhibitor} />
        <View style={styles.text}>
          <MatchingPassage
            variant="row"
            numberOfLines={2}
            text={exhibitor.name}
            terms={terms}
            showsStart
          />
          {subtitle !== '' && (
            <MatchingPassage
              variant="secondary"
              numberOfLines={1}
              text={subtitle}
              terms={terms}
              showsStart
            />
          )}
          {tags.length > 0 && (
            <View style={styles.tags}>
              <TagList>
                {tags.map((tag, index) => (
                  <Tag key={index} {...tag} />
                ))}
              </TagList>
            </View>
          )}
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
  tags: { marginTop: spacing.xs },
});
