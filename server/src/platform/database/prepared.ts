import { perServer, type Context } from '../context';
import type { Db } from './database';
import { rowReader, type ResultShape } from './row-reader';

/** The name of each statement whose plan is kept, by its text. */
export const statementNames = new Map<string, string>();

export function nameStatement(text: string): string {
  const name = statementNames.get(text) ?? `s${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

/** Makes a value once for each server and shape. */
export function perShape<Value, Shape>(make: (db: Db, shape: Shape) => Value): (ctx: Context, shape: Shape) => Value {
  const valuesOf = perServer(() => new Map<string, Value>());
  return (ctx, shape) => {
    const byShape = valuesOf(ctx);
    const key = JSON.stringify(shape) ?? '';
    let value = byShape.get(key);
    if (!value) byShape.set(key, (value = make(ctx.db, shape)));
    return value;
  };
}

/**
 * A statement that is built and planned once, for paths that run often. Values come in as
 * `sql.placeholder`s. A statement with optional filters takes a `shape` that says which are present;
 * each shape becomes its own statement. Lists use `reading` instead.
 */
export function prepared<Statement, Shape = void>(
  build: (db: Db, shape: Shape) => { prepare(name: string): Statement; toSQL(): { sql: string } },
): (ctx: Context, shape: Shape) => Statement {
  return perShape((db, shape) => {
    const query = build(db, shape);
    const statement = query.prepare(nameStatement(query.toSQL().sql));
    const result = statement as ResultShape;
    if (result.fields) {
      const read = rowReader(result);
      result.customResultMapper = (rows) => rows.map(read);
    }
    return statement;
  });
}
