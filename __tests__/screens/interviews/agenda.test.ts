import {
  buildAgendaRows,
  buildAgendaTable,
} from '../../../src/screens/interviews/booth/agendaRows';
import { findCurrentEntry } from '../../../src/screens/interviews/booth/boothEntries';
import {
  buildBoothEntry,
  buildSlot,
  markAsRejected,
} from '../../support/boothInterviews';

const TIME_ZONE = 'America/Chicago';
const ENTRIES = [
  buildBoothEntry({ id: 'finished' }),
  buildBoothEntry({ id: 'declined', slotIndex: 1, status: 'declined' }),
  buildBoothEntry({ id: 'priya', slotIndex: 1, interviewerName: 'Priya' }),
  buildBoothEntry({ id: 'dana', slotIndex: 1, interviewerName: 'Dana' }),
  markAsRejected(buildBoothEntry({ id: 'rejected', slotIndex: 3 })),
];

test('lists rejections, then what is ahead by time and interviewer, then the rest', () => {
  const rows = buildAgendaRows(ENTRIES, buildSlot(1).startMs, TIME_ZONE);

  expect(rows.filter(row => row.type === 'item').map(row => row.key)).toEqual([
    'rejected',
    'dana',
    'priya',
    'finished',
    'declined',
  ]);
});

test('the shared table has only the booked interviews', () => {
  const { rows } = buildAgendaTable(ENTRIES, TIME_ZONE);

  expect(rows.map(row => row[3])).toEqual(['Dana Whitfield', 'Dana', 'Priya']);
});

test("a candidate's booked interview takes precedence over a canceled one", () => {
  const booked = buildBoothEntry();
  const canceled = buildBoothEntry({
    id: 'canceled',
    status: 'canceled',
    updatedAt: '2031-01-01T00:00:00Z',
  });

  expect(findCurrentEntry([canceled, booked], 'K7MQ4X', [])).toBe(booked);
});

test('two walk-ups with one name keep their own interviews', () => {
  const entries = ['first', 'second'].map(id =>
    buildBoothEntry({ id, assessmentId: id, seekerCode: null, isWalkUp: true }),
  );

  expect(findCurrentEntry(entries, null, ['second'])).toBe(entries[1]);
});
