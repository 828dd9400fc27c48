import { sortBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Interview } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { colors, spacing } from '../../../utils/theme';
import { getSlotTimes } from '../interviewSlots';
import { formatInterviewStart, formatSlotTime } from '../interviewTimes';
import { useDiscardInterviewEdit } from '../useInterviews';
import type { Rejection } from './boothEntries';
import { formatRejectionReason, formatRejectionTitle } from './boothLabels';
import { listNearestFreeSlots } from './slotAvailability';
import type { Booth } from './useBooth';
import { useOpenOffer } from './useOpenOffer';
import { useSlotAvailability } from './useSlotAvailability';

const SUGGESTION_COUNT = 3;

interface RejectedOfferCardProps {
  booth: Booth;
  entry: InterviewEntry;
  rejection: Rejection;
}

/** An offer or a move that the server rejected. It stays until it is rebooked or discarded. */
export function RejectedOfferCard({
  booth,
  entry,
  rejection,
}: RejectedOfferCardProps): ReactElement {
  const { attempt, isRebookable } = rejection;
  const discardEdit = useDiscardInterviewEdit();
  const { openOffer } = useOpenOffer(attempt.fairId);

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name="alert-circle" color="danger" />
        <View style={styles.text}>
          <AppText variant="row">
            {formatRejectionTitle(entry, rejection, booth.timeZone)}
          </AppText>
          <AppText variant="secondary">
            {formatRejectionReason(entry, rejection, booth.timeZone)}
          </AppText>
        </View>
      </View>
      {isRebookable && <NearestTimes booth={booth} attempt={attempt} />}
      <View style={styles.actions}>
        <Button
          label={entry.confirmed ? 'Discard change' : 'Discard offer'}
          variant="text"
          onPress={() => discardEdit(attempt.id)}
        />
        {isRebookable && (
          <Button
            label="All times"
            variant="text"
            onPress={() => openOffer(attempt)}
          />
        )}
      </View>
    </Card>
  );
}

function NearestTimes({
  booth,
  attempt,
}: {
  booth: Booth;
  attempt: Interview;
}): ReactNode {
  const { openOffer } = useOpenOffer(attempt.fairId);
  const { slots, getConflict } = useSlotAvailability(booth, {
    interviewId: attempt.id,
    interviewerId: attempt.interviewerId ?? booth.user.id,
    seekerCode: attempt.isWalkUp ? null : attempt.seekerCode,
  });
  if (!slots) {
    return null;
  }
  const nearestSlots = listNearestFreeSlots(
    slots,
    getConflict,
    Date.parse(attempt.startsAt),
  ).slice(0, SUGGESTION_COUNT);

  return (
    <View style={styles.times}>
      <AppText variant="caption" style={styles.timesLabel}>
        {nearestSlots.length > 0
          ? 'Nearest free times'
          : 'No time is free for both'}
      </AppText>
      {sortBy(nearestSlots, ['startMs']).map(slot => {
        const { startsAt } = getSlotTimes(slot);
        return (
          <Chip
            key={slot.index}
            label={formatSlotTime(startsAt, booth.timeZone)}
            aria-label={`Rebook for ${formatInterviewStart(startsAt, booth.timeZone)}`}
            isHighlighted
            onPress={() => openOffer(attempt, slot.index)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: 0,
    borderColor: colors.danger,
  },
  summary: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xxs },
  times: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  timesLabel: { width: '100%', marginTop: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
});
