import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { SeekerProfile } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useOpenLink } from '../../hooks/useOpenLink';
import { joinDetails } from '../../utils/joinDetails';
import { buildAssessLink } from '../../utils/profileCode';
import { colors, spacing } from '../../utils/theme';
import { encodeBusySlots } from '../interviews/interviewSlots';
import { useBusySlots } from './useBusySlots';

const QR_CODE_SIZE = 176;

interface ProfileCodeCardProps {
  displayName: string;
  profile: SeekerProfile;
}

export function ProfileCodeCard({
  displayName,
  profile,
}: ProfileCodeCardProps): ReactElement {
  const { profileCode, certArea, gradePrefs, resumeUrl } = profile;
  const fairId = useActiveFair()?.id;
  const busy = encodeBusySlots(useBusySlots());
  const openLink = useOpenLink();
  const summary = joinDetails(certArea, gradePrefs.join(', '));

  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="headline" align="center" role="heading">
          {displayName}
        </AppText>
        {summary !== '' && (
          <AppText variant="secondary" align="center">
            {summary}
          </AppText>
        )}
      </View>
      <View accessible role="img" aria-label="QR code of your profile code">
        <QRCode
          value={buildAssessLink({
            profileCode,
            name: displayName,
            fairId,
            busy,
          })}
          size={QR_CODE_SIZE}
          ecl="L"
          color={colors.heading}
          backgroundColor={colors.surface}
        />
      </View>
      <View style={styles.text}>
        <View
          accessible
          role="group"
          aria-label={`Profile code ${[...profileCode].join(' ')}`}
        >
          <AppText
            variant="profileCode"
            align="center"
            allowFontScaling={false}
          >
            {profileCode}
          </AppText>
        </View>
        <AppText variant="secondary" align="center">
          {describeSharedDetails(profile)}
        </AppText>
      </View>
      {resumeUrl ? (
        <Chip
          label="My résumé"
          icon="document-text-outline"
          onPress={() => openLink(resumeUrl)}
        />
      ) : null}
    </Card>
  );
}

function describeSharedDetails(profile: SeekerProfile): string {
  const details = [
    'name',
    'e-mail',
    profile.phone && 'phone',
    profile.university && 'university',
    profile.certArea && 'certification',
    profile.gradePrefs.length > 0 && 'grades',
    profile.resumeUrl && 'résumé link',
  ].filter(Boolean);
  const lastDetail = details.pop();
  return `This code shares your ${details.join(', ')} and ${lastDetail}.`;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md },
  text: { alignSelf: 'stretch', gap: spacing.xxs },
});
