import { DAY_MS, MINUTE_MS, SECOND_MS } from '@hearthcut/core/durations';
import { createDecoder, createSigner } from 'fast-jwt';
import { describe, expect, onTestFinished } from 'vitest';
import { test } from '../../../test/support/api-test';
import { HttpClient } from '../../../test/support/http-client';
import { startTestApi, type TestApi } from '../../../test/support/test-api';
import { generatePhone, readLatestCode, signIn } from '../../../test/support/users';

const decodeToken = createDecoder();

async function requestCode(api: TestApi, phone = generatePhone()) {
  await api.stranger.post('/auth/code', { phone });
  const code = await readLatestCode(api, phone);
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(api: TestApi, phone: string, code: string) {
  return api.stranger.send('POST', '/auth/verify', { phone, code });
}

function refreshTokens(api: TestApi, tokens: unknown) {
  return api.stranger.send('POST', '/auth/refresh', tokens);
}

describe('typed phone numbers', () => {
  test('every spelling of a number reaches one account', async ({ api }) => {
    const { id } = await signIn(api, '+447700900123');

    for (const phone of ['07700 900123', '+44 (0)7700 900123', '\u202a0044 7700-900123\u202c']) {
      await api.stranger.post('/auth/code', { phone });
      const { body } = await verifyCode(api, phone, await readLatestCode(api, '+447700900123'));
      expect(await new HttpClient(api.url, body).get('/me')).toMatchObject({
        id,
        phone: '+447700900123',
      });
    }
  });

  test('every spelling of a number counts towards one send limit', async ({ api }) => {
    for (let count = 0; count < 5; count++) {
      await api.stranger.post('/auth/code', { phone: '07700 900124' });
    }

    const reply = await api.stranger.send('POST', '/auth/code', { phone: '+44 (0)7700 900124' });

    expect(reply.status).toBe(429);
    expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await api.readOutbox()).sms).toHaveLength(5);
  });

  test('an impossible number is refused and gets no SMS', async ({ api }) => {
    await expect(api.stranger.post('/auth/code', { phone: '+000000000' })).rejects.toMatchObject({
      status: 400,
      fields: { phone: expect.any(String) },
    });
    expect((await api.readOutbox()).sms).toEqual([]);
  });
});

describe('sign-in codes', () => {
  test('codes have 6 digits and vary', async ({ api }) => {
    const challenges = await Promise.all([1, 2, 3, 4].map(() => requestCode(api)));
    const codes = challenges.map(({ code }) => code);

    expect(codes.join()).toMatch(/^\d{6}(,\d{6}){3}$/);
    expect(new Set(codes).size).toBeGreaterThan(1);
  });

  test('neither the code nor the phone is stored in clear', async ({ api }) => {
    const { phone, code } = await requestCode(api);

    const { rows } = await api.pool.query('select * from sign_in_codes');

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${phone.slice(3)}`));
  });

  test.for([
    [5 * MINUTE_MS - 1, 200],
    [5 * MINUTE_MS, 400],
  ] as const)('a code that is %i ms old gives %i', async ([ageMs, status], { api }) => {
    const { phone, code } = await requestCode(api);
    await api.clock.setNow(new Date(api.clock.now().getTime() + ageMs));

    expect((await verifyCode(api, phone, code)).status).toBe(status);
  });

  test('a code works once, even when sent several times at once', async ({ api }) => {
    const { phone, code } = await requestCode(api);

    const replies = await Promise.all([1, 2, 3].map(() => verifyCode(api, phone, code)));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test.for([
    [4, 200],
    [5, 400],
  ] as const)('after %i wrong tries the right code gives %i', async ([length, status], { api }) => {
    const { phone, code, wrongCode } = await requestCode(api);
    await Promise.all(Array.from({ length }, () => verifyCode(api, phone, wrongCode)));

    expect((await verifyCode(api, phone, code)).status).toBe(status);
  });

  test('a code does not sign in another number', async ({ api }) => {
    const { code } = await requestCode(api);

    expect((await verifyCode(api, generatePhone(), code)).body.code).toBe('invalid_code');
  });

  test('sending is limited per network address, whatever X-Forwarded-For claims', async () => {
    const api = await startTestApi({ environment: { CODES_PER_ADDRESS_PER_HOUR: '1' } });
    onTestFinished(api.stop);
    await requestCode(api);

    const request = api.stranger.post(
      '/auth/code',
      { phone: generatePhone() },
      { 'x-forwarded-for': '203.0.113.9' },
    );

    await expect(request).rejects.toMatchObject({ status: 429 });
  });
});

describe('tokens', () => {
  test.for([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 401],
  ] as const)('an access token that is %i ms old gives %i', async ([ageMs, status], { api }) => {
    const user = await signIn(api);
    await api.advanceClock(ageMs);

    expect((await user.sendOnce('GET', '/me')).status).toBe(status);
  });

  test.for([
    [90 * DAY_MS - 1, 200],
    [90 * DAY_MS, 401],
  ] as const)('a refresh token that is %i ms old gives %i', async ([ageMs, status], { api }) => {
    const { tokens } = await signIn(api);
    await api.clock.setNow(new Date(api.clock.now().getTime() + ageMs));

    expect((await refreshTokens(api, tokens)).status).toBe(status);
  });

  test('a refresh whose reply was lost can be retried for the same successor', async ({ api }) => {
    const { tokens } = await signIn(api);
    const lostReply = await refreshTokens(api, tokens);
    await api.advanceClock(30 * SECOND_MS);

    expect(await refreshTokens(api, tokens)).toMatchObject({
      status: 200,
      body: { refreshToken: lostReply.body.refreshToken },
    });
  });

  test('only the successor works once the retry window has passed', async ({ api }) => {
    const { tokens } = await signIn(api);
    const { body: successor } = await refreshTokens(api, tokens);
    await api.advanceClock(5 * MINUTE_MS);

    expect((await refreshTokens(api, tokens)).status).toBe(401);
    expect((await refreshTokens(api, successor)).status).toBe(200);
  });

  test('a token signed with another key is refused', async ({ api }) => {
    const { tokens } = await signIn(api);
    const token = createSigner({ key: 'another key' })(decodeToken(String(tokens?.accessToken)));

    const reply = await api.stranger.send('GET', '/me', undefined, {
      authorization: `Bearer ${token}`,
    });

    expect(reply.status).toBe(401);
  });

  test('signing out ends that sign-in and no other', async ({ api }) => {
    const firstDevice = await signIn(api);
    const secondDevice = await signIn(api, firstDevice.phone);

    await api.stranger.post('/auth/sign-out', firstDevice.tokens);

    expect((await firstDevice.send('GET', '/me')).status).toBe(401);
    expect((await secondDevice.send('GET', '/me')).status).toBe(200);
  });

  test('signing out also revokes the tokens and push device from before setup', async ({ api }) => {
    const user = await signIn(api);
    await user.post('/me/devices', { token: 'push-token', platform: 'ios' });
    const tokens = await user.post('/me/setup', { role: 'client', name: 'Sophie' });

    await api.stranger.post('/auth/sign-out', tokens);

    expect((await user.send('GET', '/me')).status).toBe(401);
    expect((await api.pool.query('select from devices')).rowCount).toBe(0);
  });
});

describe('role choice', () => {
  test('setup returns tokens that carry the role and can be refreshed', async ({ api }) => {
    const user = await signIn(api);

    const tokens = await user.post('/me/setup', { role: 'stylist', name: 'Amara' });

    expect(decodeToken(tokens.accessToken)).toMatchObject({ sub: user.id, role: 'stylist' });
    expect((await refreshTokens(api, tokens)).status).toBe(200);
  });

  test.for([
    ['stylist', 200],
    ['client', 409],
    ['admin', 400],
  ] as const)('a stylist who repeats setup as %s gets %i', async ([role, status], { api }) => {
    const user = await signIn(api);
    await user.post('/me/setup', { role: 'stylist', name: ' Amara   Okafor ' });

    expect((await user.send('POST', '/me/setup', { role, name: 'Amara Okafor' })).status).toBe(
      status,
    );
    expect(await user.get('/me')).toMatchObject({ role: 'stylist', name: 'Amara Okafor' });
  });
});
