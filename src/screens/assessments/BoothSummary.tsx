import type { ReactElement } from 'react';

import type { Membership } from '../../api/types';
import { FOLLOW_UP_LABELS } from './assessmentLabels';
import { BoothFiguresCard } from './BoothFiguresCard';
import { countByFollowUp } from './candidateFilter';
import type { Candidate } from './candidates';
import { useHasPulledAssessments } from './useAssessmentQueries';

interface BoothSummaryProps {
  membership: Membership;
  candidates: Candidate[];
}

export function BoothSummary({
  membership,
  candidates,
}: BoothSummaryProps): ReactElement {
  const { data: hasPulled } = useHasPulledAssessments(membership.exhibitorId);
  const followUpTotals = (['interview', 'maybe'] as const).map(followUp => ({
    label: FOLLOW_UP_LABELS[followUp],
    count: countByFollowUp(candidates, followUp),
  }));

  return (
    <BoothFiguresCard
      membership={membership}
      totals={[{ label: 'Met', count: candidates.length }, ...followUpTotals]}
      areTotalsKnown={hasPulled || candidates.length > 0}
    />
  );
}
