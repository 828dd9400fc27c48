import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Fair } from '../../api/types';
import { Button } from '../../components/Button';
import { countDaysFromToday, formatDateRange } from '../../utils/dateFormat';
import { formatCountdown } from '../../utils/fairSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { formatInterviewStart } from '../interviews/interviewTimes';
import { HeroCard, type HeroFact, HeroFacts } from './HeroCard';
import { formatDuration } from './myDayText';
import { countMinutesUntil } from './seekerSchedule';

function buildVenueFact({ venue, city }: Fair): HeroFact {
  return { icon: 'location-outline', text: joinDetails(venue, city) };
}

interface CountdownHeroProps {
  fair: Fair;
  now: number;
}

export function CountdownHero({ fair, now }: CountdownHeroProps): ReactElement {
  const navigation = useNavigation();
  const { startsAt, endsAt, timeZone } = fair;
  const title =
    countDaysFromToday(startsAt, timeZone) === 0
      ? `In ${formatDuration(countMinutesUntil(startsAt, now))}`
      : formatCountdown(fair);

  return (
    <HeroCard icon="hourglass" overline="Doors open" title={title}>
      <HeroFacts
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
    </HeroCard>
  );
}

interface OpenFairHeroProps {
  fair: Fair;
  onShowCode: () => void;
}

export function OpenFairHero({
  fair,
  onShowCode,
}: OpenFairHeroProps): ReactElement {
  const end = formatInterviewStart(fair.endsAt, fair.timeZone);

  return (
    <HeroCard
      icon="radio-button-on"
      overline="Happening now"
      title="The fair is on"
    >
      <HeroFacts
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
    </HeroCard>
  );
}
