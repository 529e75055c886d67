import type { Role } from '@hearthcut/core/schemas/accounts';

export interface DemoLogin {
  name: string;
  role: Role;
  phone: string;
  description: string;
}

export const DEMO_ACCOUNTS = {
  sophie: {
    name: 'Sophie Hartley',
    role: 'client',
    phone: '+447700900012',
    description: 'London client with bookings in every state',
  },
  daniel: {
    name: 'Daniel Hughes',
    role: 'client',
    phone: '+447700900013',
    description: 'Manchester client whose second card declines',
  },
  amara: {
    name: 'Amara Okafor',
    role: 'stylist',
    phone: '+447700900021',
    description: 'London stylist with a request, jobs and earnings',
  },
  callum: {
    name: 'Callum Reid',
    role: 'stylist',
    phone: '+447700900041',
    description: 'Manchester barber',
  },
  lena: {
    name: 'Lena Novak',
    role: 'stylist',
    phone: '+447700900051',
    description: 'Stylist whose licence is waiting for review',
  },
  jordan: {
    name: 'Jordan Ellis',
    role: 'admin',
    phone: '+447700900001',
    description: 'Admin with licences, disputes and payouts to handle',
  },
} satisfies Record<string, DemoLogin>;

/** The accounts that the dev panel offers and `npm run dev` prints. */
export const DEMO_LOGINS: DemoLogin[] = Object.values(DEMO_ACCOUNTS);
