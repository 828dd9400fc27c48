import { setTimeout as sleep } from 'node:timers/promises';

import type { Account } from '../../dev/backend/BackendClient';
import { deleteCursor } from '../../src/db/cursorRepository';
import { saveNote } from '../../src/db/noteRepository';
import { backend, type FairFixture, fetchServerNotes } from './support/backend';
import { setUpSeeker } from './support/setUpSeeker';
import { TestDevice } from './support/TestDevice';

const DAY_MS = 24 * 60 * 60 * 1000;

let fixture: FairFixture;
let account: Account;
let device: TestDevice;

beforeEach(async () => {
  ({ fixture, account, device } = await setUpSeeker());
});

afterEach(() => jest.restoreAllMocks());

function putNoteElsewhere(text: string) {
  // The server clamps a future value to its own time, which no test mocks.
  return backend.putNote(
    account,
    fixture.cedar.id,
    text,
    '2100-01-01T00:00:00Z',
  );
}

function setDeviceClockError(errorMs: number) {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + errorMs);
}

test('the later of two offline edits wins and keeps the earlier text', async () => {
  const secondDevice = await TestDevice.signIn(account, fixture.fair);
  device.proxy.fault = secondDevice.proxy.fault = 'reset';
  await device.editNote(fixture.cedar.id, 'earlier');
  await secondDevice.editNote(fixture.cedar.id, 'later');

  await secondDevice.reconnect();
  await device.reconnect();
  await secondDevice.sync();

  const expectedNote = { text: 'later', replacedTexts: ['earlier'] };
  expect(await device.getNote(fixture.cedar.id)).toMatchObject(expectedNote);
  expect(await secondDevice.getNote(fixture.cedar.id)).toMatchObject(
    expectedNote,
  );
});

test('successive edits on one device are no conflict', async () => {
  await device.editNote(fixture.cedar.id, 'first');
  await device.sync();

  await device.editNote(fixture.cedar.id, 'second');
  await device.sync();

  expect(await device.getNote(fixture.cedar.id)).toMatchObject({
    text: 'second',
    replacedTexts: [],
  });
});

describe('after the response to a push was lost', () => {
  beforeEach(async () => {
    device.proxy.fault = 'lostResponse';
    await device.editNote(fixture.cedar.id, 'Ask abuot pay');
    await device.attemptSync();
    device.proxy.fault = 'reset';
  });

  test('further edits and a restart are no conflict', async () => {
    await device.editNote(fixture.cedar.id, 'Ask about pay');
    await device.attemptSync();
    await device.restart();
    await device.editNote(fixture.cedar.id, 'Ask about salary');

    await device.reconnect();

    expect(await device.getNote(fixture.cedar.id)).toMatchObject({
      text: 'Ask about salary',
      replacedTexts: [],
    });
  });

  test("an edit keeps another device's text", async () => {
    await putNoteElsewhere('From the tablet');
    await device.editNote(fixture.cedar.id, 'Ask about pay');

    await device.reconnect();

    expect(await device.getNote(fixture.cedar.id)).toMatchObject({
      text: 'Ask about pay',
      replacedTexts: expect.arrayContaining(['From the tablet']),
    });
  });
});

test('an edit made during the first pull of notes is no conflict', async () => {
  await device.editNote(fixture.cedar.id, 'first');
  await device.sync();
  await device.write(deleteCursor, 'notes');
  device.proxy.interceptResponse('GET /notes', () =>
    device.editNote(fixture.cedar.id, 'second'),
  );
  await device.sync();

  await device.sync();

  expect(await device.getNote(fixture.cedar.id)).toMatchObject({
    text: 'second',
    replacedTexts: [],
  });
});

test('a text that a pull stored under an open editor is kept', async () => {
  await putNoteElsewhere('pulled');
  await device.sync();

  await device.write(saveNote, {
    exhibitorId: fixture.cedar.id,
    text: 'typed',
    baseText: '',
  });
  await device.sync();

  expect(await device.getNote(fixture.cedar.id)).toMatchObject({
    text: 'typed',
    replacedTexts: ['pulled'],
  });
});

test('a queued write that loses to a row that a pull skipped takes that row', async () => {
  // Between the push and the pull of one sync: the device writes, then another device.
  device.proxy.interceptResponse(
    `PUT /notes/${fixture.lakeview.id}`,
    async () => {
      await device.editNote(fixture.cedar.id, 'queued');
      await putNoteElsewhere('newer');
    },
  );
  let textAfterPull;
  device.proxy.interceptResponse(`PUT /notes/${fixture.cedar.id}`, async () => {
    textAfterPull = (await device.getNote(fixture.cedar.id))?.text;
  });
  device.proxy.fault = 'reset';
  await device.editNote(fixture.lakeview.id, 'unrelated');
  await device.attemptSync();
  await device.reconnect();

  await device.sync();

  expect(textAfterPull).toBe('queued');
  expect(await device.getNote(fixture.cedar.id)).toMatchObject({
    text: 'newer',
    replacedTexts: ['queued'],
    syncState: { status: 'synced' },
  });
});

describe.each([
  ['fast', DAY_MS],
  ['slow', -DAY_MS],
])('a device whose clock is a day %s', (_, errorMs) => {
  /** Exceeds the error of an offset measured from a one-second `Date` header. */
  const ORDERING_GAP_MS = 3_000;

  beforeEach(async () => {
    setDeviceClockError(errorMs);
    await device.sync();
    device.proxy.fault = 'reset';
    await device.restart();
  });

  test('wins with an offline edit that is really later', async () => {
    await putNoteElsewhere('earlier');
    await sleep(ORDERING_GAP_MS);
    await device.editNote(fixture.cedar.id, 'later');

    await device.reconnect();

    expect(await fetchServerNotes(account.token)).toMatchObject([
      { text: 'later' },
    ]);
  });

  test('loses with an offline edit that is really earlier', async () => {
    await device.editNote(fixture.cedar.id, 'earlier');
    await putNoteElsewhere('later');

    await device.reconnect();

    expect(await fetchServerNotes(account.token)).toMatchObject([
      { text: 'later' },
    ]);
  });
});

test('an edit wins over the row that it was made on after the clock is set back offline', async () => {
  await device.editNote(fixture.cedar.id, 'first');
  await device.sync();
  device.proxy.fault = 'reset';
  setDeviceClockError(-DAY_MS);
  await device.editNote(fixture.cedar.id, 'second');

  await device.reconnect();

  expect(await fetchServerNotes(account.token)).toMatchObject([
    { text: 'second' },
  ]);
});
