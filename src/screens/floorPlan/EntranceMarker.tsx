import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { colors, radii } from '../../utils/theme';
import type { Point } from './camera';

interface EntranceMarkerProps {
  position: Point;
  inverseScaleStyle: AnimatedStyle<ViewStyle>;
}

const MARKER_WIDTH = 74;
const MARKER_HEIGHT = 22;

export function EntranceMarker({
  position,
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
      <AppText variant="caption" color="onPrimary" allowFontScaling={false}>
        Entrance
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    marginLeft: -MARKER_WIDTH / 2,
    marginTop: -MARKER_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
});
