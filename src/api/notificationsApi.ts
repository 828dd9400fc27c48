import type { ApiClient } from './apiClient';
import type { NotificationDelta } from './types';

const NOTIFICATIONS_PATH = '/notifications';

interface StreamRequest {
  url: string;
  headers: Record<string, string>;
}

export async function fetchNotificationDelta(
  client: ApiClient,
  fairId?: string,
  since?: string,
): Promise<NotificationDelta> {
  const response = await client.get<NotificationDelta>(NOTIFICATIONS_PATH, {
    params: { fairId, since },
  });
  return response.data;
}

/** Describes the same request for an event-stream client. */
export function buildNotificationStreamRequest(
  client: ApiClient,
  fairId: string,
  since?: string,
): StreamRequest {
  return {
    url: client.getUri({ url: NOTIFICATIONS_PATH, params: { fairId, since } }),
    headers: {
      Authorization: String(client.defaults.headers.common.Authorization),
    },
  };
}
