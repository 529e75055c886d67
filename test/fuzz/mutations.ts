import { encodeCursor } from '@hearthcut/server/database/pagination';
import fc from 'fast-check';
import * as z from 'zod';
import type { Json } from '../support/http-client';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface Mutation {
  path: string[];
  value: unknown;
}

const SEED = 20270614;
const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [undefined, null, true, 'text', -1, [[]], ['a', 'b'], {}];
const STRINGS = [
  ' ',
  'a\0b',
  '\ud83d',
  `'"; -- %_\\ $1 <b>\u202e\uffff`,
  'x'.repeat(1001),
  ...fc.sample(fc.string({ unit: 'binary', minLength: 8 }), { seed: SEED, numRuns: 1 }),
];
const NUMBERS = [
  0,
  0.5,
  5e-324,
  2 ** 31,
  2 ** 53,
  -1e308,
  ...fc.sample(fc.double(), { seed: SEED, numRuns: 2 }),
];
const VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: [UNKNOWN_ID, `${UNKNOWN_ID}\n`],
  date: ['2027-02-30', '0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-06-30T23:59:60Z',
    '0000-01-01T00:00:00Z',
    '2000-01-01T00:00:00+23:59',
    '2099-12-31T23:59:59.999999999-23:59',
  ],
};
const CURSORS = [
  [],
  [-1],
  [2 ** 53 - 1],
  [1e308],
  [2 ** 53 - 1, 2 ** 53 - 1],
  [2 ** 53 - 1, UNKNOWN_ID],
  [0.5, UNKNOWN_ID],
  [5e-324, UNKNOWN_ID],
  [-1e308, UNKNOWN_ID],
  [1e308, 1e308, UNKNOWN_ID],
  [1, '\0'],
  ['2027-02-30T10:00:00Z', UNKNOWN_ID],
  ['2000-01-01T00:00:00+23:59', UNKNOWN_ID],
].map(encodeCursor);

/** Values on and beyond the schema's bounds. Those that it accepts reach the handler and the SQL. */
function listEdgeValues(schema: JsonSchema): unknown[] {
  const { type, format = '', maxLength, minimum = 0, maximum = 0 } = schema;
  if (schema.enum) return [...schema.enum, 'constructor'];
  if (type === 'number' || type === 'integer') return [...NUMBERS, minimum, maximum, maximum + 1];
  if (type !== 'string') return [];
  if (maxLength) return [...STRINGS, 'é'.repeat(maxLength)];
  // Numbers in a query string, and lists of ids, are strings with no format or maximum length.
  return [
    ...STRINGS,
    ...(VALUES_BY_FORMAT[format] ?? [...NUMBERS.map(String), '90', '-180', UNKNOWN_ID]),
  ];
}

function listMutationsAt(schema: JsonSchema, path: string[]): Mutation[] {
  const variants = schema.anyOf ?? [schema];
  const values = new Set([
    ...WRONG_TYPES,
    ...variants.flatMap(listEdgeValues),
    ...(path.at(-1) === 'cursor' ? CURSORS : []),
  ]);
  const children = variants.flatMap(({ items, properties }) =>
    Object.entries(items ? [items] : (properties ?? {})),
  );
  return [
    ...[...values].map((value) => ({ path, value })),
    ...children.flatMap(([key, child]) => listMutationsAt(child as JsonSchema, [...path, key])),
  ];
}

/** Replacements for the whole input and for each of its fields, optional and nested ones included. */
export function listMutations(schema: z.ZodType): Mutation[] {
  return listMutationsAt(z.toJSONSchema(schema, { io: 'input' }), []);
}

/** Returns a copy of `input` with `value` at `path`. */
export function applyMutation(input: Json, { path, value }: Mutation): Json {
  const [key, ...remainingPath] = path;
  if (key === undefined) return value;
  const copy = Array.isArray(input) ? [...input] : { ...input };
  return Object.assign(copy, {
    [key]: applyMutation(input?.[key], { path: remainingPath, value }),
  });
}
