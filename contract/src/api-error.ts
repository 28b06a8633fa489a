import type { ErrorBody } from './endpoint';

/** After `network`, `timeout` and `server`, the request may or may not have taken effect. */
export type ApiErrorKind =
  'network' | 'timeout' | 'server' | 'unauthorized' | 'rateLimited' | 'refused';

const DEFAULT_MESSAGES: Record<ApiErrorKind, string> = {
  network: 'No internet connection',
  timeout: 'The connection is too slow right now. Please try again.',
  server: 'Rumbu is having trouble right now. Please try again in a moment.',
  unauthorized: 'Your session has expired.',
  rateLimited: 'Too many attempts. Please wait a little and try again.',
  refused: 'That could not be done.',
};

/** A failed API call. `message` is always fit to show to a user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;
  /** True when the server stored this refusal against the idempotency key. */
  readonly recorded: boolean;

  constructor(kind: ApiErrorKind, status: number | null = null, detail?: ErrorBody['error']) {
    super(detail?.message ?? DEFAULT_MESSAGES[kind]);
    this.kind = kind;
    this.status = status;
    this.code = detail?.code ?? kind;
    this.fields = detail?.fields ?? {};
    this.recorded = detail?.recorded ?? false;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'network';
}

/** True when the server refused the request itself, so that repeating it would fail again. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'refused';
}

/** An error raised on the client whose `message` is written for the user. */
export class UserFacingError extends Error {
  override readonly name = 'UserFacingError';
}

/** The text to show for `error`. Messages of unexpected errors are never shown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError || error instanceof UserFacingError) return error.message;
  return 'Something went wrong. Please try again.';
}
