import type { ReactElement } from 'react';

import type { Fair } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { groupFairs } from '../../utils/fairSchedule';
import { findMembership } from '../../utils/findMembership';
import { FairCard } from './FairCard';

interface FairListProps {
  fairs: Fair[];
  onSelect: (fair: Fair) => void;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function FairList({
  fairs,
  onSelect,
  isRefreshing,
  onRefresh,
}: FairListProps): ReactElement {
  const { memberships } = useCurrentUser();
  const activeFair = useActiveFair();
  const { upcoming, past } = groupFairs(fairs);

  function renderFair(fair: Fair): ReactElement {
    const membership = findMembership(memberships, fair.id);
    return (
      <FairCard
        key={fair.id}
        fair={fair}
        isActive={fair.id === activeFair?.id}
        exhibitorName={membership?.exhibitorName}
        onPress={() => onSelect(fair)}
      />
    );
  }

  return (
    <>
      {upcoming.length > 0 ? (
        <SectionHeading title="Upcoming fairs" />
      ) : (
        <EmptyState
          icon="calendar"
          title="No upcoming fairs yet."
          message="A fair appears here as soon as its organizer publishes it."
          action={{
            label: 'Check again',
            onPress: onRefresh,
            isLoading: isRefreshing,
          }}
        />
      )}
      {upcoming.map(renderFair)}
      {past.length > 0 && <SectionHeading title="Past fairs" />}
      {past.map(renderFair)}
    </>
  );
}
