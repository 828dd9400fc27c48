import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Fair } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { useSelectFair } from '../../hooks/useActiveFair';
import { useFairs } from '../../hooks/useFairs';

type FairSwitchPromptProps = {
  linkedFairId: string | undefined;
  activeFair: Fair | null;
  onStay: () => void;
};

/** Asks at which fair to file a link that does not name the active fair. */
export function FairSwitchPrompt({
  linkedFairId,
  activeFair,
  onStay,
}: FairSwitchPromptProps): ReactElement {
  const navigation = useNavigation();
  const selectFair = useSelectFair();
  const linkedFair = useFairs().fairs?.find(fair => fair.id === linkedFairId);
  const switchAction = linkedFair && {
    label: 'Switch fair',
    onPress: () => void selectFair(linkedFair),
  };

  if (!activeFair) {
    return (
      <EmptyState
        icon="calendar"
        title="Choose a fair first."
        message={linkedFair && `This code is from ${linkedFair.name}.`}
        action={
          switchAction ?? { label: 'Choose a fair', onPress: navigation.goBack }
        }
      />
    );
  }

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
