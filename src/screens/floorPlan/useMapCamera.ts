import { useMemo } from 'react';

import { measureBoothSpacing } from './boothSpacing';
import type { Camera, Viewport } from './camera';
import {
  type CameraRequest,
  getOverviewCamera,
  resolveCamera,
} from './cameraRequest';
import type { PinScene } from './pinLayout';
import type { HallPlan, BoothGroup } from '../../db/floorPlanQueries';

interface MapCameraOptions {
  plan: HallPlan;
  /** All booths of the hall, whatever `scene` shows. */
  boothGroups: BoothGroup[];
  scene: PinScene;
  request: CameraRequest;
  /** The uncovered part of the map, in points. */
  width: number;
  height: number;
}

/** Returns the camera that satisfies `request`. */
export function useMapCamera({
  plan,
  boothGroups,
  scene: { pins, selectedPinId, entrancePosition },
  request,
  width,
  height,
}: MapCameraOptions): { camera: Camera; viewport: Viewport } {
  const planAspectRatio = plan.widthPx / plan.heightPx;
  const boothSpacing = useMemo(
    () =>
      measureBoothSpacing(
        boothGroups.flatMap(({ position }) => position ?? []),
        planAspectRatio,
      ),
    [boothGroups, planAspectRatio],
  );
  const viewport = useMemo(
    () => ({ width, height, planAspectRatio, boothSpacing }),
    [boothSpacing, height, planAspectRatio, width],
  );
  const overview = useMemo(() => {
    const positions = pins.map(({ position }) => position);
    if (entrancePosition && positions.length > 0) {
      positions.push(entrancePosition);
    }
    return getOverviewCamera(positions, viewport);
  }, [entrancePosition, pins, viewport]);
  const camera = useMemo(() => {
    const selectedPin = pins.find(({ id }) => id === selectedPinId);
    return resolveCamera(request, overview, selectedPin, viewport);
  }, [overview, pins, request, selectedPinId, viewport]);
  return { camera, viewport };
}
