import { assessmentSchema } from '../../../src/screens/assessments/assessmentSchema';
import { buildContent } from '../../support/assessments';

const VALID_CONTENT = buildContent();

function getFirstErrorMessage(overrides) {
  const result = assessmentSchema.safeParse({ ...VALID_CONTENT, ...overrides });
  return result.error?.issues[0].message;
}

test('accepts a name and an overall rating alone', () => {
  expect(assessmentSchema.parse(VALID_CONTENT)).toEqual(VALID_CONTENT);
});

describe.each(['overall', 'communication', 'knowledge', 'professionalism'])(
  '%s',
  field => {
    test.each([0, 6, 2.5, '3', true])('rejects %j', rating => {
      expect(getFirstErrorMessage({ [field]: rating })).toBe(
        'Choose a whole number from 1 to 5.',
      );
    });
  },
);

test('requires the overall rating', () => {
  expect(getFirstErrorMessage({ overall: null })).toBe(
    'Choose an overall rating.',
  );
});

test('rejects a blank name', () => {
  expect(getFirstErrorMessage({ walkUpName: '  ' })).toBe(
    'Enter the candidate’s name.',
  );
});

test('rejects an incomplete profile code', () => {
  expect(getFirstErrorMessage({ seekerCode: 'K7M' })).toBe(
    'A profile code has 6 characters.',
  );
});

test('rejects a comment of 2,001 characters', () => {
  expect(getFirstErrorMessage({ comment: 'a'.repeat(2001) })).toBe(
    'Use at most 2,000 characters.',
  );
});
