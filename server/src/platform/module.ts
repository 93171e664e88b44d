import type { Readable } from 'node:stream';
import type { Room } from '@hanin/contract/chat';
import type { ContentType } from '@hanin/contract/content';
import type { ClientEvent } from '@hanin/contract/events';
import type { Language } from '@hanin/contract/language';
import type { MeetupCard } from '@hanin/contract/meetups';
import type { ProfileChanges } from '@hanin/contract/members';
import { DONE, type ParsedInput, type Route } from '@hanin/contract/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import type * as z from 'zod';
import type { Viewer } from './access';
import type { ContentKind, ErasureChoices } from './content';
import type { Context } from './context';
import type { RateRule } from './rate-limit';

export type Call<R extends Route> = ParsedInput<R> & {
  ctx: Context;
  viewer: R['access'] extends 'public' ? null : Viewer;
  language: Language;
  request: FastifyRequest;
};

export interface RouteHandler {
  route: Route;
  run(call: never): unknown;
  /** Per member, or per address on a public route. Reads and writes each have a default. */
  rate?: RateRule;
  /**
   * A signed-in member's write runs whole in one transaction. Set this on a route that hashes a password, reads an
   * upload or calls another server, which no transaction may wait for. It must then call `writeAs` around its writes.
   */
  opensOwnTransaction?: true;
}

/**
 * Binds a contract route to its work. Access, parsing and the response shape come from the route.
 * A response too large to hold in memory is returned as a stream of its JSON, which is sent unchecked.
 */
export function handle<R extends Route>(
  route: R,
  run: (call: Call<R>) => PromiseLike<z.input<R['response']>> | z.input<R['response']> | Readable,
  options: Pick<RouteHandler, 'rate' | 'opensOwnTransaction'> = {},
): RouteHandler {
  return { route, run, ...options };
}

/** For `.then`, in a route that answers with `Done`. */
export const done = (): typeof DONE => DONE;

export interface EventCall<E extends ClientEvent> {
  ctx: Context;
  viewer: Viewer;
  payload: z.output<E['payload']>;
  socket: Socket;
}

export interface EventHandler {
  event: ClientEvent;
  run(call: never): unknown;
  rate?: RateRule;
}

export function onEvent<E extends ClientEvent>(
  event: E,
  run: (call: EventCall<E>) => Promise<z.input<E['ack']>> | z.input<E['ack']>,
  options: Pick<EventHandler, 'rate'> = {},
): EventHandler {
  return { event, run, ...options };
}

/** Timed work over due rows. It must be safe to run again, late, and in several processes at once. */
export type Sweep = (ctx: Context) => Promise<void>;

/** All that a feature tells the rest of the server. */
export interface Module {
  name: string;
  routes?: RouteHandler[];
  events?: EventHandler[];
  sweeps?: Sweep[];
  /** Runs once before the server listens. A throw stops the start. */
  start?(ctx: Context): Promise<void> | void;
  /** Waits for the module's background work, before the database closes. */
  stop?(ctx: Context): Promise<void>;
  /** Registers what is not a JSON route: pages, files, redirects. */
  pages?(http: FastifyInstance, ctx: Context): Promise<void> | void;
  /** The kinds of content that the module stores. */
  content?: ContentKind[];
  /** Runs in the transaction that deletes or blanks items of any module: drop what refers to them. */
  itemsRemoved?(ctx: Context, type: ContentType, ids: string[]): Promise<void>;
  /** Checks a route's `publicText` fields before its handler runs, and throws to refuse them. */
  checkPublicText?(ctx: Context, fields: Record<string, string>): Promise<void>;
  /** Runs in the transaction that stores a member's changes to their profile, and throws to refuse them. */
  profileChanged?(ctx: Context, userId: string, changes: z.output<typeof ProfileChanges>): Promise<void>;
  /** Runs in the transaction that changes a member's home, trips or destinations, perhaps more than once. */
  plansChanged?(ctx: Context, userId: string): Promise<void>;
  /** A member has opened a room, read it or written in it. They may not be in the room, and this must not write. */
  roomSeen?(ctx: Context, userId: string, roomId: string): void;
  /** A member's app has made a request while it was open. This runs on reads too, so it must not write. */
  memberSeen?(ctx: Context, userId: string): void;
  /** Runs in the transaction that creates a meetup, unless the meetup is unlisted. */
  meetupListed?(
    ctx: Context,
    meetup: Pick<MeetupCard, 'id' | 'regionId' | 'category' | 'title' | 'womenOnly'> & { hostId: string },
  ): Promise<void>;
  /** The pictures of meetups in whose chats the viewer is. */
  meetupCovers?(ctx: Context, viewerId: string, meetupIds: string[]): Promise<NonNullable<Room['cover']>[]>;
  /** Runs in the transaction that stores a block, after it is stored. */
  blocked?(ctx: Context, blockerId: string, blockedId: string): Promise<void>;
  /** Runs in the transaction that deletes an account, while the member's row is still whole. Keep it to a few rows. */
  closing?(ctx: Context, userId: string): Promise<void>;

  // The next three run after the account's state has changed, outside any transaction, and run again if the server
  // stops before they end. Do their work in batches (`database/batches.ts`).

  /** A member was suspended. */
  suspended?(ctx: Context, userId: string): Promise<void>;
  /** A member was banned or deleted their account: end what others count on them for. */
  withdraw?(ctx: Context, userId: string): Promise<void>;
  /** After `withdraw`, for a deleted account. */
  erase?(ctx: Context, userId: string, choices: ErasureChoices): Promise<void>;

  /** This module's part of "download my data". Give each list that can grow as `readInBatches(…)`, to be streamed. */
  exportData?(ctx: Context, userId: string): Promise<Record<string, unknown>>;
}
