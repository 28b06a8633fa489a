import pino, { type DestinationStream, type Logger } from 'pino';

export interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  constraint?: unknown;
  stack: string;
}

/**
 * Drivers quote the offending value in their messages, and mail servers name the recipient.
 * A value can itself hold quotes, so everything from the first quote to the last is removed.
 */
function redactValues(message: string): string {
  return message.replace(/".*"|\S+@\S+|\d{6,}/gs, '[redacted]');
}

/** Keeps only the parts of `error` that cannot hold a secret or personal data. */
export function toLoggedError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const stackLines = error.stack?.split('\n') ?? [];
  return {
    type: error.name,
    message: redactValues(error.message),
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
  };
}

/** Standard output, written in batches. pino flushes the last batch when the process exits. */
export function createBufferedDestination(): DestinationStream {
  return pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 });
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: toLoggedError } }, destination);
}
