import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { z } from 'zod';

const ERROR_TYPE_PATTERN = /^\w*Error$/;
const STACK_PREFIX_PATTERN = /^[\w$]+(: )?/;

/** Matches an `Error` and the plain object that Redux Toolkit serializes one to. */
const errorSchema = z.object({ message: z.string(), stack: z.string() });

/**
 * Returns the call sites in `thrownValue.stack`, or '' when they cannot be separated from the
 * message that precedes them. A stack parser reads a message line such as "at Sam's" as a frame.
 */
export function getCallSites(thrownValue: unknown): string {
  const error = errorSchema.safeParse(thrownValue).data;
  if (error === undefined) {
    return '';
  }
  const stack = error.stack.replace(STACK_PREFIX_PATTERN, '');
  const messageLines = `${error.message}\n`;
  return stack.startsWith(messageLines) ? stack.slice(messageLines.length) : '';
}

/**
 * Rebuilds `event` from the fields that cannot contain user data, and returns null for an event
 * that is not an error. The error message is excluded, because it can quote a title or a name.
 */
export function redactEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (exceptions === undefined) {
    return null;
  }
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    // Identifies the bundle's source map.
    debug_meta: event.debug_meta,
    exception: { values: exceptions.map(redactException) },
  };
}

function redactException({ type = '', mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames ?? [];
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames.length > 0 ? { frames: frames.map(redactFrame) } : undefined,
  };
}

function redactFrame(frame: StackFrame): StackFrame {
  return {
    filename: frame.filename,
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
}
