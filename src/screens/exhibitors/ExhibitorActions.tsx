import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { ExhibitorDetail } from '../../db/exhibitorDetail';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useShowOnMap } from './useShowOnMap';

export function ExhibitorActions({
  exhibitor: { fairId, mappedBoothId, website },
}: {
  exhibitor: ExhibitorDetail;
}): ReactNode {
  const openLink = useOpenLink();
  const showOnMap = useShowOnMap();
  // A note under Me can open an exhibitor of a fair whose plan is not in the tabs.
  const boothId = useActiveFair()?.id === fairId ? mappedBoothId : null;
  if (!boothId && !website) {
    return null;
  }

  return (
    <ButtonRow>
      {boothId && (
        <Button
          label="Show on map"
          icon="map"
          size="compact"
          onPress={() => showOnMap(boothId)}
        />
      )}
      {website && (
        <Button
          label="Website"
          icon="globe-outline"
          variant="secondary"
          size="compact"
          onPress={() => openLink(website)}
        />
      )}
    </ButtonRow>
  );
}
