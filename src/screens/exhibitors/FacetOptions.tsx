import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import type { Facet } from '../../db/exhibitorSearchCriteria';
import { formatCount } from '../../utils/formatCount';
import { formatNumber } from '../../utils/formatNumber';
import { spacing } from '../../utils/theme';
import { FACET_LABELS, formatFacetValue } from './exhibitorLabels';
import type { ExhibitorSearchController } from './useExhibitorSearch';
import { useFacetCounts } from './useFacetCounts';

interface FacetOptionsProps {
  search: ExhibitorSearchController;
  facet: Facet;
  /** Values past this count wait behind "Show all". */
  initialValueCount: number;
}

/** One filter's values, each with the number of exhibitors that it leaves. */
export function FacetOptions({
  search,
  facet,
  initialValueCount,
}: FacetOptionsProps): ReactElement {
  const { filters, options, toggleFacetValue } = search;
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: counts } = useFacetCounts(search, facet);
  const countsByValue = new Map(
    counts?.map(({ value, exhibitorCount }) => [value, exhibitorCount]),
  );
  const values = options.facetValues[facet];
  const shownValues = values.filter(
    (value, index) =>
      isExpanded || index < initialValueCount || filters[facet].includes(value),
  );

  return (
    <View role="group" aria-label={FACET_LABELS[facet]} style={styles.chips}>
      {shownValues.map(value => {
        const label = formatFacetValue(facet, value);
        const count = countsByValue.get(value) ?? 0;
        return (
          <Chip
            key={value}
            label={counts ? `${label} · ${formatNumber(count)}` : label}
            aria-label={`${label}, ${formatCount(count, 'exhibitor')}`}
            isSelected={filters[facet].includes(value)}
            onPress={() => toggleFacetValue(facet, value)}
          />
        );
      })}
      {shownValues.length < values.length && (
        <Button
          label={`Show all ${values.length}`}
          variant="text"
          size="compact"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
