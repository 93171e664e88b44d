import fc from 'fast-check';
import * as z from 'zod';
import { TEST_PASSWORD } from './test-server';

type JsonSchema = z.core.JSONSchema.JSONSchema;
/** Real values for a field of this name, if there are any, so that a request gets past its lookups. */
export type KnownValues = (field: string) => unknown[];

/** Values for the fields whose format a JSON schema does not describe, by the field's name. */
const FORMATS: [field: RegExp, ...values: unknown[]][] = [
  [/regionId/i, 'de-berlin'],
  [/photo|cover|screenshot/i, '/media/00000000-0000-4000-8000-000000000000.jpg'],
  [/password/i, TEST_PASSWORD],
  [/^birthDate$/, '1990-05-05'],
  [/^(date|from|to)$|(Date|Day|On|From|Until)$/, '2027-01-20'],
  [/^startLocal$/, '2027-01-20T19:00'],
  [/^email$/, 'fuzz@example.com'],
  [/^code$/, '123456'],
  [/^stars$/, 4],
  [/^nickname$/, '퍼저'],
  [/^emoji$/, '👍'],
  [/^currency$/, 'EUR'],
  [/^closesAt$/, '2027-01-20T19:00:00Z'],
  [/^choices$/, '순두부', '칼국수', 0],
  [/^cursor$/, undefined],
];

export const wellFormed: KnownValues = (field) => FORMATS.find(([name]) => name.test(field))?.slice(1) ?? [];

const nested = (depth: number): unknown => JSON.parse(`${'{"a":['.repeat(depth)}${']}'.repeat(depth)}`);

const NASTY = fc.oneof(
  fc.constantFrom<unknown>(
    ...[undefined, null, true, [], {}, [null], [[]], nested(500), Array(2000).fill('가')],
    ...[0, -1, 0.5, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308, 5e-324, '1e999', 'NaN'],
    ...['', ' ', '\0', '가\0나', '\ud800', '가나\udc00', '\u3164', '%', '_\\', "'; select 1; --", '${a}{name}', '$&'],
    ...['__proto__', 'constructor', 'toString', '../..', '\r\nx: y', 'e\u0301'.repeat(400), '가'.repeat(20_000)],
    ...[
      '0000-00-00',
      '0000-01-01',
      '9999-12-31',
      '2027-02-30',
      '9999-12-31T23:59',
      '0000-01-01T00:00',
      '1_2',
      '9'.repeat(30),
    ],
    ...['00000000-0000-0000-0000-000000000000', `${'9'.repeat(15)}_00000000-0000-0000-0000-000000000000`],
  ),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('가나\0다라', '가나\ud800다라', '%_\\ \'"'),
);

/** Values that the schema is likely to accept. */
function plausible(schema: JsonSchema | boolean, field: string, known: KnownValues): fc.Arbitrary<unknown> {
  if (typeof schema === 'boolean') return fc.constant(null);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => plausible(choice, field, known)));
  if (schema.const !== undefined) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.type === 'null') return fc.constant(null);
  if (known(field).length > 0 && schema.type !== 'array') return fc.constantFrom(...known(field));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, each]) => [
        name,
        plausible(each, name, known),
      ]);
      return fc.record<Record<string, unknown>, string>(Object.fromEntries(fields), {
        requiredKeys: schema.required ?? [],
        noNullPrototype: true,
      });
    }
    case 'array':
      return fc.array(plausible((schema.items ?? true) as JsonSchema, field, known), {
        minLength: schema.minItems ?? 0,
        maxLength: (schema.minItems ?? 0) + 1,
      });
    case 'boolean':
      return fc.boolean();
    case 'integer':
    case 'number':
      return fc.constant(Math.min(Math.max(schema.minimum ?? 30, 30), schema.maximum ?? 30));
    default:
      return schema.format === 'uuid' ? fc.uuid() : fc.constant('평범한 글을 적어 봅니다');
  }
}

/** Inputs for a schema: some plausible, most with one field spoilt, and a few spoilt whole. */
export function malformed(schema: z.ZodType, known: KnownValues): fc.Arbitrary<unknown> {
  const json = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const sound = plausible(json, '', known);
  const field = fc.constantFrom('unknown', ...Object.keys(json.properties ?? {}));
  const spoilt = fc.tuple(sound, field, NASTY).map(([value, name, bad]) => ({ ...(value as object), [name]: bad }));
  return fc.oneof({ arbitrary: sound, weight: 4 }, { arbitrary: spoilt, weight: 8 }, { arbitrary: NASTY, weight: 1 });
}

export function plausibleInput(schema: z.ZodType, known: KnownValues): fc.Arbitrary<unknown> {
  return plausible(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', known);
}

/** Request bodies that no schema gets to see. */
export const BROKEN_BODIES = [
  '{"a":',
  '{"__proto__":{"role":"moderator"}}',
  '['.repeat(100_000) + ']'.repeat(100_000),
  `{"title":${'{"a":'.repeat(30_000)}1${'}'.repeat(30_000)}}`,
  JSON.stringify({ text: 'a'.repeat(300_000) }),
];

export const NASTY_TEXT = NASTY.map((value) => (typeof value === 'string' ? value : String(JSON.stringify(value))));
