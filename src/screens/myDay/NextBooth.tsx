import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Touchable } from '../../components/Touchable';
import { useVisitRoute } from '../../hooks/useVisitRoute';
import { joinDetails } from '../../utils/joinDetails';
import {
  formatProgress,
  hasTopChoice,
  type Stop,
} from '../../utils/visitStops';
import { useExhibitorToggles } from '../exhibitors/useExhibitorToggles';
import { useShowOnMap } from '../exhibitors/useShowOnMap';
import { ExhibitorHeading } from './ExhibitorHeading';

export function NextBooth({ fairId }: { fairId: string }): ReactNode {
  const navigation = useNavigation();
  const { data: route } = useVisitRoute(fairId);
  if (!route) {
    return null;
  }
  const { stops, nextStop } = route;
  const hasStops = stops.length > 0;

  return (
    <>
      <SectionHeading
        title="Next booth"
        trailing={
          hasStops && (
            <AppText variant="caption">{formatProgress(stops)}</AppText>
          )
        }
      />
      {nextStop ? (
        <StopCard stop={nextStop} />
      ) : (
        <MenuGroup>
          <MenuRow
            icon={hasStops ? 'checkmark' : 'star-outline'}
            tone={hasStops ? 'match' : 'primary'}
            title={
              hasStops ? 'You’ve met all your favorites' : 'Pick your favorites'
            }
            subtitle={
              hasStops
                ? 'See who else is here'
                : 'They become your route through the hall'
            }
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Exhibitors' })
            }
          />
        </MenuGroup>
      )}
    </>
  );
}

/** `stop` is unvisited, so it has an unvisited favorite. */
function StopCard({ stop }: { stop: Stop }): ReactElement {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const exhibitor = stop.exhibitors.find(
    ({ isFavorite, isVisited }) => isFavorite && !isVisited,
  )!;
  const { toggleVisited } = useExhibitorToggles(exhibitor, {
    offersUndo: true,
  });

  return (
    <Card>
      <Touchable
        onPress={() =>
          navigation.navigate('ExhibitorDetail', { exhibitorId: exhibitor.id })
        }
      >
        <ExhibitorHeading
          exhibitorId={exhibitor.id}
          overline={
            stop.label === null ? 'No booth yet' : `Booth ${stop.label}`
          }
          name={exhibitor.name}
          details={joinDetails(
            `Stop ${stop.stopNumber}`,
            hasTopChoice(stop) ? 'Top choice' : null,
            exhibitor.city,
          )}
        />
      </Touchable>
      <ButtonRow>
        <Button
          label="Map"
          aria-label={`Map: ${exhibitor.name}`}
          icon="map-outline"
          variant="secondary"
          size="compact"
          onPress={() => showOnMap(stop.id)}
        />
        <Button
          label="Mark visited"
          variant="secondary"
          size="compact"
          onPress={toggleVisited}
        />
      </ButtonRow>
    </Card>
  );
}
