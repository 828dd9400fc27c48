import { countBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { BoothFiguresCard } from '../../assessments/BoothFiguresCard';
import { isUnbooked } from '../interviewStatus';
import type { Booth } from './useBooth';

export function AgendaSummary({
  booth: { membership, entries, isDownloaded },
}: {
  booth: Booth;
}): ReactElement {
  const {
    accepted = 0,
    offered = 0,
    declined = 0,
  } = countBy(
    entries.filter(entry => !isUnbooked(entry)),
    ({ interview }) => interview.status,
  );

  return (
    <BoothFiguresCard
      membership={membership}
      totals={[
        { label: 'Agreed', count: accepted },
        { label: 'Offered', count: offered },
        { label: 'Declined', count: declined },
      ]}
      areTotalsKnown={isDownloaded || entries.length > 0}
    />
  );
}
