import { useCallback, useEffect, useState } from 'react';

import { useIsForeground } from '../../hooks/useIsForeground';
import type { CameraState } from '../../services/services';
import { useServices } from '../../services/ServicesContext';

const NO_CAMERA: CameraState = { access: 'missing', hasTorch: false };

interface CameraStateResult {
  /** Undefined until the device has answered. */
  cameraState: CameraState | undefined;
  requestPermission: () => void;
}

export function useCameraState(): CameraStateResult {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [cameraState, setCameraState] = useState<CameraState>();
  const loadCameraState = useCallback(async () => {
    setCameraState(await camera.getState().catch(() => NO_CAMERA));
  }, [camera]);

  // The user may have changed the permission in Settings.
  useEffect(() => {
    if (isForeground) {
      void loadCameraState();
    }
  }, [isForeground, loadCameraState]);

  return {
    cameraState,
    requestPermission: () =>
      void camera.requestPermission().then(loadCameraState, loadCameraState),
  };
}
