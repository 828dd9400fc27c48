import type { JSX } from 'react';

import type { Fair } from '../api/types';
import { StatusBadge } from './StatusBadge';

export function FairStatusBadge({ fair }: { fair: Fair }): JSX.Element {
  if (!fair.published) {
    return <StatusBadge tone="warning">Draft</StatusBadge>;
  }
  return new Date(fair.endsAt) < new Date() ? (
    <StatusBadge>Ended</StatusBadge>
  ) : (
    <StatusBadge tone="match">Published</StatusBadge>
  );
}
