import { useMemo } from 'react';

import { measureBoothSpacing } from './boothSpacing';
import type { Camera, Viewport } from './camera';
import {
  type CameraRequest,
  getOverviewCamera,
  getOverviewCameraWithEntrance,
  resolveCamera,
} from './cameraRequest';
import type { PinScene } from './pinLayout';
import type { HallPlan } from '../../db/floorPlanQueries';

interface MapCameraOptions {
  plan: HallPlan;
  scene: PinScene;
  request: CameraRequest;
  /** The uncovered part of the map, in points. */
  width: number;
  height: number;
}

/** Returns the camera that satisfies `request`. */
export function useMapCamera({
  plan,
  scene: { pins, boothPositions, selectedPinId, entrancePosition },
  request,
  width,
  height,
}: MapCameraOptions): { camera: Camera; viewport: Viewport } {
  const planAspectRatio = plan.widthPx / plan.heightPx;
  const boothSpacing = useMemo(
    () => measureBoothSpacing(boothPositions, planAspectRatio),
    [boothPositions, planAspectRatio],
  );
  const viewport = useMemo(
    () => ({ width, height, planAspectRatio, boothSpacing }),
    [boothSpacing, height, planAspectRatio, width],
  );
  const overview = useMemo(() => {
    const positions = pins.map(({ position }) => position);
    return entrancePosition && positions.length > 0
      ? getOverviewCameraWithEntrance(positions, entrancePosition, viewport)
      : getOverviewCamera(positions, viewport);
  }, [entrancePosition, pins, viewport]);
  const camera = useMemo(() => {
    const selectedPin = pins.find(({ id }) => id === selectedPinId);
    return resolveCamera(request, overview, selectedPin, viewport);
  }, [overview, pins, request, selectedPinId, viewport]);
  return { camera, viewport };
}
