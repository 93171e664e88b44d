import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, realpathSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../settings';

/** A lock expires after this long if its holder cannot be reached, as after a reboot or from another container. */
const LOCK_STALE_MS = 10_000;
/** Time for a server that was just told to stop to finish doing so. */
const HANDOVER_MS = 2000;
const RETRY_MS = 100;
const ON_WINDOWS = process.platform === 'win32';

/** The sole right to open an embedded database. Two processes on one folder would corrupt it. */
export interface FolderClaim {
  /**
   * Handles the connections that other processes open with `callHolder`. Until this is called, they are closed at once.
   */
  answerCalls(listener: (caller: Socket) => void): void;
  release(): Promise<void>;
}

const addressFile = (folder: string): string => `${folder}.holder`;
const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

function addressOfHolder(folder: string): string {
  const [holds, path = ''] = readFileSync(addressFile(folder), 'utf8').split('\n');
  // A copy of a data folder brings this file along.
  if (holds !== realpathSync(folder)) throw new Error('The holder is that of another folder');
  return path;
}

/** Connects to the local socket of the process that holds the folder. Rejects if there is none. */
export async function callHolder(folder: string): Promise<Socket> {
  const socket = connect({ path: addressOfHolder(folder) });
  await once(socket, 'connect');
  return socket;
}

function removeAddress(folder: string, address: string): void {
  rmSync(addressFile(folder), { force: true });
  if (ON_WINDOWS || !existsSync(address)) return;
  rmSync(address);
  rmdirSync(dirname(address));
}

/** The operating system accepts a connection even if the holder is busy, and refuses it if the holder was killed. */
async function holderState(folder: string): Promise<'alive' | 'dead' | 'unknown'> {
  try {
    (await callHolder(folder)).destroy();
    return 'alive';
  } catch (error) {
    return codeOf(error) === 'ECONNREFUSED' ? 'dead' : 'unknown';
  }
}

async function hold(folder: string): Promise<FolderClaim> {
  const unlock = await lockfile.lock(folder, { stale: LOCK_STALE_MS, update: 1000 });
  let onCall = (caller: Socket): void => void caller.destroy();
  const server = createServer((caller) => onCall(caller.on('error', () => undefined))).unref();
  // Only this user can enter the folder that mkdtemp makes. The data folder's own path may be too long for a socket.
  const address = ON_WINDOWS
    ? `\\\\.\\pipe\\hanin-${randomUUID()}`
    : join(mkdtempSync(join(tmpdir(), 'hanin-')), 'socket');
  await once(server.listen(address), 'listening');
  writeFileSync(addressFile(folder), `${realpathSync(folder)}\n${address}`, { mode: 0o600 });
  return {
    answerCalls: (listener) => void (onCall = listener),
    async release() {
      removeAddress(folder, address);
      server.close();
      await unlock();
    },
  };
}

async function tryToClaim(folder: string): Promise<FolderClaim | 'alive' | 'unknown'> {
  let endTurn: (() => Promise<void>) | undefined;
  try {
    // Only one process may try at a time. Otherwise a second one could clear the lock that the first has just taken.
    endTurn = await lockfile.lock(`${folder}.claim`, { realpath: false, stale: 2000 });
    const state = await holderState(folder);
    if (state === 'alive') return state;
    if (state === 'dead') {
      rmSync(`${realpathSync(folder)}.lock`, { recursive: true, force: true });
      removeAddress(folder, addressOfHolder(folder));
    }
    return await hold(folder);
  } catch (error) {
    if (codeOf(error) === 'ELOCKED') return 'unknown';
    throw error;
  } finally {
    await endTurn?.();
  }
}

export async function claimFolder(folder: string): Promise<FolderClaim> {
  const start = performance.now();
  for (;;) {
    const outcome = await tryToClaim(folder);
    if (typeof outcome === 'object') return outcome;
    if (performance.now() - start > HANDOVER_MS + (outcome === 'alive' ? 0 : LOCK_STALE_MS)) {
      throw new OperatorError(
        `Another process is using ${folder}. Stop it first, or use PostgreSQL through DATABASE_URL.`,
      );
    }
    await setTimeout(RETRY_MS);
  }
}
