import type {
  BackendClient,
  BoothPosition,
  Exhibitor,
  Fair,
} from '../../dev/backend/BackendClient';

const ENTRANCE = { x: 0.5, y: 0.98 };

/** Booth B<n> holds "School <n>"; booths fill a grid that reaches the plan's corners. */
export function buildBooths(
  columnCount: number,
  rowCount: number,
): BoothPosition[] {
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    label: `B${index + 1}`,
    x: 0.04 + (0.92 * (index % columnCount)) / (columnCount - 1),
    y: 0.04 + (0.92 * Math.floor(index / columnCount)) / (rowCount - 1),
  }));
}

export const TEN_BOOTHS = buildBooths(2, 5);

export async function createHall(
  api: BackendClient,
  booths = TEN_BOOTHS,
  { entrance, png }: { entrance: { x: number; y: number }; png?: Buffer } = {
    entrance: ENTRANCE,
  },
): Promise<{ fair: Fair; exhibitors: Exhibitor[] }> {
  const fair = await api.createFair();
  const exhibitors = await api.importExhibitors(
    fair.id,
    booths.map(({ label }, index) => ({
      name: `School ${index + 1}`,
      boothLabel: label,
    })),
  );
  await api.uploadFloorPlan(fair.id, booths, entrance, png);
  return { fair, exhibitors };
}
