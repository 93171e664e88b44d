import { createHash } from 'node:crypto';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import type { Db } from './database';

export interface Preparable<Statement> {
  prepare(name: string): Statement;
  toSQL(): { sql: string };
}

/** Drizzle's `prepare`, under a name that follows from the statement's text and so cannot clash. */
export function prepareStatement<Statement>(query: Preparable<Statement>): Statement {
  return query.prepare(createHash('sha256').update(query.toSQL().sql).digest('base64url'));
}

/**
 * Makes a value once for each database handle and variant. A prepared statement runs on the handle that built it,
 * so sharing one between handles would run it outside the caller's transaction.
 */
export function perHandle<Value, Variant>(
  make: (db: Db, variant: Variant) => Value,
): (ctx: Context, variant: Variant) => Value {
  const values = new WeakMap<Db, Map<string, Value>>();
  return ({ db }, variant) => {
    let byVariant = values.get(db);
    if (!byVariant) values.set(db, (byVariant = new Map()));
    const key = JSON.stringify(variant) ?? '';
    let value = byVariant.get(key);
    if (!value) byVariant.set(key, (value = make(db, variant)));
    return value;
  };
}

/**
 * A prepared Drizzle query, for paths that run often: `query(ctx).execute({ id })`. Values come in as
 * `sql.placeholder`s. A query with optional parts takes a `variant` that says which are present.
 */
export function prepared<Statement, Variant = void>(
  build: (db: Db, variant: Variant) => Preparable<Statement>,
): (ctx: Context, variant: Variant) => Statement {
  return perHandle((db, variant) => prepareStatement(build(db, variant)));
}

/**
 * The same value as a subquery, which PostgreSQL plans for as it would for a typical value. If it saw a member with
 * hundreds of rooms, for example, it would read all rooms in place of looking each one up, which is slower.
 */
export const asTypical = (value: SQL): SQL => sql`(select ${value})`;

/**
 * The same condition, in a form that PostgreSQL expects nearly every row to pass. If it expected only a few, it would
 * read and sort a whole list, in place of walking its index until the page is full.
 */
export const likely = (condition: SQL): SQL => sql`nullif(${condition}, false) is not null`;

/** The opposite of `likely`. PostgreSQL then looks up what it joins to each row, in place of reading those tables whole. */
export const unlikely = (condition: SQL): SQL => sql`nullif(${condition} is true, true) is null`;

/** A constant that is written into the statement, so that PostgreSQL can plan for it once. */
export const literal = (value: number | string): SQL => sql`${value}`.inlineParams();

/** The placeholder for a list of ids, for `= any(...)`. One plan then serves lists of every length. */
export const idList = (name: string): SQL => sql`${asTypical(sql`${sql.placeholder(name)}::uuid[]`)}::uuid[]`;

/** The values of a prepared insert that takes a whole row. They reach the driver as they are, so give JSON as text. */
export function placeholdersFor<Table extends PgTable>(table: Table): PgInsertValue<Table> {
  const names = Object.keys(getTableColumns(table));
  return Object.fromEntries(names.map((name) => [name, sql`${sql.placeholder(name)}`])) as PgInsertValue<Table>;
}
