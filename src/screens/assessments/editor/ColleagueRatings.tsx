import { type ReactNode, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import type { LocalAssessment } from '../../../db/assessmentQueries';
import type { CodeMatch } from '../../../db/assessmentRepository';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { colors, spacing } from '../../../utils/theme';
import type { CandidateValues } from '../assessmentSchema';
import { filterByPerson } from '../candidates';
import { FollowUpTag, RatingFigure } from '../RatingSummary';

interface ColleagueRatingsProps {
  codeMatch: CodeMatch;
  boothAssessments: LocalAssessment[];
}

/** Lists the colleagues who have met the candidate in the form. */
export function ColleagueRatings({
  codeMatch: { seeker, isCodeUnknown },
  boothAssessments,
}: ColleagueRatingsProps): ReactNode {
  const userId = useCurrentUser().id;
  const [seekerCode, walkUpName, walkUpContact] = useWatch<
    CandidateValues,
    ['seekerCode', 'walkUpName', 'walkUpContact']
  >({ name: ['seekerCode', 'walkUpName', 'walkUpContact'] });
  const assessments = useMemo(
    () =>
      filterByPerson(boothAssessments, {
        seeker,
        isCodeUnknown,
        seekerCode,
        walkUpName,
        walkUpContact,
      }),
    [
      boothAssessments,
      seeker,
      isCodeUnknown,
      seekerCode,
      walkUpName,
      walkUpContact,
    ],
  ).filter(item => item.recruiterId !== userId);

  if (assessments.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      {assessments.map(({ id, recruiterName, overall, followUp }) => (
        <View key={id} accessible style={styles.row}>
          <Icon name="people-outline" size={16} color="secondary" />
          <AppText variant="secondary" numberOfLines={1} style={styles.name}>
            Met by {recruiterName}
          </AppText>
          <FollowUpTag followUp={followUp} />
          <RatingFigure rating={overall} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.xxs,
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
