import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Fair } from '../../api/types';
import { BottomSheet } from '../../components/BottomSheet';
import { FairDataGate } from '../../components/FairDataGate';
import { LoadingView } from '../../components/LoadingView';
import { MenuGroup } from '../../components/MenuGroup';
import { MenuRow } from '../../components/MenuRow';
import { QueryContent } from '../../components/QueryContent';
import { RefreshableContent } from '../../components/RefreshableContent';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useNow } from '../../hooks/useNow';
import type { TabScreenProps } from '../../navigation/routes';
import { NotificationBell } from '../../notifications/NotificationBell';
import { getFairPhase } from '../../utils/fairSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { radii, spacing } from '../../utils/theme';
import { IdentityCard } from '../account/IdentityCard';
import { CountdownCard, OpenFairCard } from './FairStatusCards';
import { FollowUpProgressCard, OpenFollowUps } from './FollowUpOverview';
import { InterviewSheet } from './InterviewSheet';
import { InterviewSyncNotice, OtherFairNotices } from './MyDayNotices';
import { NextBooth } from './NextBooth';
import { NextInterviewCard } from './NextInterviewCard';
import { OfferCard } from './OfferCard';
import { PreparationList } from './PreparationList';
import { Schedule } from './Schedule';
import { findConflict, findNextInterview, isOpenOffer } from './seekerSchedule';
import { UpdateList } from './UpdateList';
import { useAnswerInterview } from './useAnswerInterview';
import { useSeekerInterviews } from './useMyDayQueries';

export function MyDayScreen({ route }: TabScreenProps<'MyDay'>): ReactElement {
  const fair = useRequiredActiveFair();
  const query = useSeekerInterviews(fair.id);

  return (
    <Screen
      header={<TabHeader title="My Day" actions={<NotificationBell />} />}
    >
      <FairDataGate skeleton={<MyDaySkeleton />}>
        <QueryContent query={query} skeleton={<MyDaySkeleton />}>
          {entries => (
            <MyDayContent
              key={route.params?.scrollResetKey}
              fair={fair}
              entries={entries}
            />
          )}
        </QueryContent>
      </FairDataGate>
    </Screen>
  );
}

function MyDaySkeleton(): ReactElement {
  return (
    <LoadingView style={styles.skeleton}>
      <Skeleton height={196} radius={radii.card} />
      <Skeleton width="36%" height={16} />
      <Skeleton height={132} radius={radii.card} />
    </LoadingView>
  );
}

interface MyDayContentProps {
  fair: Fair;
  entries: SeekerInterview[];
}

function MyDayContent({ fair, entries }: MyDayContentProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const answerInterview = useAnswerInterview();
  const [isCodeVisible, setIsCodeVisible] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const { timeZone } = fair;
  const phase = getFairPhase(fair, now);
  const [offers, scheduledEntries] = partition(entries, entry =>
    isOpenOffer(entry, now),
  );
  const selectedEntry = entries.find(
    ({ interview }) => interview.id === selectedId,
  );

  function renderFeaturedCard(): ReactElement {
    if (phase === 'before') {
      return <CountdownCard fair={fair} now={now} />;
    }
    // Interviews may go on after the hall has closed.
    const nextEntry = findNextInterview(entries, now);
    if (nextEntry) {
      return (
        <NextInterviewCard
          entry={nextEntry}
          timeZone={timeZone}
          now={now}
          onShowCode={() => setIsCodeVisible(true)}
          onShowDetails={() => setSelectedId(nextEntry.interview.id)}
        />
      );
    }
    return phase === 'during' ? (
      <OpenFairCard fair={fair} onShowCode={() => setIsCodeVisible(true)} />
    ) : (
      <FollowUpProgressCard />
    );
  }

  return (
    <>
      <RefreshableContent>
        <InterviewSyncNotice />
        {renderFeaturedCard()}
        {offers.length > 0 && <SectionHeading title="Awaiting your answer" />}
        {offers.map(entry => (
          <OfferCard
            key={entry.interview.id}
            entry={entry}
            timeZone={timeZone}
            onAnswer={answer => answerInterview(entry.interview, answer)}
            onPress={() => setSelectedId(entry.interview.id)}
          />
        ))}
        <OtherFairNotices now={now} />
        <UpdateList entries={entries} timeZone={timeZone} now={now} />
        {phase === 'before' && <PreparationList />}
        {phase === 'during' && <NextBooth fairId={fair.id} />}
        {phase === 'after' && <OpenFollowUps />}
        <Schedule
          fair={fair}
          entries={scheduledEntries}
          now={now}
          onSelect={setSelectedId}
        />
        {phase === 'during' && (
          <MenuGroup>
            <MenuRow
              icon="information-circle-outline"
              title="About this fair"
              subtitle={joinDetails(fair.venue, fair.city)}
              onPress={() => navigation.navigate('AboutFair')}
            />
          </MenuGroup>
        )}
      </RefreshableContent>
      <BottomSheet
        isVisible={isCodeVisible}
        title="My code"
        onClose={() => setIsCodeVisible(false)}
      >
        <IdentityCard />
      </BottomSheet>
      {selectedEntry && (
        <InterviewSheet
          entry={selectedEntry}
          conflict={findConflict(entries, selectedEntry.interview)}
          timeZone={timeZone}
          now={now}
          onAnswer={answer => answerInterview(selectedEntry.interview, answer)}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.page, paddingTop: spacing.sm },
});
