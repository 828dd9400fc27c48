import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, gradients } from '../utils/theme';

export function PageBackground(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      <LinearGradient
        colors={gradients.pageTopRight}
        locations={[0, 0.5]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={gradients.pageBottomLeft}
        locations={[0, 0.45]}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface, pointerEvents: 'none' },
});
