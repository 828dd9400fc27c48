import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Fair } from '../../../api/types';
import { EmptyState } from '../../../components/EmptyState';
import { useSelectFair } from '../../../hooks/useActiveFair';
import { formatDate } from '../../../utils/dateFormat';
import { type FairConflict, hasFairEnded } from './fairConflict';

interface FairSwitchPromptProps {
  conflict: FairConflict;
  activeFair: Fair;
  onStay: () => void;
}

/** Asks at which fair to file an assessment. */
export function FairSwitchPrompt({
  conflict,
  activeFair,
  onStay,
}: FairSwitchPromptProps): ReactElement {
  const navigation = useNavigation();
  const selectFair = useSelectFair();
  const { reason, otherFair } = conflict;
  const stayAction = { label: 'Stay at this fair', onPress: onStay };
  const switchAction = {
    label: 'Switch fair',
    onPress: () =>
      otherFair
        ? void selectFair(otherFair)
        : navigation.navigate('FairPicker'),
  };
  // A seeker's phone can still be on a past fair.
  const isStayPreferred =
    reason === 'linkedFair' && (!otherFair || hasFairEnded(otherFair));

  return (
    <EmptyState
      icon="swap-horizontal"
      {...describeConflict(conflict, activeFair)}
      action={isStayPreferred ? stayAction : switchAction}
      secondaryAction={isStayPreferred ? otherFair && switchAction : stayAction}
    />
  );
}

function describeConflict(
  { reason, otherFair }: FairConflict,
  { name, startsAt, endsAt, timeZone }: Fair,
): { title: string; message: string } {
  switch (reason) {
    case 'linkedFair':
      return {
        title: 'This code is from another fair.',
        message: `The candidate is at ${otherFair?.name ?? 'a fair that is not on this phone'}. You are at ${name}.`,
      };
    case 'ended':
      return {
        title: 'Your fair has ended.',
        message: `${name} ended on ${formatDate(endsAt, timeZone)}. ${otherFair ? `Are you at ${otherFair.name} today?` : 'New assessments would be filed there.'}`,
      };
    case 'notStarted':
      return {
        title: 'Your fair has not started.',
        message: `${name} starts on ${formatDate(startsAt, timeZone)}. Are you at ${otherFair?.name} today?`,
      };
  }
}
