// Decides what each pin looks like for one camera. A plan prints each booth's number at the
// pin's position, so everything is drawn above or below that point.

import { sortBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';

import { sizes } from '../../utils/theme';
import {
  type Box,
  doBoxesOverlap,
  findFreeBox,
  translateBox,
} from './badgeLayout';
import type { Pin } from './boothPins';
import {
  type Camera,
  type Point,
  projectPosition,
  type Viewport,
} from './camera';
import { isNearControls } from './cameraRequest';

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
  /** The distance from a pin's position that its printed number may take up. */
  clearance: number;
}

export interface PinScene {
  pins: Pin[];
  selectedPinId: string | null;
  /** Gives every pin a badge while there is room, as for search results. */
  highlightsAll: boolean;
  entrancePosition: Point | null;
}

/** Reanimated's guide advises no more animated views on a cheap Android phone. */
export const MAX_MARKER_COUNT = 96;
export const ENTRANCE_SIZE = { width: 74, height: 22 };
/** Pins are laid out this many viewport sizes around the center, so that a pan finds them ready. */
export const OVERSCAN_FACTOR = 1.4;

const MIN_LOGO_BOOTH_SIZE = 42;
const MIN_NAME_BOOTH_SIZE = 68;
const NAME_HEIGHT = 26;
const STEM_LENGTH = 3;
const OWN_BADGE_SIZE = { width: 84, height: 24 };
const LARGE_BADGE_SIZE = 24;
const REQUIRED_BADGE_RING_COUNT = 5;
const TAP_RADIUS = sizes.touchTarget * 0.6;

export function isInOverscan(point: Point, viewport: Viewport): boolean {
  const { width, height } = viewport;
  return (
    Math.abs(point.x - width / 2) < (width * OVERSCAN_FACTOR) / 2 &&
    Math.abs(point.y - height / 2) < (height * OVERSCAN_FACTOR) / 2
  );
}

function isInView(point: Point, viewport: Viewport): boolean {
  const { x, y } = point;
  const edgeDistance = Math.min(x, y, viewport.width - x, viewport.height - y);
  return (
    edgeDistance > LARGE_BADGE_SIZE / 2 && !isNearControls(point, viewport)
  );
}

function buildBoxAbove(clearance: number, width: number, height = width): Box {
  return { x: 0, y: -clearance - height / 2, width, height };
}

export function layOutPins(
  { pins, selectedPinId, highlightsAll, entrancePosition }: PinScene,
  camera: Camera,
  viewport: Viewport,
): PinLayout {
  const boothSize = viewport.boothSpacing * viewport.width * camera.zoom;
  const clearance = Math.max(boothSize * 0.16, 1);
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

  function getPreferredBox(pin: Pin): Box {
    const bottom = clearance + STEM_LENGTH;
    if (pin.variant === 'own') {
      return buildBoxAbove(bottom, OWN_BADGE_SIZE.width, OWN_BADGE_SIZE.height);
    }
    if (isRequired(pin) || highlightsAll) {
      return buildBoxAbove(bottom, clamp(logoSize, LARGE_BADGE_SIZE, 32));
    }
    // Fits between this booth's printed number and the one above it.
    return buildBoxAbove(
      clearance,
      clamp(boothSize * 0.65, 15, LARGE_BADGE_SIZE),
    );
  }

  const candidates = pins.filter(
    pin =>
      isProminent(pin) ||
      (hasLogos && isInOverscan(project(pin.position), viewport)),
  );
  const markerPins = new Set(
    sortBy(candidates, [getRank]).slice(0, MAX_MARKER_COUNT),
  );
  const obstacles: Box[] = [...markerPins].filter(isRequired).map(pin => ({
    ...project(pin.position),
    width: clearance * 2,
    height: clearance * 2,
  }));
  if (entrancePosition) {
    obstacles.push({ ...project(entrancePosition), ...ENTRANCE_SIZE });
  }

  // The order is independent of the camera, so that a pan moves no badge.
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
    const anchor = project(pin.position);
    const badgeBox = findFreeBox(
      getPreferredBox(pin),
      anchor,
      obstacles,
      isRequired(pin) ? REQUIRED_BADGE_RING_COUNT : 1,
      // A badge that has to move must not leave the view of its booth.
      center => isInView(center, viewport) || !isInView(anchor, viewport),
    );
    if (!badgeBox) {
      markerPins.delete(pin);
      return [];
    }
    obstacles.push(translateBox(badgeBox, anchor));
    return { pin, badgeBox, hasStem: true, nameBox };
  });

  return {
    markers,
    dots: pins.filter(pin => !markerPins.has(pin)),
    dotBox: buildBoxAbove(clearance * 1.25, clamp(boothSize * 0.22, 3, 10)),
    boothSize,
    clearance,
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
