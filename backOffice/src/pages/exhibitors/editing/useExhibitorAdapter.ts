import { useState } from 'react';

import { getErrorMessage, hasErrorCode } from '../../../api/ApiError';
import { api, getData } from '../../../api/client';
import { useFair } from '../../../hooks/useFair';
import type { RecordAdapter } from '../../../hooks/useRecordEditor';
import type { Exhibitor } from '../exhibitorFields';
import { type ExhibitorFormValues, getFormValues } from './exhibitorForm';

type OccupiedBoothAction = 'refuse' | 'share' | 'swap';

export interface OccupiedBoothPrompt {
  /** Names the booth and its exhibitors. */
  message: string;
  resolve: (action: OccupiedBoothAction) => void;
}

interface ExhibitorAdapterState {
  adapter: RecordAdapter<Exhibitor, ExhibitorFormValues, ExhibitorFormValues>;
  /** Set while a save waits for the organizer's choice. */
  occupiedBoothPrompt: OccupiedBoothPrompt | null;
}

export function useExhibitorAdapter(): ExhibitorAdapterState {
  const fair = useFair();
  const [prompt, setPrompt] = useState<OccupiedBoothPrompt | null>(null);

  async function saveOrAskAboutBooth(
    save: (ifOccupied: OccupiedBoothAction) => Promise<{ data?: Exhibitor }>,
  ): Promise<Exhibitor> {
    try {
      return await getData(save('refuse'));
    } catch (error) {
      if (!hasErrorCode(error, 'booth_occupied')) {
        throw error;
      }
      const action = await new Promise<OccupiedBoothAction>(resolve =>
        setPrompt({ message: getErrorMessage(error), resolve }),
      );
      setPrompt(null);
      if (action === 'refuse') {
        throw error;
      }
      return getData(save(action));
    }
  }

  return {
    occupiedBoothPrompt: prompt,
    adapter: {
      convertToValues: getFormValues,
      convertToFields: values => values,
      create: (id, fields) =>
        saveOrAskAboutBooth(ifOccupied =>
          api.POST('/admin/fairs/{fair_id}/exhibitors', {
            params: { path: { fair_id: fair.id }, query: { ifOccupied } },
            body: { ...fields, id },
          }),
        ),
      update: (id, changes) =>
        saveOrAskAboutBooth(ifOccupied =>
          api.PATCH('/admin/exhibitors/{exhibitor_id}', {
            params: { path: { exhibitor_id: id }, query: { ifOccupied } },
            body: changes,
          }),
        ),
    },
  };
}
