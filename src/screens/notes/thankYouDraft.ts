import type { FollowUp } from '../../db/followUpQueries';
import type { SharedText } from '../../services/services';

export function buildThankYouDraft(
  exhibitor: FollowUp['exhibitor'],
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

/** Percent-encodes every part and uses CRLF line breaks, as RFC 6068 requires. */
export function buildMailtoUrl(address: string, draft: SharedText): string {
  const recipient = encodeURIComponent(address).replace('%40', '@');
  const subject = encodeURIComponent(draft.subject);
  const body = encodeURIComponent(draft.message.replace(/\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${subject}&body=${body}`;
}
