import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { HAIRCUT, HOME_ADDRESS } from '../../../test/support/defaults';
import { createStylist, type TestClient, type TestStylist } from '../../../test/support/users';
import { createBookingAt, requestBooking, setStatus } from '../../../test/support/visits';

const EARLIER_VISIT = { startAt: '2027-06-15T08:00:00Z' };
const BALAYAGE = { ...HAIRCUT, category: 'colour', name: 'Balayage' } as const;
/** 30 minutes either side of the default visit, the least that the buffer allows. */
const JUST_BEFORE = '2027-06-17T11:30:00Z';
const JUST_AFTER = '2027-06-17T14:30:00Z';

/** A job 10 km west of `HOME_ADDRESS`. */
async function requestDistantJob(client: TestClient, stylist: TestStylist, startAt: string) {
  const address = await client.post('/me/addresses', { ...HOME_ADDRESS, lng: -0.2476 });
  return requestBooking(client, stylist, { startAt, addressId: address.id });
}

async function readNewRequest(...request: Parameters<typeof requestBooking>) {
  const [, stylist] = request;
  return stylist.get(`/bookings/${(await requestBooking(...request)).id}`);
}

describe('a request shows the stylist', () => {
  test('the client’s completed and unpaid visits with anyone', async ({ api, client, stylist }) => {
    await createBookingAt('paid', client, stylist, EARLIER_VISIT);
    await createBookingAt('completed', client, await createStylist(api), {
      startAt: '2027-06-16T08:00:00Z',
    });

    expect((await readNewRequest(client, stylist)).requestContext).toEqual({
      completedVisitCount: 2,
      unpaidVisitCount: 1,
      gapBefore: null,
      gapAfter: null,
    });
  });

  test('its distance from the jobs either side, with a warning', async ({ client, stylist }) => {
    await requestDistantJob(client, stylist, '2027-06-17T10:00:00Z');
    await requestDistantJob(client, stylist, JUST_AFTER);

    expect((await readNewRequest(client, stylist)).requestContext).toMatchObject({
      gapBefore: { distanceKm: 10, gapMin: 120, isTooShort: false },
      gapAfter: { distanceKm: 10, gapMin: 30, isTooShort: true },
    });
  });

  test('no gap to a job that was called off', async ({ client, stylist }) => {
    await setStatus(stylist, await requestDistantJob(client, stylist, JUST_BEFORE), 'declined');

    expect((await readNewRequest(client, stylist)).requestContext.gapBefore).toBeNull();
  });

  test('the patch test answer for colour', async ({ api, client }) => {
    const stylist = await createStylist(api, { services: [BALAYAGE] });

    expect(await readNewRequest(client, stylist, { patchTest: 'never' })).toMatchObject({
      status: 'requested',
      patchTest: 'never',
    });
  });
});

describe('automatic acceptance', () => {
  const autoAcceptTest = test.extend<{ stylist: TestStylist }>({
    stylist: async ({ api }, provide) => {
      const settings = { autoAcceptRegulars: true };
      await provide(await createStylist(api, { settings, services: [HAIRCUT, BALAYAGE] }));
    },
  });

  test('is off by default', async ({ client, stylist }) => {
    await createBookingAt('paid', client, stylist, EARLIER_VISIT);

    expect((await requestBooking(client, stylist)).status).toBe('requested');
  });

  autoAcceptTest('confirms a returning client who owes nothing', async ({ client, stylist }) => {
    await createBookingAt('paid', client, stylist, EARLIER_VISIT);

    expect((await requestBooking(client, stylist)).status).toBe('confirmed');
  });

  autoAcceptTest('skips a client new to this stylist', async ({ api, client, stylist }) => {
    await createBookingAt('paid', client, await createStylist(api), EARLIER_VISIT);

    expect((await requestBooking(client, stylist)).status).toBe('requested');
  });

  autoAcceptTest('skips a client who owes money', async ({ client, stylist }) => {
    await createBookingAt('completed', client, stylist, EARLIER_VISIT);

    expect((await requestBooking(client, stylist)).status).toBe('requested');
  });

  autoAcceptTest('skips a booking that includes colour', async ({ client, stylist }) => {
    await createBookingAt('paid', client, stylist, EARLIER_VISIT);
    const items = stylist.services.map(({ id }) => ({ serviceId: id }));

    expect((await requestBooking(client, stylist, { items })).status).toBe('requested');
  });

  autoAcceptTest.for([JUST_BEFORE, JUST_AFTER])(
    'skips a short gap to a job at %s',
    async (startAt, { client, stylist }) => {
      await createBookingAt('paid', client, stylist, EARLIER_VISIT);
      await requestDistantJob(client, stylist, startAt);

      expect((await requestBooking(client, stylist)).status).toBe('requested');
    },
  );
});
