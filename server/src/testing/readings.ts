import { createHash } from 'node:crypto';

/** Answers of the API, by the path that was read. */
export type Readings = Record<string, unknown>;

const ABOUT_A_MEETUP = ['/meetups/ID', '/attendances?meetupId=ID'];

/** What else to read about each item of a list. */
const ABOUT_AN_ITEM: Record<string, string[]> = {
  '/meetups': ABOUT_A_MEETUP,
  '/meetups/mine': ABOUT_A_MEETUP,
  '/rooms': ['/rooms/ID/messages', '/rooms/ID/members'],
  '/questions': ['/questions/ID', '/answers?questionId=ID'],
  '/listings': ['/listings/ID'],
  '/articles': ['/articles/ID'],
  '/moderation/cases': ['/moderation/cases/ID'],
};

/** What every release gives a member about themselves and their region. */
export const OWN_PATHS = [
  ...[
    '/me',
    '/me/record',
    '/chat-settings',
    '/notification-settings',
    '/guides/me',
    '/blocks',
    '/reports',
    '/sanctions',
  ],
  ...['/meetups', '/meetups/mine?role=hosting', '/meetups/mine?role=joined', '/meetups/mine?role=pending'],
  ...['/rooms', '/questions', '/quick-posts', '/listings', '/articles', '/notifications'],
];

export async function readPath(url: string, token: string, path: string): Promise<{ items?: { id: string }[] }> {
  const response = await fetch(`${url}/api${path}`, { headers: { authorization: `Bearer ${token}` } });
  if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
  return response.json();
}

/** Reads the paths as a member, and the pages of each item that they list. */
export async function readWithItems(url: string, token: string, paths: string[]): Promise<Readings> {
  const readings: Readings = {};
  for (const path of paths) {
    const { items = [] } = (readings[path] = await readPath(url, token, path));
    for (const pattern of ABOUT_AN_ITEM[path.replace(/\?.*/, '')] ?? []) {
      for (const itemPath of items.map(({ id }) => pattern.replace('ID', id)))
        readings[itemPath] ??= await readPath(url, token, itemPath);
    }
  }
  return readings;
}

/** The hash of every photo whose address is in the value, signed addresses included. */
export async function photoHashes(url: string, value: unknown): Promise<Record<string, string>> {
  const hashes: Record<string, string> = {};
  for (const path of new Set(JSON.stringify(value).match(/\/media\/[^")]+/g))) {
    const response = await fetch(url + path);
    if (!response.ok) throw new Error(`${path}: ${response.status}`);
    hashes[path] = createHash('sha256')
      .update(await response.bytes())
      .digest('hex');
  }
  return hashes;
}
