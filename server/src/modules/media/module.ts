import { hasAbility } from '@hanin/contract/content';
import { mediaErrors, mediaRoutes, PHOTO_LIMITS } from '@hanin/contract/media';
import type { FastifyRequest } from 'fastify';
import { handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { orRefuse, Refusal } from '../../platform/refusal';
import { discardDuePhotos, readPhoto, storePhoto, urlOf } from './files';
import { listOwnPhotos } from './member-photos';
import { attachPhotos, erasePhotosOf, releasePhotos } from './photos';
import { loadSigningKey, signPhotoUrl } from './signing';

const UPLOAD_RATE: RateRule = { name: 'upload', points: 200, seconds: 3600 };
/** Per address, with room for 50 people who scroll through photos on one café network. */
const DOWNLOAD_RATE: RateRule = { name: 'photo', points: 6000, seconds: 30 };

async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: PHOTO_LIMITS.uploadBytes, files: 1, parts: 10 };
  const part = await request.file({ limits }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  // When the limit falls between two chunks, `toBuffer` gives the cut file without an error.
  if (part?.file.truncated) throw new Refusal(mediaErrors.photo_too_large);
  return orRefuse(bytes, mediaErrors.not_a_photo);
}

export const mediaModule: Module = {
  name: 'media',
  start: loadSigningKey,
  routes: [
    handle(
      mediaRoutes.upload,
      async ({ ctx, viewer, request }) => ({ url: await storePhoto(ctx, viewer, await uploadedBytes(request)) }),
      { rate: UPLOAD_RATE, opensOwnTransaction: true },
    ),
  ],
  pages(http, ctx) {
    http.get<{ Params: { name: string }; Querystring: Record<string, unknown> }>(
      '/media/:name',
      { schema: { hide: true } },
      async ({ ip, params, query }, reply) => {
        await ctx.limiter.consume(DOWNLOAD_RATE, ip);
        const bytes = orRefuse(await readPhoto(ctx, params.name, query));
        return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(bytes);
      },
    );
  },
  sweeps: [discardDuePhotos],
  async profileChanged(ctx, userId, { photoUrl }) {
    if (photoUrl !== undefined)
      await attachPhotos(ctx, userId, { kind: 'user', id: userId }, photoUrl === null ? [] : [photoUrl]);
  },
  async itemsRemoved(ctx, type, ids) {
    if (hasAbility(type, 'photos')) await releasePhotos(ctx, type, ids);
  },
  erase: erasePhotosOf,
  async exportData(ctx, userId) {
    return { photos: listOwnPhotos(ctx, userId, (id) => ctx.publicUrl + signPhotoUrl(ctx, urlOf(id))) };
  },
};
