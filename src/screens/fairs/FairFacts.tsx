import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Fair } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { formatDateRange } from '../../utils/dateFormat';
import { spacing } from '../../utils/theme';

export function FactLine({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color="secondary" />
      <AppText variant="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** The fair's hours and venue, one line each. */
export function FairFacts({ fair }: { fair: Fair }): ReactElement {
  return (
    <>
      <FactLine
        icon="time-outline"
        text={formatDateRange(fair.startsAt, fair.endsAt, fair.timeZone)}
      />
      <FactLine icon="location-outline" text={`${fair.venue} · ${fair.city}`} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, minWidth: 0 },
});
