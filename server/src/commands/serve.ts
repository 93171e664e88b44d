import { createApp, type App } from '../app';
import { OperatorError } from '../platform/settings';
import { answerAdmin } from './admin';

/** Listens until the process is asked to stop. Returns the local address. */
export async function serveUntilStopped(app: App): Promise<string> {
  const url = await app.listen().catch(async (error: NodeJS.ErrnoException & { port?: number }) => {
    await app.close();
    throw error.code === 'EADDRINUSE'
      ? new OperatorError(
          `Port ${error.port} is in use. Set ${error.port === app.ctx.settings.PORT ? 'PORT' : 'METRICS_PORT'} to another one.`,
        )
      : error;
  });
  app.answerCalls?.((caller) => void answerAdmin(app.ctx, caller));
  // A write past the file-size limit should fail without ending the process. The folder lock's library would exit on
  // this signal unless we listen to it too.
  process.on('SIGXFSZ', () => undefined);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (closing ??= app.close().then(() => process.exit())));
  return url;
}

export async function serve(): Promise<void> {
  const url = await serveUntilStopped(await createApp({ environment: process.env }));
  console.log(`Korean Expat Community is at ${url}`);
}
