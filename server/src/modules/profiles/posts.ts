import { typesWith } from '@hanin/contract/content';
import { kindOf } from '../../platform/content';
import { mapPage, mergePages } from '../../platform/paging';
import type { ActivityList } from './sessions';

/** The member's items of every kind that a profile lists, in one order. */
export const writtenPosts: ActivityList = async (ctx, paging, { viewerId, memberId }) => {
  const pages = typesWith('profile').map(async (type) => {
    const page = await kindOf(ctx, type).byAuthor(ctx, viewerId, { ...paging, authorId: memberId });
    return mapPage(page, (card) => ({ ...card, type }));
  });
  return mergePages(await Promise.all(pages), paging.limit, ['desc', 'at']);
};
