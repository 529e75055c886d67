import { DAY_MS } from '@hearthcut/core/durations';
import { expect } from '@playwright/test';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

test('a message arrives live, and counts as unread until it is opened', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('arrived', client, stylist);
  const clientPage = await openApp(client, '/messages');
  const stylistPage = await openApp(stylist, `/booking/${booking.id}/chat`);
  await expect(clientPage.getByText('No messages yet')).toBeVisible();

  await stylistPage.getByRole('button', { name: 'I’m outside' }).click();

  await expect(clientPage.getByRole('tab', { name: 'Messages, 1 waiting' })).toBeVisible();
  await clientPage.getByRole('button', { name: /I’m outside.*1 unread/ }).click();
  await expect(clientPage.getByRole('article')).toContainText('I’m outside');
  await clientPage.getByRole('button', { name: 'Back' }).click();
  await expect(clientPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a send whose reply is lost keeps its text, and the retry is delivered once', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  const page = await openApp(client, `/booking/${booking.id}/chat`);
  const draft = page.getByRole('textbox', { name: 'Write a message' });
  await page.route('**/messages', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await draft.fill('The bell is broken');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('alert')).toContainText('Not sent.');
  await expect(draft).toHaveValue('The bell is broken');

  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(draft).toBeEmpty();
  expect((await stylist.get(`/bookings/${booking.id}/messages`)).items).toHaveLength(1);
});

test('a long thread opens at its newest message and loads older ones on scrolling up', async ({
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('confirmed', client, stylist);
  for (let number = 1; number <= 30; number++) {
    const sender = number % 2 === 0 ? client : stylist;
    await sender.post(`/bookings/${booking.id}/messages`, { text: `Message ${number}.` });
  }
  const page = await openApp(client, `/booking/${booking.id}/chat`);
  await expect(page.getByText('Message 30.')).toBeInViewport();

  await page.getByText('Message 30.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    expect(await page.getByText('Message 1.').isVisible()).toBe(true);
  }).toPass();
});

test('a conversation is read-only once it has closed', async ({
  api,
  client,
  stylist,
  openApp,
}) => {
  const booking = await createBookingAt('completed', client, stylist);
  await stylist.post(`/bookings/${booking.id}/messages`, { text: 'Lovely to meet you' });
  await api.moveClockTo(Date.parse(booking.endAt) + DAY_MS);

  const page = await openApp(client, `/booking/${booking.id}/chat`);

  await expect(page.getByRole('article')).toContainText('Lovely to meet you');
  await expect(page.getByText('This conversation has closed.')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});
