import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { BRIXTON, createFix, DENIED, GRANTED, ISLINGTON } from '../../../test/jest/device-fixtures';
import { defineLocationTask } from '../../tasks/location-task';
import { backgroundLocation } from './background-location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const NOTICE = { title: 'On the way', body: 'Your client can see where you are.' };

const location = jest.mocked(Location);
const sendPing = jest.fn();
let isTaskRunning: boolean;

function runTask(body: Partial<TaskManager.TaskManagerTaskBody>) {
  const [taskName, executeTask] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  return executeTask({
    data: null,
    error: null,
    executionInfo: { eventId: '1', taskName },
    ...body,
  });
}

function deliverFixes(...locations: Location.LocationObject[]) {
  return runTask({ data: { locations } });
}

beforeEach(() => {
  isTaskRunning = false;
  AppState.currentState = 'background';
  location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  location.startLocationUpdatesAsync.mockImplementation(async () => {
    isTaskRunning = true;
  });
  location.stopLocationUpdatesAsync.mockImplementation(async () => {
    isTaskRunning = false;
  });
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockImplementation(async () => isTaskRunning);
  sendPing.mockResolvedValue('sent');
  defineLocationTask(sendPing);
});

describe('starting and stopping', () => {
  test('does not start when location is denied', async () => {
    location.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await backgroundLocation.startSharing('booking-1', NOTICE)).toBe('denied');
    expect(isTaskRunning).toBe(false);
  });

  test('starts with the foreground permission alone', async () => {
    location.requestBackgroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await backgroundLocation.startSharing('booking-1', NOTICE)).toBe('started');
    expect(isTaskRunning).toBe(true);
  });

  test('reports unavailable when location services are off', async () => {
    location.startLocationUpdatesAsync.mockRejectedValue(
      new Error('Location services are disabled'),
    );

    expect(await backgroundLocation.startSharing('booking-1', NOTICE)).toBe('unavailable');
  });

  test('ignores a stop when sharing has not started', async () => {
    await backgroundLocation.stopSharing();

    expect(location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  test('applies a stop that is requested while the start is pending', async () => {
    await Promise.all([
      backgroundLocation.startSharing('booking-1', NOTICE),
      backgroundLocation.stopSharing(),
    ]);

    expect(isTaskRunning).toBe(false);
  });
});

describe('the location task', () => {
  beforeEach(() => backgroundLocation.startSharing('booking-1', NOTICE));

  test('sends nothing while the app is in the foreground', async () => {
    AppState.currentState = 'active';

    await deliverFixes(createFix(ISLINGTON));

    expect(sendPing).not.toHaveBeenCalled();
  });

  test('sends the latest fix of a batch with the booking id', async () => {
    await deliverFixes(createFix(BRIXTON, 0), createFix(ISLINGTON, 20_000));

    expect(sendPing.mock.calls).toEqual([['booking-1', ISLINGTON]]);
  });

  test('sends at most one ping every 10 s', async () => {
    await deliverFixes(createFix(BRIXTON, 0));
    await deliverFixes(createFix(BRIXTON, 9999));

    expect(sendPing).toHaveBeenCalledTimes(1);
  });

  test('keeps the booking id across a headless relaunch', async () => {
    const relaunchedSendPing = jest.fn();
    jest.isolateModules(() => {
      jest.requireActual('../../tasks/location-task').defineLocationTask(relaunchedSendPing);
    });

    await deliverFixes(createFix(BRIXTON));

    expect(relaunchedSendPing).toHaveBeenCalledWith('booking-1', BRIXTON);
  });

  test('stops when the server refuses a ping', async () => {
    sendPing.mockResolvedValue('refused');

    await deliverFixes(createFix(BRIXTON));

    expect(isTaskRunning).toBe(false);
  });

  test('continues after a network failure', async () => {
    sendPing.mockResolvedValue('failed');

    await deliverFixes(createFix(BRIXTON));

    expect(isTaskRunning).toBe(true);
  });

  test('continues after a location error', async () => {
    await runTask({ error: { code: 0, message: 'Location unknown' } });

    expect(isTaskRunning).toBe(true);
  });

  test('continues when a refusal arrives after sharing has moved to another booking', async () => {
    sendPing.mockImplementation(async () => {
      await backgroundLocation.startSharing('booking-2', NOTICE);
      return 'refused';
    });

    await deliverFixes(createFix(BRIXTON));

    expect(isTaskRunning).toBe(true);
  });

  test('stops without sending once storage has been cleared', async () => {
    await AsyncStorage.clear();

    await deliverFixes(createFix(BRIXTON));

    expect(sendPing).not.toHaveBeenCalled();
    expect(isTaskRunning).toBe(false);
  });
});
