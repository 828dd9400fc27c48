import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FairDataGate } from '../../components/FairDataGate';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import type { Facet } from '../../db/exhibitorSearchCriteria';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { NotificationBell } from '../../notifications/NotificationBell';
import { spacing } from '../../utils/theme';
import { ExhibitorList } from './ExhibitorList';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { useExhibitorSearch } from './useExhibitorSearch';

export function ExhibitorsScreen(): ReactElement {
  const search = useExhibitorSearch(useRequiredActiveFair().id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Separate from the visibility, so the content stays while the sheet slides out.
  const [sheetFacet, setSheetFacet] = useState<Facet | null>(null);

  function openSheet(facet: Facet | null): void {
    Keyboard.dismiss();
    setSheetFacet(facet);
    setIsSheetVisible(true);
  }

  return (
    <Screen
      header={
        <TabHeader title="Exhibitors" actions={<NotificationBell />}>
          <View style={styles.searchRow}>
            <SearchField
              label="Search exhibitors"
              placeholder="Name, city or subject"
              value={search.filters.query}
              onChangeText={query => search.updateFilters({ query })}
              style={styles.searchField}
            />
            <IconButton
              icon="options-outline"
              label="Filters"
              variant="filled"
              onPress={() => openSheet(null)}
            />
          </View>
          <FilterChips search={search} onOpenFacet={openSheet} />
        </TabHeader>
      }
    >
      <FairDataGate>
        <ExhibitorList search={search} />
      </FairDataGate>
      <FilterSheet
        search={search}
        facet={sheetFacet}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
