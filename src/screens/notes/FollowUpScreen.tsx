import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryContent } from '../../components/QueryContent';
import { RefreshableContent } from '../../components/RefreshableContent';
import { Screen } from '../../components/Screen';
import { SectionedList } from '../../components/SectionedList';
import { StackHeader } from '../../components/StackHeader';
import { FollowUpCard } from './FollowUpCard';
import { groupByFair } from './followUpLists';
import { useBrowseAction } from './useBrowseAction';
import { useCurrentContacts } from './useCurrentContacts';
import { useFollowUps } from './useFollowUps';

export function FollowUpScreen(): ReactElement {
  const query = useFollowUps();
  const browseAction = useBrowseAction();
  const followUps = query.data ?? [];
  useCurrentContacts(followUps);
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
            <RefreshableContent>
              <EmptyState
                icon="mail"
                title="Nobody to follow up with yet."
                message="Mark an exhibitor visited, write a note or have an interview, and an e-mail draft is ready here."
                action={browseAction}
              />
            </RefreshableContent>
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
