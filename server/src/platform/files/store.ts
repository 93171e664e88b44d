import { perServer, type Context } from '../context';
import { diskStore } from './disk';
import { s3Store } from './s3';

/** Where photos are kept. A key is a plain file name that the server made. */
export interface FileStore {
  /** Stores all of the bytes or none. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
  /** Runs at start, and throws an `OperatorError` if the store's settings are wrong. */
  check?(log: Context['log']): Promise<void>;
}

export function openFileStore({ settings, environment }: Pick<Context, 'settings' | 'environment'>): FileStore {
  return environment.S3_URL?.trim() ? s3Store(environment) : diskStore(settings.DATA_DIR);
}

export const filesOf = perServer<FileStore>(openFileStore);
