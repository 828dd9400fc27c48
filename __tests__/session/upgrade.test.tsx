import { readFileSync } from 'node:fs';
import path from 'node:path';

import { fireEventAsync, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { getEpoch } from '../../src/db/cursorRepository';
import { findPublishedFairs } from '../../src/db/fairRepository';
import { listNotifications } from '../../src/db/notificationRepository';
import { SessionManager } from '../../src/session/SessionManager';
import { buildSnapshot, buildUser } from '../support/factories';
import { buildToken, createTestServices } from '../support/testServices';

type Role = 'seeker' | 'recruiter';

/**
 * The fixtures are the SQLite file and the key-value items that version 0.1.0
 * wrote on two phones, each of which made edits offline.
 */
async function installUpgrade(role: Role) {
  const fixturePath = path.join(__dirname, 'fixtures', role);
  const { authSubject, keyValueItems } = JSON.parse(
    readFileSync(`${fixturePath}.json`, 'utf8'),
  );
  const services = await createTestServices();
  await services.tokenStore.setToken(buildToken(buildUser({ authSubject })));
  await services.databaseStorage.save(
    `user-${authSubject}.db`,
    new Uint8Array(readFileSync(`${fixturePath}.db`)),
  );
  for (const [key, value] of Object.entries<string>(keyValueItems)) {
    await services.keyValueStore.setItem(key, value);
  }
  return services;
}

describe('offline, straight after the upgrade', () => {
  test.each([
    ['seeker', 'Exhibitors', /Lakeview Charter/],
    ['seeker', 'Tips', /min read/],
    ['seeker', 'Me', /Maya Ortiz/],
    ['recruiter', 'Assessments', /Maya Ortiz/],
    ['recruiter', 'Assessments', /Sam Lee/],
    ['recruiter', 'Assessments', /Pat Draft/],
    ['recruiter', 'Export', /Cedar/i],
  ] as const)("a %s's %s tab shows %s", async (role, tabName, expectedText) => {
    render(<App services={await installUpgrade(role)} />);

    await fireEventAsync.press(
      await screen.findByRole('button', { name: tabName }),
    );

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });

  test('the Floor Plan tab lists the booths', async () => {
    render(<App services={await installUpgrade('seeker')} />);
    await fireEventAsync.press(
      await screen.findByRole('button', { name: 'Floor Plan' }),
    );

    await fireEventAsync.press(await screen.findByLabelText('Show booth list'));

    expect(await screen.findByText('Cedar Ridge ISD')).toBeOnTheScreen();
  });
});

describe('the first session after the upgrade', () => {
  let manager: SessionManager;

  afterEach(() => manager.stop());

  async function startSession(role: Role) {
    const services = await installUpgrade(role);
    manager = new SessionManager(services);
    await manager.start();
    const session = manager.getSession()!;
    await session.syncEngine.waitUntilIdle();
    return { api: services.api, session, reader: session.database.reader };
  }

  /** Returns the requests of a sync whose poll reports the epoch from before the upgrade. */
  async function recordFirstSync(role: Role) {
    const { api, session, reader } = await startSession(role);
    const epoch = await getEpoch(reader);
    api.on('GET /notifications', {
      body: { ...buildSnapshot([]), epoch, revisions: {} },
    });
    await session.syncEngine.sync();
    return api.requests;
  }

  test('has the list of fairs', async () => {
    const { reader } = await startSession('seeker');

    expect(await findPublishedFairs(reader)).toMatchObject([
      { city: 'Portland' },
      { name: 'Summer Fair' },
    ]);
  });

  test('keeps which notifications were read', async () => {
    const { reader, session } = await startSession('seeker');

    expect(
      await listNotifications(reader, session.activeFair.getFair()!.id),
    ).toMatchObject([
      { title: 'Unread', isRead: false },
      { title: 'Read before the upgrade', isRead: true },
    ]);
  });

  test('knows the epoch of its cursors', async () => {
    const { reader } = await startSession('seeker');

    expect(await getEpoch(reader)).toMatch(/^[\da-f]{32}$/);
  });

  test.each([
    ['seeker', 'PUT /notes', { text: 'Unsent note: résumé 😀' }],
    ['seeker', 'PUT /favorites', { items: [{ isFavorite: true }] }],
    ['seeker', 'PUT /visits', { items: [{ isVisited: true }] }],
    ['seeker', 'PUT /notification-reads', { items: [{}] }],
    [
      'seeker',
      'PATCH /me',
      { profile: { certArea: 'Biology', gradePrefs: ['Middle'] } },
    ],
    [
      'recruiter',
      'POST /assessments/sync',
      { items: [{ walkUpName: 'Sam Lee', comment: 'Unsent' }] },
    ],
  ] as const)("sends a %s's queued %s", async (role, route, expectedBody) => {
    const requests = await recordFirstSync(role);

    expect(
      requests.find(request => request.route.startsWith(route))?.body,
    ).toMatchObject(expectedBody);
  });

  test("dates an empty profile field to just after the account's creation", async () => {
    const requests = await recordFirstSync('seeker');

    const { body } = requests.find(({ route }) => route === 'PATCH /me')!;
    expect(body).toMatchObject({
      profile: { resumeUrl: null },
      fieldUpdatedAt: { resumeUrl: '2027-01-11T03:12:45.689Z' },
    });
  });
});
