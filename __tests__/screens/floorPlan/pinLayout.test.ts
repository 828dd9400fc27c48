import {
  doBoxesOverlap,
  translateBox,
} from '../../../src/screens/floorPlan/badgeLayout';
import { buildPins } from '../../../src/screens/floorPlan/boothPins';
import { measureBoothSpacing } from '../../../src/screens/floorPlan/boothSpacing';
import { projectPosition } from '../../../src/screens/floorPlan/camera';
import {
  getOverviewCamera,
  getOverviewCameraWithEntrance,
} from '../../../src/screens/floorPlan/cameraRequest';
import {
  findTappedPin,
  layOutPins,
} from '../../../src/screens/floorPlan/pinLayout';
import { buildStops } from '../../../src/utils/visitStops';

const COLUMN_COUNT = 20;
const VIEWPORT = {
  width: 360,
  height: 400,
  planAspectRatio: 1,
  boothSpacing: 1 / COLUMN_COUNT,
};
const OVERVIEW = { x: 0.5, y: 0.5, zoom: 1 };
const CLOSE_UP = { x: 0.5, y: 0.5, zoom: 5 };

function buildGrid(getFields = () => ({})) {
  return Array.from({ length: COLUMN_COUNT ** 2 }, (_, index) => ({
    id: String(index),
    position: {
      x: ((index % COLUMN_COUNT) + 0.5) / COLUMN_COUNT,
      y: (Math.floor(index / COLUMN_COUNT) + 0.5) / COLUMN_COUNT,
    },
    variant: 'default',
    stopNumber: null,
    ...getFields(index),
  }));
}

function layOut(pins, camera, selectedPinId = null) {
  const boothPositions = pins.map(pin => pin.position);
  return layOutPins({ pins, boothPositions, selectedPinId }, camera, VIEWPORT);
}

function getBadgeBox({ pin, badgeBox }, camera) {
  return translateBox(
    badgeBox,
    projectPosition(pin.position, camera, VIEWPORT),
  );
}

test('booth spacing is the distance between neighbors', () => {
  const positions = buildGrid().map(pin => pin.position);

  expect(measureBoothSpacing(positions, 1)).toBeCloseTo(0.05);
});

test('400 favorites get at most 100 markers, and the rest a dot', () => {
  const pins = buildGrid(() => ({ variant: 'favorite' }));

  const { markers, dots } = layOut(pins, CLOSE_UP);

  expect(markers.length).toBeLessThanOrEqual(100);
  expect(markers.length + dots.length).toBe(400);
});

test('zoomed in, a booth in view shows its name', () => {
  const { markers } = layOut(buildGrid(), CLOSE_UP);

  expect(markers.find(({ pin }) => pin.id === '210').nameBox).toBeTruthy();
});

test('zoomed in, nothing covers the printed number', () => {
  const { markers } = layOut(buildGrid(), CLOSE_UP, '210');
  const numberBox = { x: 0, y: 0, width: 45, height: 24 };

  const boxes = markers.flatMap(({ badgeBox, nameBox }) => [badgeBox, nameBox]);

  expect(boxes.filter(box => doBoxesOverlap(box, numberBox))).toEqual([]);
});

test('the badges of nine adjacent stops all show and do not overlap', () => {
  const stops = buildGrid(index => ({ stopNumber: index })).filter(({ id }) =>
    /^(18|20|22)[123]$/.test(id),
  );

  const boxes = layOut(stops, OVERVIEW).markers.map(marker =>
    getBadgeBox(marker, OVERVIEW),
  );

  const overlapCounts = boxes.map(
    box => boxes.filter(other => doBoxesOverlap(box, other)).length,
  );
  expect(overlapCounts).toEqual(Array(9).fill(1));
});

test('badges that make room at the edge stay in view', () => {
  const stops = buildGrid(index => ({ stopNumber: index })).filter(({ id }) =>
    /^(18|20|22)[12]$/.test(id),
  );

  const { markers } = layOut(stops, OVERVIEW);

  const centers = markers.map(marker => getBadgeBox(marker, OVERVIEW).x);
  expect(Math.min(...centers)).toBeGreaterThan(12);
});

test('"Your booth" stays whole at the edge of the view', () => {
  const pins = buildGrid(index => (index === 201 ? { variant: 'own' } : {}));

  const box = getBadgeBox(layOut(pins, OVERVIEW).markers[0], OVERVIEW);

  expect(box.x - box.width / 2).toBeGreaterThan(0);
});

describe('in blocks of two columns between aisles', () => {
  const booths = buildGrid().filter(
    (_, index) => (index % COLUMN_COUNT) % 3 < 2,
  );
  const boothPositions = booths.map(pin => pin.position);

  function listCoveredBooths(boxes, camera) {
    const boothSize = camera.zoom * VIEWPORT.width * VIEWPORT.boothSpacing;
    return booths.filter(({ position }) => {
      const numberBox = {
        ...projectPosition(position, camera, VIEWPORT),
        width: boothSize * 0.45,
        height: boothSize * 0.3,
      };
      return boxes.some(box => doBoxesOverlap(box, numberBox));
    });
  }

  test.each([0.8, 1, 1.5, 2, 3])(
    'no stop covers a printed number at zoom %d',
    zoom => {
      const camera = { ...OVERVIEW, zoom };
      const pins = booths
        .filter(({ id }) =>
          ['169', '189', '190', '209', '210', '232'].includes(id),
        )
        .map((pin, index) => ({ ...pin, stopNumber: index + 1 }));

      const { markers } = layOutPins(
        { pins, boothPositions },
        camera,
        VIEWPORT,
      );

      const boxes = markers.map(marker => getBadgeBox(marker, camera));
      expect(boxes).toHaveLength(6);
      expect(listCoveredBooths(boxes, camera)).toEqual([]);
    },
  );

  test('the entrance label moves off the last row', () => {
    const entrancePosition = { x: 0.5, y: 1 };

    const { entranceBox } = layOutPins(
      { pins: [], boothPositions, entrancePosition },
      OVERVIEW,
      VIEWPORT,
    );

    const box = translateBox(
      entranceBox,
      projectPosition(entrancePosition, OVERVIEW, VIEWPORT),
    );
    expect(listCoveredBooths([box], OVERVIEW)).toEqual([]);
  });
});

describe('findTappedPin', () => {
  test.each([
    ['selected', 'default', '210'],
    ['own', 'own', null],
  ])(
    'the head of the %s pin is that pin, not the booth above',
    (_, variant, selectedPinId) => {
      const pins = buildGrid(index => (index === 210 ? { variant } : {}));
      const layout = layOut(pins, OVERVIEW, selectedPinId);
      const { x, y } = getBadgeBox(layout.markers[0], OVERVIEW);

      const pin = findTappedPin(layout, { x, y: y - 8 }, OVERVIEW, VIEWPORT);

      expect(pin.id).toBe('210');
    },
  );

  test('picks the closer of two dots', () => {
    const layout = layOut(buildGrid(), OVERVIEW);

    const pin = findTappedPin(layout, { x: 183, y: 207 }, OVERVIEW, VIEWPORT);

    expect(pin.id).toBe('210');
  });

  test('ignores a pin out of reach', () => {
    const layout = layOut(buildGrid().slice(0, 1), OVERVIEW);

    expect(
      findTappedPin(layout, { x: 100, y: 100 }, OVERVIEW, VIEWPORT),
    ).toBeUndefined();
  });
});

describe('the overview', () => {
  test('fills the viewport with the booths, not with the margins', () => {
    const positions = [
      { x: 0.3, y: 0.5 },
      { x: 0.7, y: 0.6 },
    ];

    const camera = getOverviewCamera(positions, VIEWPORT);

    expect(projectPosition(positions[0], camera, VIEWPORT).x).toBeLessThan(40);
  });

  test('shows the whole label of an entrance at its edge', () => {
    const entrance = { x: 0.1, y: 0.6 };

    const camera = getOverviewCameraWithEntrance(
      [{ x: 0.9, y: 0.6 }],
      entrance,
      VIEWPORT,
    );

    expect(projectPosition(entrance, camera, VIEWPORT).x).toBeGreaterThan(37);
  });

  test.each([0.3, 1, 4])(
    'shows every pin clear of the buttons at aspect ratio %d',
    planAspectRatio => {
      const viewport = { ...VIEWPORT, height: 260, planAspectRatio };
      const positions = buildGrid().map(pin => pin.position);

      const camera = getOverviewCamera(positions, viewport);

      const hiddenPoints = positions
        .map(position => projectPosition(position, camera, viewport))
        .filter(
          ({ x, y }) => x < 0 || y < 30 || y > 260 || x > (y < 156 ? 308 : 360),
        );
      expect(hiddenPoints).toEqual([]);
    },
  );
});

test('a shared booth whose favorite is visited has one pin in both views', () => {
  const group = {
    id: 'A1',
    position: { x: 0, y: 0 },
    exhibitors: [
      { name: 'Alder' },
      { name: 'Birch', isFavorite: true, isVisited: true },
    ],
  };

  const pins = buildPins([group, ...buildStops([group], null)], {
    role: 'seeker',
  });

  expect(pins).toMatchObject([
    { variant: 'visited', exhibitor: { name: 'Birch' } },
    { variant: 'visited', exhibitor: { name: 'Birch' } },
  ]);
});
