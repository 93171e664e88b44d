import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { blockRoutes } from '@hanin/contract/blocks';
import { listingRoutes } from '@hanin/contract/listings';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { postListing } from '../../testing/community';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { listingsModule } from './module';
import { listings } from './tables';

const server = await serverForFile();
const { ctx } = server;
const [content] = listingsModule.content;
const [seller, buyer] = [await server.member(), await server.member()];

const idsOf = async (query = {}, member = buyer) =>
  (await member.call(listingRoutes.list, { query })).items.map(({ id }) => id);
const edit = (listing, body, member = seller) => member.call(listingRoutes.update, { params: listing, body });
const statusOf = async (url) => (await fetch(server.url + url)).status;

beforeEach(() => ctx.db.delete(listings));

test('each board keeps its own fields, and the currency is the region’s unless given', async () => {
  const all = { payText: '시급 14유로', price: '1.200', dealType: 'rent' } as const;
  const none = { payText: null, price: null, currency: null, dealType: null };
  const job = await postListing(seller, { ...all, board: 'jobs' });
  expect(job).toMatchObject({ ...none, payText: all.payText });
  expect(await postListing(seller, all)).toMatchObject({ ...none, price: 1200, currency: 'EUR' });
  const flat = await postListing(seller, { ...all, board: 'realEstate', regionId: 'kr-seoul' });
  expect(flat).toMatchObject({ payText: null, price: 1200, currency: 'KRW', dealType: 'rent' });
  expect(await idsOf({ board: 'jobs' })).toEqual([job.id]);
  expect(await idsOf({ regionId: 'kr-seoul' })).toEqual([flat.id]);
  expect(await idsOf({ authorId: seller.id })).toHaveLength(3);
});

test.each([
  [{ price: undefined }, 'price'],
  [{ price: -1 }, 'price'],
  [{ price: 12.345 }, 'price'],
  [{ price: 0.5, currency: 'KRW' }, 'price'],
  [{ price: 1e13 }, 'price'],
  [{ price: '싸게' }, 'price'],
  [{ currency: 'ABC' }, 'currency'],
  [{ board: 'realEstate' }, 'dealType'],
  [{ regionId: 'atlantis' }, 'regionId'],
  [{ photoUrls: Array(11).fill('/media/x.jpg') }, 'photoUrls'],
])('%j is refused beside %s', async (fields, field) => {
  await expect(postListing(seller, fields)).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

test('a monthly amount is a rent, and not the price of a sale', async () => {
  const home = { board: 'realEstate', price: '월 800유로' };
  expect(await postListing(seller, { ...home, dealType: 'rent' })).toMatchObject({ price: 800, currency: 'EUR' });
  await expect(postListing(seller, { ...home, dealType: 'sale' })).rejects.toMatchObject({ code: 'price_unreadable' });
});

test('a price in another currency is refused by name, on posting and on editing', async () => {
  const mismatch = { code: 'currency_mismatch', fields: { price: expect.stringMatching(/KRW.*EUR/) } };
  await expect(postListing(seller, { price: '5만원' })).rejects.toMatchObject(mismatch);
  const listing = await postListing(seller);
  await expect(edit(listing, { price: '₩50,000' })).rejects.toMatchObject(mismatch);
  expect(await edit(listing, { price: '5만원', currency: 'krw' })).toMatchObject({ price: 50_000, currency: 'KRW' });
});

test.each(['비자를 연장', '#맛집', 'cafe', 'CAFÉ에서'])(
  'a search for %s looks past particles, marks and accents',
  async (q) => {
    const { id } = await postListing(seller, { title: '비자 연장 서류', body: '맛집 Café 앞에서 드려요' });
    await postListing(seller);
    expect(await idsOf({ q })).toEqual([id]);
  },
);

test('any price comes back exactly', async () => {
  const listing = await postListing(seller);
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 99_999_999_999_900 }), async (cents) => {
      const price = Number(`${cents}e-2`);
      expect((await edit(listing, { price })).price).toBe(price);
    }),
    { seed: 7, numRuns: 40, examples: [[0], [1], [129_999], [99_999_999_999_899]] },
  );
});

test('search finds two-syllable and decomposed words, follows edits and takes % as text', async () => {
  const cooker = await postListing(seller);
  const desk = await postListing(seller, { title: '원목 책상', body: '100% 참나무' });
  expect(await idsOf({ q: '밥솥'.normalize('NFD') })).toEqual([cooker.id]);
  expect(await idsOf({ q: '%' })).toEqual([desk.id]);
  await edit(desk, { title: '원목 식탁' });
  expect([await idsOf({ q: '책상' }), await idsOf({ q: '식탁 참나무' })]).toEqual([[], [desk.id]]);
});

test('only the author edits, closes, reopens and deletes, and an edit leaves the rest alone', async () => {
  const photoUrls = [await uploadPhoto(server, seller), await uploadPhoto(server, seller)];
  const listing = await postListing(seller, { photoUrls });
  await expect(edit(listing, { state: 'closed' }, buyer)).rejects.toMatchObject({ status: 403 });
  await expect(buyer.call(listingRoutes.remove, { params: listing })).rejects.toMatchObject({ status: 403 });
  expect(await edit(listing, { state: 'closed' })).toEqual({ ...listing, state: 'closed', version: 2 });
  expect([await idsOf(), await idsOf({ state: 'active' })]).toEqual([[listing.id], []]);
  expect(await edit(listing, { state: 'active' })).toEqual({ ...listing, version: 3 });

  const foreign = await uploadPhoto(server, buyer);
  await expect(edit(listing, { title: '바뀜', photoUrls: [foreign] })).rejects.toMatchObject({ code: 'unknown_photo' });
  expect((await edit(listing, { photoUrls: [photoUrls[1]] })).title).toBe(listing.title);
  expect(await Promise.all(photoUrls.map(statusOf))).toEqual([404, 200]);
  await seller.call(listingRoutes.remove, { params: listing });
  expect([await idsOf(), await statusOf(photoUrls[1])]).toEqual([[], 404]);
});

test('a repeated id makes one listing', async () => {
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => postListing(seller, { id })));
  expect(await idsOf()).toEqual([id]);
  await expect(postListing(buyer, { id })).rejects.toMatchObject({ code: 'id_taken' });
});

test('a hidden or blocked listing leaves the board, search, its page and chat cards; editing does not bring it back', async () => {
  const listing = await postListing(seller);
  const isShownTo = async (member) => [
    (await idsOf({}, member)).length > 0,
    (await idsOf({ q: '밥솥' }, member)).length > 0,
    await member.call(listingRoutes.detail, { params: listing }).then(Boolean, () => false),
    (await content.cards(ctx, member.id, [listing.id])).length > 0,
  ];
  const blocker = await server.member();
  await blocker.call(blockRoutes.block, { body: { userId: seller.id } });
  expect(await isShownTo(buyer)).not.toContain(false);
  expect(await isShownTo(blocker)).not.toContain(true);
  expect((await content.moderation.snapshot(ctx, blocker, listing.id)).text).toBe(
    `${listing.title}\n€60.00\n${listing.body}`,
  );

  await ctx.transaction(() => content.moderation.setHidden(ctx, listing.id, true));
  expect((await edit(listing, { body: '고쳤어요' })).hidden).toBe(true);
  expect(await isShownTo(buyer)).not.toContain(true);
});

test('closing an account removes its listings only', async () => {
  const [own, other] = [await postListing(seller), await postListing(buyer)];
  expect((await seller.call(accountRoutes.download)).areas.listings).toMatchObject({
    listings: [{ id: own.id, price: 60 }],
  });
  await deleteAccount(seller);
  expect(await idsOf()).toEqual([other.id]);
});
