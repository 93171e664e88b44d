import { sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from './database';
import { nameStatement, perShape } from './prepared';
import { rowReader, type ResultShape } from './row-reader';

// The driver's cost lies in each statement, column and cell. So a select's rows come back as one JSON value,
// and several selects share one statement.

export type Values = Record<string, unknown>;

export interface Select<Row> extends SQLWrapper {
  _: { result: Row[] };
  prepare(name: string): unknown;
}

/** A select as a subquery that gives a JSON array. */
interface Subquery {
  id: number;
  /** Its placeholders, each once. */
  names: string[];
  /** Its text, with parameters numbered on from those before it. */
  textAfter(parameters: number): string;
  readRow(cells: unknown): unknown;
}

interface Part {
  subquery: Subquery;
  values: Values;
}

let subqueries = 0;

function toSubquery(db: Db, select: Select<unknown>): Subquery {
  const shape = select.prepare('') as ResultShape;
  const cellName = (index: number): string => `c${index}`;
  const cells = sql.raw(shape.fields?.map((_, index) => cellName(index)).join() ?? '');
  // With constants written in, a kept plan can use partial indexes.
  const query = db.execute(sql`(select json_agg(found) from ${select} found(${cells}))`.inlineParams()).getQuery();
  const used = (query.params as Placeholder[]).map(({ name }) => name);
  const names = [...new Set(used)];
  return {
    id: (subqueries += 1),
    names,
    textAfter: (parameters) =>
      query.sql.replace(
        /\$(\d+)/g,
        (_, place: string) => `$${parameters + names.indexOf(used[Number(place) - 1] ?? '') + 1}`,
      ),
    readRow: rowReader(shape, cellName),
  };
}

type Statement = { execute(values: Values): Promise<unknown> };

const statementsOf = perShape(() => new Map<string, Statement>());

function combine(db: Db, parts: Part[]): Statement {
  const params: Placeholder[] = [];
  const columns = parts.map(({ subquery }, place) => {
    const text = subquery.textAfter(params.length);
    subquery.names.forEach(() => params.push(sql.placeholder(String(params.length))));
    return `${text} as "${place}"`;
  });
  const text = `select ${columns.join(', ')}`;
  return db._.session.prepareQuery({ sql: text, params }, undefined, nameStatement(text), false);
}

function valuesOf({ subquery, values }: Part): unknown[] {
  return subquery.names.map((name) => {
    if (!(name in values)) throw new Error(`No value for the placeholder "${name}"`);
    return values[name];
  });
}

/** What one or more selects will give. Like a Drizzle query, it runs when it is awaited. */
export class Reading<Result> implements PromiseLike<Result> {
  constructor(
    private readonly ctx: Context,
    readonly parts: Part[],
    /** `next` gives the rows of each part in turn. */
    readonly finish: (next: () => unknown[]) => Result,
  ) {}

  map<Changed>(change: (result: Result) => Changed): Reading<Changed> {
    return new Reading(this.ctx, this.parts, (next) => change(this.finish(next)));
  }

  async run(): Promise<Result> {
    const { ctx, parts } = this;
    const statements = statementsOf(ctx, undefined);
    const key = parts.map(({ subquery }) => subquery.id).join();
    let statement = statements.get(key);
    if (!statement) statements.set(key, (statement = combine(ctx.db, parts)));
    const { rows } = (await statement.execute(parts.flatMap(valuesOf) as never)) as { rows: [(unknown[] | null)[]] };
    const found = parts.map(({ subquery }, place) => rows[0][place]?.map(subquery.readRow) ?? []);
    return this.finish(() => found.shift() ?? []);
  }

  then<Done = Result, Failed = never>(
    done?: ((result: Result) => Done | PromiseLike<Done>) | null,
    failed?: ((error: unknown) => Failed | PromiseLike<Failed>) | null,
  ): Promise<Done | Failed> {
    return this.run().then(done, failed);
  }
}

/** A select that takes no lock, built once for each `shape`. It takes its values as `sql.placeholder`s. */
export function reading<Row, Shape = void>(
  build: (db: Db, shape: Shape) => Select<Row>,
): (ctx: Context, values: Values, shape: Shape) => Reading<Row[]> {
  const subqueryOf = perShape((db, shape: Shape) => toSubquery(db, build(db, shape)));
  return (ctx, values, shape) =>
    new Reading(ctx, [{ subquery: subqueryOf(ctx, shape), values }], (next) => next() as Row[]);
}

type Results<Named> = { [Name in keyof Named]: Awaited<Named[Name]> };

/** Several readings as one statement, so on one snapshot of the data. Any other value passes through. */
export function together<Named extends Record<string, unknown>>(ctx: Context, named: Named): Reading<Results<Named>> {
  const parts = Object.values(named).flatMap((each) => (each instanceof Reading ? each.parts : []));
  return new Reading(ctx, parts, (next) => {
    const results: Values = {};
    for (const [name, each] of Object.entries(named))
      results[name] = each instanceof Reading ? each.finish(next) : each;
    return results as Results<Named>;
  });
}
