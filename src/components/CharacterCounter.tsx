import type { ReactNode } from 'react';
import { AppText } from './AppText';

const VISIBLE_FROM_FRACTION = 0.9;

interface Props {
  length: number;
  limit: number;
}

/** Shows "3,950 / 4,000" once `length` is near `limit`. */
export function CharacterCounter({ length, limit }: Props): ReactNode {
  if (length < limit * VISIBLE_FROM_FRACTION) {
    return null;
  }
  return (
    <AppText variant="secondary" color={length < limit ? 'warning' : 'danger'}>
      {length.toLocaleString('en-US')} / {limit.toLocaleString('en-US')}
    </AppText>
  );
}
