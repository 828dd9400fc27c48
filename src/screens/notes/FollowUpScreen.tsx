import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionedList } from '../../components/SectionedList';
import { StackHeader } from '../../components/StackHeader';
import { FollowUpCard } from './FollowUpCard';
import { groupByFair } from './followUpLists';
import { useBrowseAction } from './useBrowseAction';
import { useFollowUps } from './useFollowUps';

export function FollowUpScreen(): ReactElement {
  const query = useFollowUps();
  const browseAction = useBrowseAction();
  const followUps = query.data ?? [];
  const doneCount = followUps.filter(({ isFollowedUp }) => isFollowedUp).length;

  const header = (
    <StackHeader title="Follow-up">
      {followUps.length > 0 && (
        <ProgressBar
          title="Progress"
          summary={`${doneCount} of ${followUps.length} followed up`}
          fraction={doneCount / followUps.length}
        />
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
                message="Mark an exhibitor visited or write a note, and a thank-you draft is ready here."
                action={browseAction}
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
