import type { Schemas } from '../api/types';

export const AUDIENCE_LABELS: Record<Schemas['Audience'], string> = {
  all: 'Everyone',
  seekers: 'Job seekers',
  recruiters: 'Recruiters',
};
