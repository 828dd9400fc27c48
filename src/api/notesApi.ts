import type { ApiClient } from './apiClient';
import type { Delta, Note, NoteWrite } from './types';

export async function fetchNoteDelta(
  client: ApiClient,
  since?: string,
): Promise<Delta<Note>> {
  return (await client.get<Delta<Note>>('/notes', { params: { since } })).data;
}

export async function putNote(
  client: ApiClient,
  exhibitorId: string,
  note: NoteWrite,
): Promise<Note> {
  return (await client.put<Note>(`/notes/${exhibitorId}`, note)).data;
}
