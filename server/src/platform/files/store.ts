import { perServer } from '../context';
import { diskStore } from './disk';

/** Where photos are kept. A key is a plain file name that the server made. */
export interface FileStore {
  /** Stores all of the bytes or none. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

export const filesOf = perServer<FileStore>((ctx) => diskStore(ctx.settings.DATA_DIR));
