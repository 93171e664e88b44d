import { Column, getTableName, is, SQL, type DriverValueDecoder } from 'drizzle-orm';

type Field = Column | SQL | SQL.Aliased;

/** The part of a prepared Drizzle statement that says how its rows are read. */
export interface ResultShape {
  fields?: { path: string[]; field: Field }[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => unknown;
}

interface Slot {
  path: string[];
  index: number;
  field: Field;
}

function decoderOf(field: Field): DriverValueDecoder<unknown, unknown> {
  if (is(field, Column)) return field;
  return ((is(field, SQL) ? field : field.sql) as unknown as { decoder: DriverValueDecoder<unknown, unknown> }).decoder;
}

/** As in Drizzle, an object whose columns all come from one left-joined table is null without that row. */
function markOfAbsence(slots: Slot[], joined: ResultShape['joinsNotNullableMap']): number | undefined {
  const columns = slots.flatMap(({ field, index, path }) =>
    is(field, Column) && path.length === 2 ? { index, table: getTableName(field.table) } : [],
  );
  const [first] = columns;
  if (first && joined && !joined[first.table] && columns.every(({ table }) => table === first.table))
    return first.index;
}

/**
 * Turns a row of cells into the object that Drizzle would. Drizzle works out each cell's place and decoder
 * again for every row; this writes one function for the statement, from its column names alone. It leans
 * on Drizzle's internals, so a test compares the two.
 */
export function rowReader({ fields = [], joinsNotNullableMap }: ResultShape): (cells: unknown) => unknown {
  const cell = (index: number): string => `cells[${index}]`;

  function source(slots: Slot[], depth: number): string {
    const [{ path, index }] = slots as [Slot];
    if (path.length === depth)
      return `${cell(index)} === null ? null : decoders[${index}].mapFromDriverValue(${cell(index)})`;
    const properties = [...new Set(slots.map((slot) => slot.path[depth]))].map((key) => {
      const inner = slots.filter((slot) => slot.path[depth] === key);
      return `${JSON.stringify(key)}: ${source(inner, depth + 1)}`;
    });
    const absence = depth === 1 ? markOfAbsence(slots, joinsNotNullableMap) : undefined;
    return `${absence === undefined ? '' : `${cell(absence)} === null ? null : `}{ ${properties.join(', ')} }`;
  }

  const slots = fields.map((field, index) => ({ ...field, index }));
  const decoders = fields.map(({ field }) => decoderOf(field));
  return new Function('decoders', `return (cells) => (${source(slots, 0)})`)(decoders) as (cells: unknown) => unknown;
}
