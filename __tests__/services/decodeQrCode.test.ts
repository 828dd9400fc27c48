import { decodeQrCode } from '../../src/services/decodeQrCode';
import { buildAssessLink } from '../../src/utils/profileCode';
import { buildQrCodeFrame } from '../support/cameraFrames';

const FAIR_ID = '0b9c1f52-7d0e-4c53-9a41-6f2de8a7c3b5';

// The decoder's time limit must not depend on the load of the machine.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['a usual link', { name: 'Maya Okafor' }],
  ['the longest link', { name: '王'.repeat(100), busy: '1z.'.repeat(10) }],
])('%s', (_, params) => {
  const link = buildAssessLink({
    profileCode: 'K7MQ4X',
    fairId: FAIR_ID,
    ...params,
  });

  test.each([
    ['small', { sizePx: 150 }],
    ['tilted', { rotationDegrees: 32, skewDegrees: 14 }],
    ['upside down', { rotationDegrees: 180 }],
    ['blurred', { blurRadiusPx: 2 }],
    ['dim', { brightness: 0.2 }],
    [
      'small, tilted, blurred and dim at once',
      {
        sizePx: 220,
        rotationDegrees: 17,
        skewDegrees: 8,
        blurRadiusPx: 1,
        brightness: 0.35,
      },
    ],
  ])('is read when it is %s', (__, conditions) => {
    expect(decodeQrCode(buildQrCodeFrame(link, conditions))).toBe(link);
  });
});

test('returns null for a frame with no readable code', () => {
  expect(decodeQrCode(buildQrCodeFrame('text', { brightness: 0 }))).toBeNull();
});
