import type { Role } from '@hearthcut/core/schemas/accounts';
import { locationPingSchema } from '@hearthcut/core/schemas/socket-events';
import type { RouteOptions } from 'fastify';
import { inspect } from 'node:util';
import { expect } from 'vitest';
import type { ZodType } from 'zod';
import { STYLIST_BASE } from '../support/defaults';
import { HttpClient, type Json } from '../support/http-client';
import { test as routeTest } from '../support/route-test';
import { createSampleRequest, sendSampleRequest } from '../support/sample-requests';
import { createScenario, invalidatesScenario, type Scenario } from '../support/scenario';
import { connectSocket } from '../support/sockets';
import { createAdmin } from '../support/users';
import { applyMutation, listMutations, type Mutation } from './mutations';

const test = routeTest.extend<{ scenario: Scenario }>({
  scenario: [
    async ({ api }, use) => use(await createScenario(api, await createAdmin(api))),
    { scope: 'file' },
  ],
});

/** After one success these refuse or ignore the sample, so the next mutation needs a new one. */
const SINGLE_USE_ROUTE =
  /^POST .*\/(bookings|status|pay|accept|disputes|safety-report|reviews|close|waive|settle)$/;

/** The router refuses a longer path parameter before it matches a route. */
const MAX_PARAM_LENGTH = 100;

/** Where a rule spans two fields, changing the first may be reported on the second. */
const DEPENDENT_FIELDS: Record<string, string> = {
  phone: 'code',
  status: 'reason',
  startMin: 'date',
  'rules.0.startMin': 'rules.0.endMin',
  'timeOff.0.startMin': 'timeOff.0.endMin',
};

function getAdmittedCaller({ config }: RouteOptions, scenario: Scenario) {
  const roles: readonly Role[] = typeof config?.access === 'object' ? config.access : [];
  return scenario[roles[0] ?? 'client'];
}

function listRouteMutations({ schema }: RouteOptions): Mutation[] {
  return (['params', 'querystring', 'body'] as const).flatMap((part) =>
    (schema?.[part] ? listMutations(schema[part] as ZodType) : [])
      .filter(({ path }) => part === 'body' || path.length > 0)
      .filter(({ value }) => part !== 'params' || String(value).length <= MAX_PARAM_LENGTH)
      .map(({ path, value }) => ({ path: [part, ...path], value })),
  );
}

function isFieldNamed({ path }: Mutation, fields: object = {}) {
  const field = path.slice(1).join('.');
  return Object.keys(fields).some(
    (name) => name.startsWith(field) || name === DEPENDENT_FIELDS[field],
  );
}

async function fuzzRoute(routeKey: string, route: RouteOptions, scenario: Scenario) {
  const caller = getAdmittedCaller(route, scenario);
  let sample = await createSampleRequest(routeKey, scenario);
  for (const mutation of listRouteMutations(route)) {
    const { status, body } = await sendSampleRequest(
      caller,
      routeKey,
      applyMutation(sample, mutation),
    );

    const label = `${routeKey} ${inspect(mutation, { maxStringLength: 90, breakLength: Infinity })}`;
    expect.soft(status, label).toBeLessThan(500);
    if (status === 400) expect.soft(isFieldNamed(mutation, body.fields), label).toBe(true);
    if (status === 200 && SINGLE_USE_ROUTE.test(routeKey))
      sample = await createSampleRequest(routeKey, scenario);
  }
}

async function sendRawBody(
  caller: HttpClient,
  method: string,
  path: string,
  contentType: string,
  body: string,
) {
  const headers = {
    authorization: `Bearer ${caller.tokens?.accessToken}`,
    'content-type': contentType,
  };
  const response = await fetch(caller.apiUrl + path, { method, headers, body });
  return { status: response.status, body: await response.json() };
}

test('no mutation of a valid request gives a 5xx, and a 400 names the field', async ({
  api,
  scenario,
}) => {
  for (const [routeKey, route] of api.routes) {
    await fuzzRoute(
      routeKey,
      route,
      invalidatesScenario(routeKey) ? await createScenario(api, scenario.admin) : scenario,
    );
  }
});

test.for([
  ['truncated JSON', 400, 'application/json', '{"text": "a'],
  ['a __proto__ key', 400, 'application/json', '{"__proto__": {"role": "admin"}}'],
  ['deeply nested JSON', 400, 'application/json', '['.repeat(20_000) + ']'.repeat(20_000)],
  ['XML', 400, 'application/xml', '<text/>'],
  ['an oversized body', 413, 'application/json', JSON.stringify({ text: 'x'.repeat(70_000) })],
] as const)(
  '%s gives %i on every route that takes JSON',
  async ([, status, contentType, body], { api, scenario }) => {
    for (const [routeKey, route] of api.routes) {
      if (!route.schema?.body) continue;
      const path = route.url.replace(':id', scenario.stylist.id);

      const reply = await sendRawBody(
        getAdmittedCaller(route, scenario),
        String(route.method),
        path,
        contentType,
        body,
      );

      expect.soft(reply, routeKey).toMatchObject({ status, body: { code: expect.any(String) } });
    }
  },
);

test('a malformed upload names the file field', async ({ scenario }) => {
  const contentType = 'multipart/form-data; boundary=b';
  const partStart = '--b\r\nContent-Disposition: form-data; name="file"';
  const uploads = [
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [contentType, ''],
    [contentType, '--b--\r\n'],
    [contentType, '--b\r\nnot a header\r\n\r\nabc\r\n--b--\r\n'],
    [contentType, `${partStart}\r\n\r\nnot a file\r\n--b--\r\n`],
    [contentType, `${partStart}; filename="a.jpg"\r\n\r\nno closing boundary`],
    [contentType, `${partStart}\r\n\r\nabc\r\n`.repeat(50) + '--b--\r\n'],
  ] as const;

  for (const [type, body] of uploads) {
    expect
      .soft(await sendRawBody(scenario.client, 'POST', '/photos?kind=avatar', type, body), body)
      .toMatchObject({
        status: 400,
        body: { fields: { file: expect.any(String) } },
      });
  }
});

test('a blank or oversized Idempotency-Key is named', async ({ api, scenario }) => {
  for (const [routeKey, route] of api.routes) {
    if (!route.schema?.headers) continue;
    const sample = await createSampleRequest(routeKey, scenario);

    for (const key of ['', 'ÿ'.repeat(5000)]) {
      const request = { ...sample, headers: { 'idempotency-key': key } };
      const { body } = await sendSampleRequest(
        getAdmittedCaller(route, scenario),
        routeKey,
        request,
      );
      expect.soft(body, routeKey).toHaveProperty('fields.idempotency-key');
    }
  }
});

test.for([
  '/bookings/%',
  '/bookings/%ED%A0%BD',
  '/%00',
  `/bookings/${'x'.repeat(MAX_PARAM_LENGTH + 1)}`,
  '/geocode?text=%ED%A0%BD%',
  '/me/bookings?__proto__=1',
])('the malformed URL %s gives no 5xx', async (path, { scenario }) => {
  expect((await scenario.client.send('GET', path)).status).toBeLessThan(500);
});

test('no mutation of a location ping causes an internal error or closes the socket', async ({
  scenario,
}) => {
  const booking = await scenario.createBooking('on_the_way');
  const ping = { bookingId: booking.id, ...STYLIST_BASE };
  const { socket, sendPing } = await connectSocket(scenario.stylist);
  socket.emit('location:ping').emit('location:ping', ping, 'not a callback').emit('unknown', ping);

  for (const mutation of listMutations(locationPingSchema)) {
    expect
      .soft(await sendPing(applyMutation(ping, mutation)), inspect(mutation))
      .toBeOneOf([
        { isAccepted: true },
        { isAccepted: false, code: 'invalid_input' },
        { isAccepted: false, code: 'not_found' },
      ]);
  }
  expect(await sendPing(ping)).toEqual({ isAccepted: true });
});

test('a socket handshake with a malformed token is refused as unauthenticated', async ({ api }) => {
  const accessTokens: Json[] = [undefined, 7, {}, '', 'a.b.c', 'e30.e30.', '\0\ud83d'];

  for (const accessToken of accessTokens) {
    const caller = new HttpClient(api.url, { accessToken, refreshToken: '' });
    await expect(connectSocket(caller)).rejects.toHaveProperty('data.code', 'unauthenticated');
  }
});
