import { isSameCandidate } from '../../../src/screens/assessments/assessmentValues';
import { groupByCandidate } from '../../../src/screens/assessments/candidates';
import { parseContact } from '../../../src/screens/assessments/contactDetails';
import { buildAssessment, buildSeekerDetails } from '../../support/assessments';

const JORDAN = { seekerCode: 'K7MQ4X', seeker: buildSeekerDetails() };

function group(...overrides) {
  return groupByCandidate(overrides.map(item => buildAssessment(item)));
}

describe('groupByCandidate', () => {
  test('averages the overall ratings', () => {
    const candidates = group(
      ...[4, 2, 5].map(overall => ({ ...JORDAN, overall })),
    );

    expect(candidates).toMatchObject([{ averageRating: 3.7 }]);
  });

  test('takes the strongest flag', () => {
    const candidates = group(
      ...['none', 'interview', 'maybe'].map(followUp => ({
        ...JORDAN,
        followUp,
      })),
    );

    expect(candidates).toMatchObject([{ followUp: 'interview' }]);
  });

  test.each([
    [
      'a seeker and an unsynced row with their code',
      JORDAN,
      { seekerCode: 'K7MQ4X', walkUpName: 'Jordi' },
    ],
    [
      'a seeker and a walk-up with their e-mail',
      JORDAN,
      { walkUpContact: 'Jordan@example.org' },
    ],
    [
      'walk-ups with one name and phone',
      { walkUpContact: '512 555 0100' },
      { walkUpContact: '(512) 555-0100' },
    ],
    [
      'unchecked rows with one code and name',
      { seekerCode: 'ABC234' },
      { seekerCode: 'ABC234' },
    ],
  ])('joins %s', (_description, first, second) => {
    expect(group(first, second)).toHaveLength(1);
  });

  test.each([
    ['walk-ups with only a name in common', {}, {}],
    [
      'walk-ups with only a phone in common',
      { walkUpContact: '512 555 0100' },
      { walkUpContact: '512 555 0100', walkUpName: 'Ada Okafor' },
    ],
    [
      'rows with one unknown code',
      { seekerCode: 'ZZZZZZ', isCodeUnknown: true },
      { seekerCode: 'ZZZZZZ', isCodeUnknown: true },
    ],
    [
      'two names under one unchecked code',
      { seekerCode: 'ZZZZZZ' },
      { seekerCode: 'ZZZZZZ', walkUpName: 'Mei Larsen' },
    ],
    ["two exhibitors' rows", JORDAN, { ...JORDAN, exhibitorId: 'former' }],
  ])('separates %s', (_description, first, second) => {
    expect(group(first, second)).toHaveLength(2);
  });
});

describe('isSameCandidate', () => {
  const entered = { seekerCode: 'ZZZZZZ', walkUpName: 'Mei Larsen' };

  test.each([
    ['a typed, unchecked code', {}, false, false],
    ['a code that was not found', { isCodeUnknown: true }, true, false],
    ['a scanned code', {}, true, true],
    ["a seeker's code", { seeker: buildSeekerDetails() }, false, true],
  ])(
    'with another name and %s',
    (_description, overrides, isCodeConfirmed, expected) => {
      const existing = buildAssessment({ seekerCode: 'ZZZZZZ', ...overrides });

      expect(isSameCandidate(existing, entered, isCodeConfirmed)).toBe(
        expected,
      );
    },
  );
});

test.each([
  ['sam@example.org', 'sam@example.org', '', ''],
  ['+44 20 7946 0018', '', '+44 20 7946 0018', ''],
  ['sam@example.org / 512-555-0100', 'sam@example.org', '512-555-0100', ''],
  ['linkedin.com/in/sam', '', '', 'linkedin.com/in/sam'],
])('parseContact splits %j', (contact, email, phone, otherContact) => {
  expect(parseContact(contact)).toEqual({ email, phone, otherContact });
});
