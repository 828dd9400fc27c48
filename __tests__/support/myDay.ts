import { act, fireEvent, screen } from '@testing-library/react-native';

import { setCursor } from '../../src/db/cursorRepository';
import { listSeekerInterviews } from '../../src/db/seekerInterviewQueries';
import { BASE_TIMESTAMP, buildExhibitor } from './factories';
import { renderWithSession } from './renderWithSession';
import { storeSeekerInterviews } from './seekerInterviews';

const MINUTE_MS = 60_000;
const cedar = buildExhibitor({
  id: 'cedar',
  name: 'Cedar Ridge',
  contactEmail: 'jobs@cedar.example.org',
});
const lakeview = buildExhibitor({ id: 'lakeview', name: 'Lakeview' });

/** Renders `element` at `minuteCount` after the fair's start, which is 9:00 AM. Installs fake timers. */
export function renderAt(minuteCount, element, interviews = [], options = {}) {
  jest.useFakeTimers({
    now: Date.parse(BASE_TIMESTAMP) + minuteCount * MINUTE_MS,
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  return renderWithSession(element, {
    catalog: { exhibitors: [cedar, lakeview] },
    seed: async transaction => {
      if (interviews.length > 0) {
        await storeSeekerInterviews(transaction, interviews);
        await setCursor(transaction, 'interviews', 'epoch.1');
      }
    },
    ...options,
  });
}

export function advanceMinute() {
  return act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export function listStatuses(session) {
  return listSeekerInterviews(session.database.reader).then(entries =>
    entries.map(({ interview }) => interview.status),
  );
}
