import { sizes, spacing } from '../../utils/theme';
import {
  type Camera,
  clampZoom,
  getPlanSize,
  getZoomForBoothSize,
  panCamera,
  type Point,
  projectPosition,
  revealPosition,
  type Viewport,
} from './camera';

/** What the camera follows. A gesture or a zoom button makes it manual. */
export type CameraRequest =
  | { mode: 'overview' }
  | { mode: 'selection' }
  | {
      mode: 'manual';
      camera: Camera;
      /** The pin that was selected at that time. Only another one is brought into view. */
      pinId: string | null;
    };

export const ENTRANCE_SIZE = { width: 74, height: 22 };
/** Booth sizes, in points. */
const MAX_OVERVIEW_BOOTH_SIZE = 72;
const SELECTED_BOOTH_SIZE = 84;
/** Leaves room for the badges above and beside the booths. */
const OVERVIEW_PADDING = { top: 42, bottom: 18, side: 36 };
const CONTROL_SIZE = sizes.touchTarget + spacing.sm;
/** The column of three zoom buttons in the top right corner. */
const CONTROLS = { width: CONTROL_SIZE, height: 3 * CONTROL_SIZE };
const PLAN_CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];

/** Whether the zoom buttons would cover a badge at or just above `point`. */
export function isNearControls({ x, y }: Point, viewport: Viewport): boolean {
  return (
    x > viewport.width - CONTROLS.width - OVERVIEW_PADDING.side / 2 &&
    y < CONTROLS.height + OVERVIEW_PADDING.top
  );
}

function fitPositions(
  positions: Point[],
  viewport: Viewport,
  rightInset: number,
): Camera {
  const { top, bottom, side } = OVERVIEW_PADDING;
  const xs = positions.map(({ x }) => x);
  const ys = positions.map(({ y }) => y);
  const min = { x: Math.min(...xs), y: Math.min(...ys) };
  const max = { x: Math.max(...xs), y: Math.max(...ys) };
  const planSize = getPlanSize(1, viewport);
  const zoom = Math.min(
    (viewport.width - 2 * side - rightInset) /
      ((max.x - min.x) * planSize.width),
    (viewport.height - top - bottom) / ((max.y - min.y) * planSize.height),
    getZoomForBoothSize(MAX_OVERVIEW_BOOTH_SIZE, viewport),
  );
  const center = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 };
  return panCamera(
    clampZoom({ ...center, zoom }, viewport),
    { x: -rightInset / 2, y: (top - bottom) / 2 },
    viewport,
  );
}

/** Returns the closest camera that shows all of `positions` clear of the zoom buttons. */
export function getOverviewCamera(
  positions: Point[],
  viewport: Viewport,
): Camera {
  if (positions.length === 0) {
    return fitPositions(PLAN_CORNERS, viewport, 0);
  }
  const camera = fitPositions(positions, viewport, 0);
  const isAnyCovered = positions.some(position =>
    isNearControls(projectPosition(position, camera, viewport), viewport),
  );
  return isAnyCovered
    ? fitPositions(positions, viewport, CONTROLS.width - spacing.sm)
    : camera;
}

/** Like `getOverviewCamera`, with the whole of the entrance's label in view too. */
export function getOverviewCameraWithEntrance(
  positions: Point[],
  entrance: Point,
  viewport: Viewport,
): Camera {
  const { zoom } = getOverviewCamera([...positions, entrance], viewport);
  // The padding holds most of the label. The rest is measured at that zoom, in plan widths.
  const overhang =
    (ENTRANCE_SIZE.width / 2 + spacing.sm - OVERVIEW_PADDING.side) /
    getPlanSize(zoom, viewport).width;
  const labelEnds = [-overhang, overhang].map(offset => ({
    ...entrance,
    x: entrance.x + offset,
  }));
  return getOverviewCamera([...positions, ...labelEnds], viewport);
}

export function resolveCamera(
  request: CameraRequest,
  overview: Camera,
  selectedPin: { id: string; position: Point } | undefined,
  viewport: Viewport,
): Camera {
  if (request.mode === 'manual') {
    return selectedPin && selectedPin.id !== request.pinId
      ? revealPosition(selectedPin.position, request.camera, viewport)
      : request.camera;
  }
  if (request.mode === 'selection' && selectedPin) {
    const zoom = getZoomForBoothSize(SELECTED_BOOTH_SIZE, viewport);
    return { ...selectedPin.position, zoom };
  }
  return overview;
}
