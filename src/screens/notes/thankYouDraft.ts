import type { ExhibitorSummary } from '../../api/types';
import type { SharedText } from '../../services/services';

export function buildThankYouDraft(
  exhibitor: ExhibitorSummary,
  seekerName: string,
): SharedText {
  const paragraphs = [
    `Dear ${exhibitor.name} team,`,
    `Thank you for speaking with me at ${exhibitor.fairName}. I enjoyed hearing about your students and staff, and I would welcome the chance to interview with you.`,
    'Please let me know the next step, and whether I can send you anything else.',
    `Kind regards,\n${seekerName}`,
  ];
  return {
    subject: `Thank you for your time at ${exhibitor.fairName}`,
    message: paragraphs.join('\n\n').trim(),
  };
}
