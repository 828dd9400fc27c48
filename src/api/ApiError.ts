export interface ErrorBody {
  errorCode: string;
  detail: string;
  fields?: Record<string, string> | null;
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** The only error that an API call rejects with. `message` is fit for display. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  /** Null when no response from the API arrived. */
  readonly status: number | null;
  readonly errorCode: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, body: ErrorBody) {
    // With `fields`, `detail` starts each message with the field's API name.
    super(
      body.errorCode === 'validation_failed' && body.fields
        ? `${Object.values(body.fields).join('. ')}.`
        : body.detail,
    );
    this.status = status;
    this.errorCode = body.errorCode;
    this.fields = body.fields ?? {};
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return (
      this.status === null ||
      this.status >= 500 ||
      RETRYABLE_CLIENT_STATUSES.includes(this.status) ||
      this.errorCode === 'epoch_changed'
    );
  }
}

export function createConnectionError(): ApiError {
  return new ApiError(null, {
    errorCode: 'connection_failed',
    detail: 'Needs connection',
  });
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasErrorCode(error: unknown, errorCode: string): boolean {
  return error instanceof ApiError && error.errorCode === errorCode;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
}
