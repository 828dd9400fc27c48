import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { useSnackbar } from '../../components/Snackbar';
import { deleteDraft, saveDraft } from '../../db/assessmentDraftRepository';
import {
  type CodeMatch,
  deleteAssessment,
  restoreAssessment,
  saveAssessment,
} from '../../db/assessmentRepository';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import {
  type AssessmentContent,
  type AssessmentDraftContent,
  assessmentSchema,
} from '../../utils/assessmentSchema';
import { FLOATING_BUTTON_CLEARANCE } from './assessmentLayout';
import { convertToDraftContent, isSameContent } from './assessmentValues';
import type { StoredAssessment } from './useAssessmentQueries';
import { useCodeMatch } from './useCodeMatch';

interface AssessmentEditorState {
  form: UseFormReturn<AssessmentDraftContent, unknown, AssessmentContent>;
  codeMatch: CodeMatch;
  hasWriteFailed: boolean;
  saveAndClose: (closeEditor: () => void) => Promise<void>;
  deleteAndClose: (closeEditor: () => void) => Promise<void>;
  discardChanges: () => void;
}

/** Holds the editor's form and writes every change to the draft at once. */
export function useAssessmentEditor({
  key,
  assessment,
  content: defaultValues,
}: StoredAssessment): AssessmentEditorState {
  const form = useForm({
    resolver: zodResolver(assessmentSchema),
    defaultValues,
  });
  const seekerCode = useWatch({ control: form.control, name: 'seekerCode' });
  const codeMatch = useCodeMatch(seekerCode, assessment);
  const recruiter = useCurrentUser();
  const showSnackbar = useSnackbar();
  const writeDraft = useDatabaseWrite(saveDraft);
  const writeDraftDeletion = useDatabaseWrite(deleteDraft);
  const writeAssessment = useDatabaseWrite(saveAssessment);
  const writeDeletion = useDatabaseWrite(deleteAssessment);
  const writeRestoration = useDatabaseWrite(restoreAssessment);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // A ref, because the second tap of a double tap can precede the next render.
  const isClosingRef = useRef(false);

  const storeDraft = useEffectEvent((content: AssessmentDraftContent) => {
    if (isClosingRef.current) {
      return;
    }
    const isUnchanged =
      assessment && isSameContent(content, convertToDraftContent(assessment));
    const write = isUnchanged
      ? writeDraftDeletion(key.id)
      : writeDraft({ ...key, content });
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

  function saveAndClose(closeEditor: () => void): Promise<void> {
    return form.handleSubmit(content =>
      runClosingWrite(async () => {
        await writeAssessment({ key, recruiter, content, codeMatch });
        closeEditor();
      }),
    )();
  }

  function deleteAndClose(closeEditor: () => void): Promise<void> {
    return runClosingWrite(async () => {
      const deletion = await writeDeletion(key.id);
      function undoDeletion(): void {
        writeRestoration(deletion).catch(() =>
          showSnackbar({
            message: 'Couldn’t restore the assessment.',
            action: { label: 'Retry', onPress: undoDeletion },
          }),
        );
      }
      showSnackbar({
        message: 'Assessment deleted.',
        action: { label: 'Undo', onPress: undoDeletion },
        extraBottomOffset: FLOATING_BUTTON_CLEARANCE,
      });
      closeEditor();
    });
  }

  function discardChanges(): void {
    if (assessment) {
      form.reset(convertToDraftContent(assessment));
    }
  }

  return {
    form,
    codeMatch,
    hasWriteFailed,
    saveAndClose,
    deleteAndClose,
    discardChanges,
  };
}
