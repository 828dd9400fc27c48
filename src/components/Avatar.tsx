import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitials, getMonogramColors } from '../utils/monogram';
import { colors, fonts } from '../utils/theme';

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: number;
  shape?: 'rounded' | 'circle';
}

/** Shows the image, or a monogram of `name` when there is none or it fails to load. */
export function Avatar({
  name,
  imageUri,
  size = 48,
  shape = 'rounded',
}: AvatarProps): ReactElement {
  // Holds the URI and not a flag, because lists recycle this component across rows.
  const [failedUri, setFailedUri] = useState<string>();
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: size * (shape === 'circle' ? 0.5 : 0.3),
  };

  if (imageUri && imageUri !== failedUri) {
    return (
      <View aria-hidden style={[styles.imageFrame, frameStyle]}>
        <Image
          source={imageUri}
          recyclingKey={imageUri}
          cachePolicy="memory-disk"
          contentFit="contain"
          accessibilityLabel=""
          onError={() => setFailedUri(imageUri)}
          style={styles.image}
        />
      </View>
    );
  }

  const { foreground, background } = getMonogramColors(name);
  return (
    <View
      aria-hidden
      style={[styles.monogram, frameStyle, { backgroundColor: background }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: foreground, fontSize: size * 0.34 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  imageFrame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.surface,
  },
  image: { flex: 1 },
  monogram: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: fonts.heading },
});
