import type { FollowUp } from '../../db/followUpQueries';
import type { SharedText } from '../../services/services';

type DraftKind = 'interview' | 'thankYou' | 'beforeFair' | 'notVisited';

/** Only an interview, or a visit at a fair that has started, is thanked for. */
export function getDraftKind({
  exhibitor,
  isVisited,
  interview,
}: FollowUp): DraftKind {
  if (interview) {
    return 'interview';
  }
  if (Date.parse(exhibitor.fairStartsAt) > Date.now()) {
    return 'beforeFair';
  }
  return isVisited ? 'thankYou' : 'notVisited';
}

const NEXT_STEP_REQUEST =
  'Please let me know the next step, and whether I can send you anything else.';

function buildContent(kind: DraftKind, fairName: string): SharedText {
  switch (kind) {
    case 'interview':
      return {
        subject: `Thank you for the interview at ${fairName}`,
        message: `Thank you for interviewing me at ${fairName}. I enjoyed our conversation, and it made me even more interested in teaching with you.\n\n${NEXT_STEP_REQUEST}`,
      };
    case 'thankYou':
      return {
        subject: `Thank you for your time at ${fairName}`,
        message: `Thank you for speaking with me at ${fairName}. I enjoyed hearing about your students and staff, and I would welcome the chance to interview with you.\n\n${NEXT_STEP_REQUEST}`,
      };
    case 'beforeFair':
      return {
        subject: `Meeting you at ${fairName}`,
        message: `I will be at ${fairName} and am interested in teaching with you. I look forward to meeting you at your booth.\n\nPlease let me know whether I can send you anything beforehand.`,
      };
    case 'notVisited':
      return {
        subject: `Your openings at ${fairName}`,
        message: `I learned about you through ${fairName} and am interested in teaching with you. I would welcome the chance to interview.\n\n${NEXT_STEP_REQUEST}`,
      };
  }
}

export function buildFollowUpDraft(
  followUp: FollowUp,
  seekerName: string,
): SharedText {
  const { name, fairName } = followUp.exhibitor;
  const { subject, message } = buildContent(getDraftKind(followUp), fairName);
  const recipientName = followUp.interview?.interviewerName || `${name} team`;
  const paragraphs = [
    `Dear ${recipientName},`,
    message,
    `Kind regards,\n${seekerName}`,
  ];
  return { subject, message: paragraphs.join('\n\n').trim() };
}
