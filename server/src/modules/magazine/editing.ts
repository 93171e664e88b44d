import { randomUUID } from 'node:crypto';
import type { ArticleChanges, NewArticle } from '@hanin/contract/magazine';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { removeItems } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { searchFields } from '../../platform/database/search';
import { orRefuse } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { attachPhotos } from '../media/photos';
import { regionOf } from '../regions/catalogue';
import { readArticle } from './lists';
import { articles } from './tables';

/** An upload's path where Markdown can name one: `![](path)`, `![](<path>)` or `[label]: path`. */
const UPLOAD_IN_BODY = /(?<=\]\(\s?<?|\]:\s?<?)(\/media\/[0-9a-f-]{36})(?:\.small)?\.jpg/g;

/** The addresses of links and images are left out, since readers do not see them. */
export function articleSearchFields(title: string, bodyMarkdown: string): ReturnType<typeof searchFields> {
  return searchFields(title, bodyMarkdown.replace(/\]\([^()\s]*\)/g, ']'));
}

function refreshArticleScreens(ctx: Context, editorId: string): void {
  ctx.live.refresh([editorId], ['articles', 'home']);
}

function keepPhotos(ctx: Context, editorId: string, id: string, { coverUrl, bodyMarkdown }: NewArticle): Promise<void> {
  const inBody = [...bodyMarkdown.matchAll(UPLOAD_IN_BODY)].map(([, path]) => `${path}.jpg`);
  return attachPhotos(ctx, editorId, { kind: 'article', id }, coverUrl == null ? inBody : [coverUrl, ...inBody]);
}

/** Returns the article's id. */
export function createArticle(ctx: Context, authorId: string, input: NewArticle): Promise<string> {
  const { id = randomUUID(), state } = input;
  const regionId = regionOf(input.regionId).id;
  const now = ctx.clock.now();
  const row = { ...input, id, authorId, regionId, updatedAt: now, publishedAt: state === 'published' ? now : null };
  return ctx.transaction(async () => {
    if (!(await insertOnce(ctx, articles, { ...row, ...articleSearchFields(row.title, row.bodyMarkdown) }))) return id;
    await keepPhotos(ctx, authorId, id, input);
    refreshArticleScreens(ctx, authorId);
    return id;
  });
}

/** Editors share the magazine: any of them may change an article that they can read. */
export function updateArticle(ctx: Context, editor: Viewer, id: string, changes: ArticleChanges): Promise<void> {
  if (changes.regionId) regionOf(changes.regionId);
  const now = ctx.clock.now();
  return ctx.transaction(async () => {
    await ctx.db.select({ id: articles.id }).from(articles).where(eq(articles.id, id)).for('no key update');
    const { publishedAt, title, coverUrl, bodyMarkdown, version } = await readArticle(ctx, editor, id);
    const isFirstPublication = changes.state === 'published' && !publishedAt;
    const [row] = await ctx.db
      .update(articles)
      .set({
        ...changes,
        ...articleSearchFields(changes.title ?? title, changes.bodyMarkdown ?? bodyMarkdown),
        version: nextVersion({ version }, changes),
        updatedAt: now,
        publishedAt: isFirstPublication ? now : undefined,
      })
      .where(eq(articles.id, id))
      .returning();
    const article = orRefuse(row);
    // Photos are checked only if they may have changed. One may have been erased with its editor's account, and that
    // must not block other edits.
    if (article.coverUrl !== coverUrl || article.bodyMarkdown !== bodyMarkdown)
      await keepPhotos(ctx, editor.id, id, article);
    refreshArticleScreens(ctx, editor.id);
  });
}

export function deleteArticle(ctx: Context, editor: Viewer, id: string): Promise<void> {
  return ctx.transaction(async () => {
    await readArticle(ctx, editor, id);
    await removeItems(ctx, 'article', articles, [id]);
    refreshArticleScreens(ctx, editor.id);
  });
}
