import * as z from 'zod';
import type { Resource } from './resources';

/**
 * Who may call a route or send an event.
 *
 * - `public`: anyone, signed in or not.
 * - `account`: anyone signed in, even when banned.
 * - `read`: members, even when suspended. Also for leaving, blocking and reporting.
 * - `write`: members who are neither suspended nor banned.
 * - `editor`, `moderator`: staff of that role who are neither suspended nor banned.
 */
export type Access = 'public' | 'account' | 'read' | 'write' | 'editor' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** The path after `/api`. */
  path: `/${Resource}` | `/${Resource}/${string}`;
  access: Access;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Body fields that other members will read, which the word filter checks. */
  publicText?: readonly string[];
  response: z.ZodType;
  /** The status of a successful response. The default is 200. */
  status?: 201;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

export function resourceOf({ path }: Route): Resource {
  return path.split('/')[1] as Resource;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler receives. */
export type ParsedInput<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
/** What a caller gets back. */
export type RouteOutput<R extends Route> = z.output<R['response']>;

export const Id = z.guid().toLowerCase();
export const IdParams = z.object({ id: Id });
/**
 * Add this to the body of a route that creates an item. A request that repeats an `id` returns the first one's item.
 */
export const retryId = { id: Id.optional() };

/** An edit may carry the `version` of the item that was read, and is then refused if the item has changed since. */
export const readVersion = { version: z.number().int().min(0).optional() };
export const Done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

/** A yes or no in a query string. */
export const QueryFlag = z.union([z.boolean(), z.stringbool()]);

export const PAGE_SIZE = { usual: 20, max: 100 } as const;

/** Spread into the query of a list. */
export const paging = {
  cursor: z.string().max(400).optional(),
  limit: z.coerce.number<number>().int().min(1).max(PAGE_SIZE.max).default(PAGE_SIZE.usual),
};

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
