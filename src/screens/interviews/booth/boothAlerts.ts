import type { Interview } from '../../../api/types';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { joinDetails } from '../../../utils/joinDetails';
import { formatInterviewStart } from '../interviewTimes';
import { findEntry, getRejection } from './boothEntries';
import {
  explainCancellation,
  formatRejectionReason,
  formatRejectionTitle,
  isUndelivered,
} from './boothLabels';

export interface BoothAlert {
  interview: Interview;
  title: string;
  body: string;
  isRebookable: boolean;
}

function describeChange(
  interview: Interview,
  previous: Interview,
): string | null {
  const { candidateName, status, isWalkUp } = interview;
  if (isUndelivered(interview) && !previous.isWalkUp) {
    return `${candidateName}’s code wasn’t found`;
  }
  if (status === previous.status || status === 'offered') {
    return null;
  }
  if (status === 'canceled') {
    return `Interview with ${candidateName} canceled`;
  }
  return isWalkUp ? null : `${candidateName} ${status}`;
}

function buildAlert(
  entry: InterviewEntry,
  previous: InterviewEntry | undefined,
  timeZone: string,
): BoothAlert | null {
  const { interview, syncState } = entry;
  const rejection = getRejection(entry);
  if (rejection && !(previous && getRejection(previous))) {
    const reason = formatRejectionReason(entry, rejection, timeZone);
    return {
      interview,
      title: formatRejectionTitle(entry, rejection, timeZone),
      body: rejection.isRebookable ? `${reason} Tap to rebook.` : reason,
      isRebookable: rejection.isRebookable,
    };
  }
  // The user's own change is first an unsent edit, so its confirmation changes no status.
  const title =
    previous &&
    syncState.status !== 'pending' &&
    describeChange(interview, previous.interview);
  if (!title) {
    return null;
  }
  const body = joinDetails(
    formatInterviewStart(interview.startsAt, timeZone),
    explainCancellation(interview) ?? interview.interviewerName,
  );
  return { interview, title, body, isRebookable: false };
}

/** Returns what happened between two states of the agenda that the user did not do. */
export function listBoothAlerts(
  entries: InterviewEntry[],
  previousEntries: InterviewEntry[],
  timeZone: string,
): BoothAlert[] {
  return entries.flatMap(
    entry =>
      buildAlert(
        entry,
        findEntry(previousEntries, entry.interview.id),
        timeZone,
      ) ?? [],
  );
}
