import {
  findNearestPin,
  getPlanSize,
  isPositionVisible,
  MAX_ZOOM,
  MIN_ZOOM,
  OVERVIEW_CAMERA,
  panCamera,
  projectPosition,
  zoomCamera,
} from '../../../src/screens/floorPlan/camera';

const VIEWPORT = { width: 400, height: 600, planAspectRatio: 2 };
const VIEWPORT_CENTER = { x: 200, y: 300 };

test('a wide plan fits the viewport width', () => {
  expect(getPlanSize(1, VIEWPORT)).toEqual({ width: 400, height: 200 });
});

test('a tall plan fits the viewport height', () => {
  const viewport = { ...VIEWPORT, planAspectRatio: 0.5 };

  expect(getPlanSize(1, viewport)).toEqual({ width: 300, height: 600 });
});

test('zooming keeps the position under the focal point fixed', () => {
  const position = { x: 0.2, y: 0.9 };
  const focalPoint = projectPosition(position, OVERVIEW_CAMERA, VIEWPORT);

  const camera = zoomCamera(OVERVIEW_CAMERA, 3, focalPoint, VIEWPORT);

  expect(projectPosition(position, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(focalPoint.x),
    y: expect.closeTo(focalPoint.y),
  });
});

test.each([
  [0.01, MIN_ZOOM],
  [100, MAX_ZOOM],
])('zoom factor %d is clamped to zoom %d', (factor, expectedZoom) => {
  const camera = zoomCamera(OVERVIEW_CAMERA, factor, VIEWPORT_CENTER, VIEWPORT);

  expect(camera.zoom).toBe(expectedZoom);
});

describe.each([MIN_ZOOM, 4, MAX_ZOOM])('at zoom %d', zoom => {
  test.each([
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 0, y: 1 },
    { x: 1, y: 1 },
  ])('a long drag stops with corner %j at the center', corner => {
    const offset = { x: (0.5 - corner.x) * 1e5, y: (0.5 - corner.y) * 1e5 };

    const camera = panCamera({ ...OVERVIEW_CAMERA, zoom }, offset, VIEWPORT);

    expect(projectPosition(corner, camera, VIEWPORT)).toEqual(VIEWPORT_CENTER);
  });
});

test('a position beyond the viewport edge is not visible', () => {
  const camera = { ...OVERVIEW_CAMERA, zoom: 4 };

  expect(isPositionVisible({ x: 0.1, y: 0.5 }, camera, VIEWPORT)).toBe(false);
});

describe('findNearestPin', () => {
  const pins = [
    { position: { x: 0.5, y: 0.5 } },
    { position: { x: 0.52, y: 0.5 } },
  ];

  test('picks the closer of two overlapping pins', () => {
    const touchPoint = { x: 203, y: 300 };

    expect(
      findNearestPin(pins, touchPoint, 22, OVERVIEW_CAMERA, VIEWPORT),
    ).toBe(pins[0]);
  });

  test('ignores pins outside the radius', () => {
    const touchPoint = { x: 200, y: 330 };

    expect(
      findNearestPin(pins, touchPoint, 22, OVERVIEW_CAMERA, VIEWPORT),
    ).toBeUndefined();
  });
});
