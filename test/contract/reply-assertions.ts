import { expect } from 'vitest';
import type { ZodType } from 'zod';

/** Also fails on a field that `schema` does not declare. */
export async function parseReply<Reply>(schema: ZodType<Reply>, request: Promise<unknown>) {
  const reply = await request;
  const parsed = schema.parse(reply);
  expect(reply).toEqual(parsed);
  return parsed;
}

export function expectRefusal(request: Promise<unknown>, status: number, code: string) {
  return expect(request).rejects.toMatchObject({ status, code });
}
