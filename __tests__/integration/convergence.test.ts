import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { saveNote } from '../../src/db/noteRepository';
import { favorites, notes, visits } from '../../src/db/schema';
import { listVisits, updateVisit } from '../../src/db/visitRepository';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
} from './support/backend';
import { stopDevices, TestDevice } from './support/TestDevice';

const SEED = 20270413;
const RUN_COUNT = 10;
const TEST_TIMEOUT_MS = 600_000;

const stepArbitrary = fc.record({
  // Conflicts need both devices to sync often between their edits.
  action: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        'appendToNote',
        'replaceNote',
        'saveOpenEditor',
      ),
    },
    { weight: 3, arbitrary: fc.constant('sync') },
    {
      weight: 3,
      arbitrary: fc.constantFrom(
        'setFavorite',
        'setVisited',
        'setFault',
        'restart',
      ),
    },
  ),
  deviceIndex: fc.nat(1),
  exhibitorIndex: fc.nat(1),
  isSet: fc.boolean(),
  fault: fc.oneof(
    fc.constant('none'),
    fc.constantFrom('reset', 'lostResponse', 'captivePortal', 'serverError'),
  ),
});

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer TStep> ? TStep : never;

/** What must be true of one exhibitor at the end. */
class ExpectedState {
  /** Each edit types a unique word. Only a user who sees a word can remove it. */
  readonly words = new Set<string>();
  /** The text that each device's editor last saved, whatever was pulled since. */
  readonly editorTexts = ['', ''];
  isFavorite?: boolean;
  isVisited?: boolean;
}

async function runStep(
  step: Step,
  word: string,
  device: TestDevice,
  exhibitorId: string,
  expected: ExpectedState,
) {
  const storedText = (await device.getNote(exhibitorId))?.text ?? '';
  const editorText = expected.editorTexts[step.deviceIndex]!;

  function saveText(baseText: string, text: string) {
    baseText
      .split(' ')
      .filter(baseWord => !text.includes(baseWord))
      .forEach(removedWord => expected.words.delete(removedWord));
    expected.words.add(word);
    expected.editorTexts[step.deviceIndex] = text;
    return device.write(saveNote, { exhibitorId, text, baseText });
  }

  switch (step.action) {
    case 'appendToNote':
      return saveText(storedText, `${storedText} ${word}`);
    case 'replaceNote':
      return saveText(storedText, word);
    case 'saveOpenEditor':
      return saveText(editorText, `${editorText} ${word}`);
    case 'setFavorite':
      expected.isFavorite = step.isSet;
      return device.setFavorite(exhibitorId, step.isSet);
    case 'setVisited':
      if (
        step.isSet !==
        ((await listVisits(device.reader, [exhibitorId]))[0]?.isVisited ??
          false)
      )
        expected.isVisited = step.isSet;
      return device.write(updateVisit, { exhibitorId, isVisited: step.isSet });
    case 'setFault':
      device.proxy.fault = step.fault;
      return;
    case 'sync':
      return device.attemptSync();
    case 'restart':
      return device.restart();
  }
}

async function readUserData({ reader }: TestDevice) {
  return {
    favorites: await reader
      .select()
      .from(favorites)
      .orderBy(favorites.exhibitorId),
    notes: await reader.select().from(notes).orderBy(notes.exhibitorId),
    visits: await reader.select().from(visits).orderBy(visits.exhibitorId),
  };
}

async function expectNoLostWrite(
  device: TestDevice,
  exhibitorId: string,
  expected: ExpectedState,
) {
  const note = await device.getNote(exhibitorId);
  const keptWords = [note?.text, ...(note?.replacedTexts ?? [])]
    .join(' ')
    .split(' ');
  const [visit] = await listVisits(device.reader, [exhibitorId]);
  expect(keptWords).toEqual(expect.arrayContaining([...expected.words]));
  expect(await device.isFavorite(exhibitorId)).toBe(expected.isFavorite);
  expect(visit?.isVisited).toBe(expected.isVisited);
}

async function runScenario(
  { fair, cedar, lakeview }: FairFixture,
  steps: Step[],
) {
  const account = await backend.createSeeker();
  const devices = [
    await TestDevice.signIn(account, fair),
    await TestDevice.signIn(account, fair),
  ] as const;
  const targets = [cedar, lakeview].map(({ id }) => ({
    id,
    expected: new ExpectedState(),
  }));

  for (const [stepIndex, step] of steps.entries()) {
    const { id, expected } = targets[step.exhibitorIndex]!;
    await runStep(
      step,
      `<${stepIndex}>`,
      devices[step.deviceIndex]!,
      id,
      expected,
    );
    // Distinct timestamps make the last write the expected winner.
    await sleep(3);
  }
  for (const device of [...devices, ...devices]) {
    await device.reconnect();
  }

  expect(await readUserData(devices[0])).toEqual(
    await readUserData(devices[1]),
  );
  for (const device of devices) {
    expect(await device.countUnsentItems()).toBe(0);
  }
  for (const { id, expected } of targets) {
    await expectNoLostWrite(devices[0], id, expected);
  }
}

test(
  'two devices converge with no write lost after random edits, outages and restarts',
  async () => {
    const fixture = await createFairWithExhibitors();
    const property = fc
      .asyncProperty(
        fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
        steps => runScenario(fixture, steps),
      )
      .afterEach(stopDevices);

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
    });
  },
  TEST_TIMEOUT_MS,
);
