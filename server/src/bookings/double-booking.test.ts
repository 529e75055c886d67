import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { VISIT_START } from '../../../test/support/defaults';
import { countOutcomes } from '../../../test/support/outcomes';
import { createClient, type TestClient, type TestStylist } from '../../../test/support/users';
import { requestBooking, setStatus } from '../../../test/support/visits';

async function listStarts(client: TestClient, stylist: TestStylist): Promise<string[]> {
  const slots = await client.get(`/stylists/${stylist.id}/slots?serviceIds=${stylist.service.id}`);
  return slots.days.flatMap((day: { starts: string[] }) => day.starts);
}

test('Overlapping race: of 200 clients asking for 10:00 or 10:15, one books', async ({
  api,
  stylist,
}) => {
  const clients: TestClient[] = [];
  while (clients.length < 200) {
    clients.push(...(await Promise.all(Array.from({ length: 10 }, () => createClient(api)))));
  }

  const requests = clients.map((client, index) =>
    requestBooking(client, stylist, { startAt: `2027-06-17T09:${index % 2 ? '15' : '00'}:00Z` }),
  );

  expect(await countOutcomes(requests)).toEqual({ ok: 1, slot_taken: 199 });
  expect((await stylist.get('/me/bookings')).items).toHaveLength(1);
});

test('a taken time is refused as "just booked"', async ({ client, stylist }) => {
  await requestBooking(client, stylist);

  await expect(requestBooking(client, stylist)).rejects.toMatchObject({
    status: 409,
    message: 'That time was just booked — pick another.',
  });
});

test('Buffer on one side: a request for 12:00–13:00 leaves 10:30 and 13:30', async ({
  client,
  stylist,
}) => {
  await requestBooking(client, stylist, { startAt: '2027-06-17T11:00:00Z' });
  const [before, after] = ['2027-06-17T09:30:00.000Z', '2027-06-17T12:30:00.000Z'] as const;

  const starts = (await listStarts(client, stylist)).filter((at) => at >= before && at <= after);

  expect(starts).toEqual([before, after]);
  const requests = starts.map((startAt) => requestBooking(client, stylist, { startAt }));
  expect(await countOutcomes(requests)).toEqual({ ok: 2 });
});

test.for(['cancelled', 'declined', 'expired'])(
  'a booking that is %s frees its time',
  async (status, { api, client, stylist }) => {
    const booking = await requestBooking(client, stylist);

    if (status === 'expired') await api.moveClockTo('2027-06-14T10:00:00Z');
    else await setStatus(stylist, booking, status);

    expect(await listStarts(client, stylist)).toContain(VISIT_START);
    expect((await requestBooking(client, stylist)).status).toBe('requested');
  },
);

test('the database refuses a booking inside another’s buffer', async ({ api, client, stylist }) => {
  await requestBooking(client, stylist);
  const next = await requestBooking(client, stylist, { startAt: '2027-06-17T14:30:00Z' });

  const update = api.pool.query(
    `update bookings set start_at = start_at - interval '1 minute' where id = $1`,
    [next.id],
  );

  await expect(update).rejects.toMatchObject({ constraint: 'bookings_no_overlap' });
});
