import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatDecimalAmount, formatMoney, formatShortMoney, parseMoney } from './money';

describe('Typed money', () => {
  test.for([
    ['2,50', 250],
    ['£2.50', 250],
    [' 2.5 ', 250],
    ['19.99', 1999],
    ['1,000.00', 100_000],
    ['1,000', 100_000],
    ['1 000,50', 100_050],
    ['£ 40', 4000],
    ['40.', 4000],
    ['.5', 50],
    ['0', 0],
    ['1.15', 115],
    ['１２．５０', 1250],
  ] as const)('%j is %i pence', ([text, amountCents]) => {
    expect(parseMoney(text)).toEqual({ amountCents });
  });

  test.for([
    ['-1', 'negative'],
    ['£-1', 'negative'],
    ['1.234', 'two decimal places'],
    ['0,500', 'two decimal places'],
    ['', 'Enter an amount'],
    ['ten', 'in figures'],
    ['1e3', 'in figures'],
    ['50p', 'in figures'],
    ['1.2.3', 'in figures'],
    ['2 50', 'in figures'],
    ['.', 'in figures'],
  ] as const)('%j is refused with the cause "%s"', ([text, cause]) => {
    expect(parseMoney(text)).toEqual({ error: expect.stringContaining(cause) });
  });
});

test.for([
  { amountCents: 4900, full: '£49.00', short: '£49' },
  { amountCents: 2480, full: '£24.80', short: '£24.80' },
  { amountCents: 1, full: '£0.01', short: '£0.01' },
  { amountCents: 100_000, full: '£1,000.00', short: '£1,000' },
  { amountCents: -927, full: '-£9.27', short: '-£9.27' },
])('$amountCents pence is shown as $full or $short', ({ amountCents, full, short }) => {
  expect(formatMoney(amountCents, 'GBP')).toBe(full);
  expect(formatShortMoney(amountCents, 'GBP')).toBe(short);
});

test('every formatted amount parses back to itself', () => {
  const property = fc.property(fc.nat(100_000_000), (amountCents) => {
    expect(parseMoney(formatMoney(amountCents, 'GBP'))).toEqual({ amountCents });
    expect(parseMoney(formatShortMoney(amountCents, 'GBP'))).toEqual({ amountCents });
    expect(parseMoney(formatDecimalAmount(amountCents))).toEqual({ amountCents });
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
