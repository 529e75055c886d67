import { MINUTE_MS } from '@hearthcut/core/durations';
import { act, screen } from '@testing-library/react-native';
import { ACCESS_TOKEN_LIFETIME_MS } from '../fake-api/sessions';
import { getById } from '../fake-api/state';
import { DENIED, ISLINGTON } from '../jest/device-fixtures';
import { VISIT_START } from '../support/defaults';
import { createBookingAt, setStatus } from '../support/visits';
import {
  advanceTime,
  closeApp,
  flushApp,
  getScenario,
  launchHeadlessApp,
  openApp,
  pressControl,
  restartApp,
} from './support/app';
import { phone, reportBackgroundPosition, reportPosition } from './support/phone';

/** Opens Today at the start of a confirmed job, presses "On the way" and returns the API's record. */
async function startJourney() {
  const { api, client, stylist } = getScenario();
  const { id } = await createBookingAt('confirmed', client, stylist);
  jest.setSystemTime(new Date(VISIT_START));
  await openApp(stylist);
  await pressControl('button', 'On the way');
  return getById(api.state.bookings, id);
}

function expectSharingStopped() {
  expect(phone.isLocationTaskRunning).toBe(false);
  expect(phone.positionListeners.size).toBe(0);
}

test('the four steps complete a job, and the last one asks first', async () => {
  const booking = await startJourney();
  await pressControl('button', 'Arrived');
  await pressControl('button', 'Started');
  await pressControl('button', 'Completed');
  expect(booking.status).toBe('in_progress');

  await pressControl('button', 'Complete job');

  expect(booking.status).toBe('completed');
  expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
});

describe('location sharing', () => {
  test('starts on setting off and stops on arrival', async () => {
    const booking = await startJourney();
    await act(async () => reportPosition(ISLINGTON));
    expect(phone.isLocationTaskRunning).toBe(true);
    expect(booking.ping).toMatchObject(ISLINGTON);

    await pressControl('button', 'Arrived');

    expectSharingStopped();
  });

  test('stops when the client cancels', async () => {
    const booking = await startJourney();
    await setStatus(getScenario().client, booking, 'cancelled', { expectedFeeCents: 2000 });
    await flushApp();
    expectSharingStopped();
  });

  test('resumes after a restart, over HTTP while the socket is down', async () => {
    const booking = await startJourney();
    getScenario().network.setMode('http-only');
    await restartApp();

    await act(async () => reportPosition(ISLINGTON));

    expect(booking.ping).toMatchObject(ISLINGTON);
  });

  test('the background task pings with the app closed, and stops once a ping is refused', async () => {
    const booking = await startJourney();
    await closeApp();
    jest.setSystemTime(Date.now() + ACCESS_TOKEN_LIFETIME_MS);
    launchHeadlessApp();

    await reportBackgroundPosition(ISLINGTON);
    expect(booking.ping).toMatchObject(ISLINGTON);

    await setStatus(getScenario().client, booking, 'cancelled', { expectedFeeCents: 2000 });
    await advanceTime(MINUTE_MS);
    expect(phone.isLocationTaskRunning).toBe(true);
    await reportBackgroundPosition(ISLINGTON);
    expectSharingStopped();
  });

  test('with location denied, the job goes on with its status only', async () => {
    phone.locationPermission = DENIED;
    const booking = await startJourney();

    expect(booking.status).toBe('on_the_way');
    expect(screen.getByText('Location is off for Hearthcut')).toBeOnTheScreen();
    expectSharingStopped();
  });
});
