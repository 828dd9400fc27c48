import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  type CameraViewProps,
  getDefaultCameraDevice,
  isScannedCode,
  type PermissionStatus,
  type ScannedObjectType,
  useCameraDevice,
  useObjectOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { type CameraFrame, decodeQrCode } from '../decodeQrCode';
import type {
  CameraService,
  CameraState,
  QrCameraViewProps,
} from '../services';

const SNAPSHOT_INTERVAL_MS = 250;
/** Decoding time grows with the pixel count. */
const FRAME_WIDTH_PX = 480;

// A new array would create a new output and reconfigure the session on each render.
const SCANNED_TYPES: ScannedObjectType[] = ['qr'];

const ACCESS_BY_PERMISSION: Record<PermissionStatus, CameraState['access']> = {
  authorized: 'granted',
  'not-determined': 'undetermined',
  denied: 'denied',
  restricted: 'denied',
};

type BackCameraProps = Omit<QrCameraViewProps, 'onScan'> &
  Pick<CameraViewProps, 'outputs' | 'ref'>;

function BackCamera({
  isTorchOn,
  ...cameraProps
}: BackCameraProps): ReactElement | null {
  const device = useCameraDevice('back');
  if (device === undefined) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      {...cameraProps}
      isActive
      device={device}
      // On Android, even "off" is an error for a camera with no torch.
      torchMode={device.hasTorch ? torchMode : undefined}
      orientationSource="interface"
      // A TextureView, which rounded corners clip and a snapshot reads without blocking.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** AVFoundation decodes the codes. */
function IosQrCameraView({
  onScan,
  ...cameraProps
}: QrCameraViewProps): ReactElement {
  const output = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text !== undefined) {
        onScan(text);
      }
    },
  });

  return <BackCamera {...cameraProps} outputs={[output]} />;
}

async function captureFrame(camera: CameraRef): Promise<CameraFrame> {
  const snapshot = await camera.takeSnapshot();
  const scaled = await snapshot.resizeAsync(
    FRAME_WIDTH_PX,
    Math.round((snapshot.height * FRAME_WIDTH_PX) / snapshot.width),
  );
  const { buffer, width, height } = await scaled.toRawPixelDataAsync();
  // Frees the bitmaps now: the garbage collector would let several accumulate.
  snapshot.dispose();
  scaled.dispose();
  return { data: new Uint8Array(buffer), width, height };
}

/** CameraX has no decoder of its own, so snapshots of the preview are decoded in JavaScript. */
function AndroidQrCameraView({
  onScan,
  ...cameraProps
}: QrCameraViewProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    let isMounted = true;
    let timer = setTimeout(scanFrame, SNAPSHOT_INTERVAL_MS);

    async function scanFrame(): Promise<void> {
      // A snapshot fails until the preview has drawn its first frame.
      const frame =
        cameraRef.current &&
        (await captureFrame(cameraRef.current).catch(() => null));
      if (!isMounted) {
        return;
      }
      const text = frame && decodeQrCode(frame);
      timer = setTimeout(scanFrame, SNAPSHOT_INTERVAL_MS);
      if (text !== null) {
        reportScan(text);
      }
    }

    return () => {
      isMounted = false;
      clearTimeout(timer);
    };
  }, []);

  return <BackCamera {...cameraProps} ref={cameraRef} />;
}

function QrCameraView(props: QrCameraViewProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <IosQrCameraView {...props} />
  ) : (
    <AndroidQrCameraView {...props} />
  );
}

export const visionCamera: CameraService = {
  async getState() {
    const device = await getDefaultCameraDevice('back');
    return {
      access: device
        ? ACCESS_BY_PERMISSION[VisionCamera.cameraPermissionStatus]
        : 'missing',
      hasTorch: device?.hasTorch ?? false,
    };
  },

  async requestPermission() {
    await VisionCamera.requestCameraPermission();
  },

  openSettings: () => Linking.openSettings(),

  QrCameraView,
};
