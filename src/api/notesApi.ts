import type { ApiClient } from './apiClient';
import type { Note, NoteWrite } from './types';

export async function putNote(
  client: ApiClient,
  exhibitorId: string,
  note: NoteWrite,
): Promise<Note> {
  return (await client.put<Note>(`/notes/${exhibitorId}`, note)).data;
}
