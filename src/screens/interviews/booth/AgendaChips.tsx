import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Interviewer } from '../../../api/types';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { useSnackbar } from '../../../components/Snackbar';
import type { InterviewEntry } from '../../../db/interviewRepository';
import { useShareFile } from '../../../hooks/useShareFile';
import { encodeCsv } from '../../../utils/csv';
import { buildFileName } from '../../../utils/fileName';
import { spacing } from '../../../utils/theme';
import { buildAgendaTable } from './agendaRows';
import { isBooked } from './boothEntries';
import { getInterviewerLabel } from './boothLabels';
import type { Booth } from './useBooth';

interface AgendaChipsProps {
  booth: Booth;
  /** The entries that the shared file lists. */
  visibleEntries: InterviewEntry[];
  interviewer: Interviewer | undefined;
  onSelectInterviewer: (interviewerId: string | null) => void;
  /** The height of what floats above the tab bar. */
  extraBottomOffset?: number;
}

export function AgendaChips({
  booth,
  visibleEntries,
  interviewer,
  onSelectInterviewer,
  extraBottomOffset,
}: AgendaChipsProps): ReactElement {
  const { membership, interviewers, user, timeZone } = booth;
  const shareFile = useShareFile();
  const showSnackbar = useSnackbar();
  const share = useMutation({
    mutationFn: () =>
      shareFile({
        ...encodeCsv(buildAgendaTable(visibleEntries, timeZone)),
        fileName: buildFileName(
          [
            membership.fairName,
            interviewer?.displayName ?? membership.exhibitorName,
            'interviews',
          ],
          'csv',
        ),
      }),
    onError: () =>
      showSnackbar({
        message: 'Couldn’t share the agenda. Try again.',
        extraBottomOffset,
      }),
  });

  return (
    <ChipRow>
      {visibleEntries.some(isBooked) && (
        <Chip
          icon="share-outline"
          label="Share"
          aria-label="Share the agenda"
          onPress={share.mutate}
        />
      )}
      {interviewers.length > 1 && (
        <View role="radiogroup" aria-label="Interviewer" style={styles.group}>
          <Chip
            label="Everyone"
            selectionRole="radio"
            isSelected={!interviewer}
            onPress={() => onSelectInterviewer(null)}
          />
          {interviewers.map(member => (
            <Chip
              key={member.id}
              label={getInterviewerLabel(member, user.id)}
              selectionRole="radio"
              isSelected={member === interviewer}
              onPress={() => onSelectInterviewer(member.id)}
            />
          ))}
        </View>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
});
