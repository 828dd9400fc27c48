import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import { api, getData } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import { useFair } from '../../../hooks/useFair';
import type { Exhibitor, ExhibitorField } from '../exhibitorFields';

export type OccupiedBoothAction = 'refuse' | 'share' | 'swap';

export interface SaveRequest {
  changes: Pick<Schemas['ExhibitorUpdate'], ExhibitorField>;
  ifOccupied: OccupiedBoothAction;
}

/**
 * Updates `exhibitor`, or creates one when it is undefined. Overwriting a value that changed
 * elsewhere since the form opened fails once, and succeeds when the organizer saves again.
 */
export function useSaveExhibitor(
  exhibitor: Exhibitor | undefined,
): UseMutationResult<Exhibitor, Error, SaveRequest> {
  const fair = useFair();
  const [newExhibitorId] = useState(() => crypto.randomUUID());
  const [original, setOriginal] = useState(exhibitor);

  function saveExhibitor({
    changes,
    ifOccupied,
  }: SaveRequest): Promise<Exhibitor> {
    const query = { ifOccupied };
    if (!exhibitor) {
      return getData(
        api.POST('/admin/fairs/{fair_id}/exhibitors', {
          params: { path: { fair_id: fair.id }, query },
          body: { ...changes, id: newExhibitorId, name: changes.name ?? '' },
        }),
      );
    }
    const changedFields = Object.keys(changes) as ExhibitorField[];
    return getData(
      api.PATCH('/admin/exhibitors/{exhibitor_id}', {
        params: { path: { exhibitor_id: exhibitor.id }, query },
        body: {
          ...changes,
          previousValues: original ? pick(original, changedFields) : {},
        },
      }),
    );
  }

  return useMutation({
    mutationFn: saveExhibitor,
    onError: error => {
      if (hasErrorCode(error, 'edit_conflict')) {
        setOriginal(undefined);
      }
    },
  });
}
