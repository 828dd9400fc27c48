import type { JSX } from 'react';

import { PageHeader } from '../../components/PageHeader';
import { useFair } from '../../hooks/useFair';
import { formatTimeRange } from '../../utils/format';

export function OverviewPage(): JSX.Element {
  const fair = useFair();
  return (
    <PageHeader
      title="Overview"
      description={`${formatTimeRange(fair)} · ${fair.venue}, ${fair.city}`}
    />
  );
}
