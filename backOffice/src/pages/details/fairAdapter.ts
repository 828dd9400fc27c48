import { omit } from 'es-toolkit/object';

import { getErrorMessage, hasErrorCode } from '../../api/ApiError';
import { api, getData } from '../../api/client';
import type { Fair, Schemas } from '../../api/types';
import { confirmAction } from '../../components/ConfirmDialog';
import type { RecordAdapter } from '../../hooks/useRecordEditor';
import { convertToLocalTime } from '../../utils/localTime';

/** Dates and times are local to `timeZone`, in the format of their inputs. */
export interface FairValues {
  name: string;
  venue: string;
  city: string;
  timeZone: string;
  date: string;
  startTime: string;
  endTime: string;
  isMultiDay: boolean;
  lastDate: string;
  about: string;
  hasRecruiterAccess: boolean;
  hasInterviews: boolean;
  hasOwnInterviewHours: boolean;
  interviewsStartAt: string;
  interviewsEndAt: string;
  interviewSlotMinutes: string;
  movesNotifications: boolean;
}

type FairFields = Schemas['FairCreate'] &
  Pick<Schemas['FairUpdate'], 'movesNotifications'>;

const NEW_FAIR_VALUES: FairValues = {
  name: '',
  venue: '',
  city: '',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  date: '',
  startTime: '09:00',
  endTime: '15:00',
  isMultiDay: false,
  lastDate: '',
  about: '',
  hasRecruiterAccess: true,
  hasInterviews: true,
  hasOwnInterviewHours: false,
  interviewsStartAt: '',
  interviewsEndAt: '',
  interviewSlotMinutes: '30',
  movesNotifications: true,
};

function convertToValues(fair?: Fair): FairValues {
  if (!fair) {
    return NEW_FAIR_VALUES;
  }
  const {
    name,
    venue,
    city,
    timeZone,
    about,
    hasRecruiterAccess,
    hasInterviews,
  } = fair;
  const [date = '', startTime = ''] = convertToLocalTime(
    fair.startsAt,
    timeZone,
  ).split('T');
  const [lastDate = '', endTime = ''] = convertToLocalTime(
    fair.endsAt,
    timeZone,
  ).split('T');
  return {
    name,
    venue,
    city,
    timeZone,
    date,
    startTime,
    endTime,
    isMultiDay: lastDate !== date,
    lastDate,
    about,
    hasRecruiterAccess,
    hasInterviews,
    hasOwnInterviewHours:
      fair.interviewsStartAt !== fair.startsAt ||
      fair.interviewsEndAt !== fair.endsAt,
    interviewsStartAt: convertToLocalTime(fair.interviewsStartAt, timeZone),
    interviewsEndAt: convertToLocalTime(fair.interviewsEndAt, timeZone),
    interviewSlotMinutes: String(fair.interviewSlotMinutes),
    movesNotifications: true,
  };
}

function convertToFields({
  date,
  startTime,
  endTime,
  isMultiDay,
  lastDate,
  hasOwnInterviewHours,
  ...values
}: FairValues): FairFields {
  const startsAt = `${date}T${startTime}`;
  const endsAt = `${isMultiDay ? lastDate : date}T${endTime}`;
  return {
    ...values,
    startsAt,
    endsAt,
    interviewsStartAt:
      (hasOwnInterviewHours && values.interviewsStartAt) || startsAt,
    interviewsEndAt: (hasOwnInterviewHours && values.interviewsEndAt) || endsAt,
    interviewSlotMinutes: Number(values.interviewSlotMinutes),
  };
}

export function updateFair(
  fairId: string,
  body: Schemas['FairUpdate'],
): Promise<Fair> {
  return getData(
    api.PATCH('/admin/fairs/{fair_id}', {
      params: { path: { fair_id: fairId } },
      body,
    }),
  );
}

function confirmCancelingInterviews(error: unknown): Promise<boolean> {
  return confirmAction({
    title: 'Cancel all booked interviews?',
    message: `${getErrorMessage(error)} Saving this change cancels them and tells both sides. It can't be undone.`,
    confirmLabel: 'Save and cancel interviews',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

async function saveFairChanges(
  fairId: string,
  changes: Schemas['FairUpdate'],
): Promise<Fair> {
  try {
    return await updateFair(fairId, changes);
  } catch (error) {
    if (
      hasErrorCode(error, 'interviews_exist') &&
      (await confirmCancelingInterviews(error))
    ) {
      return updateFair(fairId, { ...changes, cancelsInterviews: true });
    }
    throw error;
  }
}

export const fairAdapter: RecordAdapter<Fair, FairValues, FairFields> = {
  convertToValues,
  convertToFields,
  dependentFields: {
    timeZone: ['startsAt', 'endsAt', 'movesNotifications'],
    startsAt: ['movesNotifications'],
  },
  formFieldNames: { startsAt: 'startTime', endsAt: 'endTime' },
  create: (id, fields) =>
    getData(
      api.POST('/admin/fairs', {
        body: { ...omit(fields, ['movesNotifications']), id },
      }),
    ),
  update: saveFairChanges,
};
