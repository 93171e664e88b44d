import { createApp } from '../app';
import type { Context } from '../platform/context';

/** Runs an admin task on the installation that the settings name, and prints its result. */
export async function withApp(task: (ctx: Context) => Promise<string>): Promise<void> {
  const app = await createApp({ environment: process.env });
  try {
    console.log(await task(app.ctx));
  } finally {
    await app.close();
  }
}
