import { type ComponentType, useEffect } from 'react';

import {
  type CameraFrame,
  decodeQrCode,
} from '../../src/services/decodeQrCode';
import type {
  CameraService,
  CameraState,
  QrCameraViewProps,
} from '../../src/services/services';

function createCameraView(
  camera: FakeCamera,
): ComponentType<QrCameraViewProps> {
  return function QrCameraView(props) {
    useEffect(() => {
      camera.setViewProps(props);
      return () => camera.setViewProps(null);
    }, [props]);
    return null;
  };
}

/** Draws nothing, and reads the frames given to `showFrame` with the app's decoder. */
export class FakeCamera implements CameraService {
  access: CameraState['access'] = 'granted';
  /** The user's answer to the system's prompt. */
  promptResult: CameraState['access'] = 'granted';
  hasOpenedSettings = false;
  /** Null while the camera is not running. */
  viewProps: QrCameraViewProps | null = null;
  private pendingFrame: CameraFrame | null = null;

  readonly QrCameraView = createCameraView(this);

  async getState(): Promise<CameraState> {
    return { access: this.access, hasTorch: true };
  }

  async requestPermission(): Promise<void> {
    this.access = this.promptResult;
  }

  async openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
  }

  /** `frame` is scanned once, as soon as the camera runs. */
  showFrame(frame: CameraFrame): void {
    this.pendingFrame = frame;
    this.scanPendingFrame();
  }

  setViewProps(props: QrCameraViewProps | null): void {
    this.viewProps = props;
    this.scanPendingFrame();
  }

  private scanPendingFrame(): void {
    if (this.viewProps === null || this.pendingFrame === null) {
      return;
    }
    const text = decodeQrCode(this.pendingFrame);
    this.pendingFrame = null;
    if (text !== null) {
      this.viewProps.onScan(text);
    }
  }
}
