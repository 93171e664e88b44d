// Runs in an earlier release's folder, and has that release's own code write its demo community, with a few days of
// history, into the installation that the environment names. It prints the members' sign-ins.
import { pathToFileURL } from 'node:url';

const { createApp } = await import(pathToFileURL('server/src/app.ts').href);
const { addSampleContent } = await import(pathToFileURL('server/src/demo/sample-content.ts').href);

let behind = 0;
const app = await createApp({ environment: process.env, clock: { now: () => new Date(Date.now() - behind) } });

function rewind(milliseconds: number): Promise<void> {
  behind = milliseconds;
  return app.sweep();
}

console.log(JSON.stringify(await addSampleContent({ ctx: app.ctx, url: await app.listen(), rewind })));
await app.close();
