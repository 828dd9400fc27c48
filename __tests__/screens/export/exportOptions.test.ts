import {
  applyDefaults,
  selectAssessments,
} from '../../../src/screens/export/exportOptions';
import {
  buildAssessment,
  buildSeekerDetails,
  RECRUITER_ID,
} from '../../support/assessments';

function selectFlags(assessments, format) {
  const options = applyDefaults({ format, isFlaggedOnly: true }, true);
  return selectAssessments(assessments, options, RECRUITER_ID).map(
    row => row.followUp,
  );
}

test('flagged means interview or maybe', () => {
  const assessments = ['none', 'maybe', 'interview'].map(followUp =>
    buildAssessment({ followUp }),
  );

  expect(selectFlags(assessments, 'csv')).toEqual(['maybe', 'interview']);
});

test("the candidate file keeps a flagged candidate's unflagged assessments", () => {
  const jordan = { seekerCode: 'K7MQ4X', seeker: buildSeekerDetails() };
  const assessments = [
    buildAssessment({ ...jordan, followUp: 'none', recruiterId: 'colleague' }),
    buildAssessment({ ...jordan, followUp: 'maybe' }),
    buildAssessment({ followUp: 'none' }),
  ];

  expect(selectFlags(assessments, 'xlsx')).toEqual(['none', 'maybe']);
});
