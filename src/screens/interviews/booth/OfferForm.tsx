import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SaveErrorNotice } from '../../../components/SaveErrorNotice';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { spacing } from '../../../utils/theme';
import { getSlotTimes, type Slot } from '../interviewSlots';
import { formatInterviewStart } from '../interviewTimes';
import { SlotGrid } from '../SlotGrid';
import { findCurrentEntry, findEntry, isBooked } from './boothEntries';
import {
  ACCESS_ENDED,
  INTERVIEWS_OFF,
  type Unavailability,
  UnavailableScreen,
} from './BoothGate';
import { explainCancellation } from './boothLabels';
import { OfferFields } from './OfferFields';
import { RejectionNotice, ScheduleNotice } from './OfferNotices';
import type { Booth } from './useBooth';
import { type OfferParams, useOfferForm } from './useOfferForm';

interface OfferFormProps {
  booth: Booth;
  params: OfferParams;
  header: ReactElement;
}

export function OfferForm({
  booth,
  params,
  header,
}: OfferFormProps): ReactElement {
  const { fair, entries, timeZone } = booth;
  const { interviewId, interviewee } = params;
  const navigation = useNavigation();
  const state = useOfferForm(booth, params, () => navigation.goBack());
  const { initialEntry, slots, selectedSlot } = state;
  const isWalkUp =
    initialEntry?.interview.isWalkUp ?? interviewee.seekerCode === null;

  function formatSlot(slot: Slot): string {
    return formatInterviewStart(getSlotTimes(slot).startsAt, timeZone);
  }

  function getSubmitLabel(): string {
    if (!selectedSlot) {
      return 'Choose a time';
    }
    if (!initialEntry || !isBooked(initialEntry)) {
      return `${isWalkUp ? 'Book' : 'Offer'} ${formatSlot(selectedSlot)}`;
    }
    return Date.parse(initialEntry.interview.startsAt) === selectedSlot.startMs
      ? 'Save changes'
      : `Move to ${formatSlot(selectedSlot)}`;
  }

  function findUnavailability(): Unavailability | null {
    if (!fair || state.isAccessClosed) {
      return ACCESS_ENDED;
    }
    if (!fair.hasInterviews) {
      return INTERVIEWS_OFF;
    }
    const interview = findEntry(entries, interviewId)?.interview;
    if (interview?.status === 'canceled') {
      return {
        icon: 'ban',
        title: 'This interview was canceled.',
        message: explainCancellation(interview),
      };
    }
    const otherEntry = findCurrentEntry(
      entries.filter(
        entry => isBooked(entry) && entry.interview.id !== interviewId,
      ),
      interviewee.seekerCode,
      [interviewee.assessmentId ?? ''],
    );
    if (otherEntry) {
      return {
        icon: 'calendar',
        title: 'Your team has already booked this candidate.',
        message: `The interview is at ${formatInterviewStart(otherEntry.interview.startsAt, timeZone)}.`,
        secondaryAction: {
          label: 'Open the interview',
          onPress: () =>
            navigation.dispatch(
              StackActions.replace('BoothInterview', {
                fairId: fair.id,
                interviewId: otherEntry.interview.id,
              }),
            ),
        },
      };
    }
    return slots?.length === 0
      ? {
          icon: 'time',
          title: 'No interview times are left.',
          message: 'The last one at this fair has started.',
        }
      : null;
  }

  const unavailability = findUnavailability();
  if (unavailability) {
    return <UnavailableScreen header={header} reason={unavailability} />;
  }

  const footer = (
    <>
      {selectedSlot && state.getConflict(selectedSlot) && (
        <Notice message="The candidate was busy then. Ask first." />
      )}
      {state.saveError && <SaveErrorNotice />}
      <Button
        label={getSubmitLabel()}
        isDisabled={!selectedSlot}
        isLoading={state.isSaving}
        onPress={state.submitOffer}
      />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer} contentStyle={styles.content}>
      {initialEntry && (
        <RejectionNotice entry={initialEntry} timeZone={timeZone} />
      )}
      <OfferFields booth={booth} state={state} isWalkUp={isWalkUp} />
      <ScheduleNotice
        state={state}
        hasColleagues={booth.interviewers.length > 1}
      />
      <SlotGrid
        slots={slots ?? []}
        timeZone={timeZone}
        selectedIndex={selectedSlot?.index ?? null}
        currentIndex={state.bookedSlot?.index}
        getConflict={state.getConflict}
        onSelect={state.selectSlot}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
