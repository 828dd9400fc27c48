import type { UseQueryResult } from '@tanstack/react-query';

import { listStops } from '../db/stopRepository';
import { findNextStop, type Stop } from '../utils/visitStops';
import { useDatabaseQuery } from './useDatabaseQuery';

interface VisitRoute {
  stops: Stop[];
  /** The first stop that is not visited. */
  nextStop: Stop | undefined;
}

function buildRoute(stops: Stop[]): VisitRoute {
  return { stops, nextStop: findNextStop(stops) };
}

/** The seeker's favorite booths in visit order, and where to go next. */
export function useVisitRoute(fairId: string): UseQueryResult<VisitRoute> {
  return useDatabaseQuery({
    queryKey: ['stops', fairId],
    queryFn: reader => listStops(reader, fairId),
    select: buildRoute,
  });
}
