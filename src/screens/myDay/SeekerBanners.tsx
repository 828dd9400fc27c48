import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { NotificationBanner } from '../../notifications/NotificationBanner';
import { formatCount } from '../../utils/formatCount';
import { joinDetails } from '../../utils/joinDetails';
import { formatInterviewTime } from '../interviews/interviewTimes';
import {
  type ChangeDescription,
  describeInterviewChange,
  describeRejectedEdit,
  formatLocation,
} from './myDayText';
import {
  countMinutesUntil,
  findDueInterview,
  hasEnded,
  hasRejectedEdit,
} from './seekerSchedule';
import { useSeekerInterviews } from './useMyDayQueries';

interface Banner extends ChangeDescription {
  /** One per event that the banner announces. */
  eventKeys: string[];
}

function buildChangeKey({ change }: SeekerInterview): string {
  return `change:${change?.interviewId}:${change?.receivedAt}`;
}

function buildChangeBanner(
  entries: SeekerInterview[],
  timeZone: string,
): Banner {
  const eventKeys = entries.map(buildChangeKey);
  if (entries.length === 1) {
    return { ...describeInterviewChange(entries[0]!, timeZone), eventKeys };
  }
  return {
    icon: 'calendar',
    title: `${entries.length} interview updates`,
    message: joinDetails(
      ...entries.map(({ interview }) => interview.exhibitorName),
    ),
    eventKeys,
  };
}

function buildRejectionBanner(
  entry: SeekerInterview,
  timeZone: string,
): Banner {
  return {
    ...describeRejectedEdit(entry, timeZone),
    eventKeys: [`rejection:${entry.interview.id}:${entry.edit?.updatedAt}`],
  };
}

function buildReminderBanner(
  entry: SeekerInterview,
  timeZone: string,
  now: number,
): Banner {
  const { id, startsAt, exhibitorName } = entry.interview;
  return {
    icon: 'alarm',
    title: `Interview in ${formatCount(countMinutesUntil(startsAt, now), 'minute')}`,
    message: `${exhibitorName}\n${joinDetails(formatInterviewTime(startsAt, timeZone), formatLocation(entry))}`,
    eventKeys: [`reminder:${id}:${startsAt}`],
  };
}

/** Announces the changes that arrive after it mounted, a rejected edit and an interview that is due. */
export function SeekerBanners(): ReactElement {
  const navigation = useNavigation();
  const { clock } = useSession();
  const { id: fairId, timeZone } = useRequiredActiveFair();
  const now = useNow();
  const { data: entries = [] } = useSeekerInterviews(fairId);
  const [mountTime] = useState(Date.now);
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);

  function isNewChange({ change, interview }: SeekerInterview): boolean {
    if (change === null || hasEnded(interview, now)) {
      return false;
    }
    return change.receivedAt === null
      ? Date.parse(interview.updatedAt) >= clock.convertDeviceTime(mountTime)
      : change.receivedAt >= mountTime;
  }

  function dismissBanner({ eventKeys }: Banner): void {
    setDismissedKeys(keys => [...keys, ...eventKeys]);
  }

  const changedEntries = entries.filter(
    entry =>
      isNewChange(entry) && !dismissedKeys.includes(buildChangeKey(entry)),
  );
  const rejectedEntries = entries.filter(
    entry => hasRejectedEdit(entry) && !hasEnded(entry.interview, now),
  );
  const dueEntry = findDueInterview(entries, now);
  const banners = [
    ...(changedEntries.length > 0
      ? [buildChangeBanner(changedEntries, timeZone)]
      : []),
    ...rejectedEntries.map(entry => buildRejectionBanner(entry, timeZone)),
    ...(dueEntry ? [buildReminderBanner(dueEntry, timeZone, now)] : []),
  ].filter(({ eventKeys }) => !dismissedKeys.includes(eventKeys[0]!));

  return (
    <>
      {banners.map(banner => (
        <NotificationBanner
          key={banner.eventKeys.join()}
          icon={banner.icon}
          title={banner.title}
          body={banner.message}
          onDismiss={() => dismissBanner(banner)}
          onPress={() => {
            dismissBanner(banner);
            navigation.navigate(
              'Tabs',
              {
                screen: 'MyDay',
                params: { scrollResetKey: banner.eventKeys.join() },
              },
              { pop: true },
            );
          }}
        />
      ))}
    </>
  );
}
