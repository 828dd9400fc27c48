// Decides what each pin looks like for one camera. A plan prints each booth's number at the
// pin's position, so everything is drawn beside that point.

import { minBy, sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import { sizes } from '../../utils/theme';
import {
  type Box,
  countOverlaps,
  doBoxesOverlap,
  findBadgeBox,
  MAX_DETOUR_LENGTH,
  type Size,
  translateBox,
} from './badgeLayout';
import type { Pin } from './boothPins';
import {
  type Camera,
  type Point,
  projectPosition,
  type Viewport,
} from './camera';
import { ENTRANCE_SIZE, isNearControls } from './cameraRequest';

/** An animated view that keeps its size during a pinch. Boxes are relative to the pin's position. */
export interface Marker {
  pin: Pin;
  badgeBox: Box;
  /** Whether a line joins the badge to its booth. A logo sits inside its booth and needs none. */
  hasStem: boolean;
  /** Null unless the booth is large enough on the screen. */
  nameBox: Box | null;
}

export interface PinLayout {
  markers: Marker[];
  /** The pins that have no marker. */
  dots: Pin[];
  dotBox: Box;
  /** In points. */
  boothSize: number;
  /** The room that a booth's printed number may take up. */
  numberSize: Size;
  /** Relative to the entrance's position. */
  entranceBox: Box;
}

export interface PinScene {
  pins: Pin[];
  /** Of all booths of the hall, whether or not they are among `pins`. */
  boothPositions: Point[];
  selectedPinId: string | null;
  /** Gives every pin a badge while there is room, as for search results. */
  highlightsAll: boolean;
  entrancePosition: Point | null;
}

/** Reanimated's guide advises no more animated views on a cheap Android phone. */
const MAX_MARKER_COUNT = 96;
/** Pins are laid out this many viewport sizes around the center, so that a pan finds them ready. */
export const OVERSCAN_FACTOR = 1.4;

const SMALL_BOOTH_SIZE = 20;
const MIN_LOGO_BOOTH_SIZE = 42;
const MIN_NAME_BOOTH_SIZE = 68;
const NAME_HEIGHT = 26;
/** On a smaller booth the printed number is too small to read, so a badge need not avoid it. */
const MIN_READABLE_BOOTH_SIZE = 12;
/** A required badge may move far for room. Any other stays at its booth or becomes a dot. */
const REQUIRED_STEM = { minStemLength: 3, maxStemLength: 60 };
const OPTIONAL_STEM = { minStemLength: 0, maxStemLength: 9 };
/** Leaves room for the ring around a search result's logo. */
const SEARCH_RESULT_STEM = { minStemLength: 3, maxStemLength: 9 };
const EDGE_MARGIN = 3;
const OWN_BADGE_SIZE = { width: 84, height: 24 };
const LARGE_BADGE = { minSize: 18, maxSize: 30, boothFraction: 0.6 };
/** Fits between a booth's printed number and the one above it. */
const SMALL_BADGE = { minSize: 14, maxSize: 24, boothFraction: 0.65 };
/** In label heights below the entrance's position, in order of preference. */
const ENTRANCE_OFFSETS = [0, 0.5, -0.5];
const TAP_RADIUS = sizes.touchTarget * 0.6;

export function isInOverscan(point: Point, viewport: Viewport): boolean {
  const { width, height } = viewport;
  return (
    Math.abs(point.x - width / 2) < (width * OVERSCAN_FACTOR) / 2 &&
    Math.abs(point.y - height / 2) < (height * OVERSCAN_FACTOR) / 2
  );
}

function isInView(box: Box, viewport: Viewport): boolean {
  const { x, y } = box;
  return (
    Math.min(x, viewport.width - x) > box.width / 2 + EDGE_MARGIN &&
    Math.min(y, viewport.height - y) > box.height / 2 + EDGE_MARGIN &&
    !isNearControls(box, viewport)
  );
}

function buildBoxAbove(clearance: number, width: number, height = width): Box {
  return { x: 0, y: -clearance - height / 2, width, height };
}

/** Returns boxes of the given size, relative to `anchor`, at the other `points` within `reach` of it. */
function listBoxesNear(
  anchor: Point,
  reach: number,
  points: Point[],
  { width, height }: Size,
): Box[] {
  return points
    .filter(
      ({ x, y }) =>
        Math.abs(x - anchor.x) < reach && Math.abs(y - anchor.y) < reach,
    )
    .map(({ x, y }) => ({ x: x - anchor.x, y: y - anchor.y, width, height }))
    .filter(({ x, y }) => x !== 0 || y !== 0);
}

/** The entrance's label moves down or up if it then covers fewer of `numberBoxes`. */
function findEntranceBox(numberBoxes: Box[]): Box {
  const boxes = ENTRANCE_OFFSETS.map(offset => ({
    ...ENTRANCE_SIZE,
    x: 0,
    y: offset * ENTRANCE_SIZE.height,
  }));
  return minBy(boxes, box => countOverlaps(box, numberBoxes))!;
}

export function layOutPins(
  {
    pins,
    boothPositions,
    selectedPinId,
    highlightsAll,
    entrancePosition,
  }: PinScene,
  camera: Camera,
  viewport: Viewport,
): PinLayout {
  const boothSize = viewport.boothSpacing * viewport.width * camera.zoom;
  const clearance = Math.max(boothSize * 0.16, 1);
  // Plans print numbers up to 0.65 booths wide. Small booths assume less, so that a badge fits an aisle.
  const numberWidth = boothSize * (boothSize < SMALL_BOOTH_SIZE ? 0.5 : 0.65);
  const numberSize = { width: numberWidth, height: clearance * 2 };
  const hasLogos = boothSize >= MIN_LOGO_BOOTH_SIZE;
  const logoSize = hasLogos ? clamp(boothSize * 0.3, 16, 48) : 0;
  const nameBox =
    boothSize >= MIN_NAME_BOOTH_SIZE
      ? buildBoxAbove(-clearance - NAME_HEIGHT, boothSize - 4, NAME_HEIGHT)
      : null;
  const project = (position: Point): Point =>
    projectPosition(position, camera, viewport);

  const isRequired = (pin: Pin): boolean =>
    pin.id === selectedPinId ||
    pin.stopNumber !== null ||
    pin.variant === 'own';
  const isProminent = (pin: Pin): boolean =>
    highlightsAll || isRequired(pin) || pin.variant !== 'default';

  /** The selection comes first, then badges on the screen, then logos from the center outward. */
  function getRank(pin: Pin): number {
    const point = project(pin.position);
    if (pin.id === selectedPinId) {
      return -2;
    }
    return isProminent(pin) && isInOverscan(point, viewport)
      ? -1
      : Math.hypot(point.x - viewport.width / 2, point.y - viewport.height / 2);
  }

  function getBadgeSize(pin: Pin): Size {
    if (pin.variant === 'own') {
      return OWN_BADGE_SIZE;
    }
    const { minSize, maxSize, boothFraction } =
      isRequired(pin) || highlightsAll ? LARGE_BADGE : SMALL_BADGE;
    const size = clamp(boothSize * boothFraction, minSize, maxSize);
    return { width: size, height: size };
  }

  const candidates = pins.filter(
    pin =>
      isProminent(pin) ||
      (hasLogos && isInOverscan(project(pin.position), viewport)),
  );
  const markerPins = new Set(
    sortBy(candidates, [getRank]).slice(0, MAX_MARKER_COUNT),
  );
  const numberPoints = boothPositions.map(project);
  const obstacles: Box[] = [...markerPins]
    .filter(isRequired)
    .map(pin => ({ ...project(pin.position), ...numberSize }));
  const entrance = entrancePosition && project(entrancePosition);
  const entranceBox = findEntranceBox(
    entrance
      ? listBoxesNear(entrance, ENTRANCE_SIZE.width, numberPoints, numberSize)
      : [],
  );
  if (entrance) {
    obstacles.push(translateBox(entranceBox, entrance));
  }

  function positionBadge(pin: Pin): Box | undefined {
    const anchor = project(pin.position);
    const size = getBadgeSize(pin);
    const optionalStem = highlightsAll ? SEARCH_RESULT_STEM : OPTIONAL_STEM;
    const stem = isRequired(pin) ? REQUIRED_STEM : optionalStem;
    const reach =
      Math.min(stem.maxStemLength, MAX_DETOUR_LENGTH) + size.width + boothSize;
    return findBadgeBox({
      ...stem,
      size,
      numberSize,
      obstacles: obstacles.map(box =>
        translateBox(box, { x: -anchor.x, y: -anchor.y }),
      ),
      numberBoxes:
        boothSize < MIN_READABLE_BOOTH_SIZE
          ? []
          : listBoxesNear(anchor, reach, numberPoints, numberSize),
      // A badge must not leave the view of its booth.
      isAllowed: box =>
        isInView(translateBox(box, anchor), viewport) ||
        !isInView({ ...anchor, ...numberSize }, viewport),
    });
  }

  // The order is independent of the camera, so that a pan moves only the badges at an edge.
  const markers = sortBy(
    candidates.filter(pin => markerPins.has(pin)),
    [pin => (isRequired(pin) ? 0 : 1)],
  ).flatMap((pin): Marker | [] => {
    if (!isProminent(pin)) {
      return {
        pin,
        badgeBox: buildBoxAbove(clearance, logoSize),
        hasStem: false,
        nameBox,
      };
    }
    const badgeBox = positionBadge(pin);
    if (!badgeBox) {
      markerPins.delete(pin);
      return [];
    }
    obstacles.push(translateBox(badgeBox, project(pin.position)));
    return { pin, badgeBox, hasStem: true, nameBox };
  });

  return {
    markers,
    dots: pins.filter(pin => !markerPins.has(pin)),
    dotBox: buildBoxAbove(clearance * 1.25, clamp(boothSize * 0.22, 3, 10)),
    boothSize,
    numberSize,
    entranceBox,
  };
}

/** Returns the pin whose badge or name is under `touchPoint`, or else the nearest within reach. */
export function findTappedPin(
  { markers, dots, dotBox }: PinLayout,
  touchPoint: Point,
  camera: Camera,
  viewport: Viewport,
): Pin | undefined {
  const project = (pin: Pin): Point =>
    projectPosition(pin.position, camera, viewport);
  const touchBox = { ...touchPoint, width: 0, height: 0 };
  const isTouched = (pin: Pin, box: Box | null): boolean =>
    !!box && doBoxesOverlap(translateBox(box, project(pin)), touchBox);
  const touchedMarker =
    markers.find(({ pin, badgeBox }) => isTouched(pin, badgeBox)) ??
    markers.find(({ pin, nameBox }) => isTouched(pin, nameBox));
  if (touchedMarker) {
    return touchedMarker.pin;
  }

  let nearestPin: Pin | undefined;
  let nearestDistance = TAP_RADIUS;
  const targets = [...markers, ...dots.map(pin => ({ pin, badgeBox: dotBox }))];
  for (const { pin, badgeBox } of targets) {
    const anchor = project(pin);
    for (const { x, y } of [anchor, translateBox(badgeBox, anchor)]) {
      const distance = Math.hypot(x - touchPoint.x, y - touchPoint.y);
      if (distance <= nearestDistance) {
        nearestPin = pin;
        nearestDistance = distance;
      }
    }
  }
  return nearestPin;
}
