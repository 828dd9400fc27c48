import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { AssessmentDraftContent } from '../../../db/assessmentContent';
import type { LocalAssessment } from '../../../db/assessmentQueries';
import type {
  AssessmentKey,
  CodeMatch,
} from '../../../db/assessmentRepository';
import { CandidateInterview } from '../../interviews/booth/CandidateInterview';
import { buildInterviewee } from '../candidateInterviews';
import { filterByPerson } from '../candidates';

interface EditorInterviewProps {
  assessmentKey: AssessmentKey;
  codeMatch: CodeMatch;
  boothAssessments: LocalAssessment[];
}

/** The interview of the person in the editor's form, whose assessment may be a draft. */
export function EditorInterview({
  assessmentKey: { id, fairId },
  codeMatch,
  boothAssessments,
}: EditorInterviewProps): ReactElement {
  const { control } = useFormContext<AssessmentDraftContent>();
  const [seekerCode, walkUpName, walkUpContact] = useWatch({
    control,
    name: ['seekerCode', 'walkUpName', 'walkUpContact'],
  });
  const person = { id, seekerCode, walkUpName, walkUpContact, ...codeMatch };
  const assessments = [person, ...filterByPerson(boothAssessments, person)];

  return (
    <CandidateInterview
      fairId={fairId}
      interviewee={buildInterviewee(person)}
      assessmentIds={assessments.map(item => item.id)}
    />
  );
}
