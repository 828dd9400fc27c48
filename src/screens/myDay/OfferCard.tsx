import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Touchable } from '../../components/Touchable';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { joinDetails } from '../../utils/joinDetails';
import { colors } from '../../utils/theme';
import { formatInterviewStart } from '../interviews/interviewTimes';
import { ExhibitorHeading } from './ExhibitorHeading';
import { describeInterviewChange, formatLocation } from './myDayText';
import type { Answer } from './useAnswerInterview';

interface AnswerButtonsProps {
  exhibitorName: string;
  onAnswer: (answer: Answer) => void;
}

export function AnswerButtons({
  exhibitorName,
  onAnswer,
}: AnswerButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        label="Decline"
        aria-label={`Decline ${exhibitorName}`}
        variant="secondary"
        size="compact"
        onPress={() => onAnswer('declined')}
      />
      <Button
        label="Accept"
        aria-label={`Accept ${exhibitorName}`}
        icon="checkmark"
        size="compact"
        onPress={() => onAnswer('accepted')}
      />
    </ButtonRow>
  );
}

interface OfferCardProps {
  entry: SeekerInterview;
  timeZone: string;
  onAnswer: (answer: Answer) => void;
  onPress: () => void;
}

export function OfferCard({
  entry,
  timeZone,
  onAnswer,
  onPress,
}: OfferCardProps): ReactElement {
  const { exhibitorId, exhibitorName, interviewerName, startsAt } =
    entry.interview;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress}>
        <ExhibitorHeading
          exhibitorId={exhibitorId}
          overline={formatInterviewStart(startsAt, timeZone)}
          name={exhibitorName}
          details={joinDetails(
            formatLocation(entry),
            interviewerName && `with ${interviewerName}`,
          )}
        />
      </Touchable>
      {entry.change?.previous && (
        <Notice {...describeInterviewChange(entry, timeZone)} />
      )}
      <AnswerButtons exhibitorName={exhibitorName} onAnswer={onAnswer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: colors.accent },
});
