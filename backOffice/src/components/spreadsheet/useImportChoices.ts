import { useState } from 'react';

import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import {
  DEFAULT_SPREADSHEET_SETTINGS,
  type SpreadsheetSettings,
} from './spreadsheetSettings';

/** What an organizer decides in every import. */
export interface SpreadsheetChoices {
  settings: SpreadsheetSettings;
  acceptedStatuses: string[];
}

/** Returns the choices and a function that changes some. Leaving after a change asks first. */
export function useImportChoices<Choices extends SpreadsheetChoices>(
  defaults: Omit<Choices, keyof SpreadsheetChoices>,
): [Choices, (changes: Partial<Choices>) => void] {
  const [changes, setChanges] = useState<Partial<Choices>>({});
  useUnsavedChanges(Object.keys(changes).length > 0);
  const choices = {
    settings: DEFAULT_SPREADSHEET_SETTINGS,
    acceptedStatuses: [] as string[],
    ...defaults,
    ...changes,
  } as Choices;
  return [choices, next => setChanges(current => ({ ...current, ...next }))];
}
