import * as z from 'zod';
import { LIMITS } from '../limits';
import { formatDecimalAmount, parseMoney } from '../money';

// PostgreSQL cannot store NUL, and its JSON types reject unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

const storableTextSchema = z
  .string('Please fill this in.')
  .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'This contains a character we can’t save.')
  .normalize()
  .trim();

/** Free text, which may be empty and may have line breaks. */
export function createTextSchema(maxLength: number): z.ZodString {
  return storableTextSchema.max(maxLength, `Use at most ${maxLength} characters.`);
}

/** One line of text, with each run of white space reduced to one space. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite((text) => text.replace(/\s+/g, ' '));
}

export function createCentsSchema(minCents: number, maxCents: number): z.ZodNumber {
  return z
    .number('Enter an amount.')
    .int('Enter a whole number of pence.')
    .min(minCents, `The lowest amount is ${formatDecimalAmount(minCents)}.`)
    .max(maxCents, `The highest amount is ${formatDecimalAmount(maxCents)}.`);
}

/** Parses a form's money field into cents. Pipe it into the API's schema for that field. */
export const typedMoneySchema = z.string().transform((text, context) => {
  const parsed = parseMoney(text);
  if ('amountCents' in parsed) return parsed.amountCents;
  context.addIssue({ code: 'custom', message: parsed.error });
  return z.NEVER;
});

/** Parses a query parameter. Unlike `z.coerce.number()`, it does not read an empty value as 0. */
export const queryNumberSchema = z
  .string('Enter a number.')
  .regex(/^-?\d+(\.\d+)?(e-?\d+)?$/, 'Enter a number.')
  .transform(Number);

function hasPlausibleYear(isoText: string): boolean {
  return isoText.startsWith('20');
}

export const idSchema = z.guid('That isn’t a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso
  .date('Choose a real date.')
  .refine(hasPlausibleYear, 'Choose a date in this century.');
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Choose a real date and time.' })
  .refine(hasPlausibleYear, 'Choose a date in this century.');
export const latitudeSchema = z.number('Place the pin on the map.').min(-90).max(90);
export const longitudeSchema = z.number('Place the pin on the map.').min(-180).max(180);
export const reasonSchema = createTextSchema(LIMITS.maxReasonLength).min(1, 'Give a reason.');
export const reasonInputSchema = z.object({ reason: reasonSchema });
export type ReasonInput = z.infer<typeof reasonInputSchema>;

export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': createLineSchema(128).min(1, 'Send an Idempotency-Key header.'),
});

// Replies are built by the server, so their formats are documented but not checked again.
export const replyIdSchema = z.string().meta({ format: 'uuid' });
export const replyInstantSchema = z.string().meta({ format: 'date-time' });
export const replyDateSchema = z.string().meta({ format: 'date' });
export const createdSchema = z.object({ id: replyIdSchema });
export type Created = z.infer<typeof createdSchema>;
export const emptyReplySchema = z.object({});

/** The response header that carries the server's clock as an ISO 8601 instant. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const pageQuerySchema = z.object({ cursor: z.string().max(300).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
