import { COVER_VARIANTS, coverSvg } from '@hanin/contract/drawings/covers';
import { CATEGORIES } from '@hanin/contract/meetups';
import sharp from 'sharp';
import * as z from 'zod';
import type { Module } from '../../platform/module';
import { orRefuse } from '../../platform/refusal';

/** The size that messengers ask of a link's picture. */
const PREVIEW = { width: 1200, height: 630 };

const CoverName = z.object({
  category: z.enum(CATEGORIES),
  variant: z.coerce.number().int().min(0).lt(COVER_VARIANTS),
});

/** Serves the categories' drawings as PNG, because messengers show no SVG in a link's preview. */
export const coversModule: Module = {
  name: 'covers',
  pages(http) {
    // There are fewer than a hundred small pictures, so each is rendered once and kept.
    const rendered = new Map<string, Promise<Buffer>>();
    http.get('/covers/:category/:variant.png', { schema: { hide: true } }, async ({ params }, reply) => {
      const { category, variant } = orRefuse(CoverName.safeParse(params).data);
      const key = `${category}/${variant}`;
      const png =
        rendered.get(key) ??
        sharp(Buffer.from(coverSvg(category, variant)))
          .resize(PREVIEW)
          .png()
          .toBuffer();
      rendered.set(key, png);
      return reply
        .type('image/png')
        .header('cache-control', 'public, max-age=604800')
        .send(await png);
    });
  },
};
