import type { ReactElement } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import {
  countVisitedStops,
  formatProgress,
  type Stop,
} from '../../utils/visitStops';

interface VisitProgressProps {
  title: string;
  stops: Stop[];
}

export function VisitProgress({
  title,
  stops,
}: VisitProgressProps): ReactElement {
  return (
    <ProgressBar
      title={title}
      summary={formatProgress(stops)}
      fraction={countVisitedStops(stops) / stops.length}
    />
  );
}
