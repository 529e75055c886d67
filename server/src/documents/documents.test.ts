import { HOUR_MS, MINUTE_MS } from '@hearthcut/core/durations';
import { parse as parseCsv } from 'csv-parse/sync';
import ICAL from 'ical.js';
import { extractText } from 'unpdf';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { HOME_ADDRESS, VISIT_START } from '../../../test/support/defaults';
import type { HttpClient } from '../../../test/support/http-client';
import {
  createBookingAt,
  payBooking,
  requestBooking,
  setStatus,
} from '../../../test/support/visits';

async function readCalendarEvent(user: HttpClient, booking: { id: string }) {
  const file = await user.get(`/bookings/${booking.id}/calendar.ics`);
  const events = ICAL.Component.fromString(String(file)).getAllSubcomponents('vevent');
  expect(events).toHaveLength(1);
  return new ICAL.Event(events[0]);
}

async function readReceiptText(client: HttpClient, booking: { id: string }) {
  const file = await client.get(`/bookings/${booking.id}/receipt.pdf`);
  const { text } = await extractText(new Uint8Array(file), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

async function readEarningsRows(stylist: HttpClient) {
  return parseCsv(await stylist.get('/me/earnings.csv'), { bom: true, columns: true });
}

describe('calendar file', () => {
  test('it holds the visit’s times, stylist and address', async ({ client, stylist }) => {
    const event = await readCalendarEvent(
      client,
      await createBookingAt('confirmed', client, stylist),
    );

    expect(event.startDate.toJSDate()).toEqual(new Date(VISIT_START));
    expect(event.duration.toString()).toBe('PT1H');
    expect(event.summary).toBe('Cut & finish with Amara Okafor');
    expect(event.location).toBe(HOME_ADDRESS.line);
  });

  test('notes cannot add properties or events', async ({ client, stylist }) => {
    const notes = 'a;b,c\\n "d"\r\nEND:VEVENT\rBEGIN:VEVENT\nSUMMARY:' + '💇🏽'.repeat(30);

    const event = await readCalendarEvent(
      stylist,
      await requestBooking(client, stylist, { notes }),
    );

    expect(event.description).toContain(notes.replace(/\r\n?/g, '\n'));
  });

  test('a moved visit replaces the event imported earlier', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);
    const oldEvent = await readCalendarEvent(client, booking);
    await api.advanceClock(MINUTE_MS);
    await client.post(`/bookings/${booking.id}/move`, { startAt: '2027-06-18T09:00:00Z' });
    await stylist.post(`/bookings/${booking.id}/move/accept`);

    const newEvent = await readCalendarEvent(client, booking);

    expect(newEvent.uid).toBe(oldEvent.uid);
    expect(newEvent.sequence).toBeGreaterThan(oldEvent.sequence);
    expect(newEvent.startDate.toString()).toBe('2027-06-18T09:00:00Z');
  });
});

describe('receipt PDF', () => {
  test('it shows the frozen prices, tip, card and refunds', async ({ admin, client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);
    await stylist.patch(`/me/services/${stylist.service.id}`, { priceCents: 5000 });
    await payBooking(client, booking, { tipCents: 600 });
    await admin.post(`/admin/bookings/${booking.id}/refunds`, {
      amountCents: 1100,
      reason: 'Late',
    });

    const text = await readReceiptText(client, booking);

    expect(text).toContain(`Hearthcut Receipt Booking ${booking.ref}`);
    expect(text).toContain('ending 4242');
    expect(text).toContain(
      'Cut & finish £40.00 Travel fee £5.00 Platform fee (10%) £4.00 Booking total £49.00 ' +
        'Tip £6.00 Total charged £55.00 Refund on 17 June 2027, 14:00 -£11.00 Paid after refunds £44.00',
    );
  });

  test('a late cancellation shows only its fee', async ({ api, client, stylist }) => {
    const booking = await createBookingAt('confirmed', client, stylist);
    await api.moveClockTo(Date.parse(VISIT_START) - 6 * HOUR_MS);
    await setStatus(client, booking, 'cancelled', { expectedFeeCents: 2000 });

    expect(await readReceiptText(client, booking)).toContain(
      'Summary Late cancellation fee (50% of £40.00) £20.00 Total charged £20.00',
    );
  });

  test('names keep their alphabets and punctuation', async ({ client, stylist }) => {
    const names = [
      'Ελένη Παπαδοπούλου',
      'Олена Ґудзь',
      'Łucja Żółć',
      'Nguyễn Thị Hường',
      'a) Tj (\\b <i>',
    ];
    await stylist.patch(`/me/services/${stylist.service.id}`, { durationMin: 15 });
    const items = names.map((forName) => ({ serviceId: stylist.service.id, forName }));

    const text = await readReceiptText(
      client,
      await createBookingAt('paid', client, stylist, { items }),
    );

    for (const name of names) expect(text).toContain(name);
  });

  test('an unpaid booking has none', async ({ client, stylist }) => {
    const booking = await createBookingAt('completed', client, stylist);

    await expect(readReceiptText(client, booking)).rejects.toMatchObject({ status: 404 });
  });
});

describe('earnings CSV', () => {
  test('it lists the stylist’s share of payments and refunds', async ({
    admin,
    client,
    stylist,
  }) => {
    const booking = await createBookingAt('completed', client, stylist);
    await payBooking(client, booking, { tipCents: 600 });
    await admin.post(`/admin/bookings/${booking.id}/refunds`, {
      amountCents: 1100,
      reason: 'Late',
    });

    const rows = await readEarningsRows(stylist);

    const sharedCells = { Date: '2027-06-17', Reference: booking.ref, Client: 'Sophie' };
    expect(rows).toHaveLength(2);
    expect(rows).toContainEqual(
      expect.objectContaining({ ...sharedCells, Type: 'Visit', Tip: '6.00', Earned: '51.00' }),
    );
    expect(rows).toContainEqual(
      expect.objectContaining({ ...sharedCells, Type: 'Refund', Refunded: '10.20' }),
    );
  });

  test('names do not become formulas or extra cells', async ({ client, stylist }) => {
    await client.patch('/me', { name: '=SUM(1,"2")' });
    await stylist.patch(`/me/services/${stylist.service.id}`, { name: '@cut, "wash"' });
    await createBookingAt('paid', client, stylist);

    expect(await readEarningsRows(stylist)).toMatchObject([
      { Client: `'=SUM(1,"2")`, Items: `'@cut, "wash"`, Earned: '45.00' },
    ]);
  });
});

describe('data export', () => {
  test('a client gets their own records', async ({ client, stylist }) => {
    const items = [{ serviceId: stylist.service.id, forName: 'Oscar' }];
    const booking = await createBookingAt('paid', client, stylist, { items });
    await client.post(`/bookings/${booking.id}/messages`, { text: 'Thank you' });
    await client.post('/reviews', { bookingId: booking.id, rating: 5, text: 'Lovely' });
    await client.put(`/me/favourites/${stylist.id}`);

    expect(await client.get('/me/export')).toMatchObject({
      account: { name: client.name, phone: client.phone },
      addresses: [HOME_ADDRESS],
      paymentMethods: [{ last4: '4242' }],
      favourites: [{ stylistId: stylist.id }],
      bookings: [{ ref: booking.ref, items, receipt: { amountCents: 4900 } }],
      messages: [{ text: 'Thank you' }],
      reviews: [{ text: 'Lovely' }],
    });
  });

  test('a stylist gets their own records', async ({ client, stylist }) => {
    const booking = await createBookingAt('paid', client, stylist);
    await stylist.post(`/bookings/${booking.id}/messages`, { text: 'I’m outside' });
    await stylist.patch(`/me/clients/${client.id}`, { notes: 'Guard size two' });

    expect(await stylist.get('/me/export')).toMatchObject({
      profile: { licence: stylist.settings.licence },
      services: stylist.services,
      earnings: { earnedCents: 4500 },
      bookings: [{ ref: booking.ref }],
      messages: [{ text: 'I’m outside' }],
      clientRecords: [{ notes: 'Guard size two' }],
    });
  });

  test('a stylist’s profile has no internal columns', async ({ stylist }) => {
    expect((await stylist.get('/me/export')).profile).toEqual(await stylist.get('/me/stylist'));
  });
});
