import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { spacing } from '../../utils/theme';
import { useShowOnMap } from '../exhibitors/useShowOnMap';
import { FactLine } from '../fairs/FairFacts';
import {
  formatInterviewStart,
  formatInterviewTime,
} from '../interviews/interviewTimes';
import { useNote } from '../notes/useNote';
import { formatLocation, getSeekerStatusTag } from './myDayText';
import { AnswerButtons } from './OfferCard';
import { hasEnded } from './seekerSchedule';
import type { Answer } from './useAnswerInterview';

interface InterviewSheetProps {
  entry: SeekerInterview;
  /** Another interview that holds the same slot. */
  conflict: SeekerInterview | undefined;
  timeZone: string;
  now: number;
  onAnswer: (answer: Answer) => void;
  onClose: () => void;
}

export function InterviewSheet({
  entry,
  conflict,
  timeZone,
  now,
  onAnswer,
  onClose,
}: InterviewSheetProps): ReactElement {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const { interview, booth } = entry;
  const {
    exhibitorId,
    exhibitorName,
    interviewerName,
    interviewerEmail,
    status,
  } = interview;
  const noteText = useNote(exhibitorId).data?.text.trim();
  const location = formatLocation(entry);

  function answerAndClose(answer: Answer): void {
    onClose();
    onAnswer(answer);
  }

  function renderActions(): ReactNode {
    if (status === 'canceled') {
      return null;
    }
    if (interview.isPrivate) {
      return (
        <Button
          label="Edit or remove"
          variant="secondary"
          onPress={() => {
            onClose();
            navigation.navigate('PaperInterview', {
              interviewId: interview.id,
            });
          }}
        />
      );
    }
    if (hasEnded(interview, now)) {
      return null;
    }
    if (status === 'offered') {
      return (
        <AnswerButtons
          exhibitorName={exhibitorName}
          onAnswer={answerAndClose}
        />
      );
    }
    if (status === 'accepted') {
      return (
        <Button
          label="Decline instead"
          variant="secondary"
          onPress={() => answerAndClose('declined')}
        />
      );
    }
    return conflict ? (
      <Notice
        message={`You have ${conflict.interview.exhibitorName} at this time now. Ask at the booth for another time.`}
      />
    ) : (
      <Button
        label="Accept instead"
        onPress={() => answerAndClose('accepted')}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={exhibitorName}
      onClose={onClose}
      footer={renderActions()}
    >
      <View style={styles.facts}>
        <TagList>
          <Tag {...getSeekerStatusTag(entry, now)} />
        </TagList>
        <FactLine
          icon="time-outline"
          text={`${formatInterviewStart(interview.startsAt, timeZone)} – ${formatInterviewTime(interview.endsAt, timeZone)}`}
        />
        {location !== '' && (
          <FactLine icon="location-outline" text={location} />
        )}
        {interviewerName !== '' && (
          <FactLine icon="person-outline" text={interviewerName} />
        )}
        {interviewerEmail && (
          <FactLine icon="mail-outline" text={interviewerEmail} />
        )}
      </View>
      <View>
        {booth && (
          <MenuRow
            icon="map-outline"
            title={`Show booth ${booth.label} on the map`}
            onPress={() => {
              onClose();
              showOnMap(booth.id);
            }}
          />
        )}
        <MenuRow
          icon="document-text-outline"
          title={noteText ? 'My note' : 'Add a note'}
          subtitle={noteText}
          onPress={() => {
            onClose();
            navigation.navigate('NoteEditor', { exhibitorId });
          }}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.sm },
});
