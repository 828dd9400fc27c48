import { act, render, screen, userEvent } from '@testing-library/react-native';

import { FakeCamera } from '../../../dev/standIns/FakeCamera';
import { ProfileCodeScanner } from '../../../src/screens/scanner/ProfileCodeScanner';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { buildAssessLink } from '../../../src/utils/profileCode';
import { buildQrCodeFrame } from '../../support/cameraFrames';

const LINK = { profileCode: 'K7MQ4X', name: 'Maya Okafor' };
const HINT = 'Point at the candidate’s QR code';

function renderScanner(cameraSettings = {}, previousProfileCode?: string) {
  const camera = Object.assign(new FakeCamera(), cameraSettings);
  const onScan = jest.fn();
  render(
    <ServicesContext value={{ camera }}>
      <ProfileCodeScanner
        onScan={onScan}
        previousProfileCode={previousProfileCode}
      />
    </ServicesContext>,
  );
  async function showCode(text: string) {
    await screen.findByText(HINT);
    act(() => camera.showFrame(buildQrCodeFrame(text)));
  }
  return { camera, onScan, showCode };
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports a code once while it stays in view', async () => {
  const { onScan, showCode } = renderScanner();

  await showCode(buildAssessLink(LINK));
  await showCode(buildAssessLink(LINK));

  expect(onScan.mock.calls).toEqual([[LINK]]);
});

test('ignores the previous candidate for three seconds', async () => {
  const { onScan, showCode } = renderScanner({}, LINK.profileCode);
  await showCode(buildAssessLink(LINK));
  expect(onScan).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(3_000));
  await showCode(buildAssessLink(LINK));

  expect(onScan).toHaveBeenCalledTimes(1);
});

test('says when a code is not a profile code', async () => {
  const { showCode } = renderScanner();

  await showCode('https://example.org/resume');

  expect(screen.getByText('That is not a profile code')).toBeOnTheScreen();
});

test('starts the camera once the user allows it', async () => {
  renderScanner({ access: 'undetermined' });

  await pressButton('Turn on the camera');

  expect(await screen.findByText(HINT)).toBeOnTheScreen();
});

test('leads to Settings after the user refuses', async () => {
  const { camera } = renderScanner({
    access: 'undetermined',
    promptResult: 'denied',
  });
  await pressButton('Turn on the camera');

  await pressButton('Open Settings');

  expect(camera.hasOpenedSettings).toBe(true);
});

test('says when the device has no camera', async () => {
  renderScanner({ access: 'missing' });

  expect(await screen.findByText('No camera found.')).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  const { camera } = renderScanner();

  await userEvent.press(
    await screen.findByRole('checkbox', { name: 'Flashlight' }),
  );

  expect(camera.viewProps?.isTorchOn).toBe(true);
});

test('restarts the camera after an error', async () => {
  const { camera, onScan, showCode } = renderScanner();
  await screen.findByText(HINT);
  act(() => camera.viewProps?.onError(new Error('Camera is in use.')));

  await pressButton('Try again');

  await showCode(buildAssessLink(LINK));
  expect(onScan.mock.calls).toEqual([[LINK]]);
});
