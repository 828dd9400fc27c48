import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionedList } from '../../components/SectionedList';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { FollowUpCard } from './FollowUpCard';
import { groupByFair } from './followUpLists';
import { useFollowUps } from './useFollowUps';

export function FollowUpScreen({
  navigation,
}: RootScreenProps<'FollowUp'>): ReactElement {
  const query = useFollowUps();
  const followUps = query.data ?? [];
  const doneCount = followUps.filter(({ isFollowedUp }) => isFollowedUp).length;

  const header = (
    <StackHeader title="Follow-up">
      {followUps.length > 0 && (
        <AppText variant="secondary" align="center">
          {doneCount} of {followUps.length} followed up
        </AppText>
      )}
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {() =>
          followUps.length === 0 ? (
            <ScrollContent>
              <EmptyState
                icon="mail"
                title="Nobody to follow up with yet."
                message="Exhibitors that you mark visited or write a note on are listed here, each with a thank-you draft."
                action={{ label: 'Go back', onPress: navigation.goBack }}
              />
            </ScrollContent>
          ) : (
            <SectionedList
              rows={groupByFair(followUps)}
              renderItem={followUp => <FollowUpCard followUp={followUp} />}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
