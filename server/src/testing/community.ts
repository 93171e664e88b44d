import { listingRoutes, type Listing } from '@hanin/contract/listings';
import { articleRoutes, type Article } from '@hanin/contract/magazine';
import { postRoutes, type QuickPost } from '@hanin/contract/posts';
import type { Route, RouteInput } from '@hanin/contract/route';
import type { TestMember } from './test-server';

type Author = Pick<TestMember, 'call'>;
type Fields<R extends Route & { body: object }> = Partial<RouteInput<R>['body']>;

const regionId = 'de-berlin';

export function quickPost(author: Author, fields: Fields<typeof postRoutes.create> = {}): Promise<QuickPost> {
  return author.call(postRoutes.create, { body: { regionId, text: '오늘 마우어파크에 벼룩시장이 열려요', ...fields } });
}

export function postListing(author: Author, fields: Fields<typeof listingRoutes.create> = {}): Promise<Listing> {
  const usual = { regionId, title: '6인용 압력밥솥 팔아요', body: '1년 썼고 깨끗해요. 직거래만 해요.', price: 60 };
  return author.call(listingRoutes.create, { body: { board: 'secondhand', ...usual, ...fields } });
}

export function writeArticle(editor: Author, fields: Fields<typeof articleRoutes.create> = {}): Promise<Article> {
  const usual = { regionId, title: '베를린에서 보내는 첫 겨울', bodyMarkdown: '해가 **네 시**에 져요.' };
  return editor.call(articleRoutes.create, { body: { state: 'published', ...usual, ...fields } });
}
