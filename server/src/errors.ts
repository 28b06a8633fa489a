/** An error whose `message` is sent to the client and shown to the user. */
export class RequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
    this.name = new.target.name;
  }
}

/** A business rule refused the request. Only refusals are recorded against an idempotency key. */
export class RefusalError extends RequestError {
  /** `field` names the form field that shows `message`. */
  constructor(code: string, message: string, options: { field?: string; status?: number } = {}) {
    const { field, status = 422 } = options;
    super(status, code, message, field ? { [field]: message } : undefined);
  }
}

/** Also used for another user's record, so that a reply does not reveal that it exists. */
export class NotFoundError extends RefusalError {
  constructor(subject: string) {
    super('not_found', `We could not find that ${subject}.`, { status: 404 });
  }
}

export class ConflictError extends RefusalError {
  constructor(code: string, message: string, options: { field?: string } = {}) {
    super(code, message, { ...options, status: 409 });
  }
}

/** A refusal that is stored against the request's idempotency key. */
export class RecordedRefusalError extends RequestError {}

/** A wrong password, code or PIN: a form error, unlike a 401. */
export class CredentialError extends RequestError {
  constructor(code: string, message: string, field: string) {
    super(400, code, message, { [field]: message });
  }
}

export class UnauthorizedError extends RequestError {
  /** `session_ended` needs a full sign-in; `unauthorized` needs only a new access token. */
  constructor(
    code: 'unauthorized' | 'session_ended' = 'unauthorized',
    message = 'Your session has expired.',
  ) {
    super(401, code, message);
  }
}

export class ForbiddenError extends RequestError {
  constructor(message = 'Your account is not allowed to do that.') {
    super(403, 'forbidden', message);
  }
}

export class RateLimitError extends RequestError {
  constructor(
    readonly retryAfterSeconds: number,
    message = 'Too many attempts. Please wait a little and try again.',
  ) {
    super(429, 'rate_limited', message);
  }
}
