interface DriverError {
  code?: string;
  constraint?: string;
  message?: string;
}

/** The driver's error under Drizzle's wrapper. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause !== undefined ? rootCause(error.cause) : error;
}

export function violates(error: unknown, constraint: string): boolean {
  return (rootCause(error) as DriverError | undefined)?.constraint === constraint;
}

function detailsOf(error: unknown): { code: string; message: string } {
  const { code, message } = (rootCause(error) ?? {}) as DriverError;
  return { code: String(code), message: String(message) };
}

export function isDeadlock(error: unknown): boolean {
  return detailsOf(error).code === '40P01';
}

/** Whether a retry may work: the database or the photo store is unreachable, or this request lost a deadlock. */
export function isTransient(error: unknown): boolean {
  const { code, message } = detailsOf(error);
  return (
    /^(08|57P|53300|40P01|25006|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|UND_ERR|EUNAVAILABLE)/.test(
      code,
    ) || /Connection terminated|connection error|timeout exceeded when trying to connect/.test(message)
  );
}

export function isStorageFull(error: unknown): boolean {
  return ['53100', 'ENOSPC', 'EDQUOT', 'EFBIG'].includes(detailsOf(error).code);
}

/** A value that passed its schema and that PostgreSQL cannot hold: a NUL character, or a number or date out of range. */
export function isUnstorable(error: unknown): boolean {
  return ['22021', '22P05', '22003', '22008', '22009'].includes(detailsOf(error).code);
}
