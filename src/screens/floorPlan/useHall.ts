import type { UseQueryResult } from '@tanstack/react-query';

import type { Reader } from '../../db/database';
import {
  type BoothGroup,
  getFloorPlan,
  type HallPlan,
  listBoothGroups,
  listVacantBoothPositions,
} from '../../db/floorPlanQueries';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildStops, type Stop } from '../../utils/visitStops';
import type { Point } from './camera';

export interface Hall {
  plan: HallPlan | null;
  boothGroups: BoothGroup[];
  /** Of all booths, also the vacant ones. */
  boothPositions: Point[];
  stops: Stop[];
}

async function getHall(reader: Reader, fairId: string): Promise<Hall> {
  const plan = await getFloorPlan(reader, fairId);
  const boothGroups = await listBoothGroups(reader, fairId);
  const boothPositions = [
    ...boothGroups.flatMap(({ position }) => position ?? []),
    ...(await listVacantBoothPositions(reader, fairId)),
  ];
  return {
    plan,
    boothGroups,
    boothPositions,
    stops: buildStops(boothGroups, plan),
  };
}

export function useHall(fairId: string): UseQueryResult<Hall> {
  return useDatabaseQuery({
    queryKey: ['hall', fairId],
    queryFn: reader => getHall(reader, fairId),
  });
}
