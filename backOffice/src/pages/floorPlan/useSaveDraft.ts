import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { api, getData } from '../../api/client';
import { showNotice } from '../../components/Notices';
import { useFair } from '../../hooks/useFair';
import { addMoves, ENTRANCE_LABEL, type Layout, type Plan } from './pins';
import type { Draft } from './useDraft';

interface SaveOptions {
  /** Replaces what was saved elsewhere since the edits began, instead of failing. */
  shouldOverwrite: boolean;
}

export function useSaveDraft(
  draft: Draft,
  plan: Plan,
): UseMutationResult<Layout, Error, SaveOptions> {
  const fair = useFair();

  function saveDraft({ shouldOverwrite }: SaveOptions): Promise<Layout> {
    const moves = new Map(
      [...draft.edits].map(([label, { position }]) => [label, position]),
    );
    const edits = shouldOverwrite
      ? addMoves(draft.storedPins, new Map(), moves)
      : draft.edits;
    return getData(
      api.PATCH('/admin/fairs/{fair_id}/layout', {
        params: { path: { fair_id: fair.id } },
        body: {
          planVersion: shouldOverwrite
            ? plan.version
            : (draft.planVersion ?? plan.version),
          booths: [...edits]
            .filter(([label]) => label !== ENTRANCE_LABEL)
            .map(([label, edit]) => ({ label, ...edit })),
          entrance: edits.get(ENTRANCE_LABEL),
        },
      }),
    );
  }

  return useMutation({
    mutationFn: saveDraft,
    onSuccess: () => {
      draft.clear();
      showNotice('Pins saved');
    },
  });
}
