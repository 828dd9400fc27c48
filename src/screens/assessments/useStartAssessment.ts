import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import type { Membership } from '../../api/types';
import { listDrafts, saveDraft } from '../../db/assessmentDraftRepository';
import {
  type CodeMatch,
  findAssessmentByCode,
} from '../../db/assessmentRepository';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { useServices } from '../../services/ServicesContext';
import type { CandidateValues } from '../../utils/assessmentSchema';
import { createDraftContent } from './assessmentValues';
import { buildCodeMatchQuery, UNCHECKED_CODE } from './useCodeMatch';

type CodeCheck = CodeMatch & {
  /** The user's assessment or draft that already has the code. */
  existingId: string | null;
};

/** Searches this phone for the code first, then the server if it is reachable. */
export function useCheckCode(
  membership: Membership,
): UseMutationResult<CodeCheck, Error, string> {
  const findExistingId = useFindExistingId(membership);
  const { apiClient } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  return useMutation({
    mutationFn: async (seekerCode: string) => {
      const existingId = await findExistingId(seekerCode);
      const codeMatch =
        existingId || isOffline
          ? UNCHECKED_CODE
          : await queryClient.fetchQuery(
              buildCodeMatchQuery(apiClient, seekerCode),
            );
      return { ...codeMatch, existingId };
    },
  });
}

/** Opens the editor on the candidate's existing assessment or on a new draft. */
export function useStartAssessment(
  membership: Membership,
): UseMutationResult<string, Error, CandidateValues> {
  const { generateUuid } = useServices();
  const findExistingId = useFindExistingId(membership);
  const writeDraft = useDatabaseWrite(saveDraft);
  const openEditor = useOpenEditor();

  return useMutation({
    mutationFn: async (candidate: CandidateValues) => {
      const existingId = await findExistingId(candidate.seekerCode);
      if (existingId) {
        return existingId;
      }
      const id = generateUuid();
      await writeDraft({
        id,
        fairId: membership.fairId,
        exhibitorId: membership.exhibitorId,
        content: createDraftContent(candidate),
      });
      return id;
    },
    onSuccess: openEditor,
  });
}

/**
 * Replaces New assessment with the editor. A deep link can arrive over another
 * editor; that one closes too, so that no two forms write the same draft.
 */
export function useOpenEditor(): (assessmentId: string) => void {
  const navigation = useNavigation();

  return assessmentId =>
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ name }) => name !== 'NewAssessment' && name !== 'AssessmentEditor',
      );
      return CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [
          ...routes,
          { name: 'AssessmentEditor', params: { assessmentId } },
        ],
      });
    });
}

function useFindExistingId({
  fairId,
  exhibitorId,
}: Membership): (seekerCode: string) => Promise<string | null> {
  const { database, userId } = useSession();

  return async seekerCode => {
    if (seekerCode === '') {
      return null;
    }
    const assessment = await findAssessmentByCode(database.reader, {
      exhibitorId,
      recruiterId: userId,
      seekerCode,
    });
    const drafts = await listDrafts(database.reader, fairId);
    const draft = drafts.find(
      item =>
        item.exhibitorId === exhibitorId &&
        item.content.seekerCode === seekerCode,
    );
    return assessment?.id ?? draft?.id ?? null;
  };
}
