import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import { Touchable } from '../../components/Touchable';
import type { ExhibitorDetail } from '../../db/exhibitorDetail';
import { useOpenLink } from '../../hooks/useOpenLink';
import { buildMailtoUrl } from '../../utils/mailtoUrl';
import { listFittingSubjects } from '../../utils/profileMatch';
import { resolveSubjects } from '../../utils/subjects';
import { spacing } from '../../utils/theme';

interface TagSectionProps {
  title: string;
  values: string[];
  matchingValues?: string[];
}

function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="overline" role="heading">
      {title}
    </AppText>
  );
}

function TagSection({
  title,
  values,
  matchingValues = [],
}: TagSectionProps): ReactNode {
  if (values.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <TagList>
        {values.map(value =>
          matchingValues.includes(value) ? (
            <View
              key={value}
              accessible
              role="img"
              aria-label={`${value}, fits your profile`}
              style={styles.matchingTag}
            >
              <Tag label={value} tone="match" icon="checkmark" />
            </View>
          ) : (
            <Tag key={value} label={value} />
          ),
        )}
      </TagList>
    </View>
  );
}

export function AboutCard({
  exhibitor,
}: {
  exhibitor: ExhibitorDetail;
}): ReactElement {
  const openLink = useOpenLink();
  const {
    applicationUrl,
    description,
    incentives,
    matchCriteria,
    contactEmail,
  } = exhibitor;
  const fittingNames = listFittingSubjects(matchCriteria);
  const fittingSubjects = exhibitor.subjects.filter(subject =>
    resolveSubjects([subject]).some(name => fittingNames.includes(name)),
  );
  return (
    <Card>
      <AppText variant="section" role="heading">
        About
      </AppText>
      <AppText color={description ? 'body' : 'secondary'}>
        {description || 'No description yet. Ask about them at their booth.'}
      </AppText>
      <TagSection
        title="Grade levels"
        values={exhibitor.gradeLevels}
        matchingValues={matchCriteria.gradeLevels}
      />
      <TagSection
        title="Subjects"
        values={exhibitor.subjects}
        matchingValues={fittingSubjects}
      />
      <TagSection title="Hiring regions" values={exhibitor.regions} />
      {incentives.length > 0 && (
        <View style={styles.section}>
          <SectionTitle title="Incentives" />
          {incentives.map(incentive => (
            <View key={incentive} style={styles.incentive}>
              <Icon name="gift-outline" size={18} />
              <AppText style={styles.rowText}>{incentive}</AppText>
            </View>
          ))}
        </View>
      )}
      {contactEmail && (
        <View>
          <SectionTitle title="Contact" />
          <Touchable
            role="link"
            style={styles.contact}
            onPress={() => openLink(buildMailtoUrl(contactEmail))}
          >
            <Icon name="mail-outline" size={18} color="primary" />
            <AppText color="primary" style={styles.rowText}>
              {contactEmail}
            </AppText>
          </Touchable>
        </View>
      )}
      {applicationUrl && (
        <Button
          label="Apply online"
          icon="open-outline"
          variant="secondary"
          size="compact"
          onPress={() => openLink(applicationUrl)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  matchingTag: { maxWidth: '100%' },
  incentive: { flexDirection: 'row', gap: spacing.sm },
  contact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
});
