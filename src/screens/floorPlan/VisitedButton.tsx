import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import type { ExhibitorListing } from '../../db/exhibitorListing';

interface VisitedButtonProps {
  exhibitor: ExhibitorListing;
  onPress: () => void;
}

export function VisitedButton({
  exhibitor: { name, isVisited },
  onPress,
}: VisitedButtonProps): ReactElement {
  return (
    <IconButton
      icon={isVisited ? 'checkmark-circle' : 'checkmark-circle-outline'}
      label={`Visited ${name}`}
      variant="plain"
      color={isVisited ? 'primary' : 'controlBorder'}
      isChecked={isVisited}
      onPress={onPress}
    />
  );
}
