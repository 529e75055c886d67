import { roleSchema } from '@hearthcut/core/schemas/accounts';
import { act, screen, testRouter } from 'expo-router/testing-library';
import { createBookingAt, requestBooking } from '../support/visits';
import { flushApp, getScenario, openApp, pressControl } from './support/app';
import { applyNativeStyles } from './support/native-styles';
import { tapPush } from './support/phone';

const TAB_PATHS = {
  client: {
    Home: '/home',
    Bookings: '/bookings',
    Messages: '/messages',
    Favourites: '/favourites',
    Account: '/account',
  },
  stylist: {
    Today: '/today',
    Schedule: '/schedule',
    Messages: '/chats',
    Earnings: '/earnings',
    Profile: '/profile',
  },
  admin: {
    Licences: '/licences',
    Disputes: '/disputes',
    Stylists: '/stylists',
    Payouts: '/payouts',
    Account: '/operator',
  },
};

const DETAIL_PATHS = {
  client: [
    '/inbox',
    '/settings/edit',
    '/settings/privacy',
    '/settings/delete',
    '/stylist/:stylist',
    '/stylist/:stylist/portfolio',
    '/stylist/:stylist/reviews',
    '/booking/:paid',
    '/booking/:confirmed',
    '/booking/:confirmed/move',
    '/client/book/:stylist?fromBookingId=:paid',
    '/client/confirmation/:confirmed',
    '/client/receipt/:paid',
    '/client/review/:paid',
    '/client/addresses',
    '/client/address',
    '/client/cards',
  ],
  stylist: [
    '/booking/:paid',
    '/booking/:confirmed',
    '/booking/:confirmed/chat',
    '/business/availability',
    '/business/awaiting',
    '/business/clients',
    '/business/details',
    '/business/licence',
    '/business/payouts',
    '/business/portfolio',
    '/business/service',
    '/business/services',
  ],
  admin: [
    '/admin/balance/:stylist',
    '/admin/booking/:paid',
    '/admin/log',
    '/admin/stylist/:stylist',
  ],
};

beforeEach(applyNativeStyles);

function expectLoadedScreen(path: string) {
  expect(screen).toHavePathnameWithParams(path);
  expect(screen.queryAllByLabelText('Loading')).toHaveLength(0);
  expect(screen.queryAllByText(/^(Retry|That link leads nowhere)$/)).toHaveLength(0);
}

test.each(roleSchema.options)('every %s tab loads', async (role) => {
  const scenario = getScenario();
  await createBookingAt('confirmed', scenario.client, scenario.stylist);
  await openApp(scenario[role]);

  for (const [label, path] of Object.entries(TAB_PATHS[role])) {
    await pressControl('tab', label);
    expectLoadedScreen(path);
  }
});

test.each(roleSchema.options)('every %s detail screen loads', async (role) => {
  const { client, stylist, [role]: user } = getScenario();
  await stylist.post('/photos?kind=portfolio');
  await stylist.post('/photos?kind=portfolio');
  const records: Record<string, { id: string }> = {
    stylist,
    paid: await createBookingAt('paid', client, stylist),
    confirmed: await createBookingAt('confirmed', client, stylist, {
      startAt: '2027-06-24T13:00:00.000Z',
    }),
  };
  await openApp(user);

  for (const pathPattern of DETAIL_PATHS[role]) {
    const path = pathPattern.replace(/:(\w+)/g, (_match, name) => records[name].id);
    testRouter.push(path);
    await flushApp();
    expectLoadedScreen(path);
    testRouter.back();
  }
});

test('class names become native styles', async () => {
  await openApp(getScenario().admin);
  expect(screen.getByRole('tab', { name: 'Licences' })).toHaveStyle({ minHeight: 44 });
});

test('a link to another role’s screen opens the user’s own first tab', async () => {
  await openApp(getScenario().client, '/licences');
  expectLoadedScreen('/home');
});

describe('a tap on a push', () => {
  test.each([
    ['payment_reminder', '/client/pay/:id'],
    ['message', '/booking/:id/chat'],
  ] as const)('of kind %s opens %s', async (kind, pathPattern) => {
    const { client, stylist } = getScenario();
    const booking = await createBookingAt('completed', client, stylist);
    await stylist.post(`/bookings/${booking.id}/messages`, { text: 'Thank you!' });
    await openApp(client);

    act(() => tapPush({ userId: client.id, kind, bookingId: booking.id }));
    await flushApp();

    expectLoadedScreen(pathPattern.replace(':id', booking.id));
  });

  test('that launches the app opens the request, with Today behind it', async () => {
    const { client, stylist } = getScenario();
    const booking = await requestBooking(client, stylist);

    tapPush({ userId: stylist.id, kind: 'new_request', bookingId: booking.id });
    await openApp(stylist);

    expectLoadedScreen(`/booking/${booking.id}`);
    await pressControl('button', 'Back');
    expectLoadedScreen('/today');
  });
});
