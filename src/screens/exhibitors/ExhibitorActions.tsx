import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import type { ExhibitorDetail } from '../../db/exhibitorDetail';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../utils/theme';
import { useShowOnMap } from './useShowOnMap';

const MIN_BUTTON_WIDTH = 150;

export function ExhibitorActions({
  exhibitor: { fairId, mappedBoothId, website },
}: {
  exhibitor: ExhibitorDetail;
}): ReactNode {
  const openLink = useOpenLink();
  const showOnMap = useShowOnMap();
  const { fontScale } = useWindowDimensions();
  // A note under Me can open an exhibitor of a fair whose plan is not in the tabs.
  const boothId = useActiveFair()?.id === fairId ? mappedBoothId : null;
  if (!boothId && !website) {
    return null;
  }

  const style = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.buttons}>
      {boothId && (
        <Button
          label="Show on map"
          icon="map"
          size="compact"
          style={style}
          onPress={() => showOnMap(boothId)}
        />
      )}
      {website && (
        <Button
          label="Website"
          icon="globe-outline"
          variant="secondary"
          size="compact"
          style={style}
          onPress={() => openLink(website)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
