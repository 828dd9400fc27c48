import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { useLogoUri } from '../../hooks/useLogoUri';
import { spacing } from '../../utils/theme';

interface ExhibitorHeadingProps {
  exhibitorId: string;
  name: string;
  details: string;
  overline?: string;
}

export function ExhibitorHeading({
  exhibitorId,
  name,
  details,
  overline,
}: ExhibitorHeadingProps): ReactElement {
  const logoUri = useLogoUri(exhibitorId);

  return (
    <View style={styles.row}>
      <Avatar name={name} imageUri={logoUri} size={44} />
      <View style={styles.text}>
        {overline ? (
          <AppText variant="label" color="primary">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="row" numberOfLines={2}>
          {name}
        </AppText>
        {details !== '' && (
          <AppText variant="secondary" numberOfLines={2}>
            {details}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
