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

export function isDatabaseDown(error: unknown): boolean {
  const { code = '', message = '' } = (rootCause(error) ?? {}) as DriverError;
  return (
    /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT)/.test(code) ||
    /Connection terminated|connection error|timeout exceeded when trying to connect/.test(message)
  );
}
