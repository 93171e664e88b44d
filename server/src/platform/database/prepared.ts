import { perServer, type Context } from '../context';
import type { Db } from './database';
import { readRowsQuickly, type ResultShape } from './row-reader';

let statements = 0;

/**
 * A query that is built and planned once, for paths that run often. Values come in as
 * `sql.placeholder`s. A query with optional filters takes a `shape` that says which are present;
 * each shape becomes its own statement.
 */
export function prepared<Statement, Shape = void>(
  build: (db: Db, shape: Shape) => { prepare(name: string): Statement },
): (ctx: Context, shape: Shape) => Statement {
  const statementsOf = perServer(() => new Map<string, Statement>());
  return (ctx, shape) => {
    const byShape = statementsOf(ctx);
    const key = JSON.stringify(shape) ?? '';
    let statement = byShape.get(key);
    if (!statement) {
      statement = build(ctx.db, shape).prepare(`s${(statements += 1)}`);
      readRowsQuickly(statement as ResultShape);
      byShape.set(key, statement);
    }
    return statement;
  };
}
