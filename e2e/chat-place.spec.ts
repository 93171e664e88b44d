import { randomUUID } from 'node:crypto';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import type { Page } from '@playwright/test';
import { append } from '../server/src/modules/chat/append';
import { chatter, groupOfThree } from '../server/src/testing/chat';
import { composer, highlighted, scrollBy } from './support/chat';
import { button, expect, field, snap, tab, test, text } from './support/fixtures';
import { fromMenu } from './support/meetups';

test('a search result opens at its message and reads nothing before it, until all is marked read', async ({
  server,
  open,
}) => {
  const { host, ann, roomId } = await groupOfThree(server);
  const words = Array.from({ length: 300 }, (_, n) => (n === 200 ? '회비 계좌는 여기예요' : `말 ${n}`));
  await append(
    server.ctx,
    roomId,
    words.map((text) => ({ id: randomUUID(), clientId: randomUUID(), senderId: host.id, text })),
  );
  const unread = async () => (await ann.call(chatRoutes.room, { params: { id: roomId } })).unread;
  const page = await open(ann, '/chats');
  await button(page, '검색').click();
  await field(page, '검색').fill('계좌를');
  await expect(text(page, '회비 계좌는')).toBeVisible();
  await snap(page, 'chat-search');
  await page.getByRole('link', { name: /회비 계좌는/ }).click();
  await expect(highlighted(page)).toContainText('회비 계좌는');
  await expect(button(page, /새 메시지 300/)).toBeVisible();

  await button(page, '대화에서 찾기').click();
  await field(page, '검색').fill('말 120');
  await page.getByRole('link', { name: /말 120/ }).click();
  await expect(button(page, '말 120')).toBeInViewport();
  expect(await unread()).toBe(300);
  await fromMenu(page, '모두 읽음으로 표시');
  await expect.poll(unread).toBe(0);
  await expect(button(page, '최신 메시지로')).toBeVisible();
});

test.describe('a long room', () => {
  /** 120 messages, 말 0 to 말 119, of which the last few are unread. */
  async function longRoom({ server, open }, unread = 0) {
    const [me, other] = [await server.member(), await chatter(server)];
    const { roomId } = await other.say({ toUserId: me.id }, '말 0');
    await Promise.all(Array.from({ length: 119 }, (_, n) => other.say({ roomId }, `말 ${n + 1}`)));
    await (await me.connect()).emit(chatEvents.markRead, { roomId, seq: 120 - unread });
    const page: Page = await open(me, `/rooms/${roomId}`);
    await expect(button(page, `말 ${120 - (unread || 1)}`)).toBeInViewport();
    return { page, other, roomId };
  }

  for (const unread of [2, 30, 90]) {
    test(`opens at the first of ${unread} unread messages`, async ({ server, open }) => {
      const { page } = await longRoom({ server, open }, unread);
      await page.waitForLoadState('networkidle');
      await snap(page, `unread-${unread}`);
      await expect(text(page, '여기부터 새 메시지')).toBeInViewport();
      if (unread > 2) await button(page, /최신 메시지로/).click();
      await expect(button(page, '말 119')).toBeInViewport();
    });
  }

  test('shows the new-messages line between two messages taller than the screen', async ({ server, open }) => {
    const [me, other] = [await chatter(server), await chatter(server)];
    const { roomId } = await me.say({ toUserId: other.id }, '질문\n'.repeat(60));
    await other.say({ roomId }, '대답\n'.repeat(60));
    const page = await open(me, `/rooms/${roomId}`);
    await expect(text(page, '여기부터 새 메시지')).toBeInViewport();
    await snap(page, 'unread-tall');
  });

  test('that the device already holds opens at its new messages too', async ({ server, open }) => {
    const { page, other, roomId } = await longRoom({ server, open });
    await button(page, '뒤로').click();
    await tab(page, '채팅').click();
    for (let n = 0; n < 70; n += 1) await other.say({ roomId }, `새 말 ${n}`);
    await page.getByRole('link', { name: /새 말 69/ }).click();
    await expect(button(page, '새 말 0')).toBeInViewport();
    await page.waitForLoadState('networkidle');
    await expect(text(page, '여기부터 새 메시지')).toBeInViewport();
  });

  test('holds its place as newer and older messages come', async ({ server, open }) => {
    const { page, other, roomId } = await longRoom({ server, open });
    await expect(button(page, '말 75')).toBeAttached();
    await scrollBy(page, -300);
    await expect(button(page, /최신 메시지로/)).toBeVisible();
    const place = await button(page, '말 110').boundingBox();
    await other.say({ roomId }, '새로 온 말');
    await expect(text(page, '새 메시지 1')).toBeVisible();
    expect(await button(page, '말 110').boundingBox()).toEqual(place);
    await expect(async () => {
      await scrollBy(page, -100_000);
      await expect(button(page, '말 0')).toBeInViewport({ timeout: 300 });
    }).toPass();
    await button(page, /최신 메시지로/).click();
    await expect(button(page, '새로 온 말')).toBeInViewport();
  });

  test('typing draws nothing of the list again', async ({ server, open }) => {
    const { page } = await longRoom({ server, open });
    // React reports each commit to this hook. A list that rendered again has new props or state.
    await page.addInitScript(`
      window.versions = new Set();
      window.commits = 0;
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot(_id, root) {
        commits += 1;
        for (const stack = [root.current]; stack.length > 0; ) {
          const fiber = stack.pop();
          if (fiber.memoizedProps?.testID === 'messages') return void versions.add(fiber.memoizedProps);
          stack.push(...[fiber.sibling, fiber.child].filter(Boolean));
        }
      } };
    `);
    await page.reload();
    await composer(page).pressSequentially('a');
    await page.waitForLoadState('networkidle');
    await page.evaluate('versions.clear(), (commits = 0)');
    await composer(page).pressSequentially('0123456789');
    expect(await page.evaluate('[commits >= 10, versions.size]')).toEqual([true, 1]);
  });
});
