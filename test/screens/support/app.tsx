// These two imports mock native modules, so they must precede the app's.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { reportAppState, resetPhone } from './phone';

import { SECOND_MS } from '@hearthcut/core/durations';
import { AppProviders } from '../../../mobile/app-providers';
import { getApiClient } from '../../../mobile/lib/api/api-client';
import { postLocationPing } from '../../../mobile/lib/api/location-ping';
import { phonePorts } from '../../../mobile/lib/device/phone-ports';
import type { DevicePorts } from '../../../mobile/lib/device/ports';
import { resetStorage } from '../../../mobile/store/offline/snapshot-storage';
import { defineLocationTask } from '../../../mobile/tasks/location-task';
import { createFakeApi, FAKE_API_URL } from '../../fake-api/fake-api';
import { createFakeNetwork } from '../../fake-api/fake-network';
import { createFakeAdmin, createFakeClient, createFakeStylist } from '../../fake-api/fake-users';
import { startSession } from '../../fake-api/sessions';
import { getById } from '../../fake-api/state';
import { layOutLists } from '../../jest/layout';
import { connectNetwork } from '../../jest/network-globals';
import { START_TIME } from '../../support/defaults';
import type { TestUser } from '../../support/users';

/** Longer than an animation frame, on which the store and the lists flush their updates. */
const FLUSH_STEP_MS = 20;

/** React renders only between two steps of `advanceTime`. */
const MAX_TIME_STEP_MS = 30 * SECOND_MS;

function createScenario() {
  const api = createFakeApi({ now: () => new Date(), setNow: (now) => jest.setSystemTime(now) });
  return {
    api,
    network: createFakeNetwork(api),
    client: createFakeClient(api),
    stylist: createFakeStylist(api),
    admin: createFakeAdmin(api),
  };
}

let scenario: ReturnType<typeof createScenario>;

/** The current test's API, network and users. The API and the device share Jest's fake clock. */
export function getScenario() {
  return scenario;
}

export const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

/** The chat list cannot scroll to its end, since Jest measures no rows. */
const EXPECTED_WARNING = /^LegendList bootstrap initial scroll aborted/;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  consoleError.mockImplementation(() => {});
  consoleWarn.mockImplementation(() => {});
  resetPhone();
  scenario = createScenario();
  connectNetwork(scenario.network);
});

afterEach(() => {
  expect(consoleError.mock.calls).toEqual([]);
  expect(consoleWarn.mock.calls.filter(([message]) => !EXPECTED_WARNING.test(message))).toEqual([]);
});

export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= MAX_TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, MAX_TIME_STEP_MS)));
  }
}

/** Delivers responses and renders until the app sends no more requests, then lays out its lists. */
export async function flushApp() {
  let requestCount;
  do {
    requestCount = scenario.network.exchanges.length;
    await advanceTime(FLUSH_STEP_MS);
    await advanceTime(FLUSH_STEP_MS);
  } while (scenario.network.exchanges.length > requestCount);
  layOutLists();
  await advanceTime(FLUSH_STEP_MS);
}

/** A cold start, from whatever the phone has stored. */
export async function launchApp(initialUrl = '/', portOverrides: Partial<DevicePorts> = {}) {
  // The app keeps one API client per token store object, so a copy stands for a new process.
  const ports = { ...phonePorts, tokenStore: { ...phonePorts.tokenStore }, ...portOverrides };
  renderRouter('mobile/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders apiUrl={FAKE_API_URL} ports={ports}>
        {children}
      </AppProviders>
    ),
  });
  await flushApp();
}

/** The system starts the process for the background task, and mounts no components. */
export function launchHeadlessApp() {
  const client = getApiClient(FAKE_API_URL, { ...phonePorts.tokenStore });
  defineLocationTask((bookingId, point) => postLocationPing(client, bookingId, point));
}

export async function closeApp() {
  await act(async () => reportAppState('background'));
  screen.unmount();
}

export async function restartApp(initialUrl?: string, closedForMs = 0) {
  await closeApp();
  jest.setSystemTime(Date.now() + closedForMs);
  reportAppState('active');
  await launchApp(initialUrl);
}

/** Leaves the phone as after `user` has signed in and closed the app. */
export async function storeSignIn(user: TestUser) {
  const { state, clock } = scenario.api;
  await resetStorage();
  await phonePorts.tokenStore.writeTokens(
    startSession(state, getById(state.users, user.id), clock.now()),
  );
}

export async function openApp(user: TestUser, ...launchArguments: Parameters<typeof launchApp>) {
  await storeSignIn(user);
  await launchApp(...launchArguments);
}

export async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name, disabled: false }));
  await flushApp();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushApp();
}
