/**
 * Awaits statements that a transaction issued one after another without waiting, which saves their round trips.
 * They run in the order issued. Unlike `Promise.all`, this outlasts a failure, so that none acts after the rollback.
 */
export async function inOrder<const Steps extends readonly unknown[]>(
  steps: Steps,
): Promise<{ -readonly [Place in keyof Steps]: Awaited<Steps[Place]> }> {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
