import { AsyncLocalStorage } from 'node:async_hooks';
import type { PgDatabase, PgQueryResultHKT, PgTransactionConfig } from 'drizzle-orm/pg-core';
import type { Logger } from 'pino';
import { isDeadlock } from './failures';
import type { FolderClaim } from './folder-claim';

const DEADLOCK_ATTEMPTS = 4;

interface RowsResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** Drizzle without its own `transaction`, which would bypass ours. */
export type Db = Omit<PgDatabase<RowsResult>, 'transaction'>;

/** What differs between the embedded database and PostgreSQL. */
export interface Driver {
  /** The handle for queries outside any transaction. */
  readonly db: Db;
  transaction<Result>(work: (db: Db) => Promise<Result>, config?: PgTransactionConfig): Promise<Result>;
  close(): Promise<void>;
}

export interface Database {
  /**
   * The handle of the current transaction, or the general one outside any. Read it where the query is built:
   * a copy that was taken outside a transaction stays outside it.
   */
  readonly db: Db;
  /**
   * Runs `work` in a transaction, or in the surrounding one if there is one. After a deadlock `work` runs again,
   * so anything that it does outside the database belongs in `afterCommit`.
   */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs several reads that must agree with one another, on one snapshot of the data. */
  snapshot<Result>(work: () => Promise<Result>): Promise<Result>;
  /**
   * Runs `effect` once the current transaction has committed, or now if there is none.
   * If `effect` returns a promise, the transaction's caller waits for it.
   */
  afterCommit(effect: () => unknown): void;
  /** Present when this process alone can open the database, so that others have to ask it. */
  answerCalls?: FolderClaim['answerCalls'];
  close(): Promise<void>;
}

interface Scope {
  db: Db;
  effects: (() => unknown)[];
  state: 'open' | 'finished' | 'failed';
}

/** Tracks the current transaction through async calls, so that no function has to pass one along. */
export function createDatabase(driver: Driver, log: Logger): Database {
  const scopes = new AsyncLocalStorage<Scope>();

  function openScope(): Scope | undefined {
    const scope = scopes.getStore();
    // When one branch of a `Promise.all` fails, the others must not carry on outside the transaction.
    if (scope?.state === 'failed') throw new Error('The surrounding transaction was rolled back');
    // A timer that was started inside a transaction inherits its scope, and can outlive it.
    return scope?.state === 'open' ? scope : undefined;
  }

  async function runInScope<Result>(scope: Scope, work: () => Promise<Result>): Promise<Result> {
    try {
      // The inner await matters: a Drizzle query that `work` returns starts only when it is awaited.
      const result = await scopes.run(scope, async () => await work());
      scope.state = 'finished';
      return result;
    } catch (error) {
      scope.state = 'failed';
      throw error;
    }
  }

  async function run<Result>(work: () => Promise<Result>, config?: PgTransactionConfig, attempt = 1): Promise<Result> {
    if (openScope()) return work();
    const effects: Scope['effects'] = [];
    let result: Result;
    try {
      result = await driver.transaction((db) => runInScope({ db, effects, state: 'open' }, work), config);
    } catch (error) {
      if (!isDeadlock(error) || attempt === DEADLOCK_ATTEMPTS) throw error;
      log.warn({ error }, 'a transaction lost a deadlock, and runs again');
      return run(work, config, attempt + 1);
    }
    await Promise.all(effects.map((effect) => effect()));
    return result;
  }

  return {
    get db() {
      return (openScope() ?? driver).db;
    },
    transaction: (work) => run(work),
    snapshot: (work) => run(work, { isolationLevel: 'repeatable read', accessMode: 'read only' }),
    afterCommit(effect) {
      const scope = openScope();
      if (scope) scope.effects.push(effect);
      else effect();
    },
    close: () => driver.close(),
  };
}
