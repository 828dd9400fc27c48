import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Action } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { SkeletonList } from '../../../components/Skeleton';
import { type Booth, useBooth } from './useBooth';

export interface Unavailability {
  icon: IconName;
  title: string;
  message?: string;
  secondaryAction?: Action;
}

export const ACCESS_ENDED: Unavailability = {
  icon: 'lock-closed',
  title: 'Your booth access has ended.',
  message: 'You can no longer book interviews at this fair.',
};

export const INTERVIEWS_OFF: Unavailability = {
  icon: 'calendar-clear',
  title: 'Interviews are turned off.',
  message:
    'The organizer doesn’t schedule interviews in the app for this fair.',
};

export function UnavailableScreen({
  header,
  reason,
}: {
  header: ReactElement;
  reason: Unavailability;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={header}>
      <EmptyState
        {...reason}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </ScrollScreen>
  );
}

interface BoothGateProps {
  fairId: string;
  header: ReactElement;
  children: (booth: Booth) => ReactElement;
}

/** Renders the screen of `children` once the booth is loaded, or says why it has none. */
export function BoothGate({
  fairId,
  header,
  children,
}: BoothGateProps): ReactElement {
  const booth = useBooth(fairId);
  if (booth === undefined) {
    return (
      <Screen header={header}>
        <SkeletonList />
      </Screen>
    );
  }
  return booth ? (
    children(booth)
  ) : (
    <UnavailableScreen header={header} reason={ACCESS_ENDED} />
  );
}
