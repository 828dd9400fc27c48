import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Membership } from '../../../api/types';
import { useSnackbar } from '../../../components/Snackbar';
import {
  type AssessmentContent,
  type AssessmentDraftContent,
  listChangedFields,
} from '../../../db/assessmentContent';
import { deleteDraft, saveDraft } from '../../../db/assessmentDraftRepository';
import type { LocalAssessment } from '../../../db/assessmentQueries';
import {
  type CodeMatch,
  deleteAssessment,
  moveAssessment,
  restoreAssessment,
  saveAssessment,
} from '../../../db/assessmentRepository';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useServices } from '../../../services/ServicesContext';
import { FLOATING_BUTTON_INSET } from '../assessmentLayout';
import { assessmentSchema } from '../assessmentSchema';
import { getCandidateName, isSameCandidate } from '../assessmentValues';
import { type StoredAssessment, useAssessments } from '../useAssessmentQueries';
import { useCodeMatch } from '../useCodeMatch';

interface AssessmentEditorState {
  form: UseFormReturn<AssessmentDraftContent, unknown, AssessmentContent>;
  codeMatch: CodeMatch;
  /** The booth's assessments, except the one in the editor. */
  otherAssessments: LocalAssessment[];
  hasWriteFailed: boolean;
  saveAndClose: (closeEditor: () => void) => Promise<void>;
  deleteAndClose: (closeEditor: () => void) => Promise<void>;
  moveAndReopen: (
    target: Membership,
    reopenEditor: (assessmentId: string) => void,
  ) => Promise<void>;
  discardChanges: () => void;
}

/** Holds the editor's form and writes every change to the draft at once. */
export function useAssessmentEditor(
  stored: StoredAssessment,
): AssessmentEditorState {
  const { key, assessment } = stored;
  // Fixed when the editor opens, so that a save writes only what the user changed since.
  const [baseContent] = useState(stored.baseContent);
  const form = useForm({
    resolver: zodResolver(assessmentSchema),
    defaultValues: stored.content,
  });
  const seekerCode = useWatch({ control: form.control, name: 'seekerCode' });
  const otherAssessments = useOtherAssessments(stored);
  const codeMatch = useCodeMatch(
    key.fairId,
    seekerCode,
    assessment,
    otherAssessments,
  );
  const recruiter = useCurrentUser();
  const { generateUuid } = useServices();
  const showSnackbar = useSnackbar();
  const writeDraft = useDatabaseWrite(saveDraft);
  const writeDraftDeletion = useDatabaseWrite(deleteDraft);
  const writeAssessment = useDatabaseWrite(saveAssessment);
  const writeDeletion = useDatabaseWrite(deleteAssessment);
  const writeRestoration = useDatabaseWrite(restoreAssessment);
  const writeMove = useDatabaseWrite(moveAssessment);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // A ref, because the second tap of a double tap can precede the next render.
  const isClosingRef = useRef(false);

  const storeDraft = useEffectEvent((content: AssessmentDraftContent) => {
    if (isClosingRef.current) {
      return;
    }
    const isUnchanged =
      baseContent && listChangedFields(content, baseContent).length === 0;
    const write = isUnchanged
      ? writeDraftDeletion(key.id)
      : writeDraft({ ...key, content, baseContent });
    write.then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  });
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => storeDraft({ ...values }),
      }),
    [form],
  );

  async function runClosingWrite(write: () => Promise<void>): Promise<void> {
    if (isClosingRef.current) {
      return;
    }
    isClosingRef.current = true;
    try {
      await write();
    } catch {
      isClosingRef.current = false;
      setHasWriteFailed(true);
    }
  }

  /** Returns the user's other assessment of the code, if the form has a new code. */
  function findDuplicate(
    content: AssessmentContent,
  ): LocalAssessment | undefined {
    if (content.seekerCode === baseContent?.seekerCode) {
      return undefined;
    }
    const isCodeConfirmed = assessment !== null || codeMatch.seeker !== null;
    return otherAssessments.find(
      other =>
        other.recruiterId === recruiter.id &&
        isSameCandidate(other, content, isCodeConfirmed),
    );
  }

  function saveAndClose(closeEditor: () => void): Promise<void> {
    if (codeMatch.seeker && form.getValues('walkUpName') === '') {
      const name = getCandidateName({ ...codeMatch, walkUpName: null });
      form.setValue('walkUpName', name);
    }
    return form.handleSubmit(async content => {
      const duplicate = findDuplicate(content);
      if (duplicate) {
        form.setError('seekerCode', {
          message: `You have already assessed ${getCandidateName(duplicate)} with this code.`,
        });
        return;
      }
      await runClosingWrite(async () => {
        await writeAssessment({
          key,
          recruiter,
          content,
          baseContent,
          codeMatch,
        });
        closeEditor();
      });
    })();
  }

  function deleteAndClose(closeEditor: () => void): Promise<void> {
    return runClosingWrite(async () => {
      const deletion = await writeDeletion(key.id);
      function undoDeletion(): void {
        writeRestoration(deletion).catch(() =>
          showSnackbar({
            message: 'Couldn’t restore the assessment.',
            extraBottomOffset: FLOATING_BUTTON_INSET,
            action: { label: 'Retry', onPress: undoDeletion },
          }),
        );
      }
      showSnackbar({
        message: 'Assessment deleted.',
        action: { label: 'Undo', onPress: undoDeletion },
        extraBottomOffset: FLOATING_BUTTON_INSET,
      });
      closeEditor();
    });
  }

  function moveAndReopen(
    { fairId, exhibitorId, fairName }: Membership,
    reopenEditor: (assessmentId: string) => void,
  ): Promise<void> {
    return runClosingWrite(async () => {
      const targetKey = { id: generateUuid(), fairId, exhibitorId };
      await writeMove({ id: key.id, targetKey });
      showSnackbar({
        message: `Moved to ${fairName}.`,
        extraBottomOffset: FLOATING_BUTTON_INSET,
      });
      reopenEditor(targetKey.id);
    });
  }

  return {
    form,
    codeMatch,
    otherAssessments,
    hasWriteFailed,
    saveAndClose,
    deleteAndClose,
    moveAndReopen,
    discardChanges: () => baseContent && form.reset(baseContent),
  };
}

function useOtherAssessments({ key }: StoredAssessment): LocalAssessment[] {
  const { id, fairId, exhibitorId } = key;
  const { data } = useAssessments({ fairId, exhibitorId });
  return useMemo(
    () =>
      (data ?? []).filter(
        item => item.id !== id && item.exhibitorId === exhibitorId,
      ),
    [data, id, exhibitorId],
  );
}
