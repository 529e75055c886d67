import type { Slots } from '@hearthcut/core/schemas/availability';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { WORKING_HOURS } from '../../../test/support/defaults';
import type { TestStylist } from '../../../test/support/users';
import { createBookingAt } from '../../../test/support/visits';

const AFTERNOON_OFF = { date: '2027-06-17', startMin: 600, endMin: 960 };

function saveAvailability(stylist: TestStylist, changes: object) {
  return stylist.put('/me/availability', { rules: WORKING_HOURS, blackouts: [], ...changes });
}

async function getStartsByDate(stylist: TestStylist) {
  const { days }: Slots = await stylist.get(
    `/stylists/${stylist.id}/slots?serviceIds=${stylist.service.id}`,
  );
  return Object.fromEntries(days.map(({ date, starts }) => [date, starts]));
}

test('a date blocked at 00:30 is stored and applied as that date', async ({ api, stylist }) => {
  await api.clock.setNow(new Date('2027-06-10T00:30:00+01:00'));

  await saveAvailability(stylist, { blackouts: ['2027-06-15'] });

  expect((await stylist.get('/me/availability')).blackouts).toEqual(['2027-06-15']);
  const starts = await getStartsByDate(stylist);
  expect(['14', '15', '16'].map((day) => starts[`2027-06-${day}`]?.length)).toEqual([29, 0, 29]);
});

test('past dates are dropped by the stylist’s own calendar', async ({ api, stylist }) => {
  await stylist.patch('/me/stylist', { timeZone: 'America/Los_Angeles' });
  await api.moveClockTo('2027-06-15T02:00:00Z');

  const { blackouts } = await saveAvailability(stylist, {
    blackouts: ['2027-06-13', '2027-06-14'],
  });

  expect(blackouts).toEqual(['2027-06-14']);
});

test('ranges that touch or overlap become one', async ({ stylist }) => {
  const createRule = (startMin: number, endMin: number) => ({ weekday: 0, startMin, endMin });

  const { rules } = await saveAvailability(stylist, {
    rules: [
      createRule(1200, 1440),
      createRule(600, 720),
      createRule(540, 600),
      createRule(700, 780),
    ],
  });

  expect(rules).toEqual([createRule(540, 780), createRule(1200, 1440)]);
});

test('a reversed range and an impossible date are named, and nothing is saved', async ({
  stylist,
}) => {
  const changes = {
    rules: [{ weekday: 1, startMin: 600, endMin: 540 }],
    blackouts: ['2027-02-30'],
  };

  await expect(saveAvailability(stylist, changes)).rejects.toMatchObject({
    fields: { 'rules.0.endMin': expect.any(String), 'blackouts.0': expect.any(String) },
  });
  expect((await stylist.get('/me/availability')).rules).toEqual(WORKING_HOURS);
});

test('time off removes only its part of the day', async ({ stylist }) => {
  await saveAvailability(stylist, { timeOff: [AFTERNOON_OFF] });

  expect(await getStartsByDate(stylist)).toMatchObject({
    '2027-06-17': ['2027-06-17T08:00:00.000Z', '2027-06-17T15:00:00.000Z'],
  });
});

test('saving hours without timeOff keeps the stored time off', async ({ stylist }) => {
  await saveAvailability(stylist, { timeOff: [AFTERNOON_OFF] });

  expect((await saveAvailability(stylist, {})).timeOff).toEqual([AFTERNOON_OFF]);
});

describe('clashes', () => {
  const EDITS: [
    name: string,
    cause: string,
    applyEdit: (stylist: TestStylist) => Promise<unknown>,
  ][] = [
    ['removing hours', 'hours', (stylist) => saveAvailability(stylist, { rules: [] })],
    [
      'blocking the day',
      'hours',
      (stylist) => saveAvailability(stylist, { blackouts: ['2027-06-17'] }),
    ],
    [
      'taking time off',
      'hours',
      (stylist) => saveAvailability(stylist, { timeOff: [AFTERNOON_OFF] }),
    ],
    ['reducing the radius', 'radius', (stylist) => stylist.patch('/me/stylist', { radiusKm: 2 })],
    [
      'deleting the service',
      'service',
      (stylist) => stylist.delete(`/me/services/${stylist.service.id}`),
    ],
  ];

  test.for(EDITS)(
    '%s shows a clash and leaves the booking unchanged',
    async ([, cause, applyEdit], { client, stylist }) => {
      const booking = await createBookingAt('confirmed', client, stylist);
      expect((await stylist.get('/me/clashes')).items).toEqual([]);

      await applyEdit(stylist);

      expect((await stylist.get('/me/clashes')).items).toMatchObject([
        { bookingId: booking.id, causes: [cause] },
      ]);
      expect(await client.get(`/bookings/${booking.id}`)).toEqual(booking);
    },
  );
});
