import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { spacing } from '../../utils/theme';
import { CandidateCard } from './CandidateCard';
import type { Candidate } from './candidates';
import { getContactDetails } from './contactDetails';

/** The candidate's card with their contact details written out. */
export function CandidateProfile({
  candidate: { assessments, primaryAssessment },
}: {
  candidate: Candidate;
}): ReactElement {
  const contact = getContactDetails(assessments);
  const lines: { icon: IconName; text?: string }[] = [
    { icon: 'school-outline', text: primaryAssessment.seeker?.university },
    { icon: 'mail-outline', text: contact.email },
    { icon: 'call-outline', text: contact.phone },
    { icon: 'chatbubble-outline', text: contact.otherContact },
  ];

  return (
    <CandidateCard candidate={primaryAssessment} contact={contact}>
      {lines
        .filter(line => line.text)
        .map(({ icon, text }) => (
          <View key={icon} style={styles.line}>
            <Icon name={icon} size={16} color="secondary" />
            <AppText selectable style={styles.text}>
              {text}
            </AppText>
          </View>
        ))}
    </CandidateCard>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, minWidth: 0 },
});
