import type { ServiceCategory } from '@hearthcut/core/schemas/services';
import { DEMO_ACCOUNTS } from '../demo-logins';
import type { ClientFixture } from './fixtures';

const SALON_CATEGORIES: ServiceCategory[] = ['womens', 'colour', 'kids'];
const BARBER_CATEGORIES: ServiceCategory[] = ['mens', 'beard', 'kids'];

export const LONDON_CLIENTS = {
  sophie: {
    ...DEMO_ACCOUNTS.sophie,
    appearance: {
      head: 'grayMedium',
      skin: 'light',
      clothing: 'teal',
      wall: 'blush',
      hair: 'chestnut',
    },
    categories: SALON_CATEGORIES,
    home: {
      line: '14 Alder Mews, London N1',
      lat: 51.5362,
      lng: -0.1033,
      notes: 'Top bell. The door is green.',
    },
  },
  hannah: {
    name: 'Hannah Cole',
    phone: '+447700900061',
    categories: SALON_CATEGORIES,
    home: { line: '8 Tanners Row, London NW1', lat: 51.5392, lng: -0.1426 },
  },
  priya: {
    name: 'Priya Nair',
    phone: '+447700900062',
    appearance: { head: 'long', skin: 'tan', clothing: 'coral', wall: 'sand' },
    categories: SALON_CATEGORIES,
    home: {
      line: 'Flat 6, 21 Printers Yard, London EC1R',
      lat: 51.5246,
      lng: -0.1069,
      notes: 'Second floor, no lift.',
    },
  },
  nadia: {
    name: 'Nadia Haddad',
    phone: '+447700900063',
    categories: SALON_CATEGORIES,
    home: { line: '52 Larch Grove, London E8', lat: 51.5448, lng: -0.0663, notes: 'Friendly dog.' },
  },
  imogen: {
    name: 'Imogen Clarke',
    phone: '+447700900064',
    appearance: { head: 'bangs', skin: 'fair', clothing: 'denim', wall: 'sage', hair: 'honey' },
    categories: SALON_CATEGORIES,
    home: { line: '3 Lantern Walk, London SE11', lat: 51.4893, lng: -0.1107 },
  },
  folake: {
    name: 'Folake Bello',
    phone: '+447700900065',
    categories: SALON_CATEGORIES,
    home: { line: '17 Orchard Rise, London N5', lat: 51.5531, lng: -0.0984 },
  },
  oliver: {
    name: 'Oliver Grant',
    phone: '+447700900066',
    appearance: { head: 'short5', skin: 'light', clothing: 'moss', wall: 'peach' },
    categories: BARBER_CATEGORIES,
    home: {
      line: '40 Coopers Lane, London SE1',
      lat: 51.5021,
      lng: -0.0947,
      notes: 'Ask the concierge for flat 12.',
    },
  },
  samir: {
    name: 'Samir Aziz',
    phone: '+447700900067',
    categories: BARBER_CATEGORIES,
    home: { line: '9 Weavers Court, London E2', lat: 51.5279, lng: -0.0612 },
  },
  jamal: {
    name: 'Jamal Wright',
    phone: '+447700900068',
    categories: BARBER_CATEGORIES,
    home: { line: '26 Foundry Street, London WC1X', lat: 51.5271, lng: -0.1162 },
  },
} satisfies Record<string, ClientFixture>;

export const MANCHESTER_CLIENTS = {
  daniel: {
    ...DEMO_ACCOUNTS.daniel,
    appearance: {
      head: 'shaved2',
      skin: 'tan',
      clothing: 'denim',
      wall: 'clay',
      glasses: 'glasses3',
    },
    categories: BARBER_CATEGORIES,
    home: {
      line: 'Flat 9, 5 Spindle Street, Manchester M4',
      lat: 53.4839,
      lng: -2.2336,
      notes: 'Buzz 9 and take the lift.',
    },
  },
  megan: {
    name: 'Megan Price',
    phone: '+447700900071',
    categories: SALON_CATEGORIES,
    home: { line: '31 Calico Road, Manchester M15', lat: 53.4688, lng: -2.2502 },
  },
  farah: {
    name: 'Farah Iqbal',
    phone: '+447700900072',
    appearance: { head: 'medium3', skin: 'olive', clothing: 'berry', wall: 'mist' },
    categories: SALON_CATEGORIES,
    home: {
      line: '12 Linden Avenue, Manchester M14',
      lat: 53.4512,
      lng: -2.2219,
      notes: 'Parking on the drive.',
    },
  },
  chloe: {
    name: 'Chloe Bennett',
    phone: '+447700900073',
    categories: SALON_CATEGORIES,
    home: { line: '7 Bobbin Wharf, Manchester M3', lat: 53.4801, lng: -2.2559 },
  },
  lewis: {
    name: 'Lewis Shaw',
    phone: '+447700900074',
    categories: BARBER_CATEGORIES,
    home: { line: '18 Loom Street, Manchester M1', lat: 53.4773, lng: -2.2351 },
  },
  tariq: {
    name: 'Tariq Hussain',
    phone: '+447700900075',
    categories: BARBER_CATEGORIES,
    home: { line: '64 Dyers Close, Manchester M16', lat: 53.4569, lng: -2.2647 },
  },
} satisfies Record<string, ClientFixture>;
