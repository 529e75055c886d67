import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseJsonWithCamelCaseKeys } from './naming';

test('keys are converted at any depth', () => {
  const text = JSON.stringify({ last_payment: [{ stylist_share_cents: 1, last4: '4242' }] });
  expect(parseJsonWithCamelCaseKeys(text)).toEqual({
    lastPayment: [{ stylistShareCents: 1, last4: '4242' }],
  });
});

test('text that looks like a key is left as it was typed', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a_b', '_c', '"', '":', ':', '\\', '{', ','),
  });
  const property = fc.property(textArbitrary, (text) => {
    const json = JSON.stringify({ for_name: text, notes: [text, text] });
    expect(parseJsonWithCamelCaseKeys(json)).toEqual({ forName: text, notes: [text, text] });
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
