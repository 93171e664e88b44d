import { perServer, type Context } from '../context';
import type { Db } from './database';
import { perShape } from './prepared';
import { combine, toPart, type Select, type Statement, type StatementPart, type Steps } from './statement-parts';

export type Values = Record<string, unknown>;

interface Call {
  part: StatementPart;
  values: Values;
}

function valuesOf({ part, values }: Call): unknown[] {
  return part.names.map((name) => {
    if (!(name in values)) throw new Error(`No value for the placeholder "${name}"`);
    return values[name];
  });
}

const statementsOf = perServer(() => new Map<string, Statement>());

/** What one statement will give. Like a Drizzle query, it runs each time that it is awaited. */
export class Reading<Result> implements PromiseLike<Result> {
  constructor(
    private readonly ctx: Context,
    readonly calls: Call[],
    /** `next` gives the rows of each call in turn. */
    readonly finish: (next: () => unknown[]) => Result,
  ) {}

  map<Changed>(change: (result: Result) => Changed): Reading<Changed> {
    return new Reading(this.ctx, this.calls, (next) => change(this.finish(next)));
  }

  private statement(): Statement {
    const statements = statementsOf(this.ctx);
    const parts = this.calls.map(({ part }) => part);
    const key = parts.map(({ id }) => id).join();
    let statement = statements.get(key);
    if (!statement) statements.set(key, (statement = combine(this.ctx.db, parts)));
    return statement;
  }

  async run(): Promise<Result> {
    const columns = this.calls.length > 0 ? await this.statement()(this.calls.flatMap(valuesOf)) : [];
    const found = this.calls.map(({ part }, place) => columns[place]?.map(part.readRow) ?? []);
    return this.finish(() => found.shift() ?? []);
  }

  then<Done = Result, Failed = never>(
    done?: ((result: Result) => Done | PromiseLike<Done>) | null,
    failed?: ((error: unknown) => Failed | PromiseLike<Failed>) | null,
  ): Promise<Done | Failed> {
    return this.run().then(done, failed);
  }
}

type Reader<Row, Shape> = (ctx: Context, values: Values, shape: Shape) => Reading<Row[]>;

/**
 * Writes, and a select of what they give. It is built once for each `shape`, and takes its values as
 * `sql.placeholder`s. No part of a statement sees the others' writes in the tables.
 */
export function writing<Row, Shape = void>(
  build: (db: Db, shape: Shape) => { steps?: Steps; select: Select<Row> },
): Reader<Row, Shape> {
  const partOf = perShape((db, shape: Shape) => {
    const { steps, select } = build(db, shape);
    return toPart(db, select, steps);
  });
  return (ctx, values, shape) => new Reading(ctx, [{ part: partOf(ctx, shape), values }], (next) => next() as Row[]);
}

/** As `writing`, for a select alone. */
export function reading<Row, Shape = void>(build: (db: Db, shape: Shape) => Select<Row>): Reader<Row, Shape> {
  return writing((db, shape) => ({ select: build(db, shape) }));
}

type Results<Named> = { [Name in keyof Named]: Awaited<Named[Name]> };

/** Several readings as one statement, so on one snapshot of the data. Any other value passes through. */
export function together<Named extends Record<string, unknown>>(ctx: Context, named: Named): Reading<Results<Named>> {
  const calls = Object.values(named).flatMap((each) => (each instanceof Reading ? each.calls : []));
  return new Reading(ctx, calls, (next) => {
    const results: Values = {};
    for (const [name, each] of Object.entries(named))
      results[name] = each instanceof Reading ? each.finish(next) : each;
    return results as Results<Named>;
  });
}

/** Two statements of a transaction in one round trip. The second starts once the first has its locks, and reads afresh. */
export function inOrder<First, Second>(first: Reading<First>, second: Reading<Second>): Promise<[First, Second]> {
  return Promise.all([first.run(), second.run()]);
}
