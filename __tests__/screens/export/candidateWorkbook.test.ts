import { groupByCandidate } from '../../../src/screens/assessments/candidates';
import { buildCandidateWorkbook } from '../../../src/screens/export/candidateWorkbook';
import { readWorkbook } from '../../../dev/readWorkbook';
import { buildAssessment, buildSeekerDetails } from '../../support/assessments';
import { buildBoothEntry } from '../../support/boothInterviews';

async function exportRecords(...overrides) {
  const candidates = groupByCandidate(
    overrides.map(item => buildAssessment(item)),
  );
  return readWorkbook(
    await buildCandidateWorkbook(candidates, [], 'America/Chicago'),
  );
}

test("joins three colleagues' assessments in one row", async () => {
  const jordan = {
    seekerCode: 'K7MQ4X',
    seeker: buildSeekerDetails({
      phone: '+1 512 555 0100',
      university: 'Rice University',
      gradePrefs: ['Middle', 'High school'],
      resumeUrl: 'https://example.org/cv',
    }),
  };

  const records = await exportRecords(
    { ...jordan, recruiterName: 'Marcus', overall: 5, comment: 'Hire.' },
    { ...jordan, recruiterName: 'Priya', overall: 2, followUp: 'maybe' },
    { ...jordan, recruiterName: 'Dana', overall: 4, comment: 'Coaches track.' },
  );

  expect(records).toEqual([
    {
      Name: 'Jordan Rivera',
      'E-mail': 'jordan@example.org',
      Phone: '+1 512 555 0100',
      University: 'Rice University',
      'Certification area': 'Secondary math',
      Grades: 'Middle, High school',
      'Résumé link': 'https://example.org/cv',
      Average: 3.7,
      'Follow-up': 'Maybe',
      Interview: null,
      Comments: 'Dana (4): Coaches track.\nMarcus (5): Hire.',
      'Met by': 'Dana, Priya, Marcus',
      'Last met': '2030-04-13 09:00',
      Code: 'K7MQ4X',
      'Other contact': null,
    },
  ]);
});

test("keeps the leading zero of a walk-up's phone number", async () => {
  expect(await exportRecords({ walkUpContact: '02079460018' })).toMatchObject([
    { 'E-mail': null, Phone: '02079460018' },
  ]);
});

test.each(['=1+1', '@SUM(A1)', '李明 <b> & "José"'])(
  'writes the name %s as text',
  async walkUpName => {
    expect(await exportRecords({ walkUpName })).toMatchObject([
      { Name: walkUpName },
    ]);
  },
);

test("gives the candidate's interview in the fair's time zone", async () => {
  const candidates = groupByCandidate([
    buildAssessment({ seekerCode: 'K7MQ4X', seeker: buildSeekerDetails() }),
  ]);
  const entries = [buildBoothEntry({ status: 'accepted' })];

  const records = await readWorkbook(
    await buildCandidateWorkbook(candidates, entries, 'America/Chicago'),
  );

  expect(records).toMatchObject([
    { Interview: '2030-04-13 09:00 · Accepted · Dana Whitfield · Table 4' },
  ]);
});
