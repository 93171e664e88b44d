import type { Route, RouteInput, RouteOutput } from '@hanin/contract/route';
import { api, NetworkError } from '@/services/api';
import { memberStorage } from '@/services/member-storage';

/**
 * A create whose answer was lost may have been stored, and its repeat then gives that first version.
 * If the member has changed the draft in between, `amend` brings the item up to date.
 */
export async function createOnce<Item>(
  body: { id?: string },
  create: () => Promise<Item>,
  amend: (item: Item) => Promise<Item>,
): Promise<Item> {
  const key = `unanswered/${body.id}`;
  const version = JSON.stringify(body);
  const unanswered = memberStorage.get<string[]>(key) ?? [];
  await memberStorage.set(key, [...unanswered, version]);
  const created = await create().catch(async (error: unknown) => {
    if (!(error instanceof NetworkError) && unanswered.length === 0) await memberStorage.remove(key);
    throw error;
  });
  const item = unanswered.some((earlier) => earlier !== version) ? await amend(created) : created;
  await memberStorage.remove(key);
  return item;
}

/** `createOnce` for a kind of item whose update takes the fields of its create, and answers alike. */
export function createEditable<Create extends Route>(
  { create, update }: { create: Create; update: Route },
  body: RouteInput<Create> extends { body: infer Body } ? Body & { id?: string } : never,
): Promise<RouteOutput<Create>> {
  const call = api as (route: Route, input: object) => Promise<RouteOutput<Create> & { id: string }>;
  return createOnce(
    body,
    () => call(create, { body }),
    ({ id }) => call(update, { params: { id }, body }),
  );
}
