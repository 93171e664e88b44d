import { Readable } from 'node:stream';
import { DOWNLOAD_FILES } from '@hanin/contract/account';
import { commonErrors } from '@hanin/contract/errors';
import { Me } from '@hanin/contract/members';
import { and, eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import type { Context } from '../../platform/context';
import { filesOf } from '../../platform/files/store';
import { Refusal } from '../../platform/refusal';
import { listOwnPhotos } from '../media/member-photos';
import { readMe } from '../members/queries';
import { users } from '../members/tables';

const isBatched = (value: unknown): value is AsyncIterable<unknown[]> => Symbol.asyncIterator in Object(value);

/** One row on each line, so that even a very long list opens in a text editor. */
async function* listAsJson(batches: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const rows of batches) {
    if (rows.length === 0) continue;
    yield `${separator}\n${rows.map((row) => JSON.stringify(row)).join(',\n')}`;
    separator = ',';
  }
  yield ']';
}

async function* areaAsJson(area: Record<string, unknown>): AsyncGenerator<string> {
  yield '{';
  for (const [index, [key, value]] of Object.entries(area).entries()) {
    yield `${index > 0 ? ',' : ''}\n${JSON.stringify(key)}: `;
    if (isBatched(value)) yield* listAsJson(value);
    else yield JSON.stringify(value ?? null, null, 2);
  }
  yield '}';
}

async function* dataAsJson(ctx: Context, userId: string): AsyncGenerator<string> {
  const profile = JSON.stringify(Me.parse(await readMe(ctx, userId)), null, 2);
  yield `{"exportedAt": ${JSON.stringify(ctx.clock.now())},\n"profile": ${profile},\n"areas": {`;
  let separator = '';
  for (const module of ctx.modules) {
    if (!module.exportData) continue;
    yield `${separator}\n\n${JSON.stringify(module.name)}: `;
    yield* areaAsJson(await module.exportData(ctx, userId));
    separator = ',';
  }
  yield '}}\n';
}

/**
 * Reads no further ahead than the receiver takes. If the account is deleted meanwhile, the stream breaks,
 * so that a file with parts missing never looks complete.
 */
function streamFor(ctx: Context, userId: string, read: () => AsyncIterable<string | Buffer>): Readable {
  async function* chunks(): AsyncGenerator<string | Buffer> {
    yield* read();
    if ((await ctx.db.$count(users, and(eq(users.id, userId), eq(users.accountState, 'deleted')))) > 0) {
      throw new Refusal(commonErrors.unauthenticated);
    }
  }
  return Readable.from(chunks(), { objectMode: false }).on('error', (error) =>
    ctx.log.warn({ error }, 'download broke off'),
  );
}

export function streamData(ctx: Context, userId: string): Readable {
  return streamFor(ctx, userId, () => dataAsJson(ctx, userId));
}

/** The data, with each photo under the file name that ends its links there. */
export async function streamArchive(ctx: Context, userId: string): Promise<Readable> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;

  function add(name: string, compress: boolean, read: () => AsyncIterable<string | Buffer>): void {
    zip.addReadStreamLazy(name, { compress, mtime: ctx.clock.now() }, (provide) =>
      provide(
        null,
        streamFor(ctx, userId, read).on('error', (error) => output.destroy(error)),
      ),
    );
  }

  add(DOWNLOAD_FILES.json.name, true, () => dataAsJson(ctx, userId));
  for await (const names of listOwnPhotos(ctx, userId, (id) => `${id}.jpg`)) {
    for (const name of names) {
      add(`photos/${name}`, false, async function* () {
        // A photo that was removed while the download ran leaves an empty file.
        yield (await filesOf(ctx).get(name)) ?? Buffer.alloc(0);
      });
    }
  }
  zip.end();
  return output;
}
