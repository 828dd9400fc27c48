import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { formatDate } from '../utils/dateFormat';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TitleHeader, type TitleHeaderProps } from './TitleHeader';
import { Touchable } from './Touchable';

export function TabHeader(
  props: Omit<TitleHeaderProps, 'overline'>,
): ReactElement {
  return <TitleHeader overline={<FairSwitcher />} {...props} />;
}

function FairSwitcher(): ReactElement {
  const navigation = useNavigation();
  const fair = useRequiredActiveFair();
  const date = formatDate(fair.startsAt, fair.timeZone);

  return (
    <Touchable
      aria-label={`${fair.name} · ${date}, switch fair`}
      onPress={() => navigation.navigate('FairPicker')}
      style={styles.switcher}
    >
      <AppText
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="label"
        color="primary"
        numberOfLines={1}
        style={styles.name}
      >
        {fair.name}
      </AppText>
      <AppText
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        variant="label"
        color="primary"
        style={styles.date}
      >
        · {date}
      </AppText>
      <Icon name="chevron-down" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margins extend the touch target over the header's padding and the top of the title.
  switcher: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    marginTop: -spacing.sm,
    marginBottom: -14,
    paddingVertical: 13,
  },
  name: { flexShrink: 1 },
  date: { flexShrink: 0 },
});
