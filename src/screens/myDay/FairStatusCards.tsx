import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Fair } from '../../api/types';
import { Button } from '../../components/Button';
import { countDaysFromToday, formatDateRange } from '../../utils/dateFormat';
import { formatCountdown } from '../../utils/fairSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { formatInterviewStart } from '../interviews/interviewTimes';
import { FeaturedCard, type FeaturedFact, FeaturedFacts } from './FeaturedCard';
import { formatDuration } from './myDayText';
import { countMinutesUntil } from './seekerSchedule';

function buildVenueFact({ venue, city }: Fair): FeaturedFact {
  return { icon: 'location-outline', text: joinDetails(venue, city) };
}

interface CountdownCardProps {
  fair: Fair;
  now: number;
}

export function CountdownCard({ fair, now }: CountdownCardProps): ReactElement {
  const navigation = useNavigation();
  const { startsAt, endsAt, timeZone } = fair;
  const title =
    countDaysFromToday(startsAt, timeZone) === 0
      ? `In ${formatDuration(countMinutesUntil(startsAt, now))}`
      : formatCountdown(fair);

  return (
    <FeaturedCard icon="hourglass" overline="Doors open" title={title}>
      <FeaturedFacts
        facts={[
          {
            icon: 'time-outline',
            text: formatDateRange(startsAt, endsAt, timeZone),
          },
          buildVenueFact(fair),
        ]}
      />
      <Button
        label="About this fair"
        icon="information-circle-outline"
        variant="secondary"
        size="compact"
        onPress={() => navigation.navigate('AboutFair')}
      />
    </FeaturedCard>
  );
}

interface OpenFairCardProps {
  fair: Fair;
  onShowCode: () => void;
}

export function OpenFairCard({
  fair,
  onShowCode,
}: OpenFairCardProps): ReactElement {
  const end = formatInterviewStart(fair.endsAt, fair.timeZone);

  return (
    <FeaturedCard
      icon="radio-button-on"
      overline="Happening now"
      title="The fair is on"
    >
      <FeaturedFacts
        facts={[
          { icon: 'time-outline', text: `Open until ${end}` },
          buildVenueFact(fair),
        ]}
      />
      <Button
        label="Show my code"
        icon="qr-code"
        variant="secondary"
        size="compact"
        onPress={onShowCode}
      />
    </FeaturedCard>
  );
}
