import { buildStops, findCurrentStop } from '../../src/utils/visitStops';

const PLAN = {
  imageUrl: '/media/hall.png',
  widthPx: 1000,
  heightPx: 1000,
  entrancePosition: { x: 0, y: 0 },
};
const FAVORITE = { isFavorite: true, isVisited: false };
const VISITED_FAVORITE = { isFavorite: true, isVisited: true };
const UNSTARRED = { isFavorite: false, isVisited: false };
const TOP_CHOICE = { ...FAVORITE, isTopChoice: true };

function visitAsStop(visitedStopNumber) {
  return { ...VISITED_FAVORITE, visitedStopNumber };
}

function buildGroup(id, position, exhibitors = [FAVORITE]) {
  return { id, label: id, position, exhibitors };
}

function buildAisleStops(...marks) {
  const groups = marks.map((mark, index) =>
    buildGroup(`A${index + 1}`, { x: (index + 1) / 10, y: 0 }, [mark]),
  );
  return buildStops(groups, PLAN);
}

function listIds(stops) {
  return stops.map(stop => stop.id);
}

describe('buildStops', () => {
  test('includes only booths with a favorite', () => {
    const stops = buildAisleStops(FAVORITE, UNSTARRED, FAVORITE);

    expect(listIds(stops)).toEqual(['A1', 'A3']);
  });

  test('measures distance in image pixels, not fractions', () => {
    const groups = [
      buildGroup('east', { x: 0.2, y: 0 }),
      buildGroup('south', { x: 0, y: 0.5 }),
    ];

    const stops = buildStops(groups, { ...PLAN, widthPx: 4000, heightPx: 400 });

    expect(listIds(stops)).toEqual(['south', 'east']);
  });

  test('puts favorites with no position last', () => {
    const groups = [buildGroup('A1', null), buildGroup('A2', { x: 1, y: 1 })];

    expect(listIds(buildStops(groups, PLAN))).toEqual(['A2', 'A1']);
  });

  test('keeps the numbers when a stop is visited', () => {
    const stops = buildAisleStops(VISITED_FAVORITE, FAVORITE);

    expect(stops).toMatchObject([
      { id: 'A1', stopNumber: 1 },
      { id: 'A2', stopNumber: 2 },
    ]);
  });

  test('puts top choices first and walks on from the last of them', () => {
    const stops = buildAisleStops(FAVORITE, FAVORITE, TOP_CHOICE, TOP_CHOICE);

    expect(listIds(stops)).toEqual(['A3', 'A4', 'A2', 'A1']);
  });

  test('a visited stop keeps its number when a nearer favorite is added', () => {
    const stops = buildAisleStops(FAVORITE, visitAsStop(1), FAVORITE);

    expect(listIds(stops)).toEqual(['A2', 'A1', 'A3']);
  });

  test('a visited stop keeps its number when earlier favorites are removed', () => {
    const stops = buildAisleStops(FAVORITE, visitAsStop(4));

    expect(stops.map(stop => stop.stopNumber)).toEqual([1, 4]);
  });

  test('two stops that two phones visited under one number get different ones', () => {
    const stops = buildAisleStops(visitAsStop(2), visitAsStop(2));

    expect(stops.map(stop => stop.stopNumber)).toEqual([1, 2]);
  });

  test.each([
    [[VISITED_FAVORITE, UNSTARRED], true],
    [[VISITED_FAVORITE, FAVORITE], false],
  ])('a shared booth with %j is one stop, visited: %s', (marks, isVisited) => {
    const stops = buildStops([buildGroup('A1', null, marks)], PLAN);

    expect(stops).toMatchObject([{ isVisited }]);
  });
});

describe('findCurrentStop', () => {
  test('starts at the first unvisited stop', () => {
    const stops = buildAisleStops(VISITED_FAVORITE, FAVORITE, FAVORITE);

    expect(findCurrentStop(stops, null).id).toBe('A2');
  });

  test('moves forward once the selected stop is visited', () => {
    const stops = buildAisleStops(FAVORITE, VISITED_FAVORITE, FAVORITE);

    expect(findCurrentStop(stops, { id: 'A2', wasVisited: false }).id).toBe(
      'A3',
    );
  });

  test('returns to a skipped stop after the last one', () => {
    const stops = buildAisleStops(FAVORITE, VISITED_FAVORITE);

    expect(findCurrentStop(stops, { id: 'A2', wasVisited: false }).id).toBe(
      'A1',
    );
  });

  test('stays on a stop that was already visited when selected', () => {
    const stops = buildAisleStops(VISITED_FAVORITE, FAVORITE);

    expect(findCurrentStop(stops, { id: 'A1', wasVisited: true }).id).toBe(
      'A1',
    );
  });
});
