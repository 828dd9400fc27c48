import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import { spacing } from '../../utils/theme';

interface ExhibitorLinkProps {
  exhibitor: ExhibitorListing;
  subtitle: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** An exhibitor's name in a booth card or the booth list; opens its detail. */
export function ExhibitorLink({
  exhibitor,
  subtitle,
  leading,
  trailing,
}: ExhibitorLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.link}
      onPress={() =>
        navigation.navigate('ExhibitorDetail', { exhibitorId: exhibitor.id })
      }
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {exhibitor.name}
        </AppText>
        <AppText variant="secondary" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
