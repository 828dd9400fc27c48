import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import type { BoothExhibitor } from '../../db/floorPlanQueries';

interface TopChoiceButtonProps {
  exhibitor: BoothExhibitor;
  onChange: (isTopChoice: boolean) => void;
}

export function TopChoiceButton({
  exhibitor: { name, isTopChoice },
  onChange,
}: TopChoiceButtonProps): ReactElement {
  return (
    <IconButton
      icon={isTopChoice ? 'flag' : 'flag-outline'}
      label={`Top choice ${name}`}
      variant="plain"
      color={isTopChoice ? 'danger' : 'controlBorder'}
      isChecked={isTopChoice}
      onPress={() => onChange(!isTopChoice)}
    />
  );
}
