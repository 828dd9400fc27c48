import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { type Facet, FACETS } from '../../db/exhibitorSearchCriteria';
import { spacing } from '../../utils/theme';
import { FACET_LABELS, formatFacetValue } from './exhibitorLabels';
import type { ExhibitorSearchController } from './useExhibitorSearch';

interface FilterChipsProps {
  search: ExhibitorSearchController;
  onOpenFacet: (facet: Facet) => void;
}

/** The favorites toggle, a removable chip per selected value, and a chip per filter. */
export function FilterChips({
  search: { filters, options, updateFilters, toggleFacetValue },
  onOpenFacet,
}: FilterChipsProps): ReactElement {
  return (
    <ChipRow style={styles.row}>
      <Chip
        label="Favorites"
        icon={filters.isFavoritesOnly ? 'star' : 'star-outline'}
        isSelected={filters.isFavoritesOnly}
        onPress={() =>
          updateFilters({ isFavoritesOnly: !filters.isFavoritesOnly })
        }
      />
      {FACETS.flatMap(facet =>
        filters[facet].map(value => (
          <Chip
            key={`${facet}:${value}`}
            label={formatFacetValue(facet, value)}
            aria-label={`Remove filter ${formatFacetValue(facet, value)}`}
            trailingIcon="close"
            isHighlighted
            onPress={() => toggleFacetValue(facet, value)}
          />
        )),
      )}
      {options.facets.map(facet => (
        <Chip
          key={facet}
          label={FACET_LABELS[facet]}
          trailingIcon="chevron-down"
          onPress={() => onOpenFacet(facet)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: -spacing.sm },
});
