import { notificationRoutes, type InboxItem } from '@hanin/contract/notifications';
import type { TestMember } from './test-server';

/** A member's notifications, newest first. */
export async function inboxOf(member: Pick<TestMember, 'call'>): Promise<InboxItem[]> {
  return (await member.call(notificationRoutes.list, { query: { limit: 100 } })).items;
}

export async function inboxTexts(member: Pick<TestMember, 'call'>): Promise<string[]> {
  return (await inboxOf(member)).map(({ text }) => text);
}
