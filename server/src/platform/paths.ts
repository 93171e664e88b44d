import { join } from 'node:path';

// This file and the bundle in server/dist/bin both sit three folders below the package.
const PACKAGE_DIR = join(import.meta.dirname, '../../..');

export const MIGRATIONS_DIR = join(PACKAGE_DIR, 'server/migrations');
export const WEB_APP_DIR = join(PACKAGE_DIR, 'mobile/dist');
export const GEONAMES_DIR = join(PACKAGE_DIR, 'server/geonames');
export const WATER_FILE = join(PACKAGE_DIR, 'server/coasts/water.json.br');
