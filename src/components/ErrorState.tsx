import type { ReactElement } from 'react';

import { getErrorMessage, isConnectionError } from '../api/ApiError';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const action = { label: 'Retry', onPress: onRetry };

  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title="Needs connection"
        message="Check your Wi-Fi or signal."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
