import type { Tip } from '../../api/types';
import type { IconName } from '../../components/Icon';

interface TipCategory {
  title: string;
  icon: IconName;
}

/** In display order. */
export const TIP_CATEGORIES: Record<Tip['category'], TipCategory> = {
  attire: { title: 'Attire', icon: 'shirt-outline' },
  elevator_pitch: { title: 'Elevator pitch', icon: 'mic-outline' },
  what_to_bring: { title: 'What to bring', icon: 'briefcase-outline' },
  screening: { title: 'Screening', icon: 'people-outline' },
  follow_up: { title: 'Follow-up', icon: 'mail-outline' },
};

const WORDS_PER_MINUTE = 200;

export function formatReadingTime(bodyMarkdown: string): string {
  const wordCount = bodyMarkdown.split(/\s+/).length;
  return `${Math.ceil(wordCount / WORDS_PER_MINUTE)} min read`;
}
