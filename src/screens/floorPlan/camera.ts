// Pure geometry of the zoomable plan. The functions that gestures call on the
// UI thread are worklets, which must be declared before their first use.

export interface Point {
  x: number;
  y: number;
}

/** The plan position (fractions of the image) at the viewport's center, and the zoom. */
export interface Camera extends Point {
  /** The plan's width in viewport widths. */
  zoom: number;
}

/** The uncovered part of the screen, in points, and the proportions of the plan. */
export interface Viewport {
  width: number;
  height: number;
  planAspectRatio: number;
  /** The distance between adjacent booths, in plan widths. */
  boothSpacing: number;
}

export const ZOOM_STEP = 2;
/** The size of a booth at the highest zoom, in points. */
const MAX_BOOTH_SIZE = 200;
/** The whole plan can shrink to this share of the viewport, which leaves room for pins at its edge. */
const MIN_PLAN_COVERAGE = 0.6;
/** Keeps a selected pin and its caption clear of the viewport's edge and the zoom buttons. */
const REVEAL_MARGIN = 76;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the zoom at which a booth measures `size` points. */
export function getZoomForBoothSize(size: number, viewport: Viewport): number {
  'worklet';
  return size / (viewport.boothSpacing * viewport.width);
}

export function clampZoom(camera: Camera, viewport: Viewport): Camera {
  'worklet';
  const { width, height, planAspectRatio } = viewport;
  const minZoom =
    Math.min(1, (height * planAspectRatio) / width) * MIN_PLAN_COVERAGE;
  const maxZoom = getZoomForBoothSize(MAX_BOOTH_SIZE, viewport);
  return { ...camera, zoom: clampValue(camera.zoom, minZoom, maxZoom) };
}

export function getPlanSize(
  zoom: number,
  viewport: Viewport,
): { width: number; height: number } {
  'worklet';
  const width = zoom * viewport.width;
  return { width, height: width / viewport.planAspectRatio };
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
  const zoomed = clampZoom({ ...camera, zoom: camera.zoom * factor }, viewport);
  const growth = zoomed.zoom / camera.zoom - 1;
  const offset = {
    x: (viewport.width / 2 - focalPoint.x) * growth,
    y: (viewport.height / 2 - focalPoint.y) * growth,
  };
  return panCamera(zoomed, offset, viewport);
}

/** Pans by the least distance that brings `position` well inside the viewport. */
export function revealPosition(
  position: Point,
  camera: Camera,
  viewport: Viewport,
): Camera {
  'worklet';
  const { x, y } = projectPosition(position, camera, viewport);
  const offset = {
    x: clampValue(x, REVEAL_MARGIN, viewport.width - REVEAL_MARGIN) - x,
    y: clampValue(y, REVEAL_MARGIN, viewport.height - REVEAL_MARGIN) - y,
  };
  return panCamera(camera, offset, viewport);
}
