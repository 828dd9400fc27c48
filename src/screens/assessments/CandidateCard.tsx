import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Tag } from '../../components/Tag';
import type { AssessmentRow } from '../../db/assessmentRepository';
import { useOpenLink } from '../../hooks/useOpenLink';
import { joinDetails } from '../../utils/joinDetails';
import { buildMailtoUrl } from '../../utils/mailtoUrl';
import { spacing } from '../../utils/theme';
import { getCandidateName } from './assessmentValues';

type Candidate = Pick<
  AssessmentRow,
  'seeker' | 'seekerCode' | 'isCodeUnknown' | 'walkUpName' | 'walkUpContact'
>;

interface CandidateCardProps {
  candidate: Candidate;
  action?: ReactNode;
  children?: ReactNode;
}

export function CandidateCard({
  candidate,
  action,
  children,
}: CandidateCardProps): ReactElement {
  const { seeker, seekerCode, isCodeUnknown, walkUpContact } = candidate;
  const openLink = useOpenLink();
  const name = getCandidateName(candidate);
  const resumeUrl = seeker?.resumeUrl;
  const isWalkUp = !seekerCode || isCodeUnknown;
  const detailLines = [
    joinDetails(isWalkUp ? 'Walk-up' : seeker?.certArea, seekerCode),
    seeker ? seeker.gradePrefs.join(', ') : walkUpContact,
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} shape="circle" />
        <View style={styles.text}>
          <AppText variant="section" headingLevel={2} numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="secondary" selectable>
            {detailLines.filter(Boolean).join('\n')}
          </AppText>
          {isCodeUnknown && (
            <View style={styles.status}>
              <Tag label="Code not found" tone="danger" icon="alert-circle" />
            </View>
          )}
        </View>
        {action}
      </View>
      {seeker && (
        <View style={styles.links}>
          {resumeUrl ? (
            <Chip
              label="Résumé"
              icon="document-text"
              isHighlighted
              onPress={() => openLink(resumeUrl)}
            />
          ) : null}
          <Chip
            label="E-mail"
            aria-label={`E-mail ${seeker.email}`}
            icon="mail-outline"
            onPress={() => openLink(buildMailtoUrl(seeker.email))}
          />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  status: { alignItems: 'flex-start' },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
