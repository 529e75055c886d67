import { addMilliseconds, MINUTE_MS } from '@hearthcut/core/durations';
import type { TokenPair } from '@hearthcut/core/schemas/accounts';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Page } from '@hearthcut/core/schemas/common';
import { formatDateTime } from '@hearthcut/core/time-format';
import type { ApiClient } from '../../mobile/lib/api/api-client';
import type { DemoLogin } from '../demo/demo-logins';

/** Close enough to the start for both "On the way" and "Arrived" to be open. */
const SKIP_LEAD_MS = 20 * MINUTE_MS;

export async function fetchDemoLogins({ transport }: ApiClient): Promise<DemoLogin[]> {
  const { items } = await transport.sendRequest<{ items: DemoLogin[] }>({ url: '/dev/logins' });
  return items;
}

/** The code in the latest SMS to `phone`, or to any number if it is omitted. */
export async function fetchLatestCode(
  { transport }: ApiClient,
  phone?: string,
): Promise<string | undefined> {
  const { sms } = await transport.sendRequest<{ sms: { phone: string; text: string }[] }>({
    url: '/dev/outbox',
  });
  return sms.findLast((message) => !phone || message.phone === phone)?.text.match(/\d{6}/)?.[0];
}

/** Signs in through the real code flow, reading the code from the SMS stand-in. */
export async function signInAs(client: ApiClient, { name, phone }: DemoLogin): Promise<string> {
  const { transport, session } = client;
  // Switching roles back and forth would soon use up a phone's five codes.
  await transport.sendRequest({ method: 'DELETE', url: '/dev/rate-limits' });
  await transport.sendRequest({ method: 'POST', url: '/auth/code', data: { phone } });
  await session.signOut();
  const data = { phone, code: await fetchLatestCode(client, phone) };
  await session.saveTokens(
    await transport.sendRequest<TokenPair>({ method: 'POST', url: '/auth/verify', data }),
  );
  return `Signed in as ${name}.`;
}

/** Moves the server's clock to shortly before the user's next confirmed visit. */
export async function skipToNextVisit({ transport, sendRequest }: ApiClient): Promise<string> {
  const { items } = await sendRequest<Page<Booking>>({
    url: '/me/bookings',
    params: { scope: 'scheduled' },
  });
  const serverTimeMs = Date.now() + transport.clockOffsetMs.getValue();
  const visit = items.find(
    ({ status, startAt }) =>
      status === 'confirmed' && Date.parse(startAt) - SKIP_LEAD_MS > serverTimeMs + MINUTE_MS,
  );
  if (!visit) return 'There is no later confirmed visit. A stylist must accept a request first.';

  const now = addMilliseconds(new Date(visit.startAt), -SKIP_LEAD_MS);
  await transport.sendRequest({ method: 'POST', url: '/dev/clock', data: { now } });
  return `It is now ${formatDateTime(now, visit.timeZone)}, just before visit ${visit.ref}.`;
}
