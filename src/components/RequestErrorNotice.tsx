import type { ReactNode } from 'react';

import { getErrorMessage, isConnectionError } from '../api/ApiError';
import { Notice } from './Notice';

interface RequestErrorNoticeProps {
  error: unknown;
  onRetry: () => void;
}

/** Explains why an online-only action failed. Renders nothing when `error` is null. */
export function RequestErrorNotice({
  error,
  onRetry,
}: RequestErrorNoticeProps): ReactNode {
  if (!error) {
    return null;
  }
  if (isConnectionError(error)) {
    return (
      <Notice
        icon="cloud-offline"
        title="Needs connection"
        message="Check your Wi-Fi or signal."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return <Notice tone="danger" message={getErrorMessage(error)} />;
}
