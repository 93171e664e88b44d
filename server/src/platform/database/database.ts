import { AsyncLocalStorage } from 'node:async_hooks';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { FolderClaim } from './folder-claim';

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** Drizzle without its own `transaction`, which would bypass ours. */
export type Db = Omit<PgDatabase<RowsResult>, 'transaction'>;

export interface Connection {
  query(...args: never[]): Promise<unknown>;
}

/** What differs between the embedded database and PostgreSQL. */
export interface Driver {
  connection: Connection;
  drizzle(connection: Connection): unknown;
  transaction<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export interface Database {
  /** Inside `transaction`, every query on this handle joins that transaction. */
  db: Db;
  /** A nested call joins the outer transaction. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs once the current transaction has committed, or now if there is none. */
  afterCommit(effect: () => void): void;
  /** Present when this process alone can open the database, so that others have to ask it. */
  answerCalls?: FolderClaim['answerCalls'];
  close(): Promise<void>;
}

interface Scope {
  connection: Connection;
  effects: (() => void)[];
  open: boolean;
}

/**
 * One handle that finds the current transaction by itself. With a second handle, a query outside
 * an open transaction would wait for it forever on the embedded database.
 */
export function createDatabase(driver: Driver): Database {
  const scopes = new AsyncLocalStorage<Scope>();
  // A timer started inside a transaction inherits its scope and can outlive it.
  const currentScope = (): Scope | undefined => {
    const scope = scopes.getStore();
    return scope?.open ? scope : undefined;
  };

  return {
    db: driver.drizzle({ query: (...args) => (currentScope() ?? driver).connection.query(...args) }) as Db,

    async transaction(work) {
      if (currentScope()) return work();
      const effects: Scope['effects'] = [];
      const result = await driver.transaction((connection) => {
        const scope = { connection, effects, open: true };
        // The await matters: a Drizzle query that `work` returns starts only when it is awaited.
        return scopes.run(scope, async () => await work()).finally(() => (scope.open = false));
      });
      for (const effect of effects) effect();
      return result;
    },

    afterCommit(effect) {
      const scope = currentScope();
      if (scope) scope.effects.push(effect);
      else effect();
    },

    close: () => driver.close(),
  };
}
