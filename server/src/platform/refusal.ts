import { commonErrors, type ErrorDetail, type ErrorKind } from '@hanin/contract/errors';
import { say, type Language, type Slots } from '@hanin/contract/language';
import { issueWording } from '@hanin/contract/validation';
import type { Logger } from 'pino';
import type * as z from 'zod';
import { compiled } from './compiled';
import { isStorageFull, isTransient, isUnstorable } from './database/failures';

interface RefusalDetails {
  slots?: Slots;
  /** The form field beside which the app shows the message. */
  field?: string;
  fields?: Record<string, string>;
}

/** An expected failure, such as a broken rule. The caller gets its message in their own language. */
export class Refusal extends Error {
  constructor(
    readonly kind: ErrorKind,
    readonly details: RefusalDetails = {},
  ) {
    super(kind.code);
  }

  describe(language: Language): ErrorDetail {
    const { slots, field, fields } = this.details;
    const message = say(this.kind, language, slots);
    return { code: this.kind.code, message, fields: field ? { [field]: message } : fields };
  }
}

/** Returns the value, or refuses the request if there is none. The refusal is a 404 unless `kind` names another. */
export function orRefuse<Value>(value: Value | null | undefined, kind: ErrorKind = commonErrors.not_found): Value {
  if (value == null) throw new Refusal(kind);
  return value;
}

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> {
  const result = compiled(schema).safeParse(input, { error: issueWording(language) });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, 20)) fields[issue.path.join('.')] ??= issue.message;
  throw new Refusal(commonErrors.invalid, { fields });
}

/** What the caller is told about any failure. Unexpected ones are logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (isUnstorable(error)) {
    log.warn({ error }, 'input refused by the database');
    return new Refusal(commonErrors.invalid);
  }
  log.error({ error }, 'request failed');
  if (isStorageFull(error)) return new Refusal(commonErrors.storage_full);
  return new Refusal(isTransient(error) ? commonErrors.unavailable : commonErrors.internal);
}
