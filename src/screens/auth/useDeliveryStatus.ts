import { skipToken, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/ApiError';
import { fetchCodeDelivery } from '../../api/authApi';
import type { CodeDelivery } from '../../api/types';
import { useApiClient } from '../../hooks/useApiClient';

const POLL_INTERVAL_MS = 3000;

export type DeliveryStatus = CodeDelivery['status'];

/** Polls a queued code until it has an outcome. With no `deliveryId`, the code has been sent. */
export function useDeliveryStatus(
  deliveryId: string | undefined,
): DeliveryStatus {
  const apiClient = useApiClient();

  async function fetchStatus(id: string): Promise<DeliveryStatus> {
    try {
      return (await fetchCodeDelivery(apiClient, id)).status;
    } catch (error) {
      if (hasErrorCode(error, 'code_request_not_found')) {
        return 'expired';
      }
      throw error;
    }
  }

  const { data: status = deliveryId ? 'queued' : 'sent' } = useQuery({
    queryKey: ['codeDelivery', deliveryId],
    queryFn: deliveryId ? () => fetchStatus(deliveryId) : skipToken,
    refetchInterval: ({ state }) =>
      (state.data ?? 'queued') === 'queued' && POLL_INTERVAL_MS,
  });
  return status;
}
