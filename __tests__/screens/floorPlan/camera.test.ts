import {
  panCamera,
  projectPosition,
  revealPosition,
  zoomCamera,
} from '../../../src/screens/floorPlan/camera';

const VIEWPORT = {
  width: 400,
  height: 600,
  planAspectRatio: 2,
  boothSpacing: 0.05,
};
const FULL_WIDTH_CAMERA = { x: 0.5, y: 0.5, zoom: 1 };
const MAX_ZOOM = 10;
const VIEWPORT_CENTER = { x: 200, y: 300 };

test('zooming keeps the position under the focal point fixed', () => {
  const position = { x: 0.2, y: 0.9 };
  const focalPoint = projectPosition(position, FULL_WIDTH_CAMERA, VIEWPORT);

  const camera = zoomCamera(FULL_WIDTH_CAMERA, 3, focalPoint, VIEWPORT);

  expect(projectPosition(position, camera, VIEWPORT)).toEqual({
    x: expect.closeTo(focalPoint.x),
    y: expect.closeTo(focalPoint.y),
  });
});

test.each([
  [0.01, 0.6],
  [100, MAX_ZOOM],
])('zoom factor %d is clamped to zoom %d', (factor, expectedZoom) => {
  const camera = zoomCamera(
    FULL_WIDTH_CAMERA,
    factor,
    VIEWPORT_CENTER,
    VIEWPORT,
  );

  expect(camera.zoom).toBe(expectedZoom);
});

describe.each([1, 4, MAX_ZOOM])('at zoom %d', zoom => {
  test.each([
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 0, y: 1 },
    { x: 1, y: 1 },
  ])('a long drag stops with corner %j at the center', corner => {
    const offset = { x: (0.5 - corner.x) * 1e5, y: (0.5 - corner.y) * 1e5 };

    const camera = panCamera({ ...FULL_WIDTH_CAMERA, zoom }, offset, VIEWPORT);

    expect(projectPosition(corner, camera, VIEWPORT)).toEqual(VIEWPORT_CENTER);
  });
});

test('revealing a hidden position pans only along the axis that hides it', () => {
  const position = { x: 0.1, y: 0.6 };
  const camera = { ...FULL_WIDTH_CAMERA, zoom: 4 };

  const revealed = revealPosition(position, camera, VIEWPORT);

  expect(projectPosition(position, revealed, VIEWPORT).x).toBeCloseTo(76);
  expect(revealed.y).toBe(camera.y);
});

test('revealing a visible position leaves the camera alone', () => {
  expect(
    revealPosition({ x: 0.4, y: 0.6 }, FULL_WIDTH_CAMERA, VIEWPORT),
  ).toEqual(FULL_WIDTH_CAMERA);
});
