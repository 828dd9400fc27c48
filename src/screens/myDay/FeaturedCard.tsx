import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { colors, gradients, radii, shadows, spacing } from '../../utils/theme';

const RING_SIZES = [132, 220];

interface FeaturedCardProps {
  icon: IconName;
  overline: string;
  title: string;
  children: ReactNode;
}

/** The dark card at the top of My Day. */
export function FeaturedCard({
  icon,
  overline,
  title,
  children,
}: FeaturedCardProps): ReactElement {
  return (
    <View style={styles.card}>
      <LinearGradient
        colors={gradients.featuredCard}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={styles.background}
      >
        {RING_SIZES.map(size => (
          <View
            key={size}
            style={[
              styles.ring,
              {
                width: size,
                height: size,
                top: 24 - size / 2,
                right: 24 - size / 2,
              },
            ]}
          />
        ))}
      </LinearGradient>
      <View style={styles.heading}>
        <View style={styles.line}>
          <Icon name={icon} size={14} color="inverseAccent" />
          <AppText variant="overline" color="inverseAccent" style={styles.text}>
            {overline}
          </AppText>
        </View>
        <AppText variant="display" color="onPrimary" role="heading">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

export interface FeaturedFact {
  icon: IconName;
  text: string;
}

/** Omits the facts whose `text` is empty. */
export function FeaturedFacts({
  facts,
}: {
  facts: FeaturedFact[];
}): ReactElement {
  return (
    <View style={styles.facts}>
      {facts
        .filter(({ text }) => text !== '')
        .map(({ icon, text }) => (
          <View key={icon} style={styles.line}>
            <Icon name={icon} size={16} color="inverseSecondary" />
            <AppText
              variant="secondary"
              color="inverseSecondary"
              numberOfLines={2}
              style={styles.text}
            >
              {text}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseAccent,
    opacity: 0.07,
  },
  heading: { gap: spacing.xxs },
  facts: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
