// Pure geometry of the zoomable plan. Gestures call it on the UI thread, so
// every function is a worklet and is declared before its first use.

export interface Point {
  x: number;
  y: number;
}

/** The plan position (fractions of the image) at the viewport's center, and the zoom. */
export interface Camera extends Point {
  /** At 1 the whole plan fits the viewport. */
  zoom: number;
}

/** The uncovered part of the screen, in points, and the plan's width-to-height ratio. */
export interface Viewport {
  width: number;
  height: number;
  planAspectRatio: number;
}

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 10;
export const OVERVIEW_CAMERA: Camera = { x: 0.5, y: 0.5, zoom: MIN_ZOOM };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getPlanSize(
  zoom: number,
  viewport: Viewport,
): { width: number; height: number } {
  'worklet';
  const { planAspectRatio } = viewport;
  const width =
    zoom * Math.min(viewport.width, viewport.height * planAspectRatio);
  return { width, height: width / planAspectRatio };
}

/** Converts a plan position to viewport points. */
export function projectPosition(
  position: Point,
  camera: Camera,
  viewport: Viewport,
): Point {
  'worklet';
  const size = getPlanSize(camera.zoom, viewport);
  return {
    x: viewport.width / 2 + (position.x - camera.x) * size.width,
    y: viewport.height / 2 + (position.y - camera.y) * size.height,
  };
}

/** Drags the plan by `offset` points. Any plan position, corners included, can reach the center. */
export function panCamera(
  camera: Camera,
  offset: Point,
  viewport: Viewport,
): Camera {
  'worklet';
  const size = getPlanSize(camera.zoom, viewport);
  return {
    x: clampValue(camera.x - offset.x / size.width, 0, 1),
    y: clampValue(camera.y - offset.y / size.height, 0, 1),
    zoom: camera.zoom,
  };
}

/** Multiplies the zoom by `factor` and keeps the plan position under `focalPoint` fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  viewport: Viewport,
): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM);
  const growth = zoom / camera.zoom - 1;
  const offset = {
    x: (viewport.width / 2 - focalPoint.x) * growth,
    y: (viewport.height / 2 - focalPoint.y) * growth,
  };
  return panCamera({ ...camera, zoom }, offset, viewport);
}

export function isPositionVisible(
  position: Point,
  camera: Camera,
  viewport: Viewport,
): boolean {
  const { x, y } = projectPosition(position, camera, viewport);
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

/**
 * Returns the pin closest to `touchPoint` within `radius` points. Touch targets
 * overlap in a dense hall, where the topmost view is not the intended pin.
 */
export function findNearestPin<T extends { position: Point }>(
  pins: T[],
  touchPoint: Point,
  radius: number,
  camera: Camera,
  viewport: Viewport,
): T | undefined {
  let nearestPin: T | undefined;
  let nearestDistance = radius;
  for (const pin of pins) {
    const { x, y } = projectPosition(pin.position, camera, viewport);
    const distance = Math.hypot(x - touchPoint.x, y - touchPoint.y);
    if (distance <= nearestDistance) {
      nearestPin = pin;
      nearestDistance = distance;
    }
  }
  return nearestPin;
}
