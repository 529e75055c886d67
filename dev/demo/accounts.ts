import type { Interval } from '@hearthcut/core/intervals';
import { LIMITS } from '@hearthcut/core/limits';
import type { PartyRole } from '@hearthcut/core/schemas/accounts';
import type { Service } from '@hearthcut/core/schemas/services';
import { renameAccount, setUpAccount } from '@hearthcut/server/accounts/accounts';
import { authenticateToken } from '@hearthcut/server/accounts/sessions';
import { sendSignInCode, signInWithCode } from '@hearthcut/server/accounts/sign-in-codes';
import type { Party, Viewer } from '@hearthcut/server/accounts/viewer';
import { createAddress } from '@hearthcut/server/addresses/addresses';
import { grantAdminRole } from '@hearthcut/server/admin/admin-role';
import type { AppContext } from '@hearthcut/server/context';
import { beginCardSetup, finishCardSetup } from '@hearthcut/server/payments/card-setup';
import { savePhoto } from '@hearthcut/server/photos/photos';
import { saveAvailability } from '@hearthcut/server/stylists/availability';
import { createService } from '@hearthcut/server/stylists/services';
import { submitLicence, updateStylistSettings } from '@hearthcut/server/stylists/stylist-settings';
import type { Pool } from 'pg';
import { submitCardNumber } from '../server/card-processor';
import { DEMO_ACCOUNTS } from './demo-logins';
import type { ClientFixture, StylistFixture } from './people/fixtures';
import { renderLicenceCard } from './pictures/licence-card';
import { planPortfolio } from './pictures/portfolio';
import { renderAvatar, renderPortrait } from './pictures/portraits';
import { expandPriceList, type ServiceKey } from './services';
import { DEMO_TIME_ZONE, WORKING_HOURS } from './working-hours';

interface DemoParty extends Party {
  /** The times of the bookings planned so far, in epoch minutes. */
  booked: Interval[];
}

export interface DemoClient extends DemoParty, ClientFixture {
  addressId: string;
  paymentMethodId: string;
}

export interface DemoStylist extends DemoParty, StylistFixture {
  services: Map<ServiceKey, Service>;
}

/** Signs in through the real code flow, with the SMS intercepted, and returns the user's id. */
async function signInUser(context: AppContext, phone: string): Promise<string> {
  let code = '';
  async function sendSms(_phone: string, text: string): Promise<void> {
    code = text.slice(0, LIMITS.signInCodeLength);
  }
  await sendSignInCode({ ...context, smsSender: { sendSms } }, phone, '127.0.0.1');
  const { accessToken } = await signInWithCode(context, { phone, code });
  return (await authenticateToken(context, accessToken)).userId;
}

async function createParty(
  context: AppContext,
  role: PartyRole,
  { name, phone, appearance }: ClientFixture | StylistFixture,
): Promise<DemoParty> {
  const id = await signInUser(context, phone);
  await setUpAccount(context, id, { role, name });
  if (appearance) await savePhoto(context, id, 'avatar', await renderAvatar(appearance));
  return { id, role, booked: [] };
}

export async function createAdmin(context: AppContext): Promise<Viewer> {
  const { phone, name, role } = DEMO_ACCOUNTS.jordan;
  const id = await signInUser(context, phone);
  await renameAccount(context, id, name);
  await grantAdminRole(context.db, phone, context.clock.now());
  return { id, role };
}

/** Returns the payment method's id. */
export async function saveCard(
  context: AppContext,
  pool: Pool,
  clientId: string,
  cardNumber: string,
): Promise<string> {
  const { setupId } = await beginCardSetup(context, clientId);
  await submitCardNumber(pool, setupId, cardNumber);
  return (await finishCardSetup(context, clientId, setupId)).id;
}

export async function createClient(
  context: AppContext,
  pool: Pool,
  fixture: ClientFixture,
): Promise<DemoClient> {
  const party = await createParty(context, 'client', fixture);
  const address = await createAddress(context, party.id, { ...fixture.home, label: 'Home' });
  const paymentMethodId = await saveCard(context, pool, party.id, '4242424242424242');
  return { ...fixture, ...party, addressId: address.id, paymentMethodId };
}

export async function saveWorkingHours(
  context: AppContext,
  stylistId: string,
  hours: keyof typeof WORKING_HOURS,
): Promise<void> {
  await saveAvailability(context, stylistId, { rules: WORKING_HOURS[hours], blackouts: [] });
}

/** A complete profile with no licence yet. `index` varies the portfolio. */
export async function createStylist(
  context: AppContext,
  fixture: StylistFixture,
  index: number,
): Promise<DemoStylist> {
  const { appearance, base, bio, travel } = fixture;
  const party = await createParty(context, 'stylist', fixture);
  await updateStylistSettings(context, party.id, {
    ...travel,
    bio,
    baseLine: base.line,
    baseLat: base.lat,
    baseLng: base.lng,
    timeZone: DEMO_TIME_ZONE,
  });
  await saveWorkingHours(context, party.id, fixture.hours);

  const services = new Map<ServiceKey, Service>();
  for (const { key, ...input } of expandPriceList(fixture.prices)) {
    services.set(key, await createService(context, party.id, input));
  }

  const categories = [...services.values()].map((service) => service.category);
  const clientCount = Math.min(4, Math.max(2, fixture.ratings.length));
  for (const portrait of planPortfolio({ appearance, categories, index }, clientCount)) {
    await savePhoto(context, party.id, 'portfolio', await renderPortrait(portrait));
  }
  return { ...fixture, ...party, services };
}

export async function submitSpecimenLicence(
  context: AppContext,
  stylist: DemoStylist,
): Promise<void> {
  const region = stylist.base.line.endsWith('London') ? 'Greater London' : 'Greater Manchester';
  const licence = { number: stylist.licenceNumber, region };
  const card = await renderLicenceCard(stylist, licence);
  const photo = await savePhoto(context, stylist.id, 'licence', card);
  await submitLicence(context, stylist.id, { ...licence, photoId: photo.id, ownEquipment: true });
}
