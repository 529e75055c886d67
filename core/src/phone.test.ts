import { describe, expect, test } from 'vitest';
import { formatPhone, normalizePhone } from './phone';

describe('Typed phone', () => {
  test.for([
    '07700 900123',
    '+44 (0)7700 900123',
    '+447700900123',
    '0044 7700 900123',
    '447700900123',
    '(07700) 900-123',
    ' 07700\u00a0900123\n',
    '\u202a+44 7700 900123\u202c',
    '０７７００ ９００１２３',
    'tel:+447700900123',
  ])('%j is stored as +447700900123', (text) => {
    expect(normalizePhone(text)).toBe('+447700900123');
  });

  test.for(['+000000000', '', '07700', '07700 900123 456', '07700 900123 ext. 4', 'my phone'])(
    '%j is refused',
    (text) => {
      expect(normalizePhone(text)).toBeNull();
    },
  );

  test('a foreign number keeps its own country code', () => {
    expect(normalizePhone('+1 (213) 555-0123')).toBe('+12135550123');
  });
});

test.for([
  ['+447700900123', '07700 900123'],
  ['+12135550123', '+1 213 555 0123'],
] as const)('%s is shown as %s', ([phone, expected]) => {
  expect(formatPhone(phone)).toBe(expected);
});
