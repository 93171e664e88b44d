import { NetworkError } from '@/services/api';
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
