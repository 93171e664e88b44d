import { existsSync } from 'node:fs';
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { createApp } from '../app';
import type { Context } from '../platform/context';
import { embeddedFolder } from '../platform/database/embedded';
import { rootCause } from '../platform/database/failures';
import { callHolder } from '../platform/database/folder-claim';
import { OperatorError, readEnvironment, Settings, type Environment } from '../platform/settings';
import { backUp } from './backup';
import { decideCase, listWaitingCases, showCase } from './cases';
import { grantRole } from './grant';
import { printResetLink } from './reset-link';

const TASKS = { listWaitingCases, showCase, decideCase, grantRole, printResetLink, backUp };

type TaskName = keyof typeof TASKS;
type Arguments<Name extends TaskName> = (typeof TASKS)[Name] extends (ctx: Context, ...args: infer Rest) => unknown
  ? Rest
  : never;
type Request = [name: TaskName, ...args: unknown[]];
type Reply = { result: string } | { failure: string };

function perform(ctx: Context, [name, ...args]: Request): Promise<string> {
  return (TASKS[name] as (ctx: Context, ...args: unknown[]) => Promise<string>)(ctx, ...args);
}

async function firstLine(socket: Socket): Promise<string | undefined> {
  for await (const line of createInterface(socket)) return line;
}

/** The server's side of `runAdminTask`. Only the server's own system user can reach its socket. */
export async function answerAdmin(ctx: Context, caller: Socket): Promise<void> {
  let reply: Reply;
  try {
    const line = await firstLine(caller);
    if (!line) return;
    reply = { result: await perform(ctx, JSON.parse(line) as Request) };
  } catch (error) {
    reply = { failure: (rootCause(error) as Error).message };
  }
  caller.end(`${JSON.stringify(reply)}\n`);
}

async function askServer(server: Socket, request: Request): Promise<string> {
  server.write(`${JSON.stringify(request)}\n`);
  const line = await firstLine(server).catch(() => undefined);
  server.destroy();
  if (!line) throw new OperatorError('The process that holds the database is starting, stopping or busy. Try again.');
  const reply = JSON.parse(line) as Reply;
  if ('failure' in reply) throw new OperatorError(reply.failure);
  return reply.result;
}

/**
 * Runs a task on the installation that the settings name. If a running server has the embedded database open, the task
 * is sent to that server.
 */
export async function runAdminTask<Name extends TaskName>(
  environment: Environment,
  name: Name,
  ...args: Arguments<Name>
): Promise<string> {
  const { DATABASE_URL, DATA_DIR } = readEnvironment(Settings, environment);
  if (!DATABASE_URL) {
    const folder = embeddedFolder(DATA_DIR);
    if (!existsSync(folder))
      throw new OperatorError(
        `There is no installation in ${DATA_DIR}. Give DATA_DIR or DATABASE_URL as the server has it.`,
      );
    const server = await callHolder(folder).catch(() => undefined);
    if (server) return askServer(server, [name, ...args]);
  }
  const app = await createApp({ environment });
  return perform(app.ctx, [name, ...args]).finally(() => app.close());
}
