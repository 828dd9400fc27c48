import {
  arrangeBlock,
  arrangeRow,
  findOppositeCell,
  listLabelRange,
  positionCells,
} from '../../backOffice/src/pages/floorPlan/fill';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

describe('listLabelRange', () => {
  test.each([
    ['101', '103', 1, ['101', '102', '103']],
    ['101', '105', 2, ['101', '103', '105']],
    ['A-09', 'A-11', 1, ['A-09', 'A-10', 'A-11']],
    ['3', '1', 1, ['3', '2', '1']],
    ['101', '104', 2, []],
    ['A1', 'B3', 1, []],
    ['1', '9999999', 1, []],
  ])('from %s to %s by %d', (first, last, step, expected) => {
    expect(listLabelRange([], first, last, step)).toEqual(expected);
  });

  test('uses the spelling of a known booth', () => {
    expect(listLabelRange(['A-02'], 'a1', 'a3', 1)[1]).toBe('A-02');
  });

  test('follows the list for booths with no number', () => {
    const labels = ['A', 'B', 'C', 'D'];

    expect(listLabelRange(labels, 'B', 'D', 1)).toEqual(['B', 'C', 'D']);
  });
});

test('a row can be slanted', () => {
  const cells = arrangeRow(['1', '2', '3']);

  const positions = positionCells(cells, { x: 1, y: 0 }, { x: 0, y: 0.4 });

  expect(positions.get('2')).toEqual({ x: 0.5, y: 0.2 });
});

test.each([
  ['across', { x: 0, y: 0.5 }],
  ['acrossAndBack', { x: 1, y: 0.5 }],
  ['down', { x: 0, y: 1 }],
])('the third booth of a block numbered %s', (order, expected) => {
  const cells = arrangeBlock([...'123456'], { columnCount: 2, order });

  const positions = positionCells(cells, TOP_LEFT, BOTTOM_RIGHT);

  expect(positions.get('3')).toEqual(expected);
});

test.each([
  ['123456', 'downAndBack', '4'],
  ['12345', 'across', '4'],
])('the opposite corner of %s numbered %s is %s', (labels, order, expected) => {
  const cells = arrangeBlock([...labels], { columnCount: 2, order });

  expect(findOppositeCell(cells).label).toBe(expected);
});
