import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import type { HttpClient } from '../../../test/support/http-client';
import { countOutcomes, listPushes } from '../../../test/support/outcomes';
import { connectSocket } from '../../../test/support/sockets';
import { createBookingAt, requestBooking } from '../../../test/support/visits';

function sendMessage(sender: HttpClient, booking: { id: string }, text = 'Hello', id?: string) {
  return sender.post(`/bookings/${booking.id}/messages`, { text, id });
}

async function listMessages(reader: HttpClient, booking: { id: string }) {
  return (await reader.get(`/bookings/${booking.id}/messages`)).items;
}

test('a thread lists text as typed, newest first', async ({ client, stylist }) => {
  const booking = await requestBooking(client, stylist);
  const text = "<b>Zoë’s</b> fringe 💇\n'); --";

  await sendMessage(client, booking, text);
  await sendMessage(stylist, booking, 'I’m outside');

  expect(await listMessages(stylist, booking)).toMatchObject([
    { senderRole: 'stylist', text: 'I’m outside' },
    { senderRole: 'client', text },
  ]);
});

test('the recipient is told live and by push', async ({ api, client, stylist }) => {
  const booking = await requestBooking(client, stylist);
  const socket = await connectSocket(stylist);

  await sendMessage(client, booking);

  expect(await socket.waitForEvent('message:new')).toEqual({ bookingId: booking.id });
  expect(await listPushes(api, 'message')).toMatchObject([{ userId: stylist.id }]);
});

test('messages are unread for the recipient until read', async ({ client, stylist }) => {
  const booking = await requestBooking(client, stylist);
  await Promise.all([sendMessage(client, booking), sendMessage(client, booking)]);

  expect((await client.get('/me/unread')).messageCount).toBe(0);
  expect((await stylist.get('/me/unread')).messageCount).toBe(2);
  await stylist.post(`/bookings/${booking.id}/messages/read`);
  expect((await stylist.get('/me/unread')).messageCount).toBe(0);
});

test('conversations are listed by their latest message', async ({ client, stylist }) => {
  const first = await requestBooking(client, stylist);
  const second = await requestBooking(client, stylist, { startAt: '2027-06-18T13:00:00Z' });
  await sendMessage(client, first);
  await sendMessage(stylist, second);
  await sendMessage(client, first, 'Is there parking?');

  expect((await stylist.get('/me/conversations')).items).toMatchObject([
    { bookingId: first.id, unreadCount: 2, lastMessage: { text: 'Is there parking?' } },
    { bookingId: second.id, unreadCount: 0, otherParty: { name: 'Sophie', phone: null } },
  ]);
});

test('a retried send is stored once', async ({ client, stylist }) => {
  const booking = await requestBooking(client, stylist);
  const id = randomUUID();

  await Promise.all(Array.from({ length: 3 }, () => sendMessage(client, booking, 'Hello', id)));

  expect(await listMessages(client, booking)).toMatchObject([{ id }]);
});

test('a message has 1 to 1,000 characters', async ({ client, stylist }) => {
  const booking = await requestBooking(client, stylist);
  const refusal = { status: 400, fields: { text: expect.any(String) } };

  expect((await sendMessage(client, booking, 'a'.repeat(1000))).text).toHaveLength(1000);
  await expect(sendMessage(client, booking, 'a'.repeat(1001))).rejects.toMatchObject(refusal);
  await expect(sendMessage(client, booking, ' \n')).rejects.toMatchObject(refusal);
});

test('sending is rate-limited for each sender', async ({ client, stylist }) => {
  const booking = await requestBooking(client, stylist);

  const sends = Array.from({ length: 35 }, () => sendMessage(client, booking));

  expect(await countOutcomes(sends)).toEqual({ ok: 30, rate_limited: 5 });
  expect((await sendMessage(stylist, booking)).senderRole).toBe('stylist');
});

test('a thread is read-only from 24 h after the booking ends', async ({ api, client, stylist }) => {
  const booking = await createBookingAt('completed', client, stylist);
  await api.moveClockTo('2027-06-18T13:59:59.999Z');
  await sendMessage(client, booking);

  await api.advanceClock(1);

  await expect(sendMessage(client, booking)).rejects.toMatchObject({ status: 409 });
  expect(await listMessages(client, booking)).toHaveLength(1);
});

test('the operator reads a thread only once there is a dispute', async ({
  admin,
  client,
  stylist,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  await sendMessage(client, booking);

  await expect(listMessages(admin, booking)).rejects.toMatchObject({ status: 403 });
  await stylist.post(`/bookings/${booking.id}/disputes`, { text: 'Rude messages.' });
  expect(await listMessages(admin, booking)).toHaveLength(1);
});
