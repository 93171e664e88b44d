import { Column, getTableName, is, SQL, type DriverValueDecoder } from 'drizzle-orm';

type Row = Record<string, unknown>;

/** The part of a prepared Drizzle select that says how its rows are read. */
export interface ResultShape {
  fields?: { path: string[]; field: Column | SQL | SQL.Aliased }[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown;
}

interface Slot {
  path: string[];
  index: number;
  field: Column | SQL | SQL.Aliased;
}

function decoderOf(field: Slot['field']): DriverValueDecoder<unknown, unknown> {
  if (is(field, Column)) return field;
  return ((is(field, SQL) ? field : field.sql) as unknown as { decoder: DriverValueDecoder<unknown, unknown> }).decoder;
}

function objectReader(
  slots: Slot[],
  depth: number,
  joined: Record<string, boolean> | undefined,
): (values: unknown[]) => Row | null {
  const keys = [...new Set(slots.map(({ path }) => path[depth] ?? ''))];
  const readers = keys.map((key) => {
    const group = slots.filter(({ path }) => path[depth] === key);
    const [{ path, index, field }] = group as [Slot];
    if (path.length > depth + 1) return { key, read: objectReader(group, depth + 1, joined) };
    const decoder = decoderOf(field);
    return {
      key,
      read: (values: unknown[]) => (values[index] === null ? null : decoder.mapFromDriverValue(values[index])),
    };
  });

  // As in Drizzle, an object whose columns all come from one left-joined table is null without that row.
  const columns = slots.flatMap(({ field, index, path }) =>
    is(field, Column) && path.length === 2 ? { index, table: getTableName(field.table) } : [],
  );
  const [first] = columns;
  const optional =
    depth === 1 && joined && first && !joined[first.table] && columns.every(({ table }) => table === first.table)
      ? first
      : undefined;
  const blank: Row = Object.fromEntries(keys.map((key) => [key, null]));

  return (values) => {
    if (optional && values[optional.index] === null) return null;
    const row = { ...blank };
    for (const { key, read } of readers) row[key] = read(values);
    return row;
  };
}

/**
 * Drizzle works out each cell's decoder again for every row, which is a sixth of a list's time.
 * This works them out once. It leans on Drizzle's internals, so a test compares the two.
 */
export function readRowsQuickly(statement: ResultShape): void {
  if (!statement.fields || statement.customResultMapper) return;
  const read = objectReader(
    statement.fields.map((field, index) => ({ ...field, index })),
    0,
    statement.joinsNotNullableMap,
  );
  statement.customResultMapper = (rows) => rows.map(read);
}
