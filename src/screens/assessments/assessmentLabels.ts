import type { FollowUpDecision } from '../../utils/assessmentSchema';
import type { Tone } from '../../utils/theme';

export const RATING_LABELS = {
  communication: 'Communication',
  knowledge: 'Content knowledge',
  professionalism: 'Professionalism',
  overall: 'Overall',
} as const;

export type RatingName = keyof typeof RATING_LABELS;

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
