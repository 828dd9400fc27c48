import type { FollowUpDecision } from '../../db/assessmentContent';
import {
  countDaysFromToday,
  formatDate,
  formatTime,
} from '../../utils/dateFormat';
import type { Tone } from '../../utils/theme';

export const RATING_LABELS = {
  communication: 'Communication',
  knowledge: 'Content knowledge',
  professionalism: 'Professionalism',
  overall: 'Overall',
} as const;

export type RatingName = keyof typeof RATING_LABELS;

export const OPTIONAL_RATING_NAMES = [
  'communication',
  'knowledge',
  'professionalism',
] as const;

/** Gives colleagues a common scale. */
export const RATING_ANCHORS = {
  1: 'Poor',
  2: 'Fair',
  3: 'Good',
  4: 'Strong',
  5: 'Excellent',
} as const;

export const FOLLOW_UP_LABELS: Record<FollowUpDecision, string> = {
  none: 'None',
  maybe: 'Maybe',
  interview: 'Interview',
};

export const FOLLOW_UP_TONES: Record<FollowUpDecision, Tone> = {
  none: 'neutral',
  maybe: 'warning',
  interview: 'primary',
};

export const OWNERSHIP_OPTIONS = [
  { value: 'mine', label: 'Mine' },
  { value: 'team', label: 'Whole team' },
] as const;

export const FOLLOW_UP_OPTIONS = (['none', 'maybe', 'interview'] as const).map(
  value => ({ value, label: FOLLOW_UP_LABELS[value] }),
);

export const SORT_LABELS = { time: 'Newest', rating: 'Top rated' } as const;

export const SORT_OPTIONS = (['time', 'rating'] as const).map(value => ({
  value,
  label: SORT_LABELS[value],
}));

/** "10:42 AM" for today in `timeZone`, else "Apr 13". */
export function formatMeetingTime(timestamp: string, timeZone: string): string {
  const isToday = countDaysFromToday(timestamp, timeZone) === 0;
  return (isToday ? formatTime : formatDate)(timestamp, timeZone);
}
