import { MemberCard } from '@hanin/contract/members';
import { queryClient } from '@/services/query-client';

function findCard(value: unknown, id: string): MemberCard | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  let card = 'id' in value && value.id === id ? MemberCard.safeParse(value).data : undefined;
  for (const part of Object.values(value)) card ??= findCard(part, id);
  return card;
}

/** A member as any saved answer shows them. Offline, that is the profile or listing whose Message button was tapped. */
export function savedCardOf(id: string): MemberCard | undefined {
  return findCard(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ state }) => state.data),
    id,
  );
}
