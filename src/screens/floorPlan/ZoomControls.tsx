import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { spacing } from '../../utils/theme';
import { type Camera, clampZoom, type Viewport, ZOOM_STEP } from './camera';

interface ZoomControlsProps {
  camera: Camera;
  viewport: Viewport;
  onMoveCamera: (camera: Camera) => void;
  onShowOverview: () => void;
}

export function ZoomControls({
  camera,
  viewport,
  onMoveCamera,
  onShowOverview,
}: ZoomControlsProps): ReactElement {
  function zoomBy(factor: number): void {
    onMoveCamera(
      clampZoom({ ...camera, zoom: camera.zoom * factor }, viewport),
    );
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon="add"
        label="Zoom in"
        isRepeatable
        onPress={() => zoomBy(ZOOM_STEP)}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        isRepeatable
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="scan-outline"
        label="Show all pins"
        onPress={onShowOverview}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    gap: spacing.xs,
  },
});
