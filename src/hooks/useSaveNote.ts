import { type NoteEdit, saveNote } from '../db/noteRepository';
import { type DatabaseWrite, useDatabaseWrite } from './useDatabaseWrite';

export function useSaveNote(): DatabaseWrite<NoteEdit> {
  return useDatabaseWrite(saveNote);
}
