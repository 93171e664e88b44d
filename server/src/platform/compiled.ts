import * as z from 'zod';

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** The same schema with a generated parser, made on first use so that a start stays quick. */
export function compiled<Schema extends z.ZodType>(schema: Schema): Schema {
  let result = compiledSchemas.get(schema);
  if (!result) compiledSchemas.set(schema, (result = z.compile(schema)));
  return result as Schema;
}
