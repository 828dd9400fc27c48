import { listBoothAlerts } from '../../../src/screens/interviews/booth/boothAlerts';
import {
  buildBoothEntry,
  markAsPending,
  markAsRejected,
} from '../../support/boothInterviews';

const offer = buildBoothEntry();
const cancellation = buildBoothEntry({
  status: 'canceled',
  cancelReason: 'seeker_deleted',
});

function listAlerts(previous, current) {
  return listBoothAlerts(
    [current],
    previous ? [previous] : [],
    'America/Chicago',
  );
}

test.each(['accepted', 'declined'] as const)(
  'reports that the candidate %s',
  status => {
    expect(listAlerts(offer, buildBoothEntry({ status }))).toMatchObject([
      { title: `Jordan Rivera ${status}` },
    ]);
  },
);

test('reports a cancellation with its reason', () => {
  expect(listAlerts(offer, cancellation)).toMatchObject([
    { body: expect.stringContaining('The candidate deleted their account.') },
  ]);
});

test('reports an offer to a code that no account has', () => {
  expect(
    listAlerts(markAsPending(offer), buildBoothEntry({ isWalkUp: true })),
  ).toMatchObject([{ title: 'Jordan Rivera’s code wasn’t found' }]);
});

test('reports a rejection that is stored when the app starts', () => {
  expect(listAlerts(null, markAsRejected(offer))).toMatchObject([
    { isRebookable: true },
  ]);
});

test('says which time stands after a rejected move', () => {
  const move = buildBoothEntry({ slotIndex: 2 });

  expect(
    listAlerts(markAsPending(move), markAsRejected(move, offer.interview)),
  ).toMatchObject([
    {
      title: expect.stringMatching(/wasn’t moved to .*10:00/),
      body: expect.stringMatching(/It stays at .*9:00/),
    },
  ]);
});

test.each([
  ["the user's unsent cancellation", offer, markAsPending(cancellation)],
  [
    "the user's confirmed cancellation",
    markAsPending(cancellation),
    cancellation,
  ],
  [
    'a rejection that it has reported',
    markAsRejected(offer),
    markAsRejected(offer),
  ],
  ['the first download', null, cancellation],
])('does not report %s', (_, previous, current) => {
  expect(listAlerts(previous, current)).toEqual([]);
});
