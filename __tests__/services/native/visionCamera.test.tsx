import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { visionCamera } from '../../../src/services/native/visionCamera';
import { buildQrCodeFrame } from '../../support/cameraFrames';

const mockLibrary = {
  device: undefined,
  permissionStatus: 'authorized',
  cameraProps: undefined,
  takeSnapshot: jest.fn(),
};

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockLibrary.permissionStatus;
    },
  },
  getDefaultCameraDevice: async () => mockLibrary.device,
  useCameraDevice: () => mockLibrary.device,
  useObjectOutput: options => options,
  isScannedCode: object => 'value' in object,
  Camera: props => {
    mockLibrary.cameraProps = props;
    require('react').useImperativeHandle(props.ref, () => mockLibrary);
    return null;
  },
}));

function createSnapshot(text: string) {
  const { data, width, height } = buildQrCodeFrame(text);
  const image = {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async () => image,
    toRawPixelDataAsync: async () => ({ buffer: data.buffer, width, height }),
  };
  return image;
}

function renderCameraView(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const onScan = jest.fn();
  const view = render(
    <visionCamera.QrCameraView
      isTorchOn={false}
      onScan={onScan}
      onError={jest.fn()}
    />,
  );
  return { onScan, unmount: view.unmount };
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockLibrary.device = { hasTorch: true };
  mockLibrary.takeSnapshot.mockReset();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('reports a camera that a device policy restricts as denied', async () => {
  mockLibrary.permissionStatus = 'restricted';

  expect((await visionCamera.getState()).access).toBe('denied');
});

test('reports a device with no back camera as missing', async () => {
  mockLibrary.device = undefined;

  expect((await visionCamera.getState()).access).toBe('missing');
});

test('sets no torch mode on a camera with no torch', () => {
  mockLibrary.device = { hasTorch: false };

  renderCameraView('android');

  expect(mockLibrary.cameraProps.torchMode).toBeUndefined();
});

test('on iOS, reports the first scanned object that is a code', () => {
  const { onScan } = renderCameraView('ios');

  mockLibrary.cameraProps.outputs[0].onObjectsScanned([
    { faceID: 1 },
    { value: 'code' },
  ]);

  expect(onScan.mock.calls).toEqual([['code']]);
});

test('on Android, keeps scanning until the preview has a frame', async () => {
  mockLibrary.takeSnapshot
    .mockRejectedValueOnce(new Error("PreviewView isn't ready yet!"))
    .mockResolvedValue(createSnapshot('code'));
  const { onScan } = renderCameraView('android');

  await advanceTime(500);

  expect(onScan.mock.calls).toEqual([['code']]);
});

test('on Android, takes no snapshot after it is unmounted', async () => {
  mockLibrary.takeSnapshot.mockResolvedValue(createSnapshot('code'));
  const { unmount } = renderCameraView('android');
  await advanceTime(250);

  unmount();
  await advanceTime(1_000);

  expect(mockLibrary.takeSnapshot).toHaveBeenCalledTimes(1);
});
