import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Tag } from '../../components/Tag';
import type { AssessmentRow } from '../../db/assessmentQueries';
import { useOpenLink } from '../../hooks/useOpenLink';
import { joinDetails } from '../../utils/joinDetails';
import { buildMailtoUrl } from '../../utils/mailtoUrl';
import { buildTelUrl } from '../../utils/phoneNumber';
import { spacing } from '../../utils/theme';
import { getCandidateName } from './assessmentValues';
import type { ContactDetails } from './contactDetails';

interface CandidateCardProps {
  candidate: Pick<
    AssessmentRow,
    'seeker' | 'seekerCode' | 'isCodeUnknown' | 'walkUpName'
  >;
  contact: ContactDetails;
  action?: ReactNode;
  children?: ReactNode;
  footer?: ReactNode;
}

export function CandidateCard({
  candidate,
  contact,
  action,
  children,
  footer,
}: CandidateCardProps): ReactElement {
  const { seeker, seekerCode, isCodeUnknown } = candidate;
  const name = getCandidateName(candidate);
  const isWalkUp = !seekerCode || isCodeUnknown;
  const detailLines = [
    joinDetails(isWalkUp ? 'Walk-up' : seeker?.certArea, seekerCode),
    seeker?.gradePrefs.join(', '),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar name={name} size={44} shape="circle" />
        <View style={styles.text}>
          <AppText variant="section" role="heading" numberOfLines={3}>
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
      {children}
      <LinkChips {...contact} resumeUrl={seeker?.resumeUrl} />
      {footer}
    </Card>
  );
}

function LinkChips({
  resumeUrl,
  email,
  phone,
}: ContactDetails & { resumeUrl?: string | null }): ReactNode {
  const openLink = useOpenLink();

  if (!resumeUrl && !email && !phone) {
    return null;
  }
  return (
    <View style={styles.links}>
      {resumeUrl ? (
        <Chip
          label="Résumé"
          icon="document-text"
          isHighlighted
          onPress={() => openLink(resumeUrl)}
        />
      ) : null}
      {email ? (
        <Chip
          label="E-mail"
          aria-label={`E-mail ${email}`}
          icon="mail-outline"
          onPress={() => openLink(buildMailtoUrl(email))}
        />
      ) : null}
      {phone ? (
        <Chip
          label="Call"
          aria-label={`Call ${phone}`}
          icon="call-outline"
          onPress={() => openLink(buildTelUrl(phone))}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  status: { alignItems: 'flex-start', paddingTop: spacing.xxs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
