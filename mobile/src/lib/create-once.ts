import type { Route, RouteInput, RouteOutput } from '@hanin/contract/route';
import { api, NetworkError } from '@/services/api';
import { memberStorage } from '@/services/member-storage';
import { agreeOn, pick } from './merge-edits';

/**
 * Creates an item from a draft that keeps its `id`. If the answer to an earlier attempt was lost, the server
 * may have stored that attempt and now returns it. The fields that the member has changed since are then sent as an edit.
 */
export async function createEditable<Create extends Route>(
  { create, update }: { create: Create; update: Route },
  body: RouteInput<Create> extends { body: infer Body } ? Body & { id?: string } : never,
): Promise<RouteOutput<Create>> {
  const call = api as (route: Route, input: object) => Promise<RouteOutput<Create> & { id: string }>;
  const key = `unanswered/${body.id}`;
  const unanswered = memberStorage.get<string[]>(key) ?? [];
  await memberStorage.set(key, [...unanswered, JSON.stringify(body)]);
  const created = await call(create, { body }).catch(async (error: unknown) => {
    if (!(error instanceof NetworkError) && unanswered.length === 0) await memberStorage.remove(key);
    throw error;
  });
  const changed = Object.keys(body).filter((name) =>
    unanswered.some((earlier) => !agreeOn([name], JSON.parse(earlier), body)),
  );
  // The item agrees already if the earlier attempts never reached the server.
  const item = agreeOn(changed, created, body)
    ? created
    : await call(update, { params: { id: created.id }, body: pick(body, changed) });
  await memberStorage.remove(key);
  return item;
}
