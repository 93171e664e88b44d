import { pino, type DestinationStream, type Logger } from 'pino';
import { rootCause } from './database/failures';
import type { Settings } from './settings';

/** Leaves out the messages of Drizzle's and PostgreSQL's errors, because they can quote members' data. */
function describeError(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const { code, constraint, routine } = cause as { code?: string; constraint?: string; routine?: string };
  const frames = (error as Error).stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: cause.name, code, constraint, routine, message: routine ? undefined : cause.message, frames };
}

export function createLog(settings: Settings, destination?: DestinationStream): Logger {
  return pino(
    {
      level: settings.LOG_LEVEL,
      serializers: { error: describeError, err: describeError },
      hooks: { logMethod: keepErrorTextOut },
    },
    destination,
  );
}

/** Given an error and no message, pino would take the error's own text as the message. */
function keepErrorTextOut(this: Logger, args: unknown[], write: (...args: never[]) => void): void {
  write.apply(this, (args.length === 1 && typeof args[0] === 'object' ? [args[0], ''] : args) as never[]);
}
