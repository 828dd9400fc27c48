import type { ReactNode } from 'react';

import { formatNumber } from '../utils/formatNumber';
import { AppText } from './AppText';

const VISIBLE_FROM_FRACTION = 0.9;

interface CharacterCounterProps {
  length: number;
  limit: number;
}

/** Shows "3,950 / 4,000" once `length` is near `limit`. */
export function CharacterCounter({
  length,
  limit,
}: CharacterCounterProps): ReactNode {
  if (length < limit * VISIBLE_FROM_FRACTION) {
    return null;
  }
  return (
    <AppText variant="secondary" color={length < limit ? 'warning' : 'danger'}>
      {formatNumber(length)} / {formatNumber(limit)}
    </AppText>
  );
}
