import { MINUTE_MS, SECOND_MS } from '@hearthcut/core/durations';
import { screen } from '@testing-library/react-native';
import { createFakeClient } from '../fake-api/fake-users';
import { DECLINING_CARD_NUMBER } from '../fake-api/routes/payment-routes';
import { getById } from '../fake-api/state';
import { STYLIST_BASE, VISIT_START } from '../support/defaults';
import { createBookingAt, requestBooking } from '../support/visits';
import { advanceTime, flushApp, getScenario, openApp, pressControl } from './support/app';
import { phone } from './support/phone';
import { DENIED } from '../jest/device-fixtures';

describe('browsing with no saved address', () => {
  async function openHomeWithoutAddress() {
    const { api, client } = getScenario();
    getById(api.state.users, client.id).addresses = [];
    await openApp(client);
  }

  test('denied location asks for a typed address', async () => {
    phone.locationPermission = DENIED;
    await openHomeWithoutAddress();

    expect(screen.getByText(/^Location is off/)).toBeOnTheScreen();
    await pressControl('button', 'Enter your address');
    expect(screen.getByText('New address')).toBeOnTheScreen();
  });

  test('No fix: a typed address is offered within 10 s', async () => {
    await openHomeWithoutAddress();
    await advanceTime(9 * SECOND_MS);

    expect(screen.getByText(/^We couldn’t tell where you are/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter your address' })).toBeEnabled();
  });
});

describe('booking', () => {
  /** Leaves the form ready to confirm `VISIT_START`. */
  async function fillBookingForm() {
    const { client, stylist } = getScenario();
    await openApp(client, `/client/book/${stylist.id}?serviceId=${stylist.service.id}`);
    await pressControl('radio', 'Thursday 17 June');
    await pressControl('radio', '14:00');
  }

  test('No random source: Confirm books the visit with no global crypto, as on Hermes', async () => {
    expect(typeof crypto).toBe('undefined');
    await fillBookingForm();

    await pressControl('button', 'Confirm booking');

    expect(screen.getByText('Request sent')).toBeOnTheScreen();
    expect(getScenario().api.state.bookings).toMatchObject([
      { startAt: new Date(VISIT_START), totalCents: 4900 },
    ]);
  });

  test('a slot that another client took first is reported as just booked', async () => {
    const { api, stylist } = getScenario();
    await fillBookingForm();
    await requestBooking(createFakeClient(api), stylist);

    await pressControl('button', 'Confirm booking');

    expect(screen.getByText('That time was just booked — pick another.')).toBeOnTheScreen();
    expect(screen.queryByText('14:00')).toBeNull();
  });

  test('confirming again after a timeout makes one booking', async () => {
    const { api, network } = getScenario();
    await fillBookingForm();
    const releaseResponses = network.holdResponses('POST /bookings');
    await pressControl('button', 'Confirm booking');
    await advanceTime(15 * SECOND_MS);
    releaseResponses();

    await pressControl('button', 'Confirm booking');

    expect(screen.getByText('Request sent')).toBeOnTheScreen();
    expect(api.state.bookings).toHaveLength(1);
  });
});

describe('tracking', () => {
  async function trackFirstPing() {
    const { client, stylist } = getScenario();
    const booking = await createBookingAt('on_the_way', client, stylist);
    await openApp(client, `/booking/${booking.id}`);
    await stylist.post(`/bookings/${booking.id}/location`, STYLIST_BASE);
    await flushApp();
  }

  test('a ping shows a live position and an ETA', async () => {
    await trackFirstPing();
    expect(screen.getByText('Live · updated just now')).toBeOnTheScreen();
    expect(screen.getByText('9 min')).toBeOnTheScreen();
  });

  test('No fix: 3 minutes after the last ping, the position’s age replaces the ETA', async () => {
    await trackFirstPing();
    await advanceTime(3 * MINUTE_MS + 5 * SECOND_MS);
    expect(screen.getByText('Last seen 3 min ago')).toBeOnTheScreen();
    expect(screen.queryByText('ETA')).toBeNull();
  });
});

describe('paying', () => {
  async function openPayScreen(client = getScenario().client) {
    const { api, stylist } = getScenario();
    const { id } = await createBookingAt('completed', client, stylist);
    await openApp(client, `/client/pay/${id}`);
    return getById(api.state.bookings, id);
  }

  test('a 10% tip charges £53 and opens the receipt', async () => {
    await openPayScreen();
    await pressControl('radio', /10%/);
    await pressControl('button', 'Pay £53.00');

    expect(screen.getByText('£53.00 paid')).toBeOnTheScreen();
    expect(screen.getByText(/4242/)).toBeOnTheScreen();
  });

  test('a declined card leaves the booking unpaid, and Retry makes a new attempt', async () => {
    const booking = await openPayScreen(
      createFakeClient(getScenario().api, { cardNumber: DECLINING_CARD_NUMBER }),
    );
    await pressControl('button', 'Pay £49.00');
    expect(screen.getByText('Your card was declined.')).toBeOnTheScreen();
    expect(booking.paymentState).toBe('unpaid');

    booking.client.cards[0].isDeclining = false;
    await pressControl('button', 'Retry · £49.00');

    expect(screen.getByText('£49.00 paid')).toBeOnTheScreen();
    expect(booking.charges.map(({ attempt }) => attempt)).toEqual([1, 2]);
  });

  test('a charge whose response is lost ends on the receipt, charged once', async () => {
    const { network } = getScenario();
    const booking = await openPayScreen();
    network.setMode('http-only');
    network.holdResponses(`POST /bookings/${booking.id}/pay`);

    await pressControl('button', 'Pay £49.00');
    await advanceTime(15 * SECOND_MS);
    await flushApp();

    expect(screen.getByText('£49.00 paid')).toBeOnTheScreen();
    expect(booking.charges).toHaveLength(1);
  });
});
