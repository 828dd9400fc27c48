import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { EMPTY_FILTERS, type Facet } from '../../db/exhibitorSearchCriteria';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import { FACET_LABELS } from './exhibitorLabels';
import { FacetOptions } from './FacetOptions';
import type { ExhibitorSearchController } from './useExhibitorSearch';

interface FilterSheetProps {
  search: ExhibitorSearchController;
  /** The one filter to show, or null for all of them. */
  facet: Facet | null;
  isVisible: boolean;
  onClose: () => void;
}

const OVERVIEW_VALUE_COUNT = 8;
const SINGLE_FACET_VALUE_COUNT = 60;

function AllFilters({
  search,
}: Pick<FilterSheetProps, 'search'>): ReactElement {
  return (
    <>
      <SwitchRow
        label="Favorites only"
        isOn={search.filters.isFavoritesOnly}
        onChange={isFavoritesOnly => search.updateFilters({ isFavoritesOnly })}
      />
      {search.options.facets.map(facet => (
        <View key={facet} style={styles.section}>
          <SectionHeading title={FACET_LABELS[facet]} />
          <FacetOptions
            search={search}
            facet={facet}
            initialValueCount={OVERVIEW_VALUE_COUNT}
          />
        </View>
      ))}
    </>
  );
}

export function FilterSheet({
  search,
  facet,
  isVisible,
  onClose,
}: FilterSheetProps): ReactElement {
  const resultCount = search.result?.resultCount ?? 0;

  function resetShownFilters(): void {
    search.updateFilters(
      facet
        ? { [facet]: [] }
        : { ...EMPTY_FILTERS, query: search.filters.query },
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={facet ? FACET_LABELS[facet] : 'Filters'}
      onClose={onClose}
      headerAction={
        <Button
          label="Reset"
          variant="text"
          size="compact"
          onPress={resetShownFilters}
        />
      }
      footer={
        <Button
          label={`Show ${formatCount(resultCount, 'exhibitor')}`}
          onPress={onClose}
        />
      }
    >
      {facet ? (
        <FacetOptions
          key={facet}
          search={search}
          facet={facet}
          initialValueCount={SINGLE_FACET_VALUE_COUNT}
        />
      ) : (
        <AllFilters search={search} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
