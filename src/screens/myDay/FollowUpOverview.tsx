import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SectionHeading } from '../../components/SectionHeading';
import type { FollowUp } from '../../db/followUpQueries';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { formatCount } from '../../utils/formatCount';
import { FollowUpCard } from '../notes/FollowUpCard';
import { useFollowUps } from '../notes/useFollowUps';
import { FeaturedCard } from './FeaturedCard';

const MAX_CARD_COUNT = 3;

function useFairFollowUps(): FollowUp[] | undefined {
  const fairId = useRequiredActiveFair().id;
  return useFollowUps().data?.filter(
    ({ exhibitor }) => exhibitor.fairId === fairId,
  );
}

function describeProgress(followUps: FollowUp[]): {
  title: string;
  message: string;
} {
  const openCount = followUps.filter(
    ({ isFollowedUp }) => !isFollowedUp,
  ).length;
  if (followUps.length === 0) {
    return {
      title: 'Who did you meet?',
      message:
        'Mark an exhibitor visited or write a note, and an e-mail draft is ready here.',
    };
  }
  if (openCount === 0) {
    return {
      title: 'All followed up',
      message: `You wrote to ${formatCount(followUps.length, 'exhibitor')}. Good luck!`,
    };
  }
  return {
    title: `${formatCount(openCount, 'e-mail')} to send`,
    message: `${followUps.length - openCount} of ${followUps.length} followed up. Write while they still remember you.`,
  };
}

export function FollowUpProgressCard(): ReactNode {
  const navigation = useNavigation();
  const followUps = useFairFollowUps();
  if (!followUps) {
    return null;
  }
  const { title, message } = describeProgress(followUps);
  const action =
    followUps.length === 0
      ? {
          label: 'Browse exhibitors',
          onPress: () => navigation.navigate('Tabs', { screen: 'Exhibitors' }),
        }
      : {
          label: 'Open Follow-up',
          onPress: () => navigation.navigate('FollowUp'),
        };

  return (
    <FeaturedCard icon="flag" overline="The fair has ended" title={title}>
      <AppText color="inverseSecondary">{message}</AppText>
      <Button {...action} variant="secondary" size="compact" />
    </FeaturedCard>
  );
}

/** The first follow-ups that are still open, interviews first. */
export function OpenFollowUps(): ReactElement {
  const openFollowUps = sortBy(
    (useFairFollowUps() ?? []).filter(({ isFollowedUp }) => !isFollowedUp),
    [({ interview }) => interview === null, ({ isVisited }) => !isVisited],
  );

  return (
    <>
      {openFollowUps.length > 0 && <SectionHeading title="Write first" />}
      {openFollowUps.slice(0, MAX_CARD_COUNT).map(followUp => (
        <FollowUpCard key={followUp.exhibitor.id} followUp={followUp} />
      ))}
    </>
  );
}
