import type { AddressInput } from '@hearthcut/core/schemas/addresses';
import type { AvailabilityRule } from '@hearthcut/core/schemas/availability';
import type { ServiceInput } from '@hearthcut/core/schemas/services';
import type { StylistSettingsUpdate } from '@hearthcut/core/schemas/stylist-settings';
import { grantAdminRole } from '@hearthcut/server/admin/admin-role';
import { createDatabase } from '@hearthcut/server/database/connection';
import type { Pool } from 'pg';
import sharp from 'sharp';
import {
  APPROVED_CARD_NUMBER,
  HAIRCUT,
  HOME_ADDRESS,
  START_TIME,
  STYLIST_BASE,
  TRAVEL_FEE_CENTS,
  WORKING_HOURS,
} from './defaults';
import { HttpClient } from './http-client';

/** A development API, in this process or another, and a pool on its database. */
export interface ApiHandle {
  url: string;
  pool: Pool;
}

export type TestUser = HttpClient & { id: string; phone: string; name: string };
export type TestClient = Awaited<ReturnType<typeof createClient>>;
export type TestStylist = Awaited<ReturnType<typeof createPendingStylist>>;

export interface StylistOptions {
  name?: string;
  licenceNumber?: string;
  settings?: StylistSettingsUpdate;
  services?: ServiceInput[];
  rules?: AvailabilityRule[];
}

let phoneCount = 0;

/** Cycles through the fictional range +44 7700 900200 to 900999. */
export function generatePhone() {
  return `+447700900${200 + (phoneCount++ % 800)}`;
}

export async function readLatestCode(api: ApiHandle, phone: string): Promise<string> {
  const { rows } = await api.pool.query(
    'select text from dev.sms where phone = $1 order by id desc limit 1',
    [phone],
  );
  return rows[0].text.slice(0, 6);
}

/** Signs in through the real code flow. A new number has no role yet. */
export async function signIn(api: ApiHandle, phone = generatePhone()): Promise<TestUser> {
  const user = new HttpClient(api.url);
  await user.post('/auth/code', { phone });
  user.tokens = await user.post('/auth/verify', { phone, code: await readLatestCode(api, phone) });
  const { id, name } = await user.get('/me');
  return Object.assign(user, { id, name, phone });
}

/** An account with a role and a name, and nothing else. */
export async function createAccount(api: ApiHandle, role: 'client' | 'stylist', name: string) {
  const user = await signIn(api);
  user.tokens = await user.post('/me/setup', { role, name });
  user.name = name;
  return user;
}

export async function createAdmin(api: ApiHandle) {
  const phone = generatePhone();
  await grantAdminRole(createDatabase(api.pool), phone, new Date(START_TIME));
  return signIn(api, phone);
}

export async function saveCard(client: HttpClient, number = APPROVED_CARD_NUMBER) {
  const { setupId } = await client.post('/me/payment-methods/setup');
  await client.post('/dev/cards', { setupId, number });
  return client.post('/me/payment-methods', { setupId });
}

/** A client with a saved address and a saved card. */
export async function createClient(
  api: ApiHandle,
  options: { name?: string; address?: Partial<AddressInput>; cardNumber?: string } = {},
) {
  const client = await createAccount(api, 'client', options.name ?? 'Sophie Hartley');
  const address = await client.post('/me/addresses', { ...HOME_ADDRESS, ...options.address });
  const card = await saveCard(client, options.cardNumber);
  return Object.assign(client, { address, card });
}

export function createJpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
}

export async function uploadPhoto(user: HttpClient, kind: string, bytes?: Buffer) {
  const form = new FormData();
  form.set('file', new Blob([bytes ?? (await createJpeg())], { type: 'image/jpeg' }), 'photo.jpg');
  return user.post(`/photos?kind=${kind}`, form);
}

/** A stylist with a base, hours and services, whose licence is waiting for review. */
export async function createPendingStylist(api: ApiHandle, options: StylistOptions = {}) {
  const stylist = await createAccount(api, 'stylist', options.name ?? 'Amara Okafor');
  const licencePhoto = await uploadPhoto(stylist, 'licence');
  await stylist.put('/me/licence', {
    number: options.licenceNumber ?? `HD-${stylist.id.slice(0, 8)}`,
    region: 'Greater London',
    photoId: licencePhoto.id,
    ownEquipment: true,
  });
  const settings = await stylist.patch('/me/stylist', {
    baseLat: STYLIST_BASE.lat,
    baseLng: STYLIST_BASE.lng,
    travelFeeCents: TRAVEL_FEE_CENTS,
    ...options.settings,
  });
  await stylist.put('/me/availability', { rules: options.rules ?? WORKING_HOURS, blackouts: [] });
  const services = [];
  for (const service of options.services ?? [HAIRCUT])
    services.push(await stylist.post('/me/services', service));
  return Object.assign(stylist, { settings, services, service: services[0], licencePhoto });
}

/** A bookable stylist. Without `options.admin`, a new admin is created to approve them. */
export async function createStylist(
  api: ApiHandle,
  options: StylistOptions & { admin?: HttpClient } = {},
) {
  const stylist = await createPendingStylist(api, options);
  const admin = options.admin ?? (await createAdmin(api));
  await admin.post(`/admin/stylists/${stylist.id}/status`, { status: 'approved' });
  return stylist;
}
