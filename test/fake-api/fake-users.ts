import type { Role } from '@hearthcut/core/schemas/accounts';
import { randomUUID } from 'node:crypto';
import {
  APPROVED_CARD_NUMBER,
  HAIRCUT,
  HOME_ADDRESS,
  STYLIST_BASE,
  TRAVEL_FEE_CENTS,
  WORKING_HOURS,
} from '../support/defaults';
import { HttpClient } from '../support/http-client';
import type { TestClient, TestStylist, TestUser } from '../support/users';
import { FAKE_API_URL, type FakeApi } from './fake-api';
import { addCard } from './routes/payment-routes';
import { startSession } from './sessions';
import { addUser } from './state';

/** Calls the fake directly, so that the helpers in test/support/visits.ts work with it. */
export class FakeHttpClient extends HttpClient {
  constructor(private readonly api: FakeApi) {
    super(FAKE_API_URL);
  }

  override async sendOnce(method: string, url: string, body?: unknown, extraHeaders = {}) {
    const headers = { authorization: `Bearer ${this.tokens?.accessToken}`, ...extraHeaders };
    const response = this.api.handleRequest({ method, url, headers, body });
    return { ...response, headers: new Headers(response.headers), body: JSON.parse(response.json) };
  }
}

function addSignedInUser(api: FakeApi, role: Role, name: string) {
  const phone = `+447700900${100 + api.state.users.length}`;
  const record = Object.assign(addUser(api.state, phone), { role, name });
  const tokens = startSession(api.state, record, api.clock.now());
  const user: TestUser = Object.assign(new FakeHttpClient(api), {
    id: record.id,
    phone,
    name,
    tokens,
  });
  return { record, user };
}

export function createFakeAdmin(api: FakeApi): TestUser {
  return addSignedInUser(api, 'admin', 'Operator').user;
}

/** The counterpart of `createClient` in test/support/users.ts. */
export function createFakeClient(
  api: FakeApi,
  { name = 'Sophie Hartley', line = HOME_ADDRESS.line, cardNumber = APPROVED_CARD_NUMBER } = {},
): TestClient {
  const { record, user } = addSignedInUser(api, 'client', name);
  const address = { ...HOME_ADDRESS, line, id: randomUUID() };
  record.addresses.push(address);
  return Object.assign(user, { address, card: addCard(record, cardNumber) });
}

/** The counterpart of `createStylist` in test/support/users.ts. */
export function createFakeStylist(api: FakeApi): TestStylist {
  const { record, user } = addSignedInUser(api, 'stylist', 'Amara Okafor');
  const service = { ...HAIRCUT, id: randomUUID() };
  record.services.push({ ...service });
  record.availability.rules = WORKING_HOURS;
  const settings = Object.assign(record.settings, {
    status: 'approved',
    baseLat: STYLIST_BASE.lat,
    baseLng: STYLIST_BASE.lng,
    travelFeeCents: TRAVEL_FEE_CENTS,
  });
  return Object.assign(user, { settings, service, services: [service], licencePhoto: null });
}
