import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';

import type { InterviewEntry } from '../../../db/interviewRepository';
import { useRequiredActiveFair } from '../../../hooks/useActiveFair';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { NotificationBanner } from '../../../notifications/NotificationBanner';
import { type BoothAlert, listBoothAlerts } from './boothAlerts';
import { type Booth, useBooth } from './useBooth';
import { useOpenOffer } from './useOpenOffer';

/** Tells a recruiter, on any screen, of an answer, a cancellation or a rejected offer. */
export function BoothInterviewBanner(): ReactNode {
  const booth = useBooth(useRequiredActiveFair().id);
  return booth && <AlertBanner key={booth.membership.id} booth={booth} />;
}

function AlertBanner({
  booth: { entries, membership, timeZone },
}: {
  booth: Booth;
}): ReactNode {
  const { fairId } = membership;
  const navigation = useNavigation();
  const isForeground = useIsForeground();
  const { openOffer } = useOpenOffer(fairId);
  const [alerts, setAlerts] = useState<BoothAlert[]>([]);
  const [previousEntries, setPreviousEntries] = useState<
    InterviewEntry[] | null
  >(null);

  if (entries !== previousEntries) {
    const newAlerts = listBoothAlerts(entries, previousEntries ?? [], timeZone);
    setPreviousEntries(entries);
    setAlerts(
      uniqBy([...newAlerts, ...alerts], ({ interview }) => interview.id),
    );
  }

  const [newestAlert] = alerts;
  if (!newestAlert || !isForeground) {
    return null;
  }

  function openAlerts({ interview, isRebookable }: BoothAlert): void {
    setAlerts([]);
    if (alerts.length > 1) {
      navigation.navigate(
        'Tabs',
        { screen: 'Assessments', params: { showsAgenda: true } },
        { pop: true },
      );
    } else if (isRebookable) {
      openOffer(interview);
    } else {
      navigation.navigate('BoothInterview', {
        fairId,
        interviewId: interview.id,
      });
    }
  }

  const { title, body } =
    alerts.length > 1
      ? {
          title: `${alerts.length} interview updates`,
          body: alerts.map(alert => alert.title).join('\n'),
        }
      : newestAlert;
  return (
    <NotificationBanner
      key={`${newestAlert.interview.id} ${title}`}
      icon="calendar"
      title={title}
      body={body}
      onPress={() => openAlerts(newestAlert)}
      onDismiss={() => setAlerts([])}
    />
  );
}
