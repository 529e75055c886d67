import { addDays } from '@hearthcut/core/calendar-dates';
import type { Slots } from '@hearthcut/core/schemas/availability';
import { describe, expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { browse } from '../../../test/support/browse';
import { HAIRCUT, WORKING_HOURS } from '../../../test/support/defaults';
import {
  createPendingStylist,
  uploadPhoto,
  type TestStylist,
  type TestUser,
} from '../../../test/support/users';
import { requestBooking } from '../../../test/support/visits';

function getSlots(user: TestUser, stylist: TestStylist, serviceIds = [stylist.service.id]) {
  return user.get(`/stylists/${stylist.id}/slots?serviceIds=${serviceIds}`) as Promise<Slots>;
}

function listUtcTimes({ days }: Slots, date: string) {
  return days.find((day) => day.date === date)?.starts.map((start) => start.slice(11, 16));
}

describe('a profile', () => {
  test('holds the rounded point and nothing private', async ({ client, stylist }) => {
    const photo = await uploadPhoto(stylist, 'portfolio');
    await client.put(`/me/favourites/${stylist.id}`);

    expect(await client.get(`/stylists/${stylist.id}`)).toEqual({
      id: stylist.id,
      name: 'Amara Okafor',
      photoUrl: null,
      bio: '',
      lat: 51.54,
      lng: -0.14,
      ratingAvg: 0,
      ratingCount: 0,
      starCounts: [0, 0, 0, 0, 0],
      travelFeeCents: 500,
      timeZone: 'Europe/London',
      isLicenceVerified: true,
      ownEquipment: true,
      isBookable: true,
      isFavourite: true,
      portfolio: [photo],
      services: [{ ...HAIRCUT, id: stylist.service.id }],
    });
  });

  test('opens before approval only for its owner and admins', async ({ api, admin, client }) => {
    const stylist = await createPendingStylist(api);
    const path = `/stylists/${stylist.id}`;

    await expect(client.get(path)).rejects.toMatchObject({ status: 404 });
    expect(await stylist.get(path)).toMatchObject({ isBookable: false });
    expect(await admin.get(path)).toMatchObject({ isBookable: false });
  });

  test('and its slots are not found by a blocked client', async ({ client, stylist }) => {
    await requestBooking(client, stylist);
    await stylist.patch(`/me/clients/${client.id}`, { isBlocked: true });

    await expect(client.get(`/stylists/${stylist.id}`)).rejects.toMatchObject({ status: 404 });
    await expect(getSlots(client, stylist)).rejects.toMatchObject({ status: 404 });
  });
});

describe('slots', () => {
  test('run from 2 hours to 60 days ahead', async ({ client, stylist }) => {
    const { timeZone, days } = await getSlots(client, stylist);

    expect(timeZone).toBe('Europe/London');
    expect(days).toHaveLength(61);
    expect(days[0].starts[0]).toBe('2027-06-14T10:00:00.000Z');
    expect(days[60]).toEqual({ date: '2027-08-13', starts: ['2027-08-13T08:00:00.000Z'] });
  });

  test('keep the travel buffer on both sides of a request', async ({ client, stylist }) => {
    await requestBooking(client, stylist, { startAt: '2027-06-17T12:00:00Z' });
    const times = listUtcTimes(await getSlots(client, stylist), '2027-06-17');
    expect(times?.join(' ')).toContain('10:15 10:30 13:30 13:45');
  });

  test('fit a service that is chosen twice', async ({ client, stylist }) => {
    const slots = await getSlots(client, stylist, [stylist.service.id, stylist.service.id]);
    expect(listUtcTimes(slots, '2027-06-17')?.at(-1)).toBe('14:00');
  });

  test('are grouped by the stylist’s day when it spans two UTC dates', async ({
    client,
    stylist,
  }) => {
    await stylist.patch('/me/stylist', { timeZone: 'Australia/Adelaide' });
    const { days } = await getSlots(client, stylist);

    expect(days.find((day) => day.date === '2027-06-17')?.starts.slice(0, 3)).toEqual([
      '2027-06-16T23:30:00.000Z',
      '2027-06-16T23:45:00.000Z',
      '2027-06-17T00:00:00.000Z',
    ]);
  });

  test('are refused for a deleted service', async ({ client, stylist }) => {
    await stylist.delete(`/me/services/${stylist.service.id}`);
    await expect(getSlots(client, stylist)).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  test('are empty when every day is blocked, and the card says so', async ({ client, stylist }) => {
    const blackouts = Array.from({ length: 61 }, (_, index) => addDays('2027-06-14', index));
    await stylist.put('/me/availability', { rules: WORKING_HOURS, blackouts });

    expect((await getSlots(client, stylist)).days.flatMap((day) => day.starts)).toEqual([]);
    expect((await browse(client)).items).toMatchObject([{ nextFreeAt: null }]);
  });
});
