import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { Interviewer } from '../../../api/types';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { saveOfferDefaults } from '../../../db/offerRepository';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useUpdateProfile } from '../../../hooks/useUpdateProfile';
import type { RootStackParamList } from '../../../navigation/routes';
import { shortTextSchema } from '../../../utils/textSchemas';
import { listSlots, type Slot } from '../interviewSlots';
import { useSaveInterview } from '../useInterviews';
import { findEntry, getRejection, isBooked } from './boothEntries';
import { buildOffer } from './buildOffer';
import { listNearestFreeSlots } from './slotAvailability';
import type { Booth } from './useBooth';
import {
  type SlotAvailability,
  useSlotAvailability,
} from './useSlotAvailability';

const offerSchema = z.object({
  interviewerId: z.string(),
  userName: shortTextSchema,
  location: shortTextSchema,
  sharesEmail: z.boolean(),
});

type OfferValues = z.infer<typeof offerSchema>;
export type OfferParams = RootStackParamList['InterviewOffer'];

export interface OfferFormState extends SlotAvailability {
  form: UseFormReturn<OfferValues>;
  /** The interview as it was when the form opened; undefined for a new offer. */
  initialEntry: InterviewEntry | undefined;
  interviewer: Interviewer;
  isUserNameRequired: boolean;
  /** The slot that the interview holds before a move. */
  bookedSlot: Slot | undefined;
  selectedSlot: Slot | undefined;
  selectSlot: (slot: Slot) => void;
  isSaving: boolean;
  saveError: Error | null;
  submitOffer: () => void;
}

function getDefaultValues(
  { user, offerDefaults, boothLabel }: Booth,
  entry: InterviewEntry | undefined,
): OfferValues {
  const interview = entry?.edit ?? entry?.interview;
  return {
    interviewerId: interview?.interviewerId ?? user.id,
    userName: user.displayName,
    location:
      interview?.location ??
      offerDefaults?.location ??
      (boothLabel ? `Booth ${boothLabel}` : ''),
    sharesEmail:
      interview?.interviewerId === user.id
        ? interview.interviewerEmail !== null
        : (offerDefaults?.sharesEmail ?? false),
  };
}

export function useOfferForm(
  booth: Booth,
  params: OfferParams,
  onSaved: () => void,
): OfferFormState {
  const { user, membership, fair } = booth;
  const entry = findEntry(booth.entries, params.interviewId);
  const [initialEntry] = useState(entry);
  const form = useForm({
    resolver: zodResolver(offerSchema),
    defaultValues: getDefaultValues(booth, initialEntry),
  });
  const interviewerId = useWatch({
    control: form.control,
    name: 'interviewerId',
  });
  const interviewer =
    booth.interviewers.find(({ id }) => id === interviewerId) ?? user;
  const isUserNameRequired =
    interviewer.id === user.id && user.displayName === '';
  const availability = useSlotAvailability(booth, {
    interviewId: params.interviewId,
    interviewerId: interviewer.id,
    seekerCode: initialEntry?.interview.isWalkUp
      ? null
      : params.interviewee.seekerCode,
  });
  const [chosenIndex, setChosenIndex] = useState(params.slotIndex);

  // A booked interview keeps its own slot after the start, so that its location can still change.
  const bookedStartMs =
    initialEntry && isBooked(initialEntry)
      ? Date.parse(initialEntry.interview.startsAt)
      : null;
  const slots =
    fair &&
    availability.slots &&
    listSlots(fair).filter(
      ({ index, startMs }) =>
        startMs === bookedStartMs ||
        availability.slots?.some(slot => slot.index === index),
    );
  const bookedSlot = slots?.find(({ startMs }) => startMs === bookedStartMs);
  const selectedSlot = slots && findSelectedSlot(slots);

  /** Until the user chooses, this is the free slot nearest to the interview's, or the first. */
  function findSelectedSlot(candidates: Slot[]): Slot | undefined {
    const { getConflict } = availability;
    if (chosenIndex !== undefined) {
      return candidates.find(
        slot => slot.index === chosenIndex && !getConflict(slot)?.isBlocking,
      );
    }
    const target =
      initialEntry &&
      (getRejection(initialEntry)?.attempt ?? initialEntry.interview);
    const targetMs = target ? Date.parse(target.startsAt) : 0;
    return bookedSlot?.startMs === targetMs &&
      !getConflict(bookedSlot)?.isBlocking
      ? bookedSlot
      : listNearestFreeSlots(candidates, getConflict, targetMs)[0];
  }

  const { mutateAsync: updateProfile } = useUpdateProfile();
  const writeDefaults = useDatabaseWrite(saveOfferDefaults);
  const saveInterview = useSaveInterview();
  const save = useMutation({
    mutationFn: async ({
      slot,
      userName,
      location,
      sharesEmail,
    }: OfferValues & { slot: Slot }) => {
      if (isUserNameRequired) {
        await updateProfile({ displayName: userName });
      }
      await writeDefaults({
        exhibitorId: membership.exhibitorId,
        location,
        sharesEmail,
      });
      const displayName = isUserNameRequired
        ? userName
        : interviewer.displayName;
      await saveInterview(
        buildOffer(
          booth,
          { ...params, entry },
          {
            slot,
            location,
            sharesEmail,
            interviewer: { ...interviewer, displayName },
          },
        ),
      );
    },
    onSuccess: onSaved,
  });

  return {
    ...availability,
    slots,
    form,
    initialEntry,
    interviewer,
    isUserNameRequired,
    bookedSlot,
    selectedSlot,
    selectSlot: slot => setChosenIndex(slot.index),
    isSaving: save.isPending || save.isSuccess,
    saveError: save.error,
    submitOffer: form.handleSubmit(values => {
      if (isUserNameRequired && values.userName === '') {
        form.setError(
          'userName',
          { message: 'Enter your name.' },
          { shouldFocus: true },
        );
      } else if (selectedSlot) {
        save.mutate({ ...values, slot: selectedSlot });
      }
    }),
  };
}
