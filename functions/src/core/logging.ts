import * as logger from 'firebase-functions/logger';

/** Ids and enum values only; never request data. */
type LogFields = Record<string, string | number | boolean | null>;

export function logEvent(event: string, fields: LogFields): void {
  logger.info(event, fields);
}

/**
 * Logs the type, code and stack frames of `error`. Its message is omitted,
 * because SDKs and partner adapters quote request data in their messages.
 */
export function logError(
  event: string,
  error: unknown,
  fields: LogFields,
): void {
  const {name, code, stack, cause} = Object(
    error,
  ) as Partial<NodeJS.ErrnoException>;
  logger.write({
    severity: 'ERROR',
    message: event,
    ...fields,
    error_name: name,
    error_code: code,
    cause_code: (Object(cause) as {code?: unknown}).code,
    error_frames: stack
      ?.match(/^ {4}at .+:\d+:\d+\)?$/gm)
      ?.map(frame => frame.trim()),
  });
}
