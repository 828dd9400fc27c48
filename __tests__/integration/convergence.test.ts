import { getAccount, updateProfile } from '../../src/db/accountRepository';
import { convertToContent } from '../../src/db/assessmentContent';
import { findAssessment } from '../../src/db/assessmentQueries';
import { saveNote } from '../../src/db/noteRepository';
import { assessments, favorites, notes, visits } from '../../src/db/schema';
import { listVisits, updateVisit } from '../../src/db/visitRepository';
import { assessCandidate } from './support/assessments';
import {
  backend,
  createFairWithExhibitors,
  type FairFixture,
} from './support/backend';
import {
  CONVERGENCE_TIMEOUT_MS,
  type Edit,
  expectConvergence,
  type Scenario,
} from './support/convergence';
import { TestDevice } from './support/TestDevice';

/** A value of which the last edit must win, whatever other values were edited. */
interface Field {
  read(device: TestDevice): Promise<unknown>;
  /** Writes another value than the device has. */
  change: Edit;
}

let fixture: FairFixture;

beforeEach(async () => {
  fixture = await createFairWithExhibitors();
});

async function signInTwoSeekerDevices() {
  const account = await backend.createSeeker();
  return [
    await TestDevice.signIn(account, fixture.fair),
    await TestDevice.signIn(account, fixture.fair),
  ];
}

function trackFields(
  fields: Field[],
): Pick<Scenario, 'edits' | 'expectNoLostWrite'> {
  const expectedValues = new Map<Field, unknown>();
  return {
    edits: fields.map(field => async (device, word) => {
      await field.change(device, word);
      expectedValues.set(field, await field.read(device));
    }),
    async expectNoLostWrite(device) {
      for (const [field, expectedValue] of expectedValues) {
        expect(await field.read(device)).toBe(expectedValue);
      }
    },
  };
}

async function createNoteScenario(): Promise<Scenario> {
  const exhibitorId = fixture.cedar.id;
  // Each edit types a unique word. Only a user who sees a word can remove it.
  const expectedWords = new Set<string>();
  // The text that each device's editor last saved, whatever was pulled since.
  const editorTexts = new Map<TestDevice, string>();
  const readText = async (device: TestDevice) =>
    (await device.getNote(exhibitorId))?.text ?? '';

  function saveWord(
    device: TestDevice,
    word: string,
    baseText: string,
    isAppended: boolean,
  ) {
    const text = isAppended ? `${baseText} ${word}` : word;
    if (!isAppended) {
      baseText
        .split(' ')
        .forEach(removedWord => expectedWords.delete(removedWord));
    }
    expectedWords.add(word);
    editorTexts.set(device, text);
    return device.write(saveNote, { exhibitorId, text, baseText });
  }

  return {
    devices: await signInTwoSeekerDevices(),
    edits: [
      async (device, word) =>
        saveWord(device, word, await readText(device), true),
      async (device, word) =>
        saveWord(device, word, await readText(device), false),
      (device, word) =>
        saveWord(device, word, editorTexts.get(device) ?? '', true),
    ],
    readRows: ({ reader }) => reader.select().from(notes),
    async expectNoLostWrite(device) {
      const note = await device.getNote(exhibitorId);
      const keptWords = [note?.text, ...(note?.replacedTexts ?? [])]
        .join(' ')
        .split(' ');
      expect(keptWords).toEqual(expect.arrayContaining([...expectedWords]));
    },
  };
}

async function createSeekerScenario(): Promise<Scenario> {
  const exhibitorId = fixture.cedar.id;
  const visitFields = (['isVisited', 'isFollowedUp'] as const).map(
    (name): Field => {
      const read = async ({ reader }: TestDevice) =>
        (await listVisits(reader, [exhibitorId]))[0]?.[name];
      return {
        read,
        change: async device =>
          device.write(updateVisit, {
            exhibitorId,
            [name]: !(await read(device)),
          }),
      };
    },
  );
  const profileFields = (['certArea', 'university'] as const).map(
    (name): Field => ({
      read: async ({ reader }) => (await getAccount(reader)).profile![name],
      change: (device, word) =>
        device.write(updateProfile, { profile: { [name]: word } }),
    }),
  );
  const nameField: Field = {
    read: async ({ reader }) => (await getAccount(reader)).displayName,
    change: (device, word) =>
      device.write(updateProfile, { displayName: word }),
  };
  const favoriteField: Field = {
    read: device => device.isFavorite(exhibitorId),
    change: async device =>
      device.setFavorite(exhibitorId, !(await device.isFavorite(exhibitorId))),
  };
  return {
    ...trackFields([
      ...visitFields,
      ...profileFields,
      nameField,
      favoriteField,
    ]),
    devices: await signInTwoSeekerDevices(),
    readRows: async ({ reader }) => [
      await getAccount(reader),
      await reader.select().from(favorites),
      await reader.select().from(visits),
    ],
  };
}

async function createRecruiterScenario(): Promise<Scenario> {
  const { fair, cedar } = fixture;
  const recruiter = await backend.createRecruiter(cedar);
  const firstDevice = await TestDevice.signIn(recruiter, fair);
  const id = await assessCandidate(firstDevice, cedar);
  await firstDevice.sync();
  const secondDevice = await TestDevice.signIn(recruiter, fair);
  const colleagueDevice = await TestDevice.signIn(
    await backend.createRecruiter(cedar),
    fair,
  );

  const readContent = async ({ reader }: TestDevice) =>
    convertToContent((await findAssessment(reader, id))!);
  const { edits, expectNoLostWrite } = trackFields(
    (['comment', 'walkUpName', 'walkUpContact'] as const).map(name => ({
      read: async device => (await readContent(device))[name],
      change: async (device, word) =>
        assessCandidate(
          device,
          cedar,
          { ...(await readContent(device)), [name]: word },
          id,
        ),
    })),
  );
  const createdIds: string[] = [];
  return {
    devices: [firstDevice, secondDevice, colleagueDevice],
    edits: [
      ...edits,
      async device => createdIds.push(await assessCandidate(device, cedar)),
    ],
    readRows: ({ reader }) =>
      reader.select().from(assessments).orderBy(assessments.id),
    async expectNoLostWrite(device) {
      await expectNoLostWrite(device);
      const rows = await device.reader.select().from(assessments);
      expect(rows.map(row => row.id)).toEqual(
        expect.arrayContaining(createdIds),
      );
    },
  };
}

test.each([
  ['a note', createNoteScenario],
  ['the profile, a visit and a favorite', createSeekerScenario],
  ['assessments', createRecruiterScenario],
])(
  'devices converge on %s with no write lost after random edits, outages and restarts',
  (_, createScenario) => expectConvergence(6, createScenario),
  CONVERGENCE_TIMEOUT_MS,
);
