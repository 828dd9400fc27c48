import type { Schemas } from './types';

type ErrorBody = Omit<Schemas['ErrorResponse'], 'fields'> &
  Partial<Schemas['ErrorResponse']>;

/** The error that an API call rejects with. `message` is fit for display. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly errorCode: string;
  /** Messages by request field. */
  readonly fields: Record<string, string>;

  constructor(status: number | null, body: ErrorBody) {
    super(body.detail);
    this.status = status;
    this.errorCode = body.errorCode;
    this.fields = body.fields ?? {};
  }
}

export function hasErrorCode(error: unknown, errorCode: string): boolean {
  return error instanceof ApiError && error.errorCode === errorCode;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : 'Something went wrong. Please try again.';
}
