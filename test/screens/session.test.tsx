import { SECOND_MS } from '@hearthcut/core/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createFakeClient } from '../fake-api/fake-users';
import { ACCESS_TOKEN_LIFETIME_MS } from '../fake-api/sessions';
import { createBookingAt, requestBooking } from '../support/visits';
import {
  advanceTime,
  consoleError,
  flushApp,
  getScenario,
  launchApp,
  openApp,
  pressControl,
  restartApp,
  storeSignIn,
  typeText,
} from './support/app';
import { dumpStorage, phone, PUSH_TOKEN, reportAppState, tapPush } from './support/phone';

async function signIn(phoneNumber: string) {
  await typeText('Mobile number', phoneNumber);
  await pressControl('button', 'Text me a code');
  await typeText('6-digit code', getScenario().api.state.codesByPhone.get(phoneNumber)!);
}

/** The device's clock runs behind the server's, so the app still sends the expired token. */
function expireTokensOnServer() {
  const clockSkewMs = 30 * SECOND_MS;
  jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_MS - clockSkewMs);
  getScenario().api.clock.now = () => new Date(Date.now() + clockSkewMs);
}

function expectSignedOut() {
  expect(screen.getByText('Text me a code')).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
}

test('a new client signs up, and is still signed in after a restart', async () => {
  await launchApp();
  await signIn('+447700900456');
  await pressControl('radio', /I’m a client/);
  await typeText('Full name', 'Priya Shah');
  await pressControl('button', 'Continue');
  await restartApp();

  expect(screen.getByText('Hello, Priya')).toBeOnTheScreen();
});

test('a background launch while the keychain is locked does not sign the user out', async () => {
  await storeSignIn(getScenario().client);
  phone.isKeychainReadable = false;
  reportAppState('background');
  await launchApp();

  phone.isKeychainReadable = true;
  await act(async () => reportAppState('active'));
  await flushApp();

  expect(screen.getByText('Hello, Sophie')).toBeOnTheScreen();
});

describe('token refresh', () => {
  test('Refresh race: calls and the socket that meet an expired token share one refresh', async () => {
    const { client, network } = getScenario();
    await storeSignIn(client);
    expireTokensOnServer();

    await launchApp('/settings/privacy');

    expect(network.listStatuses('GET /me')).toEqual([401, 200]);
    expect(network.listStatuses('GET /me/bookings')).toEqual([401, 401, 200, 200]);
    expect(network.listSocketTokens()).toHaveLength(0);
    await advanceTime(5 * SECOND_MS);
    expect(network.listSocketTokens()).toHaveLength(1);
    expect(network.listStatuses('POST /auth/refresh')).toEqual([200]);
    expect(screen).toHavePathname('/settings/privacy');
  });

  test('a 401 leads to one refresh, then to sign-in if that is refused', async () => {
    const { api, client, network } = getScenario();
    await openApp(client);
    api.state.sessions = [];

    await pressControl('tab', 'Bookings');

    expect(network.listStatuses('POST /auth/refresh')).toEqual([401]);
    expectSignedOut();
  });

  test('a refresh without a network means Offline, not signed out', async () => {
    const { client, network } = getScenario();
    await openApp(client);
    network.setMode('offline');
    jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_MS);

    await restartApp();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Hello, Sophie')).toBeOnTheScreen();

    network.setMode('online');
    await advanceTime(5 * SECOND_MS);
    expect(screen.queryByText('Offline')).toBeNull();
    expect(network.listStatuses('POST /auth/refresh')).toEqual([200]);
  });
});

describe('Reinstall', () => {
  test('tokens in the keychain with an empty AsyncStorage are cleared', async () => {
    await storeSignIn(getScenario().client);
    await AsyncStorage.clear();
    await launchApp();
    expectSignedOut();
  });

  test('tokens that cannot be read are cleared', async () => {
    await storeSignIn(getScenario().client);
    phone.isKeychainReadable = false;
    await launchApp();
    expectSignedOut();
  });
});

describe('Last user’s data', () => {
  /** The first client signs out with a request in flight, whose response follows the next sign-in. */
  async function switchUsers() {
    const { api, client, stylist, network } = getScenario();
    const nextClient = createFakeClient(api, { name: 'Ben Carter', line: '2 Elm Row, London' });
    await openApp(client);
    const releaseResponses = network.holdResponses('GET /me/bookings');
    const booking = await requestBooking(client, stylist);
    await pressControl('tab', 'Account');
    await pressControl('button', 'Sign out');
    await pressControl('button', 'Sign out');
    await signIn(nextClient.phone);
    releaseResponses();
    await flushApp();
    return { booking, nextClient };
  }

  test('nothing of theirs is in storage, or on screen after a restart offline', async () => {
    const { client, network } = getScenario();
    const { booking } = await switchUsers();
    const previousUserData = new RegExp(
      [client.id, booking.id, 'Sophie', client.address.line].join('|'),
    );
    await advanceTime(SECOND_MS);
    expect(await dumpStorage()).not.toMatch(previousUserData);

    network.setMode('offline');
    await restartApp();

    expect(screen.getByText('Hello, Ben')).toBeOnTheScreen();
    expect(screen.queryByText(previousUserData)).toBeNull();
    await pressControl('tab', 'Bookings');
    expect(screen.getByText('Nothing booked')).toBeOnTheScreen();
  });

  test('the phone gets none of their pushes, and ignores a tap on an old one', async () => {
    const { api, client } = getScenario();
    const { booking, nextClient } = await switchUsers();

    act(() => tapPush({ userId: client.id, kind: 'accepted', bookingId: booking.id }));
    await flushApp();

    expect(api.state.sessions.filter(({ device }) => device)).toMatchObject([
      { user: { id: nextClient.id }, device: { token: PUSH_TOKEN } },
    ]);
    expect(screen).toHavePathname('/home');
  });
});

describe('failed calls', () => {
  test('a slow call shows a loading state, then Retry after 15 s', async () => {
    const { client, network } = getScenario();
    const releaseResponses = network.holdResponses('GET /me/favourites');
    await openApp(client);
    await pressControl('tab', 'Favourites');

    await advanceTime(14 * SECOND_MS);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await advanceTime(SECOND_MS);
    expect(screen.getByText('That took too long. Please try again.')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();

    releaseResponses();
    await pressControl('button', 'Retry');
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('Retry also appears while polling keeps repeating the slow call', async () => {
    const { client, network } = getScenario();
    network.setMode('http-only');
    network.holdResponses('GET /me/bookings');
    await openApp(client, '/bookings');

    await advanceTime(16 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  test('a 403 shows "Not allowed"', async () => {
    const { admin, network } = getScenario();
    network.refuseRequests('GET /admin/licences', 'forbidden');
    await openApp(admin);
    expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  });

  test('the error boundary catches a render error, and Retry opens the first tab', async () => {
    const { client, stylist } = getScenario();
    const booking = await createBookingAt('on_the_way', client, stylist);
    const MapView = jest.fn((): null => {
      throw new Error('The map failed to render.');
    });
    await openApp(client, `/booking/${booking.id}`, { MapView });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    // React logs the error that a boundary catches.
    consoleError.mockClear();

    MapView.mockImplementation(() => null);
    await pressControl('button', 'Retry');

    expect(screen.getByText('Hello, Sophie')).toBeOnTheScreen();
  });
});
