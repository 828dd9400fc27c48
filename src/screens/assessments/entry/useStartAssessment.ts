import {
  CommonActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Membership } from '../../../api/types';
import { listDrafts, saveDraft } from '../../../db/assessmentDraftRepository';
import { listAssessmentsByCode } from '../../../db/assessmentQueries';
import { saveCandidateSchedule } from '../../../db/offerRepository';
import { useRequiredActiveFair } from '../../../hooks/useActiveFair';
import { useDatabaseWrite } from '../../../hooks/useDatabaseWrite';
import { useSession } from '../../../hooks/useSession';
import type {
  CodeEntryMethod,
  RootScreenProps,
  RootStackParamList,
} from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { parseAssessLinkParams } from '../../../utils/profileCode';
import { decodeBusySlots } from '../../interviews/interviewSlots';
import type { CandidateValues } from '../assessmentSchema';
import { createDraftContent, isSameCandidate } from '../assessmentValues';
import { UNCHECKED_CODE } from '../useCodeMatch';

interface AssessmentStart {
  candidate: CandidateValues;
  /** True when the code was scanned or has been found. */
  isCodeConfirmed: boolean;
  entryMethod: CodeEntryMethod;
}

type EditorParams = RootStackParamList['AssessmentEditor'];

/** Opens the editor on the user's assessment of the candidate, or on a new draft. */
export function useStartAssessment({
  fairId,
  exhibitorId,
}: Membership): UseMutationResult<EditorParams, Error, AssessmentStart> {
  const { generateUuid } = useServices();
  const { database, userId } = useSession();
  const { params } = useRoute<RootScreenProps<'NewAssessment'>['route']>();
  const writeDraft = useDatabaseWrite(saveDraft);
  const writeSchedule = useDatabaseWrite(saveCandidateSchedule);
  const fair = useRequiredActiveFair();
  const openEditor = useOpenEditor();

  async function findExistingId({
    candidate,
    isCodeConfirmed,
  }: AssessmentStart): Promise<string | undefined> {
    const assessments = await listAssessmentsByCode(
      database.reader,
      exhibitorId,
      candidate.seekerCode,
    );
    const drafts = await listDrafts(database.reader, fairId);
    return [
      ...assessments.filter(item => item.recruiterId === userId),
      ...drafts
        .filter(draft => draft.exhibitorId === exhibitorId)
        .map(({ id, content }) => ({ id, ...content, ...UNCHECKED_CODE })),
    ].find(item => isSameCandidate(item, candidate, isCodeConfirmed))?.id;
  }

  async function createDraft(candidate: CandidateValues): Promise<string> {
    const id = generateUuid();
    const content = createDraftContent(candidate);
    await writeDraft({ id, fairId, exhibitorId, content, baseContent: null });
    return id;
  }

  async function storeScannedSchedule({
    seekerCode,
  }: CandidateValues): Promise<void> {
    const link = parseAssessLinkParams(params);
    if (link.profileCode === seekerCode && link.fairId === fairId) {
      const busySlots = decodeBusySlots(fair, link.busy ?? '');
      await writeSchedule({
        fairId,
        seekerCode,
        source: 'qrCode',
        busyStarts: busySlots.map(slot => slot.startMs),
      });
    }
  }

  return useMutation({
    mutationFn: async (start: AssessmentStart) => {
      await storeScannedSchedule(start.candidate);
      return {
        assessmentId:
          (await findExistingId(start)) ?? (await createDraft(start.candidate)),
        entryMethod: start.entryMethod,
      };
    },
    onSuccess: openEditor,
  });
}

/**
 * Replaces New assessment with the editor. A deep link can arrive over another
 * editor; that one closes too, so that no two forms write the same draft.
 */
function useOpenEditor(): (params: EditorParams) => void {
  const navigation = useNavigation();

  return params =>
    navigation.dispatch(state => {
      const routes = state.routes.filter(
        ({ name }) => name !== 'NewAssessment' && name !== 'AssessmentEditor',
      );
      return CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [...routes, { name: 'AssessmentEditor', params }],
      });
    });
}
