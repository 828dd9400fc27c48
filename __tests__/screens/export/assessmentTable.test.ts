import Papa from 'papaparse';

import { buildAssessmentTable } from '../../../src/screens/export/assessmentTable';
import { buildCsv } from '../../../src/utils/csv';
import { buildAssessment, buildSeekerDetails } from '../../support/assessments';

const OPTIONS = {
  hasDetailColumns: false,
};

function exportRecords(assessments, options = OPTIONS) {
  const table = buildAssessmentTable(assessments, options, 'America/Chicago');
  return Papa.parse(buildCsv(table), { header: true }).data;
}

describe('buildAssessmentTable', () => {
  const matched = buildAssessment({
    seeker: buildSeekerDetails({ resumeUrl: 'https://example.org/cv' }),
    seekerCode: 'K7MQ4X',
    communication: 1,
    knowledge: 2,
    professionalism: 3,
    followUp: 'interview',
    comment: 'Strong',
    createdAt: '2030-04-13T15:42:00.000Z',
  });

  test("writes the default columns, with the time in the fair's time zone", () => {
    expect(Object.entries(exportRecords([matched])[0])).toEqual([
      ['Seeker name', 'Jordan Rivera'],
      ['Code', 'K7MQ4X'],
      ['Communication', '1'],
      ['Content knowledge', '2'],
      ['Professionalism', '3'],
      ['Overall', '4'],
      ['Follow-up', 'Interview'],
      ['Comment', 'Strong'],
      ['Time', '2030-04-13 10:42'],
    ]);
  });

  test('appends the detail columns', () => {
    const [record] = exportRecords([matched], {
      ...OPTIONS,
      hasDetailColumns: true,
    });

    expect(Object.entries(record).slice(9)).toEqual([
      ['Contact', 'jordan@example.org'],
      ['Certification area', 'Secondary math'],
      ['Résumé link', 'https://example.org/cv'],
      ['Recruiter', 'Dana Reyes'],
    ]);
  });

  test.each([
    ['José Nguyễn', 'José Nguyễn'],
    ['李明', '李明'],
    ['=1+1', "'=1+1"],
  ])('exports the name %s as text', (walkUpName, expectedCell) => {
    const [record] = exportRecords([buildAssessment({ walkUpName })]);

    expect(record['Seeker name']).toBe(expectedCell);
  });

  test('preserves a three-line comment with quotes', () => {
    const comment = 'Said "I love algebra".\nCoaches track, too.\nCall Friday.';

    expect(exportRecords([buildAssessment({ comment })])).toMatchObject([
      { Comment: comment },
    ]);
  });

  test('omits a code that matches no seeker', () => {
    const unknown = buildAssessment({
      seekerCode: 'ZZZZZZ',
      isCodeUnknown: true,
    });

    expect(exportRecords([unknown])[0].Code).toBe('');
  });

  test('writes the oldest assessment first', () => {
    const records = exportRecords([
      buildAssessment({ walkUpName: 'Newer' }),
      buildAssessment({ walkUpName: 'Older' }),
    ]);

    expect(records.map(record => record['Seeker name'])).toEqual([
      'Older',
      'Newer',
    ]);
  });
});
