import type { ReactElement } from 'react';

import type { Fair } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { useSelectFair } from '../../hooks/useActiveFair';
import { useFairs } from '../../hooks/useFairs';

interface FairSwitchPromptProps {
  linkedFairId: string;
  activeFair: Fair;
  onStay: () => void;
}

/** Asks at which fair to file a link that does not name the active fair. */
export function FairSwitchPrompt({
  linkedFairId,
  activeFair,
  onStay,
}: FairSwitchPromptProps): ReactElement {
  const selectFair = useSelectFair();
  const linkedFair = useFairs().fairs?.find(fair => fair.id === linkedFairId);
  const switchAction = linkedFair && {
    label: 'Switch fair',
    onPress: () => void selectFair(linkedFair),
  };

  const stayAction = { label: 'Stay at this fair', onPress: onStay };
  return (
    <EmptyState
      icon="swap-horizontal"
      title="This code is from another fair."
      message={`The candidate is at ${linkedFair?.name ?? 'a fair that is not on this phone'}. You are at ${activeFair.name}.`}
      action={switchAction ?? stayAction}
      secondaryAction={switchAction && stayAction}
    />
  );
}
