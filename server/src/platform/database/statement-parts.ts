import { is, Param, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from './database';
import { nameStatement } from './prepared';
import { rowReader, type ResultShape } from './row-reader';

// The driver's cost lies in each statement, column and cell. So a select's rows come back as one JSON value,
// and several selects and writes share one statement.

export interface Select<Row> extends SQLWrapper {
  _: { result: Row[] };
  prepare(name: string): unknown;
}

/** Queries by name, writes among them. The rest of the statement can read what one returns under that name. */
export type Steps = Record<string, SQLWrapper>;

/** SQL whose parameters are numbered on from those of the parts before it. */
type Text = (parametersBefore: number) => string;

export interface StatementPart {
  id: number;
  /** Its placeholders, each once. */
  names: string[];
  steps: Text[];
  select: Text;
  readRow(cells: unknown): unknown;
}

let parts = 0;

export function toPart(db: Db, select: Select<unknown>, steps: Steps = {}): StatementPart {
  const names: string[] = [];

  function render(fragment: SQL): Text {
    // With constants written in, a kept plan can use partial indexes.
    const query = db.execute(fragment.inlineParams()).getQuery();
    const places = query.params.map((parameter) => {
      const { name } = (is(parameter, Param) ? parameter.value : parameter) as Placeholder;
      return names.indexOf(name) + 1 || names.push(name);
    });
    return (before) =>
      query.sql.replace(/\$(\d+)/g, (_, place: string) => `$${before + (places[Number(place) - 1] ?? NaN)}`);
  }

  const shape = select.prepare('') as ResultShape;

  const cells = sql.raw(shape.fields?.map((_, index) => `c${index}`).join() ?? '');
  return {
    id: (parts += 1),
    steps: Object.entries(steps).map(([name, step]) => render(sql`${sql.identifier(name)} as (${step.getSQL()})`)),
    select: render(sql`(select json_agg(json_build_array(${cells})) from ${select} found(${cells}))`),
    names,
    readRow: rowReader(shape),
  };
}

/** Takes the parts' values in order, and gives each part's rows, or null for none. */
export type Statement = (values: unknown[]) => Promise<(unknown[] | null)[]>;

export function combine(db: Db, statementParts: StatementPart[]): Statement {
  const params: Placeholder[] = [];
  const steps: string[] = [];
  const columns = statementParts.map((part, place) => {
    const before = params.length;
    params.push(...part.names.map((_, index) => sql.placeholder(String(before + index))));
    steps.push(...part.steps.map((step) => step(before)));
    return `${part.select(before)} as "${place}"`;
  });
  const text = `${steps.length > 0 ? `with ${steps.join(', ')} ` : ''}select ${columns.join(', ')}`;
  const query = db._.session.prepareQuery({ sql: text, params }, undefined, nameStatement(text), false);
  return async (values) => ((await query.execute(values as never)) as { rows: [(unknown[] | null)[]] }).rows[0];
}
