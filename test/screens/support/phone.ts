import { SECOND_MS } from '@hearthcut/core/durations';
import type { Point } from '@hearthcut/core/geo';
import type { PushData } from '@hearthcut/core/schemas/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { randomUUID } from 'node:crypto';
import { AppState, type AppStateStatus } from 'react-native';
import { createFix, GRANTED } from '../../jest/device-fixtures';

// The native modules under the app's real device adapters. Their state survives an app restart.

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-task-manager');

export const PUSH_TOKEN = 'push-token';

function createPhoneState() {
  return {
    keychain: new Map<string, string>(),
    isKeychainReadable: true,
    locationPermission: GRANTED,
    isLocationTaskRunning: false,
    positionListeners: new Set<Location.LocationCallback>(),
    tapListeners: new Set<(response: Notifications.NotificationResponse) => void>(),
    appStateListeners: new Set<(status: AppStateStatus) => void>(),
    lastTap: null as Notifications.NotificationResponse | null,
  };
}

export const phone = createPhoneState();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

function mockSecureStore() {
  const { getItemAsync, setItemAsync, deleteItemAsync } = jest.mocked(SecureStore);
  getItemAsync.mockImplementation(async (key) => {
    if (!phone.isKeychainReadable) throw new Error(`Could not decrypt the value for key ${key}.`);
    return phone.keychain.get(key) ?? null;
  });
  setItemAsync.mockImplementation(async (key, value) => void phone.keychain.set(key, value));
  deleteItemAsync.mockImplementation(async (key) => void phone.keychain.delete(key));
}

function mockLocation() {
  const location = jest.mocked(Location);
  location.requestForegroundPermissionsAsync.mockImplementation(
    async () => phone.locationPermission,
  );
  // As indoors, where no fix arrives.
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  location.watchPositionAsync.mockImplementation(async (_options, listener) =>
    addListener(phone.positionListeners, listener),
  );
  location.startLocationUpdatesAsync.mockImplementation(async () => {
    phone.isLocationTaskRunning = true;
  });
  location.stopLocationUpdatesAsync.mockImplementation(async () => {
    phone.isLocationTaskRunning = false;
  });
  jest
    .mocked(TaskManager.isTaskRegisteredAsync)
    .mockImplementation(async () => phone.isLocationTaskRunning);
}

function mockNotifications() {
  const notifications = jest.mocked(Notifications);
  notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: PUSH_TOKEN });
  notifications.addNotificationResponseReceivedListener.mockImplementation((listener) =>
    addListener(phone.tapListeners, listener),
  );
  notifications.getLastNotificationResponse.mockImplementation(() => phone.lastTap);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    phone.lastTap = null;
  });
}

function mockAppState() {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => addListener(phone.appStateListeners, listener));
}

export function resetPhone() {
  Object.assign(phone, createPhoneState());
  mockSecureStore();
  mockLocation();
  mockNotifications();
  mockAppState();
}

export function reportAppState(status: AppStateStatus) {
  AppState.currentState = status;
  phone.appStateListeners.forEach((listener) => listener(status));
}

export function reportPosition(point: Point) {
  phone.positionListeners.forEach((listener) => listener(createFix(point, Date.now())));
}

/** Runs the background task to completion. */
export async function reportBackgroundPosition(point: Point) {
  const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  const data = { locations: [createFix(point, Date.now())] };
  await Promise.all([
    executeTask({ data, error: null, executionInfo: { eventId: randomUUID(), taskName } }),
    jest.advanceTimersByTimeAsync(SECOND_MS),
  ]);
}

export function reportNetworkState(state: Partial<NetInfoState>) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as NetInfoState);
}

/** With the app closed, this is the tap that launches it. */
export function tapPush(data: PushData) {
  const request = { identifier: randomUUID(), content: { data } };
  const tap = { notification: { request } } as unknown as Notifications.NotificationResponse;
  phone.lastTap = tap;
  phone.tapListeners.forEach((listener) => listener(tap));
}

/** Every key and value in AsyncStorage, as one string. */
export async function dumpStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
