import { expect } from 'vitest';
import { test } from '../support/api-test';
import { openRawConnection } from './raw-connection';

const JSON_HEADERS = { 'content-type': 'application/json' };

test('a route without a body accepts an empty JSON request', async ({ client }) => {
  expect(await client.post('/me/notifications/read', undefined, JSON_HEADERS)).toEqual({});
});

test.for([
  ['an empty body', '/auth/code', { headers: JSON_HEADERS }, 'invalid_input'],
  ['invalid JSON', '/auth/code', { headers: JSON_HEADERS, body: '{"phone":' }, 'invalid_input'],
  [
    'a __proto__ key',
    '/auth/code',
    { headers: JSON_HEADERS, body: '{"phone":"07700 900123","__proto__":{}}' },
    'invalid_input',
  ],
  [
    'an unknown content type',
    '/auth/code',
    { headers: { 'content-type': 'text/xml' }, body: '<a/>' },
    'invalid_input',
  ],
  [
    'an oversized body',
    '/auth/code',
    { headers: JSON_HEADERS, body: `"${'a'.repeat(65 * 1024)}"` },
    'too_large',
  ],
  ['an invalid URL escape', '/bookings/%zz/pay', {}, 'invalid_input'],
  ['an unknown route', '/missing', {}, 'not_found'],
] as const)('%s gets a code and a message', async ([, path, request, code], { api }) => {
  const response = await fetch(api.url + path, { method: 'POST', ...request });

  expect(await response.json()).toMatchObject({ code, message: expect.any(String) });
});

test.for([
  ['a request that is not HTTP', 'HELLO\r\n\r\n', 'invalid_input'],
  [
    'an oversized header',
    `GET /health HTTP/1.1\r\nCookie: ${'a'.repeat(17 * 1024)}\r\n\r\n`,
    'too_large',
  ],
] as const)('%s gets a code and a message', async ([, requestText, code], { api }) => {
  const connection = await openRawConnection(api.url);

  connection.write(requestText);

  expect(await connection.readLastBody()).toEqual({ code, message: expect.any(String) });
});
