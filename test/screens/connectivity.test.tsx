import { CONTACT_SHARING_AFTER_END_MS } from '@hearthcut/core/booking-windows';
import { MINUTE_MS, SECOND_MS } from '@hearthcut/core/durations';
import { fireEvent, screen } from '@testing-library/react-native';
import { ACCESS_TOKEN_LIFETIME_MS } from '../fake-api/sessions';
import { STYLIST_BASE } from '../support/defaults';
import { createBookingAt, requestBooking, setStatus } from '../support/visits';
import { advanceTime, flushApp, getScenario, openApp, restartApp } from './support/app';
import { dumpStorage, reportNetworkState } from './support/phone';

describe('a cold start offline', () => {
  test('shows the saved stylists under the banner', async () => {
    const { client, stylist, network } = getScenario();
    await openApp(client);
    network.setMode('offline');

    await restartApp();

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText(stylist.name)).toBeOnTheScreen();
  });

  test('shows bookings that were never opened, with Pay disabled until the API answers', async () => {
    const { client, stylist, network } = getScenario();
    await createBookingAt('completed', client, stylist);
    await openApp(client);
    network.setMode('offline');

    await restartApp('/bookings?scope=past');
    expect(screen.getByText('£49.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();

    network.setMode('online');
    await advanceTime(5 * SECOND_MS);
    expect(screen.getByRole('button', { name: 'Pay' })).toBeEnabled();
  });

  test('shows a booking made between two earlier launches', async () => {
    const { client, stylist, network } = getScenario();
    await openApp(client);
    network.setMode('offline');
    await createBookingAt('completed', client, stylist);
    network.setMode('online');
    await restartApp();
    network.setMode('offline');

    await restartApp('/bookings?scope=past');

    expect(screen.getByText('£49.00')).toBeOnTheScreen();
  });

  test('disables a status change, and does not send it on reconnecting', async () => {
    const { client, stylist, network } = getScenario();
    const booking = await requestBooking(client, stylist);
    await openApp(stylist);
    network.setMode('offline');
    await restartApp();

    fireEvent.press(screen.getByRole('button', { name: 'Accept', disabled: true }));
    network.setMode('online');
    await advanceTime(30 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
    expect(network.listStatuses(`POST /bookings/${booking.id}/status`)).toEqual([]);
  });
});

test.each([null, false])(
  'False Offline: no banner while the API answers and NetInfo reports reachability as %s',
  async (isInternetReachable) => {
    const { client, network } = getScenario();
    await openApp(client, '/bookings');

    reportNetworkState({ isConnected: true, isInternetReachable });
    await flushApp();

    expect(network.listStatuses('GET /health')).toEqual([200]);
    expect(screen.queryByText('Offline')).toBeNull();
  },
);

describe('Deaf socket', () => {
  /** The socket drops, the token expires, and then the stylist arrives. */
  async function arriveWhileSocketIsDown() {
    const { client, stylist, network } = getScenario();
    const booking = await createBookingAt('on_the_way', client, stylist);
    await openApp(client, `/booking/${booking.id}`);
    const [expiredToken] = network.listSocketTokens();
    network.setMode('http-only');
    jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_MS);
    await setStatus(stylist, booking, 'arrived');
    await flushApp();
    return { booking, expiredToken };
  }

  test('polling shows the arrival within 15 s', async () => {
    await arriveWhileSocketIsDown();
    expect(screen.getByText('Amara is on the way')).toBeOnTheScreen();
    await advanceTime(15 * SECOND_MS);
    expect(screen.getByText('Amara has arrived')).toBeOnTheScreen();
  });

  test('the socket returns with a new token, and a late ping is dropped', async () => {
    const { api, client, network } = getScenario();
    const { booking, expiredToken } = await arriveWhileSocketIsDown();

    network.setMode('online');
    await advanceTime(10 * SECOND_MS);
    expect(network.listSocketTokens()).toEqual([expect.not.stringContaining(expiredToken)]);

    const latePing = { bookingId: booking.id, ...STYLIST_BASE, at: new Date(), etaMin: 9 };
    api.state.socketEvents.emit(client.id, 'location:update', latePing);
    await flushApp();
    expect(screen.getByText('Amara has arrived')).toBeOnTheScreen();
    expect(screen.queryByText('ETA')).toBeNull();
  });
});

describe('Who sees what: a stylist’s offline cache', () => {
  /** Opens a completed job offline, a minute before its contact details lapse. */
  async function openJobBeforeLapse() {
    const { client, stylist, network } = getScenario();
    const booking = await createBookingAt('completed', client, stylist);
    jest.setSystemTime(Date.parse(booking.endAt) + CONTACT_SHARING_AFTER_END_MS - MINUTE_MS);
    await openApp(stylist, `/booking/${booking.id}`);
    network.setMode('offline');
    expect(await findContactDetails()).toEqual({
      isAddressShown: true,
      isCallOffered: true,
      isAddressStored: true,
      isPhoneStored: true,
    });
    return booking;
  }

  async function findContactDetails() {
    const { client } = getScenario();
    await advanceTime(SECOND_MS);
    const storage = await dumpStorage();
    return {
      isAddressShown: screen.queryByText(client.address.line, { exact: false }) !== null,
      isCallOffered: screen.queryByLabelText('Call Sophie') !== null,
      isAddressStored: storage.includes(client.address.line),
      isPhoneStored: storage.includes(client.phone),
    };
  }

  async function expectJobWithoutContactDetails({ ref }: { ref: string }) {
    expect(screen.getByText(`Ref ${ref}`)).toBeOnTheScreen();
    expect(await findContactDetails()).toEqual({
      isAddressShown: false,
      isCallOffered: false,
      isAddressStored: false,
      isPhoneStored: false,
    });
  }

  test('the address and phone lapse while the app is closed', async () => {
    const booking = await openJobBeforeLapse();
    await restartApp(`/booking/${booking.id}`, MINUTE_MS);
    await expectJobWithoutContactDetails(booking);
  });

  test('the address and phone lapse while the app stays open', async () => {
    const booking = await openJobBeforeLapse();
    await advanceTime(2 * MINUTE_MS);
    await expectJobWithoutContactDetails(booking);
  });
});
