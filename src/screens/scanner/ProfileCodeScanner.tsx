import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { LoadingView } from '../../components/LoadingView';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../services/ServicesContext';
import { useCameraState } from './useCameraState';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

type ProfileCodeScannerProps = Pick<
  ViewfinderProps,
  'onScan' | 'previousProfileCode'
>;

/** Grows to fill its parent. */
export function ProfileCodeScanner(
  viewfinderProps: ProfileCodeScannerProps,
): ReactElement {
  const { camera } = useServices();
  const { cameraState, requestPermission } = useCameraState();
  const [hasFailed, setHasFailed] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera-outline"
        tone="warning"
        title="The camera stopped."
        message="Another app may be using it."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }

  switch (cameraState?.access) {
    case undefined:
      return <LoadingView />;
    case 'undetermined':
      return (
        <EmptyState
          icon="scan"
          title="Scan profile codes"
          message="The camera reads a candidate’s QR code, even with no signal. No picture is saved."
          action={{ label: 'Turn on the camera', onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title="Camera access is off."
          message="To scan codes, allow Fair Planner to use the camera in Settings."
          action={{
            label: 'Open Settings',
            onPress: () => void camera.openSettings(),
          }}
        />
      );
    case 'missing':
      return (
        <EmptyState
          icon="camera-outline"
          tone="neutral"
          title="No camera found."
          message="Type the six characters under the candidate’s QR code."
        />
      );
    case 'granted':
      return (
        <Viewfinder
          {...viewfinderProps}
          isCameraOn={isFocused && isForeground}
          hasTorch={cameraState.hasTorch}
          onError={() => setHasFailed(true)}
        />
      );
  }
}
