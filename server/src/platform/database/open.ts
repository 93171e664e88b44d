import type { Logger } from 'pino';
import type { Settings } from '../settings';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { openPostgres } from './postgres';

/** Opens and migrates the database that the settings name. */
export function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  return settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
    : openEmbedded(settings.DATA_DIR, log);
}
