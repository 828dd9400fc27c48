import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { setCursor } from '../../../src/db/cursorRepository';
import { listSeekerInterviews } from '../../../src/db/seekerInterviewQueries';
import { MyDayScreen } from '../../../src/screens/myDay/MyDayScreen';
import { PaperInterviewScreen } from '../../../src/screens/myDay/paper/PaperInterviewScreen';
import { SeekerBanners } from '../../../src/screens/myDay/SeekerBanners';
import {
  BASE_TIMESTAMP,
  buildExhibitor,
  buildUser,
} from '../../support/factories';
import { renderWithSession } from '../../support/renderWithSession';
import {
  buildOffer,
  receiveInterviews,
  storeSeekerInterviews,
} from '../../support/seekerInterviews';

const MINUTE_MS = 60_000;
const cedar = buildExhibitor({
  id: 'cedar',
  name: 'Cedar Ridge',
  contactEmail: 'jobs@cedar.example.org',
});
const lakeview = buildExhibitor({ id: 'lakeview', name: 'Lakeview' });

afterEach(() => jest.useRealTimers());

/** Renders `element` at `minuteCount` after the fair's start, which is 9:00 AM. */
function renderAt(minuteCount, element, interviews = [], options = {}) {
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

function advanceMinute() {
  return act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function listStatuses(session) {
  return listSeekerInterviews(session.database.reader).then(entries =>
    entries.map(({ interview }) => interview.status),
  );
}

describe('phases', () => {
  test('counts days in the time zone of the fair', async () => {
    // 11:00 PM on the day before in Chicago, and the fair's day in UTC.
    await renderAt(-600, <MyDayScreen route={{}} />);

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen();
  });

  test('moves on when the fair starts', async () => {
    await renderAt(-1, <MyDayScreen route={{}} />);
    await screen.findByText('In 1 min');

    await advanceMinute();

    expect(await screen.findByText('The fair is on')).toBeOnTheScreen();
  });

  test('moves on when the fair ends', async () => {
    await renderAt(419, <MyDayScreen route={{}} />);
    await screen.findByText('The fair is on');

    await advanceMinute();

    expect(await screen.findByText('The fair has ended')).toBeOnTheScreen();
  });
});

describe('answers', () => {
  test('an offer accepted offline becomes the next interview', async () => {
    await renderAt(15, <MyDayScreen route={{}} />, [buildOffer(2)]);

    await pressButton('Accept Cedar Ridge');

    expect(
      await screen.findByText('Next interview · in 45 min'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Not confirmed yet')).toBeOnTheScreen();
  });

  test('a declined offer can be accepted after all', async () => {
    const { session } = await renderAt(15, <MyDayScreen route={{}} />, [
      buildOffer(2, { status: 'declined' }),
    ]);

    fireEvent.press(await screen.findByText('Cedar Ridge'));
    await pressButton('Accept instead');

    await waitFor(async () =>
      expect(await listStatuses(session)).toEqual(['accepted']),
    );
  });

  test('a declined offer cannot be accepted once its slot is taken', async () => {
    await renderAt(15, <MyDayScreen route={{}} />, [
      buildOffer(2, { status: 'declined' }),
      buildOffer(2, {
        id: 'other',
        exhibitorId: 'lakeview',
        exhibitorName: 'Lakeview',
      }),
    ]);

    fireEvent.press(await screen.findByText('Cedar Ridge'));

    expect(
      await screen.findByText(/You have Lakeview at this time/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Accept instead')).toBeNull();
  });

  test('an offer that has ended takes no answer', async () => {
    await renderAt(120, <MyDayScreen route={{}} />, [buildOffer(2)]);

    expect(await screen.findByText('Not answered')).toBeOnTheScreen();
    expect(screen.queryByText('Accept')).toBeNull();
  });

  test('an unsent answer does not hide a move', async () => {
    const { session } = await renderAt(15, <MyDayScreen route={{}} />, [
      buildOffer(2),
    ]);
    await pressButton('Accept Cedar Ridge');
    await screen.findByText('Not confirmed yet');

    await receiveInterviews(session, [buildOffer(4)]);

    expect(
      await screen.findByText(/You accepted the old time/),
    ).toBeOnTheScreen();
  });
});

test('the QR code carries the busy slots that have not ended', async () => {
  await renderAt(45, <MyDayScreen route={{}} />, [
    buildOffer(0, { id: 'ended', status: 'accepted' }),
    buildOffer(2, { id: 'declined', status: 'declined' }),
    buildOffer(3, { id: 'accepted', status: 'accepted' }),
    buildOffer(11, { id: 'offered' }),
  ]);

  await pressButton('Show my code');

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(QRCode).props.value).toMatch(/&busy=3\.b$/),
  );
});

describe('banners', () => {
  test('announces a cancellation', async () => {
    const { session } = await renderAt(15, <SeekerBanners />, [buildOffer(2)]);

    await receiveInterviews(session, [
      buildOffer(2, { status: 'canceled', cancelReason: 'by_recruiter' }),
    ]);

    expect(await screen.findByText('Interview canceled')).toBeOnTheScreen();
  });

  test('of a first pull, announces only the offers made since the app opened', async () => {
    const { session } = await renderAt(15, <SeekerBanners />);
    await advanceMinute();

    await receiveInterviews(session, [
      buildOffer(2),
      buildOffer(3, {
        id: 'new',
        exhibitorName: 'Lakeview',
        updatedAt: new Date().toISOString(),
      }),
    ]);

    expect(await screen.findByText(/^Lakeview/)).toBeOnTheScreen();
    expect(screen.queryByText(/Cedar Ridge/)).toBeNull();
  });

  test('reminds ten minutes before an accepted interview', async () => {
    await renderAt(49, <SeekerBanners />, [
      buildOffer(2, { status: 'accepted' }),
    ]);
    expect(screen.queryByRole('alert')).toBeNull();

    await advanceMinute();

    expect(
      await screen.findByText('Interview in 10 minutes'),
    ).toBeOnTheScreen();
  });

  test('does not repeat a dismissed reminder', async () => {
    await renderAt(51, <SeekerBanners />, [
      buildOffer(2, { status: 'accepted' }),
    ]);
    await pressButton('Dismiss notification');

    await advanceMinute();

    expect(screen.queryByText(/Interview in/)).toBeNull();
  });
});

describe('an interview agreed on paper', () => {
  const paperEntry = buildOffer(2, { isPrivate: true, status: 'accepted' });

  function renderForm(interviews, params?) {
    return renderAt(
      15,
      <PaperInterviewScreen
        navigation={{ goBack: jest.fn() }}
        route={{ params }}
      />,
      interviews,
    );
  }

  async function submitForm(exhibitorName, time) {
    await pressButton('Exhibitor: Choose an exhibitor');
    fireEvent.press(await screen.findByText(exhibitorName));
    fireEvent.press(screen.getByRole('radio', { name: time }));
    await pressButton('Save');
  }

  test('is saved as private', async () => {
    const { session } = await renderForm([]);

    await submitForm('Lakeview', /10:00/);

    await screen.findByText('Interview saved.');
    expect(await listSeekerInterviews(session.database.reader)).toMatchObject([
      {
        interview: {
          exhibitorId: 'lakeview',
          isPrivate: true,
          startsAt: paperEntry.startsAt,
        },
      },
    ]);
  });

  test('names the interview that it clashes with', async () => {
    await renderForm([buildOffer(2)]);

    await submitForm('Lakeview', /10:00/);

    expect(
      await screen.findByText(/clashes with Cedar Ridge/),
    ).toBeOnTheScreen();
  });

  test('is refused as a second one with the same exhibitor', async () => {
    await renderForm([paperEntry]);

    await submitForm('Cedar Ridge', /11:00/);

    expect(
      await screen.findByText(/already added an interview/),
    ).toBeOnTheScreen();
  });

  test('keeps its id when it is edited', async () => {
    const { session } = await renderForm([paperEntry], {
      interviewId: paperEntry.id,
    });

    fireEvent.changeText(
      await screen.findByLabelText('Location (optional)'),
      'Room 2',
    );
    await pressButton('Save');

    await screen.findByText('Interview saved.');
    expect(await listSeekerInterviews(session.database.reader)).toMatchObject([
      { interview: { id: paperEntry.id, location: 'Room 2' } },
    ]);
  });

  test('can be removed', async () => {
    const { session } = await renderForm([paperEntry], {
      interviewId: paperEntry.id,
    });

    await pressButton('Remove interview');
    await pressButton('Remove');

    await screen.findByText('Interview removed.');
    expect(await listStatuses(session)).toEqual([]);
  });
});

describe('the thank-you after an interview', () => {
  async function getOpenedDraft(services) {
    await waitFor(() => expect(services.linking.openedUrls).toHaveLength(1));
    return decodeURIComponent(services.linking.openedUrls[0]);
  }

  test.each([
    ['dana@cedar.example.org', 'dana@cedar.example.org'],
    [null, 'jobs@cedar.example.org'],
  ])(
    'with interviewerEmail %s goes to %s',
    async (interviewerEmail, expectedEmail) => {
      const { services } = await renderAt(600, <MyDayScreen route={{}} />, [
        buildOffer(2, { status: 'accepted', interviewerEmail }),
      ]);

      await pressButton('Thank-you draft for Cedar Ridge');

      expect(await getOpenedDraft(services)).toMatch(
        new RegExp(`^mailto:${expectedEmail}.*Dear Dana Whitfield,`),
      );
    },
  );

  test('asks for the name of a seeker who has none', async () => {
    const { services } = await renderAt(
      600,
      <MyDayScreen route={{}} />,
      [buildOffer(2, { status: 'accepted' })],
      { user: buildUser({ displayName: '' }) },
    );
    await pressButton('Thank-you draft for Cedar Ridge');

    fireEvent.changeText(screen.getByLabelText('Full name'), 'Ana Ito');
    await pressButton('Open draft');

    expect(await getOpenedDraft(services)).toMatch(/Kind regards,\s+Ana Ito$/);
  });
});
