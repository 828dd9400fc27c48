import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { colors, radii, spacing } from '../../utils/theme';

interface ArticleImageProps {
  uri: string;
  description: string;
}

/** An image that fails to load gives way to its description and a retry. */
export function ArticleImage({
  uri,
  description,
}: ArticleImageProps): ReactElement {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <Touchable style={styles.fallback} onPress={() => setHasFailed(false)}>
        <Icon name="image-outline" color="secondary" />
        {description !== '' && <AppText align="center">{description}</AppText>}
        <AppText variant="secondary" align="center">
          The picture didn’t load. Tap to try again.
        </AppText>
      </Touchable>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={description}
      contentFit="contain"
      style={styles.image}
      onError={() => setHasFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: radii.md,
    backgroundColor: colors.neutralBackground,
  },
  fallback: {
    width: '100%',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.neutralBackground,
  },
});
