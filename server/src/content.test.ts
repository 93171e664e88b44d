import { blockRoutes } from '@hanin/contract/blocks';
import { CONTENT_KINDS, hasAbility, hasPage, linkTo } from '@hanin/contract/content';
import { expect, test } from 'vitest';
import { contentKinds, PART_FOR } from './platform/content';
import { banMember, deleteAccount } from './testing/accounts';
import { itemOf, writeOneOfEach } from './testing/scene';
import { serverForFile } from './testing/suite';

const server = await serverForFile();
const { ctx } = server;
const kinds = contentKinds(ctx);

test('one module serves each kind of content', () => {
  expect(kinds.map(({ type }) => type).sort()).toEqual(Object.keys(CONTENT_KINDS).sort());
});

test.each(kinds)('$type has the parts that its abilities need, and goes with its author', (kind) => {
  const needed = Object.entries(PART_FOR).flatMap(([ability, part]) => (hasAbility(kind.type, ability) ? part : []));
  // A profile is blanked by the deletion itself.
  if (kind.type !== 'user') needed.push('eraseByAuthor');
  expect(Object.keys(kind)).toEqual(expect.arrayContaining(needed));
});

const listed = kinds.filter((kind) => kind.cards && kind.moderation);

test.each([
  ['차단', ({ viewer, author }) => author.call(blockRoutes.block, { body: { userId: viewer.id } })],
  ['정지', ({ author }) => banMember(server, author)],
  ['탈퇴', ({ author }) => deleteAccount(author, { eraseText: true })],
  [
    '숨김',
    async ({ scene }) => {
      for (const { type, moderation } of listed)
        await ctx.transaction(() => moderation.setHidden(ctx, itemOf(scene, type), true, { byModerator: true }));
    },
  ],
])("every kind's card, search and by-author list show an item until it is withdrawn: %s", async (word, withdraw) => {
  const [viewer, author] = [await server.member(), await server.member({ role: 'editor' })];
  const q = `${word}될글`;
  const scene = await writeOneOfEach(server, author, `곧 ${q}`);
  async function cardsOf(kind) {
    const id = itemOf(scene, kind.type);
    const query = { regionId: 'de-berlin', q, authorId: author.id, limit: 20 };
    const pages = await Promise.all(
      [kind.search, kind.byAuthor].flatMap((list) => list?.(ctx, viewer.id, query) ?? []),
    );
    return [
      await kind.cards(ctx, viewer.id, [id]),
      ...pages.map(({ items }) => items.filter((item) => item.id === id)),
    ];
  }

  for (const kind of listed) {
    const { type } = kind;
    const link = hasPage(type) ? linkTo(type, itemOf(scene, type)) : expect.any(String);
    for (const cards of await cardsOf(kind)) expect(cards).toMatchObject([{ type, link }]);
  }
  await withdraw({ viewer, author, scene });
  for (const kind of listed) expect((await cardsOf(kind)).flat()).toEqual([]);
});
