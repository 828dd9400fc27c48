import { saveNote, type NoteEdit } from '../db/noteRepository';
import { useDatabaseWrite, type DatabaseWrite } from './useDatabaseWrite';

export function useSaveNote(): DatabaseWrite<NoteEdit> {
  return useDatabaseWrite(saveNote);
}
