import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

const EMAIL_PATTERN = /[^\s<>"/@]{1,64}@[\w.-]+/g;
const VIN_PATTERN = /\b(?=[a-z]*\d)[a-z\d]{17}\b/gi;
const TOKEN_PATTERN = /[\w-]{40,}/g;

interface SerializedError {
  stack: string;
  cause?: SerializedError;
}

/** Log an error as `logger.error({ err }, 'Fixed message')`, so that `serializeError` redacts it. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Libraries copy input into error messages and properties, so only a redacted stack is logged. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { stack: redactText(String(error)) };
  return {
    stack: redactText(error.stack ?? error.message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

function redactText(text: string): string {
  return text
    .replace(EMAIL_PATTERN, '[email]')
    .replace(TOKEN_PATTERN, '[token]')
    .replace(VIN_PATTERN, '[vin]');
}
