import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import type { ExhibitorDetail } from '../../db/exhibitorDetail';
import { useVisitRoute } from '../../hooks/useVisitRoute';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import {
  findExhibitorStop,
  findNextStop,
  formatProgress,
} from '../../utils/visitStops';
import { useExhibitorToggles } from './useExhibitorToggles';

/** Marks the exhibitor visited; for a favorite, also shows progress and leads to the next stop. */
export function VisitCard({
  exhibitor,
}: {
  exhibitor: ExhibitorDetail;
}): ReactElement {
  const navigation =
    useNavigation<RootScreenProps<'ExhibitorDetail'>['navigation']>();
  const { toggleVisited, setTopChoice } = useExhibitorToggles(exhibitor);
  const stops = useVisitRoute(exhibitor.fairId).data?.stops ?? [];
  const stop = findExhibitorStop(stops, exhibitor.id);
  const isTopChoice = !!stop?.exhibitors.find(({ id }) => id === exhibitor.id)
    ?.isTopChoice;
  const nextStop = stop?.isVisited ? findNextStop(stops, stop) : undefined;
  const nextExhibitor = nextStop?.exhibitors.find(
    ({ isFavorite, isVisited }) => isFavorite && !isVisited,
  );

  return (
    <Card style={styles.card}>
      <CheckboxRow
        label="Visited"
        description={
          stop
            ? `Stop ${stop.stopNumber} · ${formatProgress(stops)}`
            : 'Adds them to your follow-up list'
        }
        isChecked={exhibitor.isVisited}
        onChange={toggleVisited}
      />
      {stop && !exhibitor.isVisited && (
        <CheckboxRow
          label="Top choice"
          description="Go here first, before interview slots fill"
          isChecked={isTopChoice}
          onChange={setTopChoice}
        />
      )}
      {nextExhibitor && (
        <Button
          label={`Next stop: ${nextExhibitor.name}`}
          icon="walk"
          variant="secondary"
          size="compact"
          style={styles.nextStop}
          onPress={() =>
            navigation.replace('ExhibitorDetail', {
              exhibitorId: nextExhibitor.id,
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  nextStop: { marginTop: spacing.xs, marginBottom: spacing.md },
});
