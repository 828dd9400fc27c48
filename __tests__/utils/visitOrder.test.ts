import { computeVisitOrder, getRouteLength } from '../../src/utils/visitOrder';

const ENTRANCE = { x: 0, y: 0 };

function buildAisle(...positions: number[]) {
  return positions.map(x => ({ x, y: 0 }));
}

test('route length is the Manhattan distance from the entrance', () => {
  const route = [
    { x: 3, y: 4 },
    { x: 1, y: 5 },
  ];

  expect(getRouteLength(route, ENTRANCE)).toBe(10);
});

test('an aisle is walked outward from the entrance', () => {
  const route = computeVisitOrder(buildAisle(30, 10, 40, 20), ENTRANCE);

  expect(route).toEqual(buildAisle(10, 20, 30, 40));
});

test('a farther stop comes first when that avoids walking back', () => {
  const route = computeVisitOrder(buildAisle(10, 25, 100, -20), ENTRANCE);

  expect(route).toEqual(buildAisle(-20, 10, 25, 100));
});

test('with no entrance the walk starts at one end of the aisle', () => {
  const route = computeVisitOrder(buildAisle(20, 10, 40, 30));

  expect(getRouteLength(route)).toBe(30);
});

test('waypoints at the same position are all kept', () => {
  expect(computeVisitOrder(buildAisle(5, 5, 5), ENTRANCE)).toHaveLength(3);
});

test('no waypoints give an empty route', () => {
  expect(computeVisitOrder([], ENTRANCE)).toEqual([]);
});

test('the input array is not modified', () => {
  const waypoints = buildAisle(30, 10, 20);

  computeVisitOrder(waypoints, ENTRANCE);

  expect(waypoints).toEqual(buildAisle(30, 10, 20));
});
