import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { colors, radii } from '../../utils/theme';
import type { Point } from './camera';
import { ENTRANCE_SIZE } from './cameraRequest';

interface EntranceMarkerProps {
  position: Point;
  /** In points below `position`. */
  labelOffset: number;
  inverseScaleStyle: AnimatedStyle<ViewStyle>;
}

export function EntranceMarker({
  position,
  labelOffset,
  inverseScaleStyle,
}: EntranceMarkerProps): ReactElement {
  return (
    <Animated.View
      style={[
        styles.marker,
        { left: `${position.x * 100}%`, top: `${position.y * 100}%` },
        inverseScaleStyle,
      ]}
    >
      <View style={[styles.label, { top: labelOffset }]}>
        <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
          Entrance
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    ...ENTRANCE_SIZE,
    marginLeft: -ENTRANCE_SIZE.width / 2,
    marginTop: -ENTRANCE_SIZE.height / 2,
  },
  label: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
});
