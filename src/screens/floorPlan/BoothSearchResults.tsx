import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { MatchingPassage } from '../../components/MatchingPassage';
import { NearSpellingNotice } from '../../components/NearSpellingNotice';
import { ScreenList } from '../../components/ScreenList';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { spacing } from '../../utils/theme';
import { formatTypeAndLocation } from '../exhibitors/exhibitorLabels';
import { BoothLabel } from './BoothLabel';
import type { BoothMatch, BoothSearch } from './useBoothSearch';
import type { FloorPlanView } from './useFloorPlanView';

interface BoothSearchResultsProps {
  search: BoothSearch;
  view: FloorPlanView;
  canShowMap: boolean;
}

export function BoothSearchResults({
  search: { items, terms, groups, isApproximate },
  view,
  canShowMap,
}: BoothSearchResultsProps): ReactElement {
  const navigation = useNavigation();
  const pinCount = canShowMap
    ? groups.filter(({ position }) => position).length
    : 0;

  function showMatchesOnMap(): void {
    Keyboard.dismiss();
    view.setListRequested(false);
  }

  function renderMatch({
    group,
    exhibitor,
    subjects,
  }: BoothMatch): ReactElement {
    const isOnMap = canShowMap && group.position !== null;
    return (
      <Touchable
        onPress={() =>
          isOnMap
            ? view.showBooth(group.id)
            : navigation.navigate('ExhibitorDetail', {
                exhibitorId: exhibitor.id,
              })
        }
      >
        <Card style={styles.row}>
          <BoothLabel label={group.label} />
          <View style={styles.text}>
            <MatchingPassage
              text={exhibitor.name}
              terms={terms}
              variant="row"
              numberOfLines={2}
              showsStart
            />
            <MatchingPassage
              text={joinDetails(
                canShowMap && !isOnMap ? 'Not on the map' : '',
                formatTypeAndLocation(exhibitor),
                subjects.join(', '),
              )}
              terms={terms}
              variant="secondary"
              numberOfLines={1}
              showsStart={canShowMap && !isOnMap}
            />
          </View>
          {isOnMap ? <Icon name="location-outline" /> : <DisclosureIcon />}
        </Card>
      </Touchable>
    );
  }

  return (
    <ScreenList
      testID="booth-search-results"
      data={items}
      keyExtractor={({ exhibitor }) => exhibitor.id}
      renderItem={({ item }) => renderMatch(item)}
      scrollResetKey={view.query}
      ListHeaderComponent={
        <>
          {isApproximate && <NearSpellingNotice query={view.query ?? ''} />}
          {pinCount > 1 && (
            <Button
              label={`Show ${formatCount(pinCount, 'booth')} on the map`}
              icon="map-outline"
              variant="secondary"
              size="compact"
              style={styles.mapButton}
              onPress={showMatchesOnMap}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No booth matches."
          message="Try a name, city, subject or booth number."
          action={{ label: 'Clear search', onPress: () => view.setQuery('') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
  mapButton: { marginBottom: spacing.md },
});
